import { act, fireEvent, screen } from '@testing-library/react-native';

import { createFakeAudio, createFakeVideo } from '../../../dev/fakes/fake-media';
import { pressControl } from '../../../dev/testing/controls';
import { renderEditor } from '../../../dev/testing/render-editor';

async function renderExportSheet(media = createFakeAudio()) {
  const device = await renderEditor({ media });
  await pressControl('button', 'Export');
  return device;
}

describe('choices', () => {
  it('summarizes the take with the size of the selected format', async () => {
    await renderExportSheet();

    await pressControl('radio', 'WAV');

    expect(screen.getByText('0:12 · A minor · about 3.5 MB')).toBeOnTheScreen();
  });

  it('offers no Video format for an audio project', async () => {
    await renderExportSheet();

    expect(screen.queryByRole('radio', { name: 'Video' })).toBeNull();
  });

  it('says that Photos gets a still picture for an audio project', async () => {
    await renderExportSheet();

    expect(screen.getByText('Makes a video with a still picture')).toBeOnTheScreen();
  });

  it('selects Video for a video project', async () => {
    await renderExportSheet(createFakeVideo());

    expect(screen.getByRole('radio', { name: 'Video' })).toBeChecked();
  });

  it('says that Photos gets the video while an audio format is selected', async () => {
    await renderExportSheet(createFakeVideo());

    await pressControl('radio', 'M4A');

    expect(screen.getByText('Always saves the video')).toBeOnTheScreen();
  });
});

describe('delivery', () => {
  it.each([
    ['Save to Photos', 'Saved to Photos'],
    ['Share', 'Shared'],
    ['Save to Files', 'Saved to Files'],
  ])('confirms %s', async (destination, confirmation) => {
    await renderExportSheet();

    await pressControl('button', destination);

    expect(await screen.findByText(confirmation)).toBeOnTheScreen();
  });

  it('delivers the selected format', async () => {
    const { documentPicker } = await renderExportSheet();
    await pressControl('radio', 'WAV');

    await pressControl('button', 'Save to Files');

    expect(documentPicker.receivedFiles).toMatchObject([{ fileName: 'Take (tuned).wav' }]);
  });

  it('saves one video on a double tap', async () => {
    const { photoLibrary } = await renderExportSheet();
    const button = screen.getByRole('button', { name: 'Save to Photos' });

    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    expect(photoLibrary.savedVideos).toHaveLength(1);
  });

  it('returns to the choices if the share sheet is dismissed', async () => {
    const { shareSheet } = await renderExportSheet();
    shareSheet.outcome = 'dismissed';

    await pressControl('button', 'Share');

    expect(screen.getByRole('button', { name: 'Save to Files' })).toBeOnTheScreen();
  });

  it('exports again after a success', async () => {
    const { shareSheet } = await renderExportSheet();
    await pressControl('button', 'Share');
    await pressControl('button', 'Export again');

    await pressControl('button', 'Share');

    expect(shareSheet.receivedFiles).toHaveLength(2);
  });
});

describe('progress', () => {
  async function startHeldExport() {
    const device = await renderExportSheet();
    const render = device.calls.holdNext('render');
    await pressControl('radio', 'WAV');
    await pressControl('button', 'Share');
    return { device, render };
  }

  it("follows the engine's progress", async () => {
    const { render } = await startHeldExport();

    await act(async () => render.reportProgress(1));

    expect(screen.getByRole('progressbar', { name: 'Making your WAV…' })).toHaveAccessibilityValue({
      now: 100,
    });
  });

  it('returns to the choices on Cancel', async () => {
    await startHeldExport();

    await pressControl('button', 'Cancel');

    expect(screen.getByRole('radio', { name: 'WAV' })).toBeChecked();
  });

  it.each(['Cancel', 'Close'])('delivers nothing after %s', async name => {
    const { device, render } = await startHeldExport();
    await pressControl('button', name);

    await act(async () => render.finish());

    expect(device.shareSheet.receivedFiles).toEqual([]);
  });
});

describe('failure', () => {
  async function failExport() {
    const device = await renderExportSheet();
    device.calls.failNext('render', 'storage-full');
    await pressControl('button', 'Share');
    return device;
  }

  it('explains a full disk', async () => {
    await failExport();

    expect(screen.getByText('Your phone is out of space.')).toBeOnTheScreen();
  });

  it('repeats the same export on a retry', async () => {
    const { shareSheet } = await failExport();

    await pressControl('button', 'Try again');

    expect(shareSheet.receivedFiles).toMatchObject([{ fileName: 'Take (tuned).m4a' }]);
  });
});

describe('Photos denied', () => {
  async function denyPhotos() {
    const device = await renderExportSheet(createFakeVideo());
    device.permissions.statuses.savePhotos = 'denied';
    await pressControl('button', 'Save to Photos');
    return device;
  }

  it('explains the refusal', async () => {
    await denyPhotos();

    expect(screen.getByText("Tunefinch can't save to Photos.")).toBeOnTheScreen();
  });

  it.each([
    ['Share', 'shareSheet'],
    ['Save to Files', 'documentPicker'],
  ] as const)('offers %s instead', async (name, destination) => {
    const device = await denyPhotos();

    await pressControl('button', name);

    expect(device[destination].receivedFiles).toMatchObject([{ mimeType: 'video/mp4' }]);
  });

  it('opens the system settings', async () => {
    const { permissions } = await denyPhotos();

    await pressControl('button', 'Open Settings');

    expect(permissions.settingsOpenCount).toBe(1);
  });
});

describe('low storage', () => {
  async function startLowStorageExport() {
    const device = await renderExportSheet();
    jest.spyOn(device.fileStore, 'getFreeBytes').mockResolvedValue(1);
    await pressControl('button', 'Share');
    return device;
  }

  it('warns before rendering', async () => {
    const { calls } = await startLowStorageExport();

    expect(screen.getByText('Your phone is almost full')).toBeOnTheScreen();
    expect(calls.names).not.toContain('render');
  });

  it('exports if the user continues', async () => {
    const { shareSheet } = await startLowStorageExport();

    await pressControl('button', 'Continue anyway');

    expect(shareSheet.receivedFiles).toHaveLength(1);
  });
});
