import { screen } from '@testing-library/react-native';

import { createFakeAudio, createFakeVideo } from '../../../dev/fakes/fake-media';
import { pressControl } from '../../../dev/testing/controls';
import { renderApp } from '../../../dev/testing/render-app';
import { renderProjects } from '../../../dev/testing/render-projects';

jest.useFakeTimers();

async function renderImportChoices(content = createFakeAudio()) {
  const device = await renderApp();
  const file = device.documentPicker.offerFile('Chorus.wav', content);
  await pressControl('button', 'Import');
  return { ...device, file };
}

it('offers four choices', async () => {
  await renderProjects({});

  await pressControl('button', 'New project');

  const name = /^(Record audio|Record video|Import from photo library|Import file)$/;
  expect(screen.getAllByRole('button', { name })).toHaveLength(4);
});

it("leads to the Analysis of a project with the file's name", async () => {
  await renderImportChoices();

  await pressControl('button', 'Import file');

  expect(await screen.findByRole('heading', { name: 'Chorus' })).toBeOnTheScreen();
});

it('opens one Files dialog on a double tap', async () => {
  const { calls } = await renderImportChoices();
  calls.holdNext('pickFile');
  await pressControl('button', 'Import file');

  await pressControl('button', 'Import file');

  expect(calls.names).toEqual(['pickFile']);
});

it('imports a file after the Files dialog was dismissed once', async () => {
  const { documentPicker } = await renderApp();
  await pressControl('button', 'Import');
  await pressControl('button', 'Import file');
  documentPicker.offerFile('Chorus.wav');

  await pressControl('button', 'Import file');

  expect(await screen.findByText('A minor')).toBeOnTheScreen();
});

describe('copying', () => {
  async function startCopy() {
    const device = await renderImportChoices();
    const copy = device.calls.holdNext('copyPickedFile');
    await pressControl('button', 'Import file');
    return { ...device, copy };
  }

  it('shows progress', async () => {
    await startCopy();

    expect(screen.getByRole('progressbar', { name: 'Copying your take…' })).toBeOnTheScreen();
  });

  it('returns to the choices on Cancel', async () => {
    await startCopy();

    await pressControl('button', 'Cancel');

    expect(screen.getByRole('button', { name: 'Import file' })).toBeOnTheScreen();
  });

  it.each(['Cancel', 'Close'])('deletes the partial project on %s', async label => {
    const { disk, copy } = await startCopy();
    await copy.started;

    await pressControl('button', label);

    expect([...disk.directories].filter(path => path.endsWith('.partial'))).toEqual([]);
  });
});

describe('refusals', () => {
  it.each([
    ['Media must be 4 minutes or shorter.', createFakeAudio({ durationSec: 300 })],
    ['This video has no audio.', createFakeVideo({ audioTracks: [] })],
    ["This file format can't be opened.", 'These are only the lyrics.'],
  ])('says "%s"', async (message, content) => {
    await renderImportChoices(content);

    await pressControl('button', 'Import file');

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  it('imports another file after a refusal', async () => {
    const { documentPicker } = await renderImportChoices('');
    await pressControl('button', 'Import file');
    await pressControl('button', 'Choose another');
    documentPicker.offerFile('Verse.wav');

    await pressControl('button', 'Import file');

    expect(await screen.findByRole('heading', { name: 'Verse' })).toBeOnTheScreen();
  });
});

describe('with less free space than three times the file', () => {
  async function importWithLowStorage() {
    const device = await renderImportChoices();
    device.fileStore.getFreeBytes = async () => 3 * device.file.sizeBytes - 1;
    await pressControl('button', 'Import file');
    return device;
  }

  it('warns before copying', async () => {
    const { calls } = await importWithLowStorage();

    expect(screen.getByText('Your phone is almost full')).toBeOnTheScreen();
    expect(calls.names).not.toContain('copyPickedFile');
  });

  it('imports on Continue anyway', async () => {
    await importWithLowStorage();

    await pressControl('button', 'Continue anyway');

    expect(await screen.findByText('A minor')).toBeOnTheScreen();
  });
});
