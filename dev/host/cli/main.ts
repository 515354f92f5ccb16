import { statSync } from 'node:fs';

import { loadAddon } from '../addon';
import { analyzeTake, renderTake } from '../take-commands';
import { runInTempDirectory } from '../temp-directory';

import { parseArguments } from './parse-arguments';
import { resolveSettings } from './resolve-settings';

function isSameFile(inputPath: string, outputPath: string): boolean {
  const input = statSync(inputPath);
  const output = statSync(outputPath, { throwIfNoEntry: false });
  return input.dev === output?.dev && input.ino === output.ino;
}

async function runCommand(tempDirectory: string): Promise<void> {
  const command = parseArguments(process.argv.slice(2));
  // This module runs as build/engine-cli.cjs.
  const { dspEngine, readF0Hz } = loadAddon(__dirname);
  const analyzedTake = await analyzeTake(dspEngine, command.inputPath, tempDirectory);

  if (command.name === 'render') {
    if (isSameFile(command.inputPath, command.outputPath)) {
      throw new Error(`OUTPUT would overwrite INPUT: ${command.outputPath}`);
    }
    const settings = resolveSettings(analyzedTake.analysis, command.overrides);
    await renderTake(dspEngine, analyzedTake, settings, command.outputPath);
    return;
  }

  const { detectedKey, detectedScale, confidence } = analyzedTake.analysis;
  const notes = analyzedTake.analysis.notes.map(note => ({ ...note, override: 'auto' }));
  const f0Hz = readF0Hz(analyzedTake.take.pitchFramesPath);
  console.log(JSON.stringify({ detectedKey, detectedScale, confidence, notes, f0Hz }));
}

runInTempDirectory(runCommand).catch((error: Error) => {
  console.error(`engine-cli: ${error.message}`);
  process.exitCode = 1;
});
