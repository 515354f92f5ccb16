import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';

import { Button } from './Button';
import { Notice } from './Notice';

interface ConfirmNoticeProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm(): void;
  onCancel(): void;
}

/** The question before an action that cannot be undone. */
export function ConfirmNotice({
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}: ConfirmNoticeProps): ReactElement {
  return (
    <Notice icon={Trash} tone="error" title={title} message={message}>
      <Button label={confirmLabel} variant="destructive" onPress={onConfirm} />
      <Button label={cancelLabel} variant="secondary" onPress={onCancel} />
    </Notice>
  );
}
