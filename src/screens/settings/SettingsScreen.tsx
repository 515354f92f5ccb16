import type { ReactElement } from 'react';

import { ActionRow } from '../../components/ActionRow';
import { Card } from '../../components/Card';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollContent } from '../../components/ScrollContent';
import { strings } from '../../i18n';
import type { RootScreenProps } from '../../navigation/routes';
import { AppearanceSection } from './sections/AppearanceSection';
import { SampleRateSection } from './sections/SampleRateSection';
import { StorageSection } from './sections/StorageSection';

export function SettingsScreen({ navigation }: RootScreenProps<'Settings'>): ReactElement {
  return (
    <Screen>
      <ScreenHeader title={strings.settings.title} onBack={navigation.goBack} />
      <ScrollContent>
        <AppearanceSection />
        <SampleRateSection />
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
