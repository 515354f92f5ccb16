import type { ReactElement } from 'react';
import { createRoot } from 'react-dom/client';

type RenderSheet<Result> = (onClose: (result?: Result) => void) => ReactElement;

/** Shows a system sheet above the app, until it calls `onClose`. */
export async function showSheet<Result>(
  renderSheet: RenderSheet<Result>,
): Promise<Result | undefined> {
  const container = document.body.appendChild(document.createElement('div'));
  const root = createRoot(container);
  const result = await new Promise<Result | undefined>(resolve =>
    root.render(renderSheet(resolve)),
  );
  root.unmount();
  container.remove();
  return result;
}

/** Like `showSheet`, but afterwards AppState reports `active`, as on returning from another app. */
export async function showOtherApp(renderSheet: RenderSheet<void>): Promise<void> {
  await showSheet(renderSheet);
  document.dispatchEvent(new Event('visibilitychange'));
}
