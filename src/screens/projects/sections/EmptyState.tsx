import Download from 'lucide-react-native/icons/download';
import Mic from 'lucide-react-native/icons/mic';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '../../../components/Button';
import { CenteredContent } from '../../../components/CenteredContent';
import { PrivacyNote } from '../../../components/PrivacyNote';
import { Text } from '../../../components/Text';
import { strings } from '../../../i18n';
import { MelodyIllustration } from '../components/MelodyIllustration';

export function EmptyState({
  onStart,
}: {
  onStart(method: 'record' | 'import'): void;
}): ReactElement {
  const text = strings.projects.empty;
  return (
    <CenteredContent>
      <MelodyIllustration />
      <Text role="heading" variant="title" className="mt-7 text-center">
        {text.title}
      </Text>
      <Text color="muted" className="mt-2 text-center">
        {text.message}
      </Text>
      <View className="mb-5 mt-6 gap-3">
        <Button icon={Mic} label={text.record} onPress={() => onStart('record')} />
        <Button
          icon={Download}
          label={text.import}
          variant="secondary"
          onPress={() => onStart('import')}
        />
      </View>
      <PrivacyNote message={text.privacy} />
    </CenteredContent>
  );
}
