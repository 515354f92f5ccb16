export function convertMidiToHz(midi: number): number {
  return 440 * 2 ** ((midi - 69) / 12);
}

export function convertHzToMidi(frequencyHz: number): number {
  return 69 + 12 * Math.log2(frequencyHz / 440);
}
