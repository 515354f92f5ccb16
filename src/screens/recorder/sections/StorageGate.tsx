import { useEffect, useState, type ReactElement } from 'react';

import { LowStorageNotice } from '../../../components/LowStorageNotice';
import { useProjectServices } from '../../../context/app-context';
import type { MediaKind } from '../../../native/document-picker';
import { NoticeScreen } from '../components/NoticeScreen';

interface StorageGateProps {
  kind: MediaKind;
  onCancel(): void;
  children: ReactElement;
}

/** Mounts its child once there is room for the longest take, or the user goes ahead anyway. */
export function StorageGate({ kind, onCancel, children }: StorageGateProps): ReactElement {
  const { storage } = useProjectServices();
  const [status, setStatus] = useState<'checking' | 'low' | 'passed'>('checking');

  useEffect(() => {
    storage.isLowForRecording(kind).then(
      isLow => setStatus(isLow ? 'low' : 'passed'),
      // The check is only advice. A storage that does not work fails the recording itself.
      () => setStatus('passed'),
    );
  }, [storage, kind]);

  if (status === 'passed') {
    return children;
  }
  return (
    <NoticeScreen>
      {status === 'low' && (
        <LowStorageNotice onProceed={() => setStatus('passed')} onCancel={onCancel} />
      )}
    </NoticeScreen>
  );
}
