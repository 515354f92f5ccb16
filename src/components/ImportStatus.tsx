import type { ReactElement } from 'react';

import type { ImportState } from '../hooks/useMediaImport';
import { strings } from '../i18n';
import { Button } from './Button';
import { ErrorNotice } from './ErrorNotice';
import { LowStorageNotice } from './LowStorageNotice';
import { ProgressCard } from './ProgressCard';

interface ImportStatusProps {
  state: ImportState;
  onReset(): void;
}

/** The content of a sheet during an import. */
export function ImportStatus({ state, onReset }: ImportStatusProps): ReactElement {
  switch (state.status) {
    case 'low-storage':
      return <LowStorageNotice onProceed={state.proceed} onCancel={onReset} />;
    case 'copying':
      return (
        <>
          <ProgressCard label={strings.newProject.copying} fraction={state.fraction} />
          <Button label={strings.common.cancel} variant="secondary" onPress={onReset} />
        </>
      );
    case 'failed':
      return (
        <ErrorNotice errorCode={state.errorCode}>
          <Button label={strings.newProject.chooseAnother} onPress={onReset} />
        </ErrorNotice>
      );
  }
}
