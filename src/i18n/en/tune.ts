export const tune = {
  presets: { subtle: 'Subtle', natural: 'Natural', pop: 'Pop', hardSnap: 'Hard snap' },
  key: 'Key',
  scale: 'Scale',
  formatPickerLabel: (label: string, value: string): string => `${label}: ${value}`,
  chosenKey: 'Your pick',
  listen: 'Listen',
  matchVoice: { label: 'Match my voice', description: 'Best when you sang with no backing' },
  formatMatchedPitch: (referenceHz: number): string =>
    `Reference pitch is ${referenceHz.toFixed(1)} Hz`,
  keyPrompt: {
    title: 'Check the key',
    message: "We're not sure of this one. Notes won't snap to the scale until you confirm it.",
    compare: 'Compare keys',
    formatConfirm: (key: string): string => `Keep ${key}`,
  },
  keyHelp: {
    title: 'Find the key',
    hint: 'Shows other likely keys',
    message: 'Tap a key to hear your take in it. If none sounds right, Chromatic is always safe.',
    tooFewNotes:
      'This take has too few different notes to tell its key. Keep Chromatic, or set the key and scale yourself.',
    bestMatch: 'Best match',
  },
  retuneHints: { snap: 'Robotic', tight: 'Tight', natural: 'Natural glide', slow: 'Slow glide' },
  everyNote: 'Every note',
  formatWindow: (cents: number): string => `Within ${cents}¢`,
  humanize: { label: 'Humanize', description: 'Lets long notes breathe' },
  preserveVibrato: { label: 'Preserve Vibrato', description: 'Keeps your vibrato' },
  expert: { label: 'Expert', description: 'Fine control, note by note' },
  formantPreserve: { label: 'Formant preservation', description: 'Keeps your tone on big shifts' },
  offKeyNotes: 'Off-key notes',
  offKeyModes: { nearest: 'Snap to nearest', scale: 'Snap to scale', ignore: 'Leave untouched' },
  summary: {
    formatEditCount: (count: number): string => `${count} ${count === 1 ? 'note' : 'notes'} edited`,
    formantsOff: 'Formants shift',
    formatTolerance: (cents: number): string => `${cents}¢ tolerance`,
    formatHumanize: (percent: number): string => `Humanize ${percent}%`,
  },
  notes: {
    title: 'Notes',
    hint: 'Auto tunes a note, Bypass leaves it as sung, and Force moves it to a pitch you pick. Tap a note to hear it.',
    goToCurrent: 'Go to current note',
    formatPlayNote: (name: string, time: string, deviation: string): string =>
      `Hear ${name} at ${time}, sung ${deviation}`,
  },
  force: {
    title: 'Force to a pitch',
    formatMessage: (name: string, time: string): string =>
      `You sang ${name} at ${time}. Your scale is shown in blue.`,
  },
  noNotes: {
    title: 'No singing found',
    message: 'This take has no notes to tune. You can still mix it and export it.',
    openMix: 'Go to Mix',
  },
};
