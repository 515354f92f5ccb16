import type { ReactElement } from 'react';
import { View } from 'react-native';

import { findPresetName, TUNE_PRESETS } from '../../../../audio/presets';
import { Card } from '../../../../components/Card';
import { ToggleRow } from '../../../../components/ToggleRow';
import { strings } from '../../../../i18n';
import { PresetChips } from '../../components/PresetChips';
import { Slider } from '../../components/slider/Slider';
import { useSession, useSettings } from '../../editor-context';
import { KeySection } from './KeySection';
import { describeCorrectionAmount, describeRetuneSpeed } from './tune-descriptions';

export function BasicSection(): ReactElement {
  const { updateTune } = useSession();
  const isHumanized = useSettings(({ tune }) => tune.humanize > 0);
  const isVibratoPreserved = useSettings(({ tune }) => tune.preserveVibrato);

  return (
    <View className="gap-1">
      <TunePresets />
      <Card>
        <KeySection />
        <Slider name="retuneSpeedMs" getHint={describeRetuneSpeed} />
        <Slider name="correctionAmount" getHint={describeCorrectionAmount} />
        <ToggleRow
          {...strings.tune.humanize}
          isOn={isHumanized}
          onChange={isOn => updateTune({ humanize: isOn ? TUNE_PRESETS.natural.humanize : 0 })}
        />
        <ToggleRow
          {...strings.tune.preserveVibrato}
          isOn={isVibratoPreserved}
          onChange={preserveVibrato => updateTune({ preserveVibrato })}
        />
      </Card>
    </View>
  );
}

function TunePresets(): ReactElement {
  const { updateTune } = useSession();
  const selectedName = useSettings(({ tune }) => findPresetName(TUNE_PRESETS, tune));
  return (
    <PresetChips
      labels={strings.tune.presets}
      selectedName={selectedName}
      onSelect={name => updateTune(TUNE_PRESETS[name])}
    />
  );
}
