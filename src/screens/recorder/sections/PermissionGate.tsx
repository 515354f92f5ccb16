import MicOff from 'lucide-react-native/icons/mic-off';
import VideoOff from 'lucide-react-native/icons/video-off';
import type { ReactElement } from 'react';

import { Notice } from '../../../components/Notice';
import { OpenSettingsButton } from '../../../components/OpenSettingsButton';
import { usePermission } from '../../../hooks/usePermission';
import { strings } from '../../../i18n';
import { NoticeScreen } from '../components/NoticeScreen';

const DENIED_ICONS = { microphone: MicOff, camera: VideoOff };

interface PermissionGateProps {
  name: 'microphone' | 'camera';
  /** A button for what works without the permission. */
  alternative: ReactElement;
  children: ReactElement;
}

/** Mounts its child once the permission is granted, so nested gates prompt one at a time. */
export function PermissionGate({ name, alternative, children }: PermissionGateProps): ReactElement {
  const status = usePermission(name);
  if (status === 'granted') {
    return children;
  }
  return (
    <NoticeScreen>
      {status && (
        <Notice icon={DENIED_ICONS[name]} tone="warning" {...strings.recorder.denied[name]}>
          <OpenSettingsButton />
          {alternative}
        </Notice>
      )}
    </NoticeScreen>
  );
}
