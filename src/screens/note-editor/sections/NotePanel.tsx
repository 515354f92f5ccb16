import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { useStore } from 'zustand';

import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { strings } from '../../../i18n';
import { formatNote, formatNoteTime, joinDetails } from '../../../i18n/format';
import { NoteOverrideControl } from '../../editor/components/NoteOverrideControl';
import { useNoteMidi } from '../../editor/components/pitch-graph/note-pitch';
import { useMusicalKey, useNoteTarget, useSession } from '../../editor/editor-context';
import { getForceRange } from '../../editor/force-range';
import type { NoteCommands } from '../hooks/useNoteCommands';
import { describeSungPitch } from '../note-description';

/** The selected note, with a button for each of the graph's gestures. */
export function NotePanel({ commands }: { commands: NoteCommands }): ReactElement {
  const { selection, revealNote, forceNote } = commands;
  const { notes } = useSession().analysis;
  const musicalKey = useMusicalKey();
  const noteId = useStore(selection);
  const target = useNoteTarget(noteId);
  const midi = useNoteMidi(noteId);
  const { minMidi, maxMidi } = getForceRange(target);
  const name = formatNote(midi, musicalKey);
  const time = formatNoteTime(notes[noteId].startSec);
  const sungPitch = describeSungPitch(target, midi, musicalKey);
  const text = strings.noteEditor;

  return (
    <Card>
      <View className="flex-row items-center px-1.5">
        <IconButton
          icon={ChevronLeft}
          label={text.previous}
          isDisabled={noteId === 0}
          onPress={() => revealNote(noteId - 1)}
        />
        <Pressable
          role="button"
          aria-label={text.formatPlayNote(name, time, sungPitch)}
          className="flex-1 items-center py-2 active:opacity-60"
          onPress={() => revealNote(noteId)}
        >
          <Text variant="heading">{name}</Text>
          <Text isTabular variant="caption" color="muted" numberOfLines={1} adjustsFontSizeToFit>
            {joinDetails(time, sungPitch)}
          </Text>
        </Pressable>
        <IconButton
          icon={ChevronRight}
          label={text.next}
          isDisabled={noteId === notes.length - 1}
          onPress={() => revealNote(noteId + 1)}
        />
      </View>
      <View className="flex-row items-center gap-1 px-1.5 py-2 min-[360px]:gap-2 min-[360px]:px-3">
        <View className="flex-1">
          <NoteOverrideControl noteId={noteId} />
        </View>
        <IconButton
          icon={ArrowDown}
          label={text.lower}
          className="bg-control"
          isDisabled={midi <= minMidi}
          onPress={() => forceNote(noteId, midi - 1)}
        />
        <IconButton
          icon={ArrowUp}
          label={text.raise}
          className="bg-control"
          isDisabled={midi >= maxMidi}
          onPress={() => forceNote(noteId, midi + 1)}
        />
      </View>
    </Card>
  );
}
