import Film from 'lucide-react-native/icons/film';
import type { ReactElement } from 'react';
import { Image, Pressable, StyleSheet, View } from 'react-native';

import { MAX_IMPORT_DURATION_SEC } from '../../../audio/limits';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { strings } from '../../../i18n';
import { formatRecentDate } from '../../../i18n/dates';
import { formatDuration, joinDetails } from '../../../i18n/format';
import type { LibraryVideo } from '../../../native/photo-library';

interface VideoTileProps {
  video: LibraryVideo;
  onPress(): void;
}

/** A third of a row. A video that is too long stays pressable, so that its refusal explains why. */
export function VideoTile({ video, onPress }: VideoTileProps): ReactElement {
  const isTooLong = video.durationSec > MAX_IMPORT_DURATION_SEC;
  const duration = formatDuration(video.durationSec);
  const badge = isTooLong ? joinDetails(duration, strings.videoGrid.tooLong) : duration;

  return (
    <Pressable
      role="button"
      aria-label={joinDetails(
        strings.projects.kinds.video,
        badge,
        formatRecentDate(video.createdAt),
      )}
      className="aspect-square w-1/3 p-px active:opacity-70"
      onPress={onPress}
    >
      <View className="flex-1 items-center justify-center bg-control">
        <Icon icon={Film} color="muted" size={26} />
        <Image source={{ uri: video.thumbnailUri }} style={StyleSheet.absoluteFill} />
        <View
          className={`absolute inset-0 items-end justify-end p-1 ${isTooLong ? 'bg-background/70' : 'bg-background/0'}`}
        >
          <View className="rounded-md bg-black/70 px-1.5 py-0.5">
            <Text variant="badge" color="contrast">
              {badge}
            </Text>
          </View>
        </View>
      </View>
    </Pressable>
  );
}
