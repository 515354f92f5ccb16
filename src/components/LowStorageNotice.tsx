import HardDrive from 'lucide-react-native/icons/hard-drive';
import type { ReactElement } from 'react';

import { strings } from '../i18n';
import { Button } from './Button';
import { Notice } from './Notice';

interface LowStorageNoticeProps {
  onProceed(): void;
  onCancel(): void;
}

export function LowStorageNotice({ onProceed, onCancel }: LowStorageNoticeProps): ReactElement {
  const { title, message, proceed } = strings.common.lowStorage;
  return (
    <Notice icon={HardDrive} tone="warning" title={title} message={message}>
      <Button label={proceed} onPress={onProceed} />
      <Button label={strings.common.cancel} variant="secondary" onPress={onCancel} />
    </Notice>
  );
}
