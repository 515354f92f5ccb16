export const videoGrid = {
  title: 'Choose a video',
  loading: 'Loading your videos…',
  tooLong: 'Too long',
  pickFromFiles: 'Pick a video from Files',
  browseFiles: 'Open Files',
  changeSelection: 'Change selection',
  change: 'Change',
  limited: { title: 'Limited access', message: 'Only the videos you selected.' },
  selectionFailed: {
    title: "The selection didn't open.",
    message: "Change it in your phone's Settings instead.",
  },
  empty: { title: 'No videos yet', message: 'Videos that you film or save will show up here.' },
  emptySelection: {
    title: 'No videos selected',
    message: 'Tunefinch sees only the videos that you select for it.',
  },
  denied: {
    title: 'Photos access is off',
    message: 'Allow it in Settings to see your videos here, or pick one from Files.',
  },
  failed: {
    title: "Your videos couldn't be loaded.",
    message: 'Try again, or pick one from Files.',
  },
};
