import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ActionRow } from '../../components/ActionRow';
import { Card } from '../../components/Card';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollContent } from '../../components/ScrollContent';
import { Section } from '../../components/Section';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';
import { strings } from '../../i18n';
import type { RootScreenProps } from '../../navigation/routes';
import { useAppearance, type Appearance } from '../../theme/ThemeProvider';
import { StorageSection } from './sections/StorageSection';

const APPEARANCES: Appearance[] = ['dark', 'light', 'system'];

export function SettingsScreen({ navigation }: RootScreenProps<'Settings'>): ReactElement {
  const [appearance, setAppearance] = useAppearance();
  const text = strings.settings;

  return (
    <Screen>
      <ScreenHeader title={text.title} onBack={navigation.goBack} />
      <ScrollContent>
        <Section title={text.appearance}>
          <View className="px-3 py-2">
            <SegmentedControl
              label={text.appearance}
              values={APPEARANCES}
              selectedValue={appearance}
              getLabel={value => text.appearances[value]}
              onSelect={setAppearance}
            />
          </View>
        </Section>
        <Section title={text.sampleRates.title}>
          {text.sampleRates.rows.map(({ label, description, value }) => (
            <Row key={label} label={label} description={description}>
              <Text color="muted">{value}</Text>
            </Row>
          ))}
        </Section>
        <StorageSection />
        <Card>
          <ActionRow
            label={strings.about.title}
            description={strings.about.summary}
            onPress={() => navigation.navigate('About')}
          />
        </Card>
      </ScrollContent>
    </Screen>
  );
}
