import { writeFile } from 'node:fs/promises';

import { SAMPLE_SCORE } from '../../dev/synthesis/scores';
import { synthesizeTake } from '../../dev/synthesis/voice';
import { encodeWav } from '../../dev/synthesis/wav';
import { MICROPHONE_WAV_PATH } from './chromium';
import { buildPreview } from './preview-server';

export default async function preparePreview(): Promise<void> {
  buildPreview();
  await writeFile(MICROPHONE_WAV_PATH, encodeWav(synthesizeTake(SAMPLE_SCORE)));
}
