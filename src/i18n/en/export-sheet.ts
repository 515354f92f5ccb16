export const exportSheet = {
  title: 'Export',
  formatSize: (size: string): string => `about\u00A0${size}`,
  // Without the suffix, saving to Files would offer to replace the imported original.
  formatFileStem: (name: string): string => `${name} (tuned)`,
  format: 'Format',
  formats: { mp4: 'Video', m4a: 'M4A', wav: 'WAV' },
  photos: {
    label: 'Save to Photos',
    video: 'Same picture, tuned sound',
    videoOnly: 'Always saves the video',
    stillPicture: 'Makes a video with a still picture',
  },
  share: { label: 'Share', description: 'Send it to another app' },
  files: { label: 'Save to Files', description: 'Choose a location' },
  privacy: 'Made on this phone. Nothing is uploaded.',
  progress: { mp4: 'Making your video…', m4a: 'Making your M4A…', wav: 'Making your WAV…' },
  keepOpen: 'Keep Tunefinch open until it finishes.',
  successes: {
    photos: { title: 'Saved to Photos', message: 'Your tuned video is in your library.' },
    share: { title: 'Shared', message: 'Your tuned take went to the app you chose.' },
    files: { title: 'Saved to Files', message: 'Your tuned take is in the location you chose.' },
  },
  exportAgain: 'Export again',
  otherOptions: 'Other options',
};
