import type { ReactElement } from 'react';
import { FlatList } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { LibraryVideo } from '../../../native/photo-library';
import { VideoTile } from './VideoTile';

/** In screen heights. Each tile decodes a frame of its video. */
const RENDER_WINDOW_SIZE = 5;

interface VideoGridProps {
  videos: LibraryVideo[];
  onSelect(video: LibraryVideo): void;
  onEndReached(): void;
}

export function VideoGrid({ videos, onSelect, onEndReached }: VideoGridProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <FlatList
      data={videos}
      numColumns={3}
      windowSize={RENDER_WINDOW_SIZE}
      contentContainerStyle={{ paddingBottom: bottom }}
      keyExtractor={video => video.assetUri}
      renderItem={({ item }) => <VideoTile video={item} onPress={() => onSelect(item)} />}
      onEndReached={onEndReached}
    />
  );
}
