import { screen } from '@testing-library/react-native';

import { createFakeDevice, type FakeDevice } from '../fakes/fake-device';
import { seedProject } from '../fakes/seed-project';
import { renderApp } from './render-app';

/** Stores `projects`, oldest first, then launches the app and waits for their list. */
export async function renderProjects(
  ...projects: Parameters<typeof seedProject>[1][]
): Promise<FakeDevice> {
  const device = createFakeDevice();
  for (const options of projects) {
    await seedProject(device, options);
  }
  await renderApp(device);
  await screen.findByText('Projects');
  return device;
}
