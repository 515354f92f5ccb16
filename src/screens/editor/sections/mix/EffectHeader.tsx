import { useRef, type ReactElement } from 'react';

import { STUDIO_MIX } from '../../../../audio/presets';
import { TextButton } from '../../../../components/TextButton';
import { strings } from '../../../../i18n';
import { Pill } from '../../components/Pill';
import { SectionHeader } from '../../components/SectionHeader';
import { useSession, useSettings } from '../../editor-context';

interface EffectHeaderProps {
  title: string;
  /** The setting whose value 0 bypasses the effect. */
  mixName: 'compMix' | 'reverbMix';
}

export function EffectHeader({ title, mixName }: EffectHeaderProps): ReactElement {
  const { store, updateMix } = useSession();
  const activePercent = useRef(STUDIO_MIX[mixName]);
  const isOff = useSettings(({ mix }) => mix[mixName] === 0);
  const text = strings.mix;
  const action = isOff ? text.turnOn : text.turnOff;

  function toggleEffect(): void {
    if (!isOff) {
      activePercent.current = store.getState().settings.mix[mixName];
    }
    updateMix({ [mixName]: isOff ? activePercent.current : 0 });
  }

  return (
    <SectionHeader title={title}>
      {isOff && <Pill label={text.off} />}
      <TextButton
        label={action}
        fullLabel={text.formatEffectAction(action, title)}
        onPress={toggleEffect}
      />
    </SectionHeader>
  );
}
