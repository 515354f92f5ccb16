import { uniq } from 'es-toolkit/array/uniq';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text, type TextColor } from '../../../components/Text';
import { strings } from '../../../i18n';
import { formatNote, joinDetails } from '../../../i18n/format';
import type { AnalysisResult } from '../../../native/audio-module';
import { summarizeNotes } from '../take-summary';

export function NoteStatistics({ analysis }: { analysis: AnalysisResult }): ReactElement {
  const { detectedKey: key, detectedScale: scale, notes, tuningOffsetCents } = analysis;
  const { lowestMidi, highestMidi, averageDriftCents } = summarizeNotes(notes, tuningOffsetCents);
  const rangeEnds = uniq([lowestMidi, highestMidi]).map(midi => formatNote(midi, { key, scale }));
  const text = strings.analysis;
  return (
    <View className="gap-1.5 rounded-xl bg-card p-3">
      <View className="flex-row justify-around gap-2">
        <Statistic label={text.noteCount} value={String(notes.length)} />
        <Statistic label={text.range} value={rangeEnds.join('–')} />
        <Statistic
          label={text.averageDrift}
          value={text.formatDrift(averageDriftCents)}
          color="sung"
        />
      </View>
      <Text variant="caption" color="muted" className="text-center">
        {text.centsHint}
      </Text>
    </View>
  );
}

interface StatisticProps {
  label: string;
  value: string;
  color?: TextColor;
}

function Statistic({ label, value, color }: StatisticProps): ReactElement {
  return (
    <View accessible aria-label={joinDetails(label, value)} className="min-w-[22%] items-center">
      <Text variant="caption" color="muted">
        {label}
      </Text>
      <Text variant="heading" color={color}>
        {value}
      </Text>
    </View>
  );
}
