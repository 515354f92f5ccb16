import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { TextButton } from '../../components/TextButton';
import { strings } from '../../i18n';
import { formatKey, joinDetails } from '../../i18n/format';
import { useMusicalKey, useSession, useSettings } from '../editor/editor-context';
import { EditorHeader } from '../editor/sections/EditorHeader';
import { Transport } from '../editor/sections/transport/Transport';
import { useNoteCommands } from './hooks/useNoteCommands';
import { useViewport } from './hooks/useViewport';
import { EditableGraph } from './sections/EditableGraph';
import { NotePanel } from './sections/NotePanel';

/** A narrower window's header cannot fit both the key and the edit count. */
const MIN_FULL_DETAIL_WIDTH = 360;

/** The take must have a note. */
export function NoteEditorScreen(): ReactElement {
  const { resetNoteEdits } = useSession();
  const { width } = useWindowDimensions();
  const keyName = formatKey(useMusicalKey());
  const editCount = useSettings(({ noteEdits }) => Object.keys(noteEdits).length);
  const hasEdits = editCount > 0;
  const text = strings.noteEditor;
  const editSummary = text.formatEditCount(editCount);
  const editDetail =
    width < MIN_FULL_DETAIL_WIDTH ? editSummary : joinDetails(keyName, editSummary);

  return (
    <Screen>
      <EditorHeader title={text.title} detail={hasEdits ? editDetail : keyName} />
      <View className="flex-1 px-4">
        <NoteWorkspace />
        <View className="min-h-11 flex-row items-center gap-3 px-1">
          <Text
            variant="caption"
            color="muted"
            className={`flex-1 ${hasEdits ? 'text-left' : 'text-center'}`}
          >
            {text.hint}
          </Text>
          {hasEdits && <TextButton label={text.resetAll} onPress={resetNoteEdits} />}
        </View>
      </View>
      <Transport />
    </Screen>
  );
}

function NoteWorkspace(): ReactElement {
  const viewport = useViewport();
  const commands = useNoteCommands(viewport);
  return (
    <View className="flex-1 gap-2.5">
      <EditableGraph viewport={viewport} commands={commands} />
      <NotePanel commands={commands} />
    </View>
  );
}
