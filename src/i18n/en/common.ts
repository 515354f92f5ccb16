export const common = {
  appName: 'Tunefinch',
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  done: 'Done',
  tryAgain: 'Try again',
  openSettings: 'Open Settings',
  openSettingsFailed: "Settings didn't open. Open it from your home screen and find Tunefinch.",
  backToProjects: 'Back to Projects',
  lowStorage: {
    title: 'Your phone is almost full',
    message: 'There may not be room to finish. Free up some space first, or go ahead anyway.',
    proceed: 'Continue anyway',
  },
};
