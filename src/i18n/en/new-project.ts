export const newProject = {
  title: 'New project',
  record: { audio: 'Record audio', video: 'Record video' },
  importVideo: { label: 'Import from photo library', description: 'A video with sound' },
  importFile: { label: 'Import file', description: 'm4a, wav, mp3 or aac' },
  limits: 'Up to 4 minutes. Your originals are never changed.',
  copying: 'Copying your take…',
  chooseAnother: 'Choose another',
  defaultNames: { audio: 'Take', video: 'Video' },
};
