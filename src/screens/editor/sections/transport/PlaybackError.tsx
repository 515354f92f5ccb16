import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';

import { Banner } from '../../../../components/Banner';
import { IconButton } from '../../../../components/IconButton';
import { strings } from '../../../../i18n';
import { usePlayback, usePlaybackState } from '../../editor-context';

/** Explains why the system refused to play. `className` is for a margin. */
export function PlaybackError({ className }: { className?: string }): ReactElement | null {
  const { dismissError } = usePlayback();
  const errorCode = usePlaybackState(state => state.errorCode);
  if (!errorCode) {
    return null;
  }
  return (
    <Banner tone="error" className={className} {...strings.errors[errorCode]}>
      <IconButton
        icon={X}
        label={strings.editor.transport.dismiss}
        size={18}
        onPress={dismissError}
      />
    </Banner>
  );
}
