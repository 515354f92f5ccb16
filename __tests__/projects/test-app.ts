import { AppState } from 'react-native';

import { createFakeDevice } from '../../dev/fakes/fake-device';
import { createFakeAudio } from '../../dev/fakes/fake-media';
import { waitForJob } from '../../dev/fakes/seed-project';
import { createProjectServices } from '../../src/projects/create-services';

export async function launchApp(device = createFakeDevice()) {
  const services = createProjectServices(device);
  const [, emitAppState] = jest.mocked(AppState.addEventListener).mock.lastCall;
  // The recorded listener would keep this launch in memory.
  jest.mocked(AppState.addEventListener).mockClear();
  await services.library.loadProjects();
  return { ...services, device, emitAppState };
}

export function relaunchApp(app) {
  return launchApp(app.device.relaunch());
}

export function getRows(app) {
  return app.library.store.getState().projects;
}

export function importMedia(app, content = createFakeAudio(), fileName = 'Take.wav', options = {}) {
  const file = app.device.documentPicker.offerFile(fileName, content);
  return app.importer.importFile(file, 'Imported take', options);
}

/** Imports and waits for the analysis. */
export async function createProject(app, media = createFakeAudio(), name = 'Take') {
  const projectId = await importMedia(app, media, `${name}.${media.container}`);
  await waitForJob(app.analyzer, projectId);
  return projectId;
}

export function analyzeAgain(app, projectId) {
  app.analyzer.startAnalysis(projectId);
  return waitForJob(app.analyzer, projectId);
}

export async function launchWithProject(media = createFakeAudio()) {
  const app = await launchApp();
  return { app, device: app.device, projectId: await createProject(app, media) };
}

export async function launchWithHeldAnalysis() {
  const app = await launchApp();
  const analysis = app.device.calls.holdNext('analyze');
  const projectId = await importMedia(app);
  await analysis.started;
  return { app, device: app.device, projectId, analysis };
}

export async function launchWithSession(media = createFakeAudio()) {
  const { app, device, projectId } = await launchWithProject(media);
  return { app, device, projectId, session: await app.openSession(projectId) };
}

export async function reopenAfterRelaunch(app, projectId) {
  return (await relaunchApp(app)).openSession(projectId);
}

export function getSettings(session) {
  return session.store.getState().settings;
}

/** Truncates each file whose path contains `text`. */
export function truncateFiles({ disk }, text) {
  disk.findFiles(text).forEach(path => disk.writeFile(path, disk.readFile(path).slice(0, 20)));
}

export function deleteFiles({ disk }, text) {
  disk.findFiles(text).forEach(path => disk.deleteEntry(path));
}
