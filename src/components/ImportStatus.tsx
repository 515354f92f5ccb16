import type { ReactElement } from 'react';

import type { FileTaskState } from '../hooks/useFileTask';
import { strings } from '../i18n';
import { Button } from './Button';
import { ErrorNotice } from './ErrorNotice';
import { LowStorageNotice } from './LowStorageNotice';
import { ProgressCard } from './ProgressCard';

interface ImportStatusProps {
  state: FileTaskState;
  onReset(): void;
}

/** The content of a sheet during an import. */
export function ImportStatus({ state, onReset }: ImportStatusProps): ReactElement {
  switch (state.status) {
    case 'low-storage':
      return <LowStorageNotice onProceed={state.continueTask} onCancel={onReset} />;
    case 'running':
      return (
        <>
          <ProgressCard label={strings.newProject.copying} fraction={state.fraction} />
          <Button label={strings.common.cancel} variant="secondary" onPress={onReset} />
        </>
      );
    case 'completed':
      return <ProgressCard label={strings.newProject.copying} fraction={1} />;
    case 'failed':
      return (
        <ErrorNotice errorCode={state.errorCode}>
          <Button label={strings.newProject.chooseAnother} onPress={onReset} />
        </ErrorNotice>
      );
  }
}
