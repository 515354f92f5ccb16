import { range } from 'es-toolkit/math/range';
import type { ReactElement } from 'react';

import { getReferenceHz } from '../../../../audio/engine-params';
import { spellNote } from '../../../../audio/note-names';
import { SEMITONES_PER_OCTAVE } from '../../../../audio/scales';
import { Card } from '../../../../components/Card';
import { Text } from '../../../../components/Text';
import { ToggleRow } from '../../../../components/ToggleRow';
import { strings } from '../../../../i18n';
import { formatKey, joinDetails } from '../../../../i18n/format';
import { Slider } from '../../components/slider/Slider';
import { useMusicalKey, useSession, useSettings } from '../../editor-context';
import { confirmKey } from './key-choice';
import { NoteGrid } from './NoteGrid';
import { PickerSheet } from './PickerSheet';
import { listScaleNotes } from './tune-descriptions';

export function KeySheet({ onClose }: { onClose(): void }): ReactElement {
  const session = useSession();
  const musicalKey = useMusicalKey();
  const matchedHz = useSettings(({ tune }) =>
    tune.matchVoice ? getReferenceHz(tune, session.analysis.tuningOffsetCents) : undefined,
  );
  const text = strings.tune;

  return (
    <PickerSheet title={text.key} onClose={onClose}>
      <NoteGrid
        label={text.key}
        pitches={range(SEMITONES_PER_OCTAVE)}
        columnCount={6}
        selectedPitch={musicalKey.key}
        getLabel={key => spellNote(key, { ...musicalKey, key }).name}
        onSelect={key => confirmKey(session, { key })}
      />
      <Text variant="caption" color="muted" className="text-center">
        {joinDetails(formatKey(musicalKey), listScaleNotes(musicalKey))}
      </Text>
      <Card>
        {matchedHz === undefined && <Slider name="referenceHz" />}
        <ToggleRow
          label={text.matchVoice.label}
          description={
            matchedHz === undefined
              ? text.matchVoice.description
              : text.formatMatchedPitch(matchedHz)
          }
          isOn={matchedHz !== undefined}
          onChange={matchVoice => session.updateTune({ matchVoice })}
        />
      </Card>
    </PickerSheet>
  );
}
