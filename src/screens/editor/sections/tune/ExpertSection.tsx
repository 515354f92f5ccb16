import type { ReactElement } from 'react';
import { View } from 'react-native';

import { tuneSettingsSchema } from '../../../../audio/settings';
import { Card } from '../../../../components/Card';
import { SegmentedControl } from '../../../../components/SegmentedControl';
import { Text } from '../../../../components/Text';
import { ToggleRow } from '../../../../components/ToggleRow';
import { strings } from '../../../../i18n';
import { Slider } from '../../components/slider/Slider';
import { useSession, useSettings } from '../../editor-context';
import { summarizeExpertSettings } from './tune-descriptions';

const OFF_KEY_MODES = tuneSettingsSchema.shape.offKeyMode.unwrap().options;

/** The hidden controls still apply, so the switch's row summarizes them. */
export function ExpertSection(): ReactElement {
  const { updateTune } = useSession();
  const isExpert = useSettings(({ tune }) => tune.expert);
  const areFormantsPreserved = useSettings(({ tune }) => tune.formantPreserve);
  const summary = useSettings(settings => (isExpert ? '' : summarizeExpertSettings(settings)));
  const text = strings.tune;

  return (
    <Card>
      <ToggleRow
        label={text.expert.label}
        description={summary || text.expert.description}
        isOn={isExpert}
        onChange={expert => updateTune({ expert })}
      />
      {isExpert && (
        <ToggleRow
          {...text.formantPreserve}
          isOn={areFormantsPreserved}
          onChange={formantPreserve => updateTune({ formantPreserve })}
        />
      )}
      {isExpert && <OffKeyRow />}
      {isExpert && <Slider name="expressiveToleranceCents" />}
      {isExpert && <Slider name="humanize" />}
    </Card>
  );
}

function OffKeyRow(): ReactElement {
  const { updateTune } = useSession();
  const selectedMode = useSettings(({ tune }) => tune.offKeyMode);
  const { offKeyNotes, offKeyModes } = strings.tune;
  return (
    <View className="gap-1 px-4 pb-2 pt-3">
      <Text variant="label">{offKeyNotes}</Text>
      <SegmentedControl
        label={offKeyNotes}
        values={OFF_KEY_MODES}
        selectedValue={selectedMode}
        getLabel={mode => offKeyModes[mode]}
        onSelect={offKeyMode => updateTune({ offKeyMode })}
      />
    </View>
  );
}
