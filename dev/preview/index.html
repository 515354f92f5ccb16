<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Tunefinch</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./phone.css" />
    <script type="module" src="./phone-frame.ts"></script>
  </head>
  <body>
    <div id="root"></div>
    <div class="phone-status-bar" aria-hidden="true"></div>
    <div class="phone-home-bar"></div>

    <template id="desktop">
      <main class="phone-desktop">
        <iframe title="Tunefinch" src="?framed"></iframe>
        <nav aria-label="The phone's other apps">
          <button value="open-photos">Photos</button>
          <button value="open-settings">Phone settings</button>
        </nav>
      </main>
    </template>
  </body>
</html>
