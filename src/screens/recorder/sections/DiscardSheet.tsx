import type { ReactElement } from 'react';

import { ConfirmNotice } from '../../../components/ConfirmNotice';
import { Sheet } from '../../../components/Sheet';
import { strings } from '../../../i18n';

interface DiscardSheetProps {
  /** Recording continues behind the question, so a stray tap costs nothing. */
  isRecording: boolean;
  onDiscard(): void;
  onClose(): void;
}

export function DiscardSheet({ isRecording, onDiscard, onClose }: DiscardSheetProps): ReactElement {
  const { confirmDiscard, notSaved, stillRecording } = strings.recorder;
  const { title, cancelLabel } = isRecording ? stillRecording : notSaved;

  return (
    <Sheet title={title} onClose={onClose}>
      <ConfirmNotice
        {...confirmDiscard}
        cancelLabel={cancelLabel}
        onConfirm={onDiscard}
        onCancel={onClose}
      />
    </Sheet>
  );
}
