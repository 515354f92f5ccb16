import type { ReactElement } from 'react';

import type { MusicalKey } from '../../../../audio/scales';
import { Card } from '../../../../components/Card';
import { Text } from '../../../../components/Text';
import { strings } from '../../../../i18n';
import { formatKey } from '../../../../i18n/format';
import { Pill } from '../../components/Pill';
import { useMusicalKey, usePlayback, useSession } from '../../editor-context';
import { confirmKey } from './key-choice';
import { KeyOptionRow } from './KeyOptionRow';
import { PickerSheet } from './PickerSheet';

/** The detected key and the next three. */
const MAX_CANDIDATE_COUNT = 4;

/** Offers the most likely keys and Chromatic, and plays the take in the one that is pressed. */
export function KeyHelpSheet({ onClose }: { onClose(): void }): ReactElement {
  const session = useSession();
  const playback = usePlayback();
  const musicalKey = useMusicalKey();
  const candidates = session.analysis.keyCandidates.slice(0, MAX_CANDIDATE_COUNT);
  const options: MusicalKey[] = [...candidates, { key: musicalKey.key, scale: 'chromatic' }];
  const text = strings.tune.keyHelp;

  function playInKey({ key, scale }: MusicalKey): void {
    confirmKey(session, { key, scale });
    if (!playback.store.getState().isPlaying) {
      playback.play();
    }
  }

  return (
    <PickerSheet title={text.title} onClose={onClose}>
      <Text color="muted">{candidates.length > 0 ? text.message : text.tooFewNotes}</Text>
      <Card>
        {options.map((option, index) => (
          <KeyOptionRow key={index} label={formatKey(option)} option={option} onSelect={playInKey}>
            {option === candidates[0] && <Pill label={text.bestMatch} />}
          </KeyOptionRow>
        ))}
      </Card>
    </PickerSheet>
  );
}
