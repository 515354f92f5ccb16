export const noteEditor = {
  title: 'Notes',
  formatEditCount: (count: number): string => `${count} changed`,
  hint: 'Drag a note up or down to change its pitch',
  resetAll: 'Reset all',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  previous: 'Previous note',
  next: 'Next note',
  raise: 'Up a semitone',
  lower: 'Down a semitone',
  formatPlayNote: (name: string, time: string, sungPitch: string): string =>
    `Hear ${name} at ${time}, ${sungPitch}`,
  formatDeviation: (cents: number): string =>
    cents === 0 ? 'in tune' : `${Math.abs(cents)}¢ ${cents < 0 ? 'flat' : 'sharp'}`,
  formatSung: (deviation: string): string => `sung ${deviation}`,
  formatSungAs: (name: string, deviation: string): string => `sung ${name}, ${deviation}`,
};
