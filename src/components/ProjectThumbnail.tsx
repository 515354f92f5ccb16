import AudioLines from 'lucide-react-native/icons/audio-lines';
import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import type { ProjectSummary } from '../projects/services';
import { Icon } from './Icon';
import { WaveformBars } from './WaveformBars';

export function ProjectThumbnail({ project }: { project: ProjectSummary }): ReactElement {
  const { thumbnailUri, waveformPeaks } = project;
  return (
    <View className="h-14 w-14 items-center justify-center overflow-hidden rounded-[10px] bg-tuned-tint">
      {waveformPeaks.length > 0 ? (
        <WaveformBars peaks={waveformPeaks} width={40} height={26} color="tuned" />
      ) : (
        <Icon icon={AudioLines} color="tuned" size={26} />
      )}
      {thumbnailUri !== undefined && (
        <Image source={{ uri: thumbnailUri }} style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}
