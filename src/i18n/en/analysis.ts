export const analysis = {
  progress: 'Listening to your take…',
  stages: { decoding: 'Reading the sound', pitch: 'Tracking your pitch', key: 'Finding the key' },
  stageStatuses: { done: 'Done', running: 'In progress', waiting: 'Waiting' },
  recordingEnds: {
    limit: {
      title: 'Recording stopped at 4:00.',
      message: "That's the longest a take can be. All of it is saved.",
    },
    interrupted: {
      title: 'Recording was interrupted.',
      message: 'Everything you sang until then is saved.',
    },
    full: {
      title: 'Your phone filled up while recording.',
      message: 'Everything you sang until then is saved.',
    },
  },
  detectedKey: 'Detected key',
  lowConfidence: 'Hard to tell. Check it in the Editor.',
  tooFewNotes: 'Too few different notes to tell the key. You can set it in the Editor.',
  formatHistogram: (shares: string): string => `Time spent on each note: ${shares}`,
  noteCount: 'Notes',
  range: 'Range',
  averageDrift: 'Average drift',
  formatDrift: (cents: number): string => `${Math.round(cents)}¢`,
  centsHint: '100 cents (¢) make one semitone.',
  openEditor: 'Open in Editor',
  noSinging: {
    title: 'No singing found',
    messages: {
      silence: 'This take is silent. Check that nothing covers the microphone, and try again.',
      noise: "There's sound, but no notes to tune. Sing closer to the phone, somewhere quiet.",
      speech:
        'Hardly any note is held, so this sounds like talking. If you sang it, open it anyway to tune it.',
    },
    newTake: 'Try another take',
    openAnyway: 'Open it anyway',
  },
};
