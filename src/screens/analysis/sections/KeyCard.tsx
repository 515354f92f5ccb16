import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MIN_RELIABLE_CONFIDENCE } from '../../../audio/limits';
import { ConfidenceBadge } from '../../../components/ConfidenceBadge';
import { SectionTitle } from '../../../components/SectionTitle';
import { Text } from '../../../components/Text';
import { strings } from '../../../i18n';
import { formatKey } from '../../../i18n/format';
import type { AnalysisResult } from '../../../native/audio-module';
import { PitchHistogram } from '../components/PitchHistogram';

export function KeyCard({ analysis }: { analysis: AnalysisResult }): ReactElement {
  const { detectedKey: key, detectedScale: scale, confidence, pitchClassHistogram } = analysis;
  const text = strings.analysis;
  return (
    <View className="gap-4 rounded-xl bg-card px-4 pb-3 pt-5">
      <View className="items-center gap-1.5">
        <SectionTitle title={text.detectedKey} />
        <Text variant="display">{formatKey({ key, scale })}</Text>
        <ConfidenceBadge confidence={confidence} />
        {confidence < MIN_RELIABLE_CONFIDENCE && (
          <Text variant="caption" color="muted" className="mt-1 text-center">
            {scale === 'chromatic' ? text.tooFewNotes : text.lowConfidence}
          </Text>
        )}
      </View>
      <PitchHistogram shares={pitchClassHistogram} musicalKey={{ key, scale }} />
    </View>
  );
}
