import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '../../../components/Text';
import { TextButton } from '../../../components/TextButton';
import { strings } from '../../../i18n';

export function RecorderHeader({ isRecording = false }: { isRecording?: boolean }): ReactElement {
  const navigation = useNavigation();
  return (
    <View className="min-h-[52px] flex-row items-center justify-between px-4">
      <TextButton label={strings.common.cancel} onPress={navigation.goBack} />
      {isRecording && (
        <View className="flex-row items-center gap-1.5 rounded-full bg-error-tint px-2.5 py-1">
          <View className="h-1.5 w-1.5 rounded-full bg-error" />
          <Text variant="badge" color="error">
            {strings.recorder.recording}
          </Text>
        </View>
      )}
    </View>
  );
}
