import VideoOff from 'lucide-react-native/icons/video-off';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '../../../../components/Icon';
import { Text } from '../../../../components/Text';
import { useDevice } from '../../../../context/app-context';
import { strings } from '../../../../i18n';
import type { VideoHandle } from '../../../../native/video-view';
import { useSession } from '../../editor-context';
import { createVideoSync } from './video-sync';

/** The project's picture, muted and on the engine's clock. Fills its parent. */
export function VideoPreview(): ReactElement {
  const [hasFailed, setHasFailed] = useState(false);
  return hasFailed ? <UnavailablePicture /> : <SyncedVideo onError={() => setHasFailed(true)} />;
}

function SyncedVideo({ onError }: { onError(): void }): ReactElement {
  const { VideoView } = useDevice();
  const { player, sourceUri } = useSession();
  const videoRef = useRef<VideoHandle>(null);
  const [isLoaded, setIsLoaded] = useState(false);
  const [isPlaying, setIsPlaying] = useState(false);

  useEffect(() => {
    if (isLoaded && videoRef.current) {
      return player.subscribeToPlayback(createVideoSync(videoRef.current, setIsPlaying));
    }
  }, [isLoaded, player]);

  return (
    <View accessible role="img" aria-label={strings.videoPreview.label} className="flex-1 bg-black">
      <VideoView
        ref={videoRef}
        uri={sourceUri}
        isPlaying={isPlaying}
        onLoad={() => setIsLoaded(true)}
        onError={onError}
      />
    </View>
  );
}

function UnavailablePicture(): ReactElement {
  const { title, description } = strings.videoPreview.unavailable;
  return (
    <View
      accessible
      role="img"
      aria-label={description}
      className="flex-1 items-center justify-center gap-1.5 bg-control px-2"
    >
      <Icon icon={VideoOff} color="muted" size={22} />
      <Text variant="axis" className="text-center">
        {title}
      </Text>
    </View>
  );
}
