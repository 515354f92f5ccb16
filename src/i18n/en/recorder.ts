export const recorder = {
  record: 'Record',
  stop: 'Stop',
  recording: 'Recording',
  saving: 'Saving…',
  flipCamera: 'Flip camera',
  startingCamera: 'Starting the camera…',
  formatRemaining: (duration: string): string => `${duration} left`,
  formatStopsIn: (seconds: number): string => `Stops in ${seconds} s`,
  tip: "Hold the phone about a hand's length from your mouth.",
  noLevel: '– dB',
  levels: { unknown: 'Input level', quiet: 'Too quiet', good: 'Good level', clipping: 'Too loud' },
  levelAdvice: {
    quiet: 'Move closer, or sing a little louder.',
    clipping: 'Move back a little to avoid distortion.',
  },
  denied: {
    microphone: {
      title: 'Microphone access is off',
      message:
        'Tunefinch needs the microphone to hear you sing. Allow it in Settings. Your voice never leaves this phone.',
    },
    camera: {
      title: 'Camera access is off',
      message:
        'Tunefinch needs the camera to film your take. Allow it in Settings. Your videos never leave this phone.',
    },
  },
  importInstead: 'Import a take instead',
  recordAudioInstead: 'Record audio instead',
  useOtherCamera: 'Try the other camera',
  saveFailed: {
    title: "Your take isn't saved yet",
    formatMessage: (cause: string, advice: string): string =>
      `${cause} ${advice} Nothing you sang is lost.`,
  },
  confirmDiscard: {
    title: 'Discard this take?',
    message: "What you've sung will be gone for good.",
    confirmLabel: 'Discard take',
  },
  stillRecording: { title: 'Still recording', cancelLabel: 'Keep recording' },
  notSaved: { title: 'Not saved yet', cancelLabel: 'Keep it' },
};
