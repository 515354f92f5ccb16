import type { ExportFormat, TaskOptions } from '../../audio/audio-engine';
import { subscribeToAbort, throwIfAborted } from '../../audio/tasks';
import type { EngineParams } from '../../native/audio-module';
import type { Device } from '../../native/device';
import { AppError, ignoreFailure } from '../../native/errors';
import type { DeliveryOutcome, OutgoingFile } from '../../native/share-sheet';
import { createTimestamp } from '../project';
import type { ServiceContext } from '../service-context';
import type { ExportDestination, ExportRequest, ProjectSession } from '../services';
import type { ExportRecord } from '../storage/export-record';
import { classifyFileErrors } from '../storage/file-errors';
import { createId } from '../storage/layout';
import type { ProjectRepository } from '../storage/project-repository';
import { createExportFileName } from './export-file-name';

const MIME_TYPES: Record<ExportFormat, string> = {
  mp4: 'video/mp4',
  m4a: 'audio/mp4',
  wav: 'audio/wav',
};

interface ExportJob extends ExportRequest {
  projectId: string;
  params: EngineParams;
}

async function checkPermission(device: Device, destination: ExportDestination): Promise<void> {
  if (
    destination === 'photos' &&
    (await device.permissions.requestPermission('savePhotos')) === 'denied'
  ) {
    throw new AppError('photos-denied', 'permission savePhotos is denied');
  }
}

function appendExportRecord(repository: ProjectRepository, record: ExportRecord): Promise<void> {
  return repository.accessProject(record.projectId, async (_project, { exportLog }) => {
    const records = (await exportLog.read())?.records ?? [];
    await exportLog.write({ records: [...records, record] });
  });
}

async function deliverFile(
  device: Device,
  file: OutgoingFile,
  destination: ExportDestination,
): Promise<DeliveryOutcome> {
  switch (destination) {
    case 'photos':
      await device.photoLibrary.saveVideo(file.path);
      return 'completed';
    case 'share':
      return device.shareSheet.shareFile(file);
    case 'files':
      return device.documentPicker.saveFile(file);
  }
}

async function runExport(
  { cache, device, engine, layout, repository, wakeLock }: ServiceContext,
  { projectId, params, format, destination }: ExportJob,
  options: TaskOptions,
): Promise<DeliveryOutcome> {
  throwIfAborted(options.signal);
  engine.pause();
  await checkPermission(device, destination);

  const { fileStore } = device;
  const id = createId();
  const fileName = createExportFileName((await repository.readProject(projectId)).name, format);
  const directory = `${layout.getExportsDirectory(projectId)}/${id}`;
  const file = { path: `${directory}/${fileName}`, fileName, mimeType: MIME_TYPES[format] };
  const record = { id, projectId, path: `${id}/${fileName}`, format, createdAt: createTimestamp() };
  const releaseWakeLock = wakeLock.acquire();
  try {
    await classifyFileErrors(fileStore, fileStore.createDirectory(directory));
    await engine.render(projectId, { format, params, outputPath: file.path }, options);
    // Before the delivery, so that a delivered file is never reported as a failure.
    await appendExportRecord(repository, record);
    throwIfAborted(options.signal);
    const outcome = await deliverFile(device, file, destination);
    await cache.retainExport(directory);
    return outcome;
  } catch (error) {
    await ignoreFailure(fileStore.deletePath(directory));
    throw error;
  } finally {
    releaseWakeLock();
  }
}

/** Creates a session's `exportProject`. Aborting `sessionSignal` cancels the running export. */
export function createExporter(
  context: ServiceContext,
  projectId: string,
  getParams: () => EngineParams,
  sessionSignal: AbortSignal,
): ProjectSession['exportProject'] {
  let runningExport: { controller: AbortController; outcome: Promise<DeliveryOutcome> } | undefined;

  return ({ format, destination }, { signal, onProgress } = {}) => {
    // A double tap joins the running export.
    if (runningExport && !runningExport.controller.signal.aborted) {
      return runningExport.outcome;
    }
    const controller = new AbortController();
    const subscriptions = [signal, sessionSignal].map(parentSignal =>
      subscribeToAbort(parentSignal, () => controller.abort()),
    );
    const job: ExportJob = {
      projectId,
      params: getParams(),
      format: destination === 'photos' ? 'mp4' : format,
      destination,
    };
    const outcome = runExport(context, job, { signal: controller.signal, onProgress }).finally(
      () => {
        subscriptions.forEach(unsubscribe => unsubscribe());
        if (runningExport?.controller === controller) {
          runningExport = undefined;
        }
      },
    );
    runningExport = { controller, outcome };
    return outcome;
  };
}
