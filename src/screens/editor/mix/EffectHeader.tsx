import type { ReactElement } from 'react';

import { STUDIO_MIX } from '../../../audio/presets';
import { TextButton } from '../../../components/TextButton';
import { strings } from '../../../i18n';
import { Pill } from '../components/Pill';
import { SectionHeader } from '../components/SectionHeader';
import { useSession, useSettings } from '../editor-context';

interface EffectHeaderProps {
  title: string;
  /** The setting whose value 0 bypasses the effect. */
  mixName: 'compMix' | 'reverbMix';
}

export function EffectHeader({ title, mixName }: EffectHeaderProps): ReactElement {
  const { updateMix } = useSession();
  const isOff = useSettings(({ mix }) => mix[mixName] === 0);
  const text = strings.mix;
  const action = isOff ? text.turnOn : text.turnOff;

  return (
    <SectionHeader title={title}>
      {isOff && <Pill label={text.off} />}
      <TextButton
        label={action}
        fullLabel={text.formatEffectAction(action, title)}
        onPress={() => updateMix({ [mixName]: isOff ? STUDIO_MIX[mixName] : 0 })}
      />
    </SectionHeader>
  );
}
