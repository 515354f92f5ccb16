import path from 'node:path';

import { createEngineParams } from '../../src/audio/engine-params';
import type { Settings } from '../../src/audio/settings';
import type { AnalysisResult, DspEngine, EngineParams, Take } from '../../src/native/audio-module';

export interface AnalyzedTake {
  take: Take;
  analysis: AnalysisResult;
}

/** The CLI and the benchmark run one task at a time and never cancel it. */
const TASK_ID = 0;

function ignoreProgress(): void {}

/** Writes the pitch frames file into `tempDirectory`. */
export async function analyzeTake(
  engine: DspEngine,
  wavPath: string,
  tempDirectory: string,
): Promise<AnalyzedTake> {
  const pitchFramesPath = path.join(tempDirectory, 'pitch-frames.bin');
  const analysis = await engine.analyze(TASK_ID, wavPath, pitchFramesPath, ignoreProgress);
  return { take: { wavPath, pitchFramesPath, hasFixedDuration: false }, analysis };
}

/** Leaves the input gain at 0 dB, so that input and output levels can be compared. */
export function createTakeParams({ analysis }: AnalyzedTake, settings: Settings): EngineParams {
  return createEngineParams(settings, {
    inputGainDb: 0,
    tuningOffsetCents: analysis.tuningOffsetCents,
  });
}

export function renderTake(
  engine: DspEngine,
  analyzedTake: AnalyzedTake,
  settings: Settings,
  outputPath: string,
): Promise<void> {
  const params = createTakeParams(analyzedTake, settings);
  return engine.render(TASK_ID, analyzedTake.take, params, outputPath, ignoreProgress);
}
