import { useState, type ReactElement } from 'react';

import { Button } from '../../../components/Button';
import { ConfirmNotice } from '../../../components/ConfirmNotice';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { ModalSheet } from '../../../components/ModalSheet';
import { strings } from '../../../i18n';
import { ProjectMenu } from '../components/ProjectMenu';
import { RenameForm } from '../components/RenameForm';
import type { DialogState } from '../hooks/useProjectCommands';
import { useRenameForm } from '../hooks/useRenameForm';
import { listActions, type CommandHandler } from '../project-actions';

interface ProjectDialogProps extends DialogState {
  onCommand: CommandHandler;
  onDelete(projectId: string): void;
  onClose(): void;
}

/** The one sheet for a project's menu and for what the menu leads to. */
export function ProjectDialog({
  project,
  view,
  onCommand,
  onDelete,
  onClose,
}: ProjectDialogProps): ReactElement {
  const form = useRenameForm(project, onClose);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const text = strings.projects;

  function requestClose(): void {
    if (form.isDirty) {
      // Closing the question itself returns to the form.
      setIsConfirmingDiscard(!isConfirmingDiscard);
    } else {
      onClose();
    }
  }

  const views = {
    menu: (
      <ProjectMenu actions={listActions(project)} onSelect={action => onCommand(action, project)} />
    ),
    rename: isConfirmingDiscard ? (
      <ConfirmNotice
        {...text.discardName}
        onConfirm={onClose}
        onCancel={() => setIsConfirmingDiscard(false)}
      />
    ) : (
      <RenameForm form={form} />
    ),
    delete: (
      <ConfirmNotice
        {...text.confirmDelete}
        onConfirm={() => onDelete(project.id)}
        onCancel={onClose}
      />
    ),
    'newer-format': (
      <ErrorNotice errorCode="newer-format">
        <Button label={strings.common.backToProjects} variant="secondary" onPress={onClose} />
      </ErrorNotice>
    ),
  };

  return (
    <ModalSheet title={view === 'rename' ? text.rename.title : project.name} onClose={requestClose}>
      {views[view]}
    </ModalSheet>
  );
}
