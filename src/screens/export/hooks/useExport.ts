import { useState } from 'react';

import { useFileTask, type FileTaskControls, type FileTaskState } from '../../../hooks/useFileTask';
import type { ExportRequest } from '../../../projects/services';
import { useSession } from '../../editor/editor-context';

export type ExportState = FileTaskState & { request: ExportRequest };

interface ExportControls extends Pick<FileTaskControls, 'resetTask'> {
  /** Undefined while the user is choosing. */
  state: ExportState | undefined;
  startExport(request: ExportRequest): void;
}

export function useExport(): ExportControls {
  const { project, exportProject } = useSession();
  const { state, runTask, resetTask } = useFileTask();
  const [request, setRequest] = useState<ExportRequest>();

  function startExport(nextRequest: ExportRequest): void {
    runTask(async beginWriting => {
      setRequest(nextRequest);
      return exportProject(nextRequest, await beginWriting(project.sourceBytes));
    });
  }

  return { state: state && request && { ...state, request }, startExport, resetTask };
}
