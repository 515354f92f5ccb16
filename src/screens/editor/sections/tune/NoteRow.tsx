import { memo, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Divider } from '../../../../components/Divider';
import { Text } from '../../../../components/Text';
import { strings } from '../../../../i18n';
import { formatCents, formatNote, formatNoteTime } from '../../../../i18n/format';
import { NoteOverrideControl } from '../../components/NoteOverrideControl';
import {
  useMusicalKey,
  useNoteTarget,
  usePlayback,
  usePlaybackState,
  useSession,
} from '../../editor-context';

export const NOTE_ROW_HEIGHT = 52;

interface NoteRowProps {
  noteId: number;
  onForce(noteId: number): void;
}

/** Consecutive rows form one card. */
export const NoteRow = memo(({ noteId, onForce }: NoteRowProps): ReactElement => {
  const { notes } = useSession().analysis;
  const topClass = noteId === 0 ? 'rounded-t-xl' : '';
  const bottomClass = noteId === notes.length - 1 ? 'rounded-b-xl' : '';

  return (
    <View
      className={`overflow-hidden bg-card ${topClass} ${bottomClass}`}
      style={{ height: NOTE_ROW_HEIGHT }}
    >
      <Highlight noteId={noteId} />
      {noteId > 0 && <Divider />}
      <View className="flex-1 flex-row items-center pr-2">
        <NoteSummary noteId={noteId} />
        <View className="min-w-[54%]">
          <NoteOverrideControl noteId={noteId} onForce={() => onForce(noteId)} />
        </View>
      </View>
    </View>
  );
});

/** Separate from the row, so that playback renders nothing else in the list. */
function Highlight({ noteId }: { noteId: number }): ReactElement | false {
  const isCurrent = usePlaybackState(({ readout }) => readout.pitch?.noteId === noteId);
  return (
    isCurrent && (
      <View testID={`note-${noteId}-highlight`} className="absolute inset-0 bg-tuned-tint" />
    )
  );
}

function NoteSummary({ noteId }: { noteId: number }): ReactElement {
  const { startSec, endSec } = useSession().analysis.notes[noteId];
  const { playRange } = usePlayback();
  const { targetMidi, deviationCents } = useNoteTarget(noteId);
  const name = formatNote(targetMidi, useMusicalKey());
  const time = formatNoteTime(startSec);
  const deviation = formatCents(deviationCents);

  return (
    <Pressable
      role="button"
      aria-label={strings.tune.notes.formatPlayNote(name, time, deviation)}
      className="flex-1 flex-row items-center self-stretch pl-4 active:opacity-60"
      onPress={() => playRange({ startSec, endSec })}
    >
      <Text variant="label" className="min-w-10">
        {name}
      </Text>
      <View className="flex-1 flex-row flex-wrap gap-x-2.5">
        <Text isTabular variant="caption" color="muted">
          {time}
        </Text>
        <Text isTabular variant="caption" color="warning" numberOfLines={1}>
          {deviation}
        </Text>
      </View>
    </Pressable>
  );
}
