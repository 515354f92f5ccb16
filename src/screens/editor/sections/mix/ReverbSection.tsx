import type { ReactElement } from 'react';
import { View } from 'react-native';

import { mixSettingsSchema } from '../../../../audio/settings';
import { Card } from '../../../../components/Card';
import { SegmentedControl } from '../../../../components/SegmentedControl';
import { strings } from '../../../../i18n';
import { Slider } from '../../components/slider/Slider';
import { useSession, useSettings } from '../../editor-context';
import { EffectHeader } from './EffectHeader';
import { SliderPair } from './SliderPair';

const REVERB_TYPES = mixSettingsSchema.shape.reverbType.unwrap().options;

export function ReverbSection(): ReactElement {
  const { updateMix } = useSession();
  const selectedType = useSettings(({ mix }) => mix.reverbType);
  const text = strings.mix;

  return (
    <>
      <EffectHeader title={text.reverb} mixName="reverbMix" />
      <Card>
        <View className="px-4 py-1.5">
          <SegmentedControl
            label={text.reverbType}
            values={REVERB_TYPES}
            selectedValue={selectedType}
            getLabel={reverbType => text.reverbTypes[reverbType]}
            onSelect={reverbType => updateMix({ reverbType })}
          />
        </View>
        <SliderPair>
          <Slider name="decaySec" />
          <Slider name="damping" />
        </SliderPair>
        <Slider name="reverbMix" shortLabel={text.effectMix} />
      </Card>
    </>
  );
}
