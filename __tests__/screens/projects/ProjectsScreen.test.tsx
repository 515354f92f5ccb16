import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { createFakeDevice } from '../../../dev/fakes/fake-device';
import { createFakeVideo } from '../../../dev/fakes/fake-media';
import { seedProject } from '../../../dev/fakes/seed-project';
import { adjustControl, pressControl } from '../../../dev/testing/controls';
import { renderApp } from '../../../dev/testing/render-app';
import { openProject, renderEditor } from '../../../dev/testing/render-editor';
import { renderProjects } from '../../../dev/testing/render-projects';

jest.useFakeTimers();

const STORAGE_ERROR = /Your phone's storage didn't respond/;

function openMenu() {
  return fireEventAsync(screen.getByText('Take'), 'longPress');
}

async function selectMenuAction(label) {
  await openMenu();
  await pressControl('button', label);
}

async function typeName(name) {
  await selectMenuAction('Rename');
  await fireEventAsync.changeText(screen.getByLabelText('Name'), name);
}

describe('launch', () => {
  it('shows a loading state until the projects are read', async () => {
    const device = createFakeDevice();
    device.keyValueStore.getItem = () => new Promise(() => {});

    await renderApp(device);

    expect(screen.getByText('Loading your projects…')).toBeOnTheScreen();
  });

  it('shows the empty state at the first launch', async () => {
    await renderApp();

    expect(await screen.findByText('No projects yet')).toBeOnTheScreen();
  });

  it('lists the projects on a retry after a storage error', async () => {
    const device = createFakeDevice();
    await seedProject(device);
    device.faults.failWhen(() => true);
    await renderApp(device);
    await screen.findByText("Your projects couldn't be loaded.");
    device.faults.clear();

    await pressControl('button', 'Try again');

    expect(await screen.findByText('Take')).toBeOnTheScreen();
  });

  it('shows a storage error above the indexed projects', async () => {
    const device = createFakeDevice();
    await seedProject(device, { edit: () => {} });
    device.faults.failWhen(({ name }) => name === 'listDirectory');

    await renderApp(device);

    expect(await screen.findByText(STORAGE_ERROR)).toBeOnTheScreen();
    expect(screen.getByText('Take')).toBeOnTheScreen();
  });
});

describe('after leaving the Editor with an edit that cannot be saved', () => {
  const UNSAVED_TITLE = "Your latest changes aren't saved.";
  let device;

  beforeEach(async () => {
    device = await renderEditor();
    device.faults.failWhen(({ isWrite }) => isWrite);
    await adjustControl('Retune Speed', 'increment');
    await pressControl('button', 'Back');
  });

  it('says that the edit is not saved', async () => {
    expect(await screen.findByText(UNSAVED_TITLE)).toBeOnTheScreen();
  });

  it('saves the edit on a retry', async () => {
    await screen.findByText(UNSAVED_TITLE);
    device.faults.clear();

    await pressControl('button', 'Try again');

    await waitFor(() => expect(screen.queryByText(UNSAVED_TITLE)).toBeNull());
    expect(device.disk.findFiles('settings.json')).toHaveLength(1);
  });

  it('still holds the edit after Android mounts the app again', async () => {
    await screen.unmountAsync();

    await renderApp(device);

    expect(await screen.findByText(UNSAVED_TITLE)).toBeOnTheScreen();
  });
});

describe('list', () => {
  it('puts the newest project first', async () => {
    const device = createFakeDevice();
    await seedProject(device, { name: 'Take 1' });
    jest.advanceTimersByTime(1000);
    await seedProject(device, { name: 'Take 2' });

    await renderApp(device);

    expect((await screen.findAllByText(/^Take/))[0]).toHaveTextContent('Take 2');
  });

  it("shows a project's type, duration and date", async () => {
    await renderProjects({ media: createFakeVideo({ durationSec: 108 }) });

    expect(screen.getByText(/^Video · 1:48 · Today, /)).toBeOnTheScreen();
  });

  it('mounts only the first rows of a long list', async () => {
    await renderProjects(...Array(30).fill({}));

    expect(screen.getAllByText('Take')).toHaveLength(10);
  });

  it('analyzes a failed project again on Retry', async () => {
    await renderProjects({ status: 'failed' });

    await fireEventAsync.press(screen.getByText('Retry'));

    expect(await screen.findByText('A minor')).toBeOnTheScreen();
  });

  it('explains a project in a newer format', async () => {
    await renderProjects({ status: 'newer-format' });

    await openProject();

    expect(screen.getByText('This project is from a newer Tunefinch.')).toBeOnTheScreen();
  });
});

describe('actions', () => {
  it('reveals Rename, Duplicate and Delete on a swipe', async () => {
    await renderProjects({});

    await fireEventAsync(screen.getByText('Take'), 'swipeableOpenStartDrag');

    expect(screen.getAllByRole('button', { name: /^(Rename|Duplicate|Delete)$/ })).toHaveLength(3);
  });

  it('opens a project after the system cancels a swipe', async () => {
    await renderProjects({});
    await fireEventAsync(screen.getByText('Take'), 'swipeableOpenStartDrag');

    await openProject();

    expect(await screen.findByLabelText('Play')).toBeOnTheScreen();
  });

  it('offers only Delete for a project in a newer format', async () => {
    await renderProjects({ status: 'newer-format' });

    await openMenu();

    expect(screen.getByText(/^(Rename|Duplicate|Delete)$/)).toHaveTextContent('Delete');
  });

  it('duplicates a project with a screen reader', async () => {
    await renderProjects({});

    await fireEventAsync(screen.getByRole('button', { name: /^Take/ }), 'accessibilityAction', {
      nativeEvent: { actionName: 'duplicate' },
    });

    expect(await screen.findByText('Take copy')).toBeOnTheScreen();
  });

  it('marks a project while it is duplicated', async () => {
    const { fileStore } = await renderProjects({});
    fileStore.copyFile = () => new Promise(() => {});

    await selectMenuAction('Duplicate');

    expect(screen.getByText('Duplicating…')).toBeOnTheScreen();
  });

  it('reports a failed duplication', async () => {
    const { faults } = await renderProjects({});
    faults.failWhen(({ isWrite }) => isWrite);

    await selectMenuAction('Duplicate');

    expect(await screen.findByText(STORAGE_ERROR)).toBeOnTheScreen();
  });

  it('deletes a project after confirmation', async () => {
    const { disk } = await renderProjects({});
    await selectMenuAction('Delete');

    await pressControl('button', 'Delete project');

    await waitFor(() => expect(disk.findFiles('source.')).toEqual([]));
  });

  it('keeps a project whose deletion is declined', async () => {
    const { disk } = await renderProjects({});
    await selectMenuAction('Delete');

    await pressControl('button', 'Keep it');

    expect(disk.findFiles('source.')).toHaveLength(1);
  });

  it('reports a failed deletion', async () => {
    const { faults } = await renderProjects({});
    faults.failWhen(({ isWrite }) => isWrite);
    await selectMenuAction('Delete');

    await pressControl('button', 'Delete project');

    expect(await screen.findByText(STORAGE_ERROR)).toBeOnTheScreen();
  });
});

describe('rename', () => {
  it('shows the new name in the list', async () => {
    await renderProjects({});
    await typeName('Chorus');

    await pressControl('button', 'Save');

    expect(await screen.findByText('Chorus')).toBeOnTheScreen();
  });

  it.each([
    ['a blank name', '  ', 'Give your project a name.'],
    ['a name of 81 characters', 'a'.repeat(81), 'Use 80 characters or fewer.'],
  ])('refuses %s', async (_, name, message) => {
    await renderProjects({});
    await typeName(name);

    await pressControl('button', 'Save');

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  it('announces a refusal to a screen reader', async () => {
    await renderProjects({});
    await typeName('');

    await pressControl('button', 'Save');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Give your project a name.',
    );
  });

  it('keeps the typed name beside the error of a failed save', async () => {
    const { faults } = await renderProjects({});
    await typeName('Chorus');
    faults.failWhen(({ isWrite }) => isWrite);

    await pressControl('button', 'Save');

    expect(await screen.findByText(STORAGE_ERROR)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Chorus');
  });

  it('closes without a question if nothing was typed', async () => {
    await renderProjects({});
    await selectMenuAction('Rename');

    await pressControl('button', 'Close');

    expect(screen.queryByText('Rename project')).not.toBeOnTheScreen();
  });

  it('restores the typed name if discarding it is declined', async () => {
    await renderProjects({});
    await typeName('Chorus');
    await pressControl('button', 'Close');

    await pressControl('button', 'Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Chorus');
  });

  it('keeps the old name if the typed one is discarded', async () => {
    await renderProjects({});
    await typeName('Chorus');
    await pressControl('button', 'Close');

    await pressControl('button', 'Discard');

    expect(screen.getByText(/^(Take|Chorus|Rename project)$/)).toHaveTextContent('Take');
  });
});
