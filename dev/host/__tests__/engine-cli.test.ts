import { spawnSync } from 'node:child_process';
import { existsSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { SAMPLE_SCORE } from '../../synthesis/scores';
import { synthesizeTake } from '../../synthesis/voice';
import { encodeWav, WAV_HEADER_BYTES } from '../../synthesis/wav';

const CLI_PATH = path.join(__dirname, '../../../build/engine-cli.cjs');

const TWO_NOTE_WAV = encodeWav(
  synthesizeTake({
    durationSec: 1.5,
    notes: [
      { midi: 57, startSec: 0.1, durationSec: 0.5, detuneCents: -30 },
      { midi: 60, startSec: 0.9, durationSec: 0.5, detuneCents: 20 },
    ],
  }),
);

let directory;
let inputPath;
let outputPath;

beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'tunefinch-cli-'));
  inputPath = path.join(directory, 'take #1 🎤.wav');
  outputPath = path.join(directory, 'output.wav');
  writeFileSync(inputPath, TWO_NOTE_WAV);
});

afterEach(() => rmSync(directory, { recursive: true }));

function runCli(...args) {
  return spawnSync(process.execPath, [CLI_PATH, ...args], { encoding: 'utf8' });
}

function analyzeFile(wavPath) {
  return JSON.parse(runCli('analyze', wavPath).stdout);
}

/** Each output note's MIDI pitch, to the nearest 10 cents. */
function renderPitches(...options) {
  runCli('render', inputPath, outputPath, ...options);
  return analyzeFile(outputPath).notes.map(
    note => Math.round(10 * note.targetMidi + note.deviationCents / 10) / 10,
  );
}

function expectFailure(result, message) {
  expect(result.status).toBe(1);
  expect(result.stderr.trimEnd().split('\n')).toEqual([expect.stringContaining(message)]);
  expect(existsSync(outputPath)).toBe(false);
}

describe('analyze', () => {
  it('prints the key of a melody in A minor', () => {
    writeFileSync(inputPath, encodeWav(synthesizeTake(SAMPLE_SCORE)));

    expect(analyzeFile(inputPath)).toMatchObject({ detectedKey: 9, detectedScale: 'minor' });
  });

  it('prints each note with its deviation', () => {
    expect(analyzeFile(inputPath).notes).toMatchObject([
      { id: 0, targetMidi: 57, deviationCents: expect.closeTo(-30, 0), override: 'auto' },
      { id: 1, targetMidi: 60, deviationCents: expect.closeTo(20, 0), override: 'auto' },
    ]);
  });

  it('prints one frequency per 10 ms, with 0 where unvoiced', () => {
    const { f0Hz } = analyzeFile(inputPath);

    expect(f0Hz).toHaveLength(150);
    expect([f0Hz[35], f0Hz[75]]).toEqual([expect.closeTo(216.2, 0), 0]);
  });
});

describe('render', () => {
  it('tunes every note with the default settings', () => {
    expect(renderPitches()).toEqual([57, 60]);
  });

  it('applies a tune setting', () => {
    expect(renderPitches('--correctionAmount=50')).toEqual([56.7, 60]);
  });

  it('leaves a bypassed note as sung', () => {
    expect(renderPitches('--bypass=1')).toEqual([57, 60.2]);
  });

  it('moves each forced note', () => {
    expect(renderPitches('--force=0:55', '--force=1:62')).toEqual([55, 62]);
  });

  it('writes 24-bit stereo of the same length', () => {
    runCli('render', inputPath, outputPath, '--preserveVibrato=true');

    expect(readFileSync(outputPath)).toHaveLength(WAV_HEADER_BYTES + 1.5 * 44100 * 2 * 3);
  });

  it('applies mix settings', () => {
    runCli('render', inputPath, outputPath, '--reverbType=hall', '--reverbMix=30', '--decaySec=2');

    expect(analyzeFile(outputPath).f0Hz.length).toBeGreaterThanOrEqual(350);
  });

  it.each([
    ['--retuneSpeedMs=401', 'retuneSpeedMs'],
    ['--retuneSpeedMs=fast', 'retuneSpeedMs'],
    ['--retuneSpeedMs=', 'retuneSpeedMs'],
    ['--compRatio=5', 'compRatio'],
    ['--scale=lydian', 'scale'],
    ['--volume=3', '--volume: unknown option'],
    ['--bypass=2', 'unknown note id "2"'],
    ['--force=0', 'expected ID:MIDI'],
    ['--force=0:128', 'forcedMidi'],
    ['third.wav', 'usage:'],
  ])('rejects %s', (argument, message) => {
    expectFailure(runCli('render', inputPath, outputPath, argument), message);
  });

  it('rejects a missing input', () => {
    rmSync(inputPath);

    expectFailure(runCli('render', inputPath, outputPath), '[file-missing]');
  });

  it('rejects an input that is not a WAV file', () => {
    writeFileSync(inputPath, 'plain text');

    expectFailure(runCli('render', inputPath, outputPath), '[unsupported-format]');
  });

  it('refuses to overwrite its input', () => {
    expectFailure(runCli('render', inputPath, inputPath), 'would overwrite');
    expect(Buffer.compare(readFileSync(inputPath), TWO_NOTE_WAV)).toBe(0);
  });
});
