import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '../../../../components/Text';
import { strings } from '../../../../i18n';
import { formatKey } from '../../../../i18n/format';
import { Chip } from '../../components/Chip';
import { useMusicalKey, useSession, useSettings } from '../../editor-context';
import { confirmKey, needsKeyCheck } from './key-choice';

/** Shown until the user confirms or replaces a key that was detected with low confidence. */
export function KeyPrompt({ onCompare }: { onCompare(): void }): ReactElement | null {
  const session = useSession();
  const musicalKey = useMusicalKey();
  const isVisible = useSettings(({ tune }) => needsKeyCheck(tune, session.analysis.confidence));
  const text = strings.tune.keyPrompt;
  if (!isVisible) {
    return null;
  }

  return (
    <View className="mx-2 mb-2 gap-0.5 rounded-lg bg-warning-tint px-2 pb-1 pt-2.5">
      <Text role="heading" variant="option" color="warning">
        {text.title}
      </Text>
      <Text variant="caption">{text.message}</Text>
      <View className="flex-row flex-wrap gap-x-2">
        <Chip isHighlighted role="button" label={text.compare} onPress={onCompare} />
        <Chip
          isHighlighted={false}
          role="button"
          label={text.formatConfirm(formatKey(musicalKey))}
          onPress={() => confirmKey(session)}
        />
      </View>
    </View>
  );
}
