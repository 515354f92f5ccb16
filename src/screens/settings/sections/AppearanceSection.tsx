import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Section } from '../../../components/Section';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { strings } from '../../../i18n';
import { useAppearance, type Appearance } from '../../../theme/ThemeProvider';

const APPEARANCES: Appearance[] = ['dark', 'light', 'system'];

export function AppearanceSection(): ReactElement {
  const [appearance, setAppearance] = useAppearance();
  const text = strings.settings;
  return (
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
  );
}
