@import '@fontsource/roboto/300.css';
@import '@fontsource/roboto/400.css';
@import '@fontsource/roboto/500.css';
@import '@fontsource/roboto/600.css';
@import '@fontsource/roboto/700.css';

:root {
  --phone-inset-top: 47px;
  --phone-inset-bottom: 34px;
}

/* A small phone has a home button and no notch. */
@media (max-height: 667px) {
  :root {
    --phone-inset-top: 20px;
    --phone-inset-bottom: 0px;
  }

  .phone-home-bar {
    display: none;
  }
}

/* A page cannot set env(safe-area-inset-*), so elements that are padded by it get these values. */
[style*='safe-area-inset-top'] {
  padding-top: var(--phone-inset-top) !important;
  padding-bottom: var(--phone-inset-bottom) !important;
}

* {
  scrollbar-width: none;
}

/* A sheet clips whatever extends beyond its field. */
input {
  outline-offset: -1px;
}

body {
  margin: 0;
  overflow: hidden;
  background: #000;
  font-family: Roboto, sans-serif;
  user-select: none;
}

#root {
  display: flex;
  flex-direction: column;
  height: 100vh;
  overflow: clip;
}

/* The blend mode makes both bars light on a dark screen and dark on a light one. */
.phone-status-bar,
.phone-home-bar {
  position: fixed;
  mix-blend-mode: difference;
  pointer-events: none;
}

.phone-status-bar {
  inset: 0 30px auto;
  display: flex;
  align-items: center;
  justify-content: space-between;
  height: var(--phone-inset-top);
  color: #fff;
  font-size: 14px;
  font-weight: 500;

  &::before {
    content: '9:41';
  }

  /* The battery. */
  &::after {
    content: '';
    box-sizing: border-box;
    width: 23px;
    height: 12px;
    padding: 1px;
    border: 1px solid #999;
    border-radius: 4px;
    background: #fff content-box;
  }
}

.phone-home-bar {
  inset: auto calc(50% - 67px) 8px;
  height: 5px;
  border-radius: 3px;
  background: #fff;
}

.phone-desktop {
  display: grid;
  grid-template-columns: 1fr auto 1fr;
  align-items: center;
  gap: 24px;
  height: 100vh;
  background: #0b0b0c;

  iframe {
    grid-column: 2;
    width: 390px;
    height: clamp(568px, 100vh - 32px, 844px);
    border: 0;
    border-radius: 40px;
    /* Flattens the frame. Otherwise the bars' blend mode leaves white corners in Chromium. */
    filter: opacity(1);
    box-shadow:
      0 0 0 8px #000,
      0 0 0 9px #48484a;
  }

  nav {
    display: grid;
    gap: 8px;
    justify-self: start;
  }

  button {
    height: 44px;
    padding: 0 16px;
    border: 0;
    border-radius: 22px;
    background: #1c1c1e;
    color: #d1d1d6;
    font: 500 14px Roboto;
    cursor: pointer;

    &:hover {
      background: #2c2c2e;
    }
  }
}

/* The gradient, video and camera views. */
.phone-fill {
  position: absolute;
  width: 100%;
  height: 100%;

  &[data-facing] {
    object-fit: cover;
  }

  &[data-facing='front'] {
    scale: -1 1;
  }
}
