export const projects = {
  title: 'Projects',
  loading: 'Loading your projects…',
  empty: {
    title: 'No projects yet',
    message:
      "Sing something, or bring in a recording or a video. We'll find the key and put it in tune.",
    record: 'Record',
    import: 'Import',
    privacy: 'Your voice never leaves this phone',
  },
  loadFailed: {
    title: "Your projects couldn't be loaded.",
    message: 'Nothing has been deleted. Check that you have some free space, then try again.',
  },
  unsavedEdits: {
    title: "Your latest changes aren't saved.",
    message: 'Free up some space before you quit Tunefinch.',
  },
  recoveredName: 'Recovered take',
  kinds: { audio: 'Audio', video: 'Video' },
  formatToday: (time: string): string => `Today, ${time}`,
  yesterday: 'Yesterday',
  statuses: {
    analyzing: 'Analyzing…',
    duplicating: 'Duplicating…',
    failed: "Analysis didn't finish",
    'newer-format': 'Needs a newer Tunefinch',
  },
  retry: 'Retry',
  actions: { rename: 'Rename', duplicate: 'Duplicate', delete: 'Delete' },
  formatCopyName: (name: string): string => `${name} copy`,
  rename: {
    title: 'Rename project',
    label: 'Name',
    save: 'Save',
    blank: 'Give your project a name.',
    formatTooLong: (maxLength: number): string => `Use ${maxLength} characters or fewer.`,
  },
  discardName: {
    title: 'Discard the new name?',
    message: "You haven't saved what you typed.",
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
  },
  confirmDelete: {
    title: 'Delete this project?',
    message: 'Its take and edits will be gone for good. Nothing in Photos or Files is touched.',
    confirmLabel: 'Delete project',
    cancelLabel: 'Keep it',
  },
};
