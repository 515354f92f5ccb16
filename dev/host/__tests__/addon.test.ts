import { spawnSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { SAMPLE_SCORE } from '../../synthesis/scores';
import { synthesizeTake } from '../../synthesis/voice';
import { encodeWav } from '../../synthesis/wav';
import { loadAddon } from '../addon';
import { runInTempDirectory } from '../temp-directory';

const ADDON_PATH = path.join(__dirname, '../../../build/host/engine_addon.node');

const WORKER_SCRIPT = `
  const { dspEngine } = require(${JSON.stringify(ADDON_PATH)});
  for (const taskId of [1, 2, 3]) {
    dspEngine.analyze(taskId, 'take.wav', taskId + '.bin', () => {});
  }
  process.exit();
`;

it('throws an engine error with its code', () => {
  expect(() => loadAddon().readF0Hz('missing.bin')).toThrow('[corrupt-analysis]');
});

it('shuts down with several tasks running', async () => {
  const script = `new worker_threads.Worker(${JSON.stringify(WORKER_SCRIPT)}, { eval: true })`;

  const result = await runInTempDirectory(async tempDirectory => {
    writeFileSync(path.join(tempDirectory, 'take.wav'), encodeWav(synthesizeTake(SAMPLE_SCORE)));
    return spawnSync(process.execPath, ['--eval', script], { cwd: tempDirectory });
  });

  expect(result.status).toBe(0);
});
