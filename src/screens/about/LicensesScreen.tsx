import type { ReactElement } from 'react';
import { FlatList } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Divider } from '../../components/Divider';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { strings } from '../../i18n';
import type { RootScreenProps } from '../../navigation/routes';
import { LicenseRow } from './components/LicenseRow';
// Metro inlines a named import at its first use, so the file loads only when this screen renders.
import { packages } from './licenses.json';

export function LicensesScreen({ navigation }: RootScreenProps<'Licenses'>): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <Screen>
      <ScreenHeader title={strings.about.licenses.label} onBack={navigation.goBack} />
      <FlatList
        data={packages}
        contentContainerStyle={{ paddingBottom: bottom }}
        ItemSeparatorComponent={Divider}
        keyExtractor={({ name }) => name}
        renderItem={({ item }) => <LicenseRow {...item} />}
      />
    </Screen>
  );
}
