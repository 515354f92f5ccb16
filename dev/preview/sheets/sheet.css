/* Dark, like the app's default appearance. */
.sheet {
  --sheet-tint: #4da3ff;
  --sheet-muted: #a1a1a6;

  box-sizing: border-box;
  width: 100%;
  max-width: none;
  max-height: calc(100% - var(--phone-inset-top) - 12px);
  margin: auto 0 0;
  padding: 0 16px calc(var(--phone-inset-bottom) + 8px);
  border: 0;
  border-radius: 16px 16px 0 0;
  background: #1c1c1e;
  color: #fff;
  color-scheme: dark;
  font-size: 16px;
  line-height: 1.3;

  &::backdrop {
    background: rgb(0 0 0 / 55%);
  }

  button,
  select {
    border: 0;
    background: inherit;
    font: inherit;
    cursor: pointer;
  }

  header {
    display: flex;
    align-items: center;
    justify-content: space-between;
    height: 60px;

    h2 {
      margin: 0;
      font-size: 20px;
      font-weight: 700;
    }

    button {
      height: 44px;
      padding: 0 4px 0 16px;
      color: var(--sheet-tint);
    }
  }

  section {
    margin-bottom: 12px;
    overflow: hidden;
    border-radius: 12px;
    background: #2c2c2e;

    > * {
      position: relative;
      display: flex;
      align-items: center;
      gap: 14px;
      box-sizing: border-box;
      width: 100%;
      min-height: 48px;
      padding: 12px 16px;
      background: inherit;
      color: var(--sheet-tint);
      text-align: start;
      cursor: pointer;

      &:hover,
      &:has(:focus-visible) {
        background: #3a3a3c;
      }
    }

    > * + * {
      border-top: 1px solid #3a3a3c;
    }
  }

  span {
    flex: 1;
    color: #fff;
  }

  small,
  p {
    display: block;
    color: var(--sheet-muted);
    font-size: 13px;
  }

  p {
    margin: 0 16px 16px;
  }

  select {
    color: var(--sheet-tint);
    text-align: end;
  }

  [type='checkbox'] {
    width: 20px;
    height: 20px;
    accent-color: var(--sheet-tint);
  }

  /* Its label is the visible control. It stays focusable for the keyboard. */
  [type='file'] {
    position: absolute;
    width: 1px;
    opacity: 0;
  }
}

.sheet-videos {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 8px;

  video {
    width: 100%;
    aspect-ratio: 1;
    border-radius: 12px;
    background: #000;
  }
}
