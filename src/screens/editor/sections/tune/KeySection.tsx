import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { spellNote } from '../../../../audio/note-names';
import { ConfidenceBadge } from '../../../../components/ConfidenceBadge';
import { Icon } from '../../../../components/Icon';
import { Text } from '../../../../components/Text';
import { strings } from '../../../../i18n';
import { Pill } from '../../components/Pill';
import { useMusicalKey, useSession } from '../../editor-context';
import { isSameKey } from './key-choice';
import { KeyHelpSheet } from './KeyHelpSheet';
import { KeyPrompt } from './KeyPrompt';
import { KeySheet } from './KeySheet';
import { ScaleSheet } from './ScaleSheet';

const SHEETS = { key: KeySheet, scale: ScaleSheet, help: KeyHelpSheet };

export function KeySection(): ReactElement {
  const { confidence, detectedKey, detectedScale } = useSession().analysis;
  const musicalKey = useMusicalKey();
  const [sheetName, setSheetName] = useState<keyof typeof SHEETS>();
  const OpenSheet = sheetName && SHEETS[sheetName];
  const isDetectedKey = isSameKey(musicalKey, { key: detectedKey, scale: detectedScale });
  const text = strings.tune;

  return (
    <View>
      <View className="flex-row flex-wrap items-center gap-x-1.5 py-0.5 pl-4 pr-3">
        <Text aria-hidden variant="label" className="mr-0.5">
          {text.key}
        </Text>
        <PickerButton
          label={text.key}
          value={spellNote(musicalKey.key, musicalKey).name}
          onPress={() => setSheetName('key')}
        />
        <PickerButton
          label={text.scale}
          value={strings.music.scales[musicalKey.scale]}
          onPress={() => setSheetName('scale')}
        />
        <Pressable
          role="button"
          accessibilityHint={text.keyHelp.hint}
          className="ml-auto min-h-11 justify-center active:opacity-70"
          onPress={() => setSheetName('help')}
        >
          {isDetectedKey ? (
            <ConfidenceBadge confidence={confidence} />
          ) : (
            <Pill label={text.chosenKey} />
          )}
        </Pressable>
      </View>
      <KeyPrompt onCompare={() => setSheetName('help')} />
      {OpenSheet && <OpenSheet onClose={() => setSheetName(undefined)} />}
    </View>
  );
}

interface PickerButtonProps {
  label: string;
  value: string;
  onPress(): void;
}

function PickerButton({ label, value, onPress }: PickerButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={strings.tune.formatPickerLabel(label, value)}
      className="min-h-11 justify-center active:opacity-70"
      onPress={onPress}
    >
      <View className="min-h-8 flex-row items-center gap-1 rounded-lg bg-control pl-2.5 pr-1.5">
        <Text variant="label">{value}</Text>
        <Icon icon={ChevronDown} color="muted" size={16} />
      </View>
    </Pressable>
  );
}
