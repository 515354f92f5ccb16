import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { Icon } from '../../../../components/Icon';
import { strings } from '../../../../i18n';
import { usePlayback, usePlaybackState, useSession } from '../../editor-context';
import { createLoopRegion } from './loop-region';

const BUTTON_CLASSES = 'h-11 w-11 items-center justify-center rounded-full active:opacity-70';

export function PlayButton(): ReactElement {
  const { play, pause } = usePlayback();
  const isPlaying = usePlaybackState(state => state.isPlaying);
  const text = strings.editor.transport;
  return (
    <Pressable
      role="button"
      aria-label={isPlaying ? text.pause : text.play}
      className={`${BUTTON_CLASSES} bg-foreground`}
      onPress={isPlaying ? pause : play}
    >
      <Icon isFilled icon={isPlaying ? Pause : Play} color="card" />
    </Pressable>
  );
}

export function LoopButton(): ReactElement {
  const { durationSec } = useSession().analysis;
  const { store, setLoopRegion } = usePlayback();
  const isLooping = usePlaybackState(state => state.loopRegion !== undefined);

  function toggleLoop(): void {
    const { positionSec } = store.getState().readout;
    setLoopRegion(isLooping ? undefined : createLoopRegion(positionSec, durationSec));
  }

  return (
    <Pressable
      role="switch"
      aria-label={strings.editor.transport.loop}
      aria-checked={isLooping}
      className={`${BUTTON_CLASSES} ${isLooping ? 'bg-warning-tint' : 'bg-card'}`}
      onPress={toggleLoop}
    >
      <Icon icon={Repeat} color={isLooping ? 'warning' : 'muted'} />
    </Pressable>
  );
}
