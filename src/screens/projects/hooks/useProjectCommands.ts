import { useCallback, useState } from 'react';

import { useProjectServices } from '../../../context/app-context';
import { strings } from '../../../i18n';
import { getErrorCode, type ErrorCode } from '../../../native/errors';
import type { RootScreenProps } from '../../../navigation/routes';
import type { ProjectSummary } from '../../../projects/services';
import type { CommandHandler } from '../project-actions';

export interface DialogState {
  project: ProjectSummary;
  view: 'menu' | 'rename' | 'delete' | 'newer-format';
}

interface ProjectCommands {
  dialog: DialogState | undefined;
  duplicatingIds: string[];
  /** Of the last duplication or deletion. */
  errorCode: ErrorCode | undefined;
  /** Keeps its identity, so that unchanged rows do not render again. */
  runCommand: CommandHandler;
  /** Unlike the `delete` command, this does not ask first. */
  deleteProject(projectId: string): void;
  closeDialog(): void;
  dismissError(): void;
}

export function useProjectCommands(
  navigation: RootScreenProps<'Projects'>['navigation'],
): ProjectCommands {
  const { analyzer, library } = useProjectServices();
  const [dialog, setDialog] = useState<DialogState>();
  const [duplicatingIds, setDuplicatingIds] = useState<string[]>([]);
  const [errorCode, setErrorCode] = useState<ErrorCode>();

  const openProject = useCallback(
    (project: ProjectSummary) => {
      const { id: projectId, status } = project;
      if (status === 'newer-format') {
        setDialog({ project, view: 'newer-format' });
        return;
      }
      if (status === 'failed') {
        analyzer.startAnalysis(projectId);
      }
      navigation.navigate(status === 'ready' ? 'Editor' : 'Analysis', { projectId });
    },
    [analyzer, navigation],
  );

  const duplicateProject = useCallback(
    ({ id, name }: ProjectSummary) => {
      setDialog(undefined);
      setDuplicatingIds(ids => [...ids, id]);
      library
        .duplicateProject(id, strings.projects.formatCopyName(name))
        .catch(error => setErrorCode(getErrorCode(error)))
        .finally(() => setDuplicatingIds(ids => ids.filter(otherId => otherId !== id)));
    },
    [library],
  );

  const runCommand = useCallback<CommandHandler>(
    (command, project) => {
      setErrorCode(undefined);
      if (command === 'open') {
        openProject(project);
      } else if (command === 'duplicate') {
        duplicateProject(project);
      } else {
        setDialog({ project, view: command });
      }
    },
    [duplicateProject, openProject],
  );

  return {
    dialog,
    duplicatingIds,
    errorCode,
    runCommand,
    deleteProject(projectId) {
      setDialog(undefined);
      library.deleteProject(projectId).catch(error => setErrorCode(getErrorCode(error)));
    },
    closeDialog: () => setDialog(undefined),
    dismissError: () => setErrorCode(undefined),
  };
}
