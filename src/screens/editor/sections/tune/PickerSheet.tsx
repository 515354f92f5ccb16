import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';

import { Button } from '../../../../components/Button';
import { Columns } from '../../../../components/Columns';
import { ModalSheet } from '../../../../components/ModalSheet';
import type { SheetProps } from '../../../../components/Sheet';
import { strings } from '../../../../i18n';
import { usePlayback, usePlaybackState } from '../../editor-context';
import { PlaybackError } from '../transport/PlaybackError';

interface PickerSheetProps extends Omit<SheetProps, 'footer'> {
  /** Replaces playing from the playhead. */
  onListen?(): void;
}

/** A sheet whose choices apply at once. It covers the transport, so it has its own play button. */
export function PickerSheet({ onListen, ...sheetProps }: PickerSheetProps): ReactElement {
  const { play, pause } = usePlayback();
  const isPlaying = usePlaybackState(state => state.isPlaying);
  const playbackAction = isPlaying
    ? { icon: Pause, label: strings.editor.transport.pause, onPress: pause }
    : { icon: Play, label: strings.tune.listen, onPress: onListen ?? play };

  const footer = (
    <>
      <PlaybackError />
      <Columns className="gap-2">
        <Button variant="secondary" {...playbackAction} />
        <Button label={strings.common.done} onPress={sheetProps.onClose} />
      </Columns>
    </>
  );
  return <ModalSheet footer={footer} {...sheetProps} />;
}
