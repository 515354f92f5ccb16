import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';

import { Button } from '../../../components/Button';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { LowStorageNotice } from '../../../components/LowStorageNotice';
import { Notice } from '../../../components/Notice';
import { ProgressCard } from '../../../components/ProgressCard';
import { Text } from '../../../components/Text';
import { strings } from '../../../i18n';
import { ExportSummary } from '../components/ExportSummary';
import type { ExportState } from '../hooks/useExport';

interface ExportStatusProps {
  state: ExportState;
  onRetry(): void;
  /** Returns to the choices. */
  onReset(): void;
  onDone(): void;
}

export function ExportStatus({ state, onRetry, onReset, onDone }: ExportStatusProps): ReactElement {
  const { format, destination } = state.request;
  const text = strings.exportSheet;

  switch (state.status) {
    case 'low-storage':
      return <LowStorageNotice onProceed={state.continueTask} onCancel={onReset} />;
    case 'running':
      return (
        <>
          <ExportSummary format={format} />
          <ProgressCard label={text.progress[format]} fraction={state.fraction} />
          <Text variant="caption" color="muted" className="text-center">
            {text.keepOpen}
          </Text>
          <Button label={strings.common.cancel} variant="secondary" onPress={onReset} />
        </>
      );
    case 'completed':
      return (
        <Notice icon={Check} tone="success" {...text.successes[destination]}>
          <Button label={strings.common.done} onPress={onDone} />
          <Button label={text.exportAgain} variant="secondary" onPress={onReset} />
        </Notice>
      );
    case 'failed':
      return (
        <ErrorNotice errorCode={state.errorCode}>
          <Button label={strings.common.tryAgain} onPress={onRetry} />
          <Button label={text.otherOptions} variant="secondary" onPress={onReset} />
        </ErrorNotice>
      );
  }
}
