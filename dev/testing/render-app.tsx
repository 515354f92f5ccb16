import { renderAsync } from '@testing-library/react-native';

import { App } from '../../App';
import { createFakeDevice, type FakeDevice } from '../fakes/fake-device';

/** Launches the whole app on `device`. */
export async function renderApp(device = createFakeDevice()): Promise<FakeDevice> {
  await renderAsync(<App device={device} />);
  return device;
}
