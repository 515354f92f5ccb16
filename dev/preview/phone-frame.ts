const MIN_DESKTOP_WIDTH_PX = 700;

/**
 * Loads this page again in a phone-sized iframe, so that modals, media queries and
 * `useWindowDimensions` all see a phone's window.
 */
function showPhoneFrame(): void {
  document.body.replaceChildren(document.querySelector<HTMLTemplateElement>('#desktop')!.content);
  const iframe = document.querySelector('iframe')!;
  for (const button of document.querySelectorAll('button')) {
    button.onclick = () => iframe.contentWindow!.dispatchEvent(new Event(button.value));
  }
}

if (window.innerWidth >= MIN_DESKTOP_WIDTH_PX) {
  showPhoneFrame();
} else {
  import('./main');
}
