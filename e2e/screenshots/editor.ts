import { SAMPLE_SCORE } from '../../dev/synthesis/scores';
import {
  dragControl,
  getSlider,
  openTab,
  seekToFraction,
  selectOption,
  startPlayback,
} from '../support/editor';
import { getButton, getProjectRow, importTake, importVideo } from '../support/projects';
import { test } from '../support/screenshot-fixtures';

/** Inside the eighth note of the sample take, which is flat. */
const NOTE_POSITION_FRACTION = 0.283;

test('Tune tab and its pickers', async ({ page, phone, captureState }) => {
  await phone.launchApp();
  await importTake(page, phone);
  await captureState('editor-start');
  await seekToFraction(page, NOTE_POSITION_FRACTION);
  await captureState('editor-tune');
  await selectOption(page, 'Original');
  await captureState('editor-original');
  await selectOption(page, 'Tuned');

  for (const [name, stateName] of [
    ['Key: A', 'editor-key-picker'],
    ['Scale: Minor', 'editor-scale-picker'],
    ['% sure', 'editor-key-help'],
  ]) {
    await page.getByRole('button', { name }).click();
    await captureState(stateName);
    await getButton(page, 'Done').click();
  }

  await getButton(page, 'Type a value for Retune Speed').click();
  await page.getByRole('textbox').fill('900');
  await page.getByRole('textbox').press('Enter');
  await captureState('editor-value-invalid');
});

test('Expert', async ({ page, phone, captureState }) => {
  await phone.launchApp();
  await importTake(page, phone);
  const expertSwitch = page.getByRole('switch', { name: 'Expert' });
  await seekToFraction(page, NOTE_POSITION_FRACTION);
  await page.getByRole('switch', { name: 'Loop' }).click();
  await dragControl(getSlider(page, 'Loop start'), -30);
  await expertSwitch.click();
  await captureState('editor-expert-loop', expertSwitch);

  await getButton(page, 'Go to current note').click();
  await selectOption(page.getByRole('radiogroup', { name: 'Note 7' }), 'Bypass');
  await captureState('editor-note-list');
  await selectOption(page.getByRole('radiogroup', { name: 'Note 8' }), 'Force');
  await captureState('editor-force-picker');

  await getButton(page, 'Done').click();
  await expertSwitch.click();
  await captureState('editor-expert-summary', expertSwitch);
});

test('Mix tab', async ({ page, phone, captureState }) => {
  await phone.launchApp();
  await importTake(page, phone);
  await openTab(page, 'Mix');
  await captureState('editor-mix-off');
  await selectOption(page, 'Studio');
  await seekToFraction(page, NOTE_POSITION_FRACTION);
  await startPlayback(page);
  await captureState('editor-mix');
  await captureState('editor-mix-limiter', getSlider(page, 'Ceiling'));
});

test('uncertain key', async ({ page, phone, media, captureState }) => {
  const notes = SAMPLE_SCORE.notes.map((note, index) => ({
    ...note,
    midi: 57 + ((2 * index) % 12),
  }));
  await phone.launchApp();
  await importTake(page, phone, await media.createTake('Warm-up.wav', { ...SAMPLE_SCORE, notes }));
  await seekToFraction(page, NOTE_POSITION_FRACTION);
  await captureState('editor-check-key');
});

test('take without notes', async ({ page, phone, media, captureState }) => {
  await phone.launchApp();
  await importTake(
    page,
    phone,
    await media.createTake('Room tone.wav', { notes: [], durationSec: 5 }),
  );
  await captureState('editor-no-notes');
});

for (const [orientation, size] of Object.entries({ portrait: '180x320', landscape: '320x180' })) {
  test(`${orientation} video`, async ({ page, phone, media, captureState }) => {
    const videoPath = await media.createSungVideo('Kitchen cover.mp4', size);
    await phone.launchApp();
    await importVideo(page, phone, videoPath);
    await seekToFraction(page, NOTE_POSITION_FRACTION);
    await captureState(`editor-${orientation}-video`);
    await captureState(
      `editor-${orientation}-video-scrolled`,
      page.getByRole('switch', { name: 'Expert' }),
    );
    await openTab(page, 'Mix');
    await captureState(`editor-${orientation}-video-mix`);
  });
}

test('saving and playback failures', async ({ page, phone, captureState }) => {
  await phone.launchApp();
  await importTake(page, phone);
  await phone.interceptCalls('mediaPlatform.startOutput', { rejects: 'audio-unavailable' });
  await startPlayback(page);
  await captureState('editor-play-refused');
  await getButton(page, 'Dismiss').click();

  const heldWrite = await phone.interceptCalls('fileStore.writeText', 'hold');
  await selectOption(page, 'Pop');
  await captureState('editor-saving');
  await heldWrite.restore();

  await phone.interceptCalls('fileStore.writeText', { rejects: 'storage-full' });
  await selectOption(page, 'Hard snap');
  await page.getByText('Not saved').waitFor();
  await captureState('editor-save-failed');

  await getButton(page, 'Back').click();
  await getButton(page, 'Settings').waitFor();
  await captureState('projects-save-failed');
});

test('opening and its failures', async ({ page, phone, captureState }) => {
  await phone.launchApp();
  await importTake(page, phone);

  for (const [stateName, behavior] of [
    ['editor-loading', 'hold'],
    ['editor-open-failed', { rejects: 'io-failed' }],
    ['editor-source-missing', { rejects: 'file-missing' }],
    ['editor-newer-format', { rejects: 'newer-format' }],
    ['editor-needs-analysis', { rejects: 'corrupt-analysis' }],
  ] as const) {
    await getButton(page, 'Back').click();
    const interception = await phone.interceptCalls('dspEngine.openPlayer', behavior);
    await getProjectRow(page, 'Sample take').click();
    await captureState(stateName);
    await interception.restore();
  }
});
