import { useMemo, type ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { createMixPresets, findPresetName } from '../../../../audio/presets';
import { strings } from '../../../../i18n';
import { PresetChips } from '../../components/PresetChips';
import { useSession, useSettings } from '../../editor-context';
import { BelowMonitor } from '../monitor/BelowMonitor';
import { CompressorSection } from './CompressorSection';
import { LimiterSection } from './LimiterSection';
import { ReverbSection } from './ReverbSection';

export function MixTab(): ReactElement {
  return (
    <BelowMonitor tabName="Mix">
      <ScrollView contentContainerClassName="px-4 pb-4" keyboardShouldPersistTaps="handled">
        <MixPresets />
        <CompressorSection />
        <ReverbSection />
        <LimiterSection />
      </ScrollView>
    </BelowMonitor>
  );
}

function MixPresets(): ReactElement {
  const { analysis, project, updateMix } = useSession();
  const levelDb = analysis.vocalLevelDb + project.inputGainDb;
  const presets = useMemo(() => createMixPresets(levelDb), [levelDb]);
  const selectedName = useSettings(({ mix }) => findPresetName(presets, mix));
  return (
    <PresetChips
      labels={strings.mix.presets}
      selectedName={selectedName}
      onSelect={name => updateMix(presets[name])}
    />
  );
}
