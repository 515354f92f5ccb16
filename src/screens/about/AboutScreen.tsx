import CloudOff from 'lucide-react-native/icons/cloud-off';
import Copy from 'lucide-react-native/icons/copy';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { version } from '../../../package.json';
import { ActionRow } from '../../components/ActionRow';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Logo } from '../../components/Logo';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollContent } from '../../components/ScrollContent';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { strings } from '../../i18n';
import type { RootScreenProps } from '../../navigation/routes';

export function AboutScreen({ navigation }: RootScreenProps<'About'>): ReactElement {
  const { title, formatVersion, privacy, licenses } = strings.about;
  return (
    <Screen>
      <ScreenHeader title={title} onBack={navigation.goBack} />
      <ScrollContent>
        <View className="items-center gap-1 pt-2">
          <Logo size={88} />
          <Text variant="title" className="mt-2">
            {strings.common.appName}
          </Text>
          <Text color="muted">{formatVersion(version)}</Text>
        </View>
        <Section title={privacy.title}>
          <Row leading={<Icon icon={ShieldCheck} color="tuned" size={22} />} {...privacy.offline} />
          <Row leading={<Icon icon={CloudOff} color="tuned" size={22} />} {...privacy.backup} />
          <Row leading={<Icon icon={Copy} color="tuned" size={22} />} {...privacy.originals} />
        </Section>
        <Card>
          <ActionRow {...licenses} onPress={() => navigation.navigate('Licenses')} />
        </Card>
      </ScrollContent>
    </Screen>
  );
}
