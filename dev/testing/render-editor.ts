import { fireEventAsync, screen } from '@testing-library/react-native';

import { createFakeDevice, type FakeDevice } from '../fakes/fake-device';
import { seedProject } from '../fakes/seed-project';
import { renderApp } from './render-app';

/** Presses the project's row in the Projects list. */
export async function openProject(name = 'Take'): Promise<void> {
  await fireEventAsync.press(await screen.findByText(name));
}

/** Stores a project, launches the app and opens the project in the Editor. */
export async function renderEditor(
  options: Parameters<typeof seedProject>[1] = {},
  device = createFakeDevice(),
): Promise<FakeDevice> {
  await seedProject(device, options);
  await renderApp(device);
  await openProject(options.name);
  await screen.findByLabelText('Play');
  return device;
}
