import type { TaskOptions } from '../audio/audio-engine';
import { throwIfAborted } from '../audio/tasks';
import { useDevice, useProjectServices } from '../context/app-context';
import { formatDefaultName } from '../i18n/dates';
import type { MediaKind } from '../native/document-picker';
import type { LibraryVideo } from '../native/photo-library';
import { useFileTask, type FileTaskControls } from './useFileTask';

interface MediaImport extends Omit<FileTaskControls, 'runTask'> {
  /** Opens the Files dialog first. */
  importFile(kind: MediaKind): void;
  importVideo(video: LibraryVideo): void;
}

export function useMediaImport(onImported: (projectId: string) => void): MediaImport {
  const { documentPicker } = useDevice();
  const { importer } = useProjectServices();
  const { state, runTask, resetTask } = useFileTask();

  function completeImport(projectId: string, { signal }: TaskOptions): 'completed' {
    throwIfAborted(signal);
    onImported(projectId);
    return 'completed';
  }

  function importFile(kind: MediaKind): void {
    runTask(async beginWriting => {
      const file = await documentPicker.pickFile(kind);
      if (!file) {
        return 'dismissed';
      }
      const options = await beginWriting(file.sizeBytes);
      const projectId = await importer.importFile(file, formatDefaultName(kind), options);
      return completeImport(projectId, options);
    });
  }

  function importVideo(video: LibraryVideo): void {
    const name = formatDefaultName('video', video.createdAt);
    runTask(async beginWriting => {
      const options = await beginWriting(video.sizeBytes);
      const projectId = await importer.importLibraryVideo(video, name, options);
      return completeImport(projectId, options);
    });
  }

  return { state, importFile, importVideo, resetTask };
}
