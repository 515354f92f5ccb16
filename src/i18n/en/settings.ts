export const settings = {
  title: 'Settings',
  appearance: 'Appearance',
  appearances: { dark: 'Dark', light: 'Light', system: 'System' },
  sampleRates: {
    title: 'Sample rates',
    rows: [
      { label: 'Recording', description: 'Audio takes are lossless', value: '48 kHz' },
      { label: 'Tuning', description: 'Others become 48\u00A0kHz', value: '44.1 or 48 kHz' },
      { label: 'Export', description: '24-bit WAV, or AAC', value: 'Same as tuning' },
    ],
  },
  storage: {
    title: 'Storage',
    used: 'Storage used',
    measuring: 'Measuring…',
    unavailable: "Couldn't measure",
    formatProjectCount: (count: number): string =>
      `${count} ${count === 1 ? 'project' : 'projects'}`,
    deleteAll: 'Delete all projects',
    deleting: 'Deleting…',
  },
  confirmDeleteAll: {
    title: 'Delete all projects?',
    message:
      'Every take and edit in Tunefinch will be gone for good. Nothing in Photos or Files is touched.',
    confirmLabel: 'Delete everything',
    cancelLabel: 'Keep them',
  },
};
