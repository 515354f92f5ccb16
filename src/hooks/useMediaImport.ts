import { useEffect, useRef, useState } from 'react';

import type { TaskOptions } from '../audio/audio-engine';
import { throwIfAborted } from '../audio/tasks';
import { useDevice, useProjectServices } from '../context/app-context';
import { formatDefaultName } from '../i18n/dates';
import type { MediaKind } from '../native/document-picker';
import { getErrorCode, type ErrorCode } from '../native/errors';
import type { LibraryVideo } from '../native/photo-library';

export type ImportState =
  | { status: 'low-storage'; proceed(): void }
  | { status: 'copying'; fraction: number }
  | { status: 'failed'; errorCode: ErrorCode };

interface MediaImport {
  /** Undefined while there is nothing to show. */
  state: ImportState | undefined;
  /** Opens the Files dialog first. */
  importFile(kind: MediaKind): void;
  importVideo(video: LibraryVideo): void;
  /** Cancels the import, or dismisses its failure. */
  reset(): void;
}

interface ImportSource {
  sizeBytes: number;
  createProject(options: TaskOptions): Promise<string>;
}

/** Runs one import at a time. Unmounting cancels it. */
export function useMediaImport(onImported: (projectId: string) => void): MediaImport {
  const { documentPicker } = useDevice();
  const { importer, storage } = useProjectServices();
  const [state, setState] = useState<ImportState>();
  const controllerRef = useRef<AbortController>(undefined);

  useEffect(() => () => controllerRef.current?.abort(), []);

  function reset(): void {
    controllerRef.current?.abort();
    controllerRef.current = undefined;
    setState(undefined);
  }

  async function copySource(source: ImportSource, signal: AbortSignal): Promise<void> {
    function showProgress(fraction: number): void {
      if (!signal.aborted) {
        setState({ status: 'copying', fraction });
      }
    }

    if (await storage.isLowForSource(source.sizeBytes)) {
      await new Promise<void>(proceed => setState({ status: 'low-storage', proceed }));
    }
    showProgress(0);
    const projectId = await source.createProject({ signal, onProgress: showProgress });
    throwIfAborted(signal);
    onImported(projectId);
  }

  async function runImport(selectSource: () => Promise<ImportSource | undefined>): Promise<void> {
    if (controllerRef.current) {
      return;
    }
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    try {
      const source = await selectSource();
      if (source) {
        await copySource(source, signal);
      } else {
        reset();
      }
    } catch (error) {
      if (!signal.aborted) {
        setState({ status: 'failed', errorCode: getErrorCode(error) });
      }
    }
  }

  function importFile(kind: MediaKind): void {
    runImport(async () => {
      const file = await documentPicker.pickFile(kind);
      return (
        file && {
          sizeBytes: file.sizeBytes,
          createProject: options => importer.importFile(file, formatDefaultName(kind), options),
        }
      );
    });
  }

  function importVideo(video: LibraryVideo): void {
    const name = formatDefaultName('video', video.createdAt);
    runImport(async () => ({
      sizeBytes: video.sizeBytes,
      createProject: options => importer.importLibraryVideo(video, name, options),
    }));
  }

  return { state, importFile, importVideo, reset };
}
