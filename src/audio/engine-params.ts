import type { EngineParams } from '../native/audio-module';
import { getScalePitchClasses } from './scales';
import { STANDARD_PITCH_HZ, type Settings, type TuneSettings } from './settings';

const CENTS_PER_OCTAVE = 1200;

/** The measured properties of a take that its settings refer to. */
export interface TakeCalibration {
  inputGainDb: number;
  tuningOffsetCents: number;
}

export function getReferenceHz(tune: TuneSettings, tuningOffsetCents: number): number {
  return tune.matchVoice
    ? STANDARD_PITCH_HZ * 2 ** (tuningOffsetCents / CENTS_PER_OCTAVE)
    : tune.referenceHz;
}

export function createEngineParams(
  { tune, mix, noteEdits }: Settings,
  { inputGainDb, tuningOffsetCents }: TakeCalibration,
): EngineParams {
  const edits = Object.entries(noteEdits).map(([id, edit]) => ({ noteId: Number(id), ...edit }));
  return {
    inputGainDb,
    mix,
    tune: {
      scaleMask: getScalePitchClasses(tune).reduce((mask, pitchClass) => mask + 2 ** pitchClass, 0),
      referenceHz: getReferenceHz(tune, tuningOffsetCents),
      retuneSpeedMs: tune.retuneSpeedMs,
      correctionAmount: tune.correctionAmount,
      humanize: tune.humanize,
      preserveVibrato: tune.preserveVibrato,
      formantPreserve: tune.formantPreserve,
      offKeyMode: tune.offKeyMode,
      expressiveToleranceCents: tune.expressiveToleranceCents,
      bypassedNoteIds: edits.filter(edit => edit.override === 'bypass').map(edit => edit.noteId),
      forcedNotes: edits
        .filter(edit => edit.override === 'force')
        .map(edit => ({ noteId: edit.noteId, midi: edit.forcedMidi })),
    },
  };
}
