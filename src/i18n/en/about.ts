export const about = {
  title: 'About',
  summary: 'Version, privacy and licenses',
  formatVersion: (version: string): string => `Version ${version}`,
  privacy: {
    title: 'Privacy',
    offline: {
      label: 'Everything stays on this phone',
      description:
        'Tunefinch works offline. It has no account, uploads nothing and collects no analytics.',
    },
    backup: {
      label: "Projects aren't backed up",
      description:
        'They are left out of cloud backup, so export any take that you want to keep elsewhere.',
    },
    originals: {
      label: 'Your originals are never changed',
      description: 'Tunefinch works on its own copy, and exports carry no location.',
    },
  },
  formatLicenseStatement: (name: string, license: string): string =>
    `The authors of ${name} publish it under the ${license} license.`,
  licenses: {
    label: 'Open-source licenses',
    description: 'The libraries that Tunefinch is built on',
  },
};
