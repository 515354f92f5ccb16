import { getButton, startFileImport } from '../support/projects';
import { test } from '../support/screenshot-fixtures';

test('Analysis', async ({ page, phone, media, captureState }) => {
  const failure = await phone.interceptCalls('dspEngine.analyze', { rejects: 'interrupted' });
  await phone.launchApp();
  await startFileImport(page, phone);
  await getButton(page, 'Try again').waitFor();
  await captureState('analysis-failed');

  await failure.restore();
  const analysis = await phone.interceptCalls('dspEngine.analyze', 'hold');
  await getButton(page, 'Try again').click();
  await analysis.reportProgress('pitch', 0.46);
  await captureState('analysis-progress');

  await analysis.restore();
  await getButton(page, 'Open in Editor').waitFor();
  await captureState('analysis-result');
  await getButton(page, 'Close').click();

  const notes = [60, 62, 64, 65, 67, 69, 71].map((midi, index) => ({
    midi,
    startSec: index / 2,
    durationSec: 0.4,
  }));
  await startFileImport(
    page,
    phone,
    await media.createTake('Warm-up.wav', { notes, durationSec: 4 }),
  );
  await getButton(page, 'Open in Editor').waitFor();
  await captureState('analysis-low-confidence');
  await getButton(page, 'Close').click();

  await startFileImport(
    page,
    phone,
    await media.createWithFfmpeg('Street.wav', ['-f', 'lavfi', '-i', 'anoisesrc=d=3']),
  );
  await page.getByText('No singing found').waitFor();
  await captureState('analysis-no-singing');
});
