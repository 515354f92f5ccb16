import type { ReactElement } from 'react';
import { View } from 'react-native';

import { mixSettingsSchema, type MixSettings } from '../../../../audio/settings';
import { Card } from '../../../../components/Card';
import { SegmentedControl } from '../../../../components/SegmentedControl';
import { strings } from '../../../../i18n';
import { Slider } from '../../components/slider/Slider';
import { useSession, useSettings } from '../../editor-context';
import { EffectHeader } from './EffectHeader';
import { SliderPair } from './SliderPair';

const RATIOS = [...mixSettingsSchema.shape.compRatio.unwrap().values];

export function CompressorSection(): ReactElement {
  const { updateMix } = useSession();
  const selectedRatio = useSettings(({ mix }) => mix.compRatio);
  const text = strings.mix;

  return (
    <>
      <EffectHeader title={text.compressor} mixName="compMix" />
      <Card>
        <View className="px-4 py-1.5">
          <SegmentedControl<MixSettings['compRatio']>
            label={text.ratio}
            values={RATIOS}
            selectedValue={selectedRatio}
            getLabel={text.formatRatio}
            onSelect={compRatio => updateMix({ compRatio })}
          />
        </View>
        <SliderPair>
          <Slider name="compThresholdDb" />
          <Slider name="compOutputDb" />
        </SliderPair>
        <SliderPair>
          <Slider name="attackMs" />
          <Slider name="releaseMs" />
        </SliderPair>
        <Slider name="compMix" shortLabel={text.effectMix} />
      </Card>
    </>
  );
}
