import { parseArgs } from 'node:util';

import { mixSettingsSchema, tuneSettingsSchema } from '../../../src/audio/settings';

/** Values from the command line, in the shape of `Settings`, before validation. */
export type SettingOverrides = Record<'tune' | 'mix' | 'noteEdits', Record<string, unknown>>;

export type Command =
  | { name: 'analyze'; inputPath: string }
  | { name: 'render'; inputPath: string; outputPath: string; overrides: SettingOverrides };

const USAGE =
  'usage: analyze INPUT.wav | ' +
  'render INPUT.wav OUTPUT.wav [--NAME=VALUE ...] [--bypass=ID] [--force=ID:MIDI]';

function parseValue(text: string): boolean | number | string {
  if (text === 'true' || text === 'false') {
    return text === 'true';
  }
  return text.trim() === '' || Number.isNaN(Number(text)) ? text : Number(text);
}

function addOverride(overrides: SettingOverrides, name: string, text: string): void {
  if (name === 'bypass') {
    overrides.noteEdits[text] = { override: 'bypass' };
  } else if (name === 'force') {
    const match = /^(\d+):(\d+)$/.exec(text);
    if (!match) {
      throw new Error(`--force: expected ID:MIDI, received "${text}"`);
    }
    overrides.noteEdits[match[1]] = { override: 'force', forcedMidi: Number(match[2]) };
  } else if (Object.hasOwn(tuneSettingsSchema.shape, name)) {
    overrides.tune[name] = parseValue(text);
  } else if (Object.hasOwn(mixSettingsSchema.shape, name)) {
    overrides.mix[name] = parseValue(text);
  } else {
    throw new Error(`--${name}: unknown option`);
  }
}

export function parseArguments(args: string[]): Command {
  const { positionals, tokens } = parseArgs({ args, strict: false, tokens: true });
  const options = tokens.filter(token => token.kind === 'option');
  const [name, inputPath, outputPath] = positionals;

  if (name === 'analyze' && positionals.length === 2 && options.length === 0) {
    return { name, inputPath };
  }
  if (name === 'render' && positionals.length === 3) {
    const overrides: SettingOverrides = { tune: {}, mix: {}, noteEdits: {} };
    for (const option of options) {
      addOverride(overrides, option.name, option.value ?? '');
    }
    return { name, inputPath, outputPath, overrides };
  }
  throw new Error(USAGE);
}
