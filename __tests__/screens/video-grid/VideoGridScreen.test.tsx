import { fireEventAsync, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createFakeDevice } from '../../../dev/fakes/fake-device';
import { createFakeVideo } from '../../../dev/fakes/fake-media';
import { pressControl } from '../../../dev/testing/controls';
import { renderApp } from '../../../dev/testing/render-app';
import { pressAndroidBack, returnToForeground } from '../../../dev/testing/system-events';

jest.useFakeTimers();

const TILE_NAME = /^Video · /;

function createDevice(durationsSec = [], access = 'granted') {
  const device = createFakeDevice();
  device.permissions.statuses.readPhotos = access;
  device.photoLibrary.pageSize = 2;
  durationsSec.forEach(durationSec =>
    device.photoLibrary.addVideo(createFakeVideo({ durationSec })),
  );
  return device;
}

async function renderGrid(device) {
  await renderApp(device);
  await pressControl('button', 'Import');
  await pressControl('button', 'Import from photo library');
  return device;
}

function getTiles() {
  return screen.getAllByRole('button', { name: TILE_NAME });
}

function scrollToEnd() {
  return fireEventAsync(getTiles()[0], 'endReached');
}

describe('with full access', () => {
  it('shows a loading state until the first page arrives', async () => {
    const device = createDevice();
    device.calls.holdNext('listVideos');

    await renderGrid(device);

    expect(screen.getByText('Loading your videos…')).toBeOnTheScreen();
  });

  it('says that an empty library has no videos', async () => {
    await renderGrid(createDevice());

    expect(screen.getByText('No videos yet')).toBeOnTheScreen();
  });

  it.each([
    [240, '4:00'],
    [300, '5:00 · Too long'],
  ])('labels a video of %d s "%s"', async (durationSec, label) => {
    await renderGrid(createDevice([durationSec]));

    expect(screen.getByText(label)).toBeOnTheScreen();
  });

  it('appends the next page at the end of the grid', async () => {
    await renderGrid(createDevice([1, 2, 3, 4, 5]));

    await scrollToEnd();

    expect(getTiles()).toHaveLength(4);
  });

  it('shows a video once if two pages overlap', async () => {
    const { photoLibrary } = await renderGrid(createDevice([1, 2, 3]));
    photoLibrary.addVideo();

    await scrollToEnd();

    expect(screen.getAllByText('0:02')).toHaveLength(1);
  });

  it('keeps the loaded videos beside the error of a later page', async () => {
    const { calls } = await renderGrid(createDevice([1, 2, 3]));
    calls.failNext('listVideos', 'io-failed');

    await scrollToEnd();

    expect(screen.getByText("Your videos couldn't be loaded.")).toBeOnTheScreen();
    expect(getTiles()).toHaveLength(2);
  });

  it('shows the videos on a retry after a failure', async () => {
    const device = createDevice([12]);
    device.calls.failNext('listVideos', 'io-failed');
    await renderGrid(device);

    await pressControl('button', 'Try again');

    expect(getTiles()).toHaveLength(1);
  });
});

describe('picking a video', () => {
  it('leads to Analysis', async () => {
    await renderGrid(createDevice([12]));

    await pressControl('button', TILE_NAME);

    expect(await screen.findByText('A minor')).toBeOnTheScreen();
  });

  it('explains a video that is only in the cloud', async () => {
    const { calls } = await renderGrid(createDevice([12]));
    calls.failNext('copyLibraryVideo', 'cloud-only');

    await pressControl('button', TILE_NAME);

    expect(await screen.findByText("This video isn't on your phone yet.")).toBeOnTheScreen();
  });

  it('returns to the grid when the copy is cancelled', async () => {
    const { calls } = await renderGrid(createDevice([12]));
    calls.holdNext('copyLibraryVideo');
    await pressControl('button', TILE_NAME);

    await pressControl('button', 'Cancel');

    expect(getTiles()).toHaveLength(1);
  });
});

describe('on Android', () => {
  let platform;
  beforeAll(() => {
    platform = jest.replaceProperty(Platform, 'OS', 'android');
  });
  afterAll(() => platform.restore());

  it('returns from a refusal to the grid on the back button', async () => {
    await renderGrid(createDevice([300]));
    await pressControl('button', TILE_NAME);

    await pressAndroidBack();

    expect(getTiles()).toHaveLength(1);
  });
});

describe('with limited access', () => {
  it.each([
    ['an empty selection', []],
    ['a selection with a video', [12]],
  ])('shows a video that is added to %s', async (_, durationsSec) => {
    const { photoLibrary } = await renderGrid(createDevice(durationsSec, 'limited'));
    photoLibrary.editLimitedSelection = async () => photoLibrary.addVideo();

    await pressControl('button', 'Change selection');

    expect(getTiles()).toHaveLength(durationsSec.length + 1);
  });

  it('reports a selection dialog that does not open', async () => {
    const { photoLibrary } = await renderGrid(createDevice([], 'limited'));
    photoLibrary.editLimitedSelection = () => Promise.reject(new Error('no presenter'));

    await pressControl('button', 'Change selection');

    expect(screen.getByText("The selection didn't open.")).toBeOnTheScreen();
  });
});

describe('with access denied', () => {
  it('opens the system settings', async () => {
    const { permissions } = await renderGrid(createDevice([], 'denied'));

    await pressControl('button', 'Open Settings');

    expect(permissions.settingsOpenCount).toBe(1);
  });

  it('imports a video from Files', async () => {
    const { documentPicker } = await renderGrid(createDevice([], 'denied'));
    documentPicker.offerFile('Cover.mp4', createFakeVideo());

    await pressControl('button', 'Pick a video from Files');

    expect(await screen.findByRole('heading', { name: 'Cover' })).toBeOnTheScreen();
  });

  it('shows the videos on returning with access', async () => {
    const { permissions } = await renderGrid(createDevice([12], 'denied'));
    permissions.statuses.readPhotos = 'granted';

    await returnToForeground();

    expect(getTiles()).toHaveLength(1);
  });
});
