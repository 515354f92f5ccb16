import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '../../../../components/Card';
import { strings } from '../../../../i18n';
import { Pill } from '../../components/Pill';
import { SectionHeader } from '../../components/SectionHeader';
import { Slider } from '../../components/slider/Slider';
import { Meter } from '../monitor/Meter';

export function LimiterSection(): ReactElement {
  const text = strings.mix;
  return (
    <>
      <SectionHeader title={text.limiter}>
        <Pill label={text.alwaysOn} />
      </SectionHeader>
      <Card>
        <Slider name="limiterCeilingDb" getHint={() => text.ceilingHint} />
        <View className="px-4 py-3">
          <Meter name="limiterReductionDb" />
        </View>
      </Card>
    </>
  );
}
