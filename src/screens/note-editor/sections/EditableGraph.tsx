import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useStore } from 'zustand';

import { IconButton } from '../../../components/IconButton';
import { strings } from '../../../i18n';
import { getNoteFrame, type GraphScale } from '../../editor/components/pitch-graph/graph-geometry';
import { GraphCanvas } from '../../editor/components/pitch-graph/GraphCanvas';
import { useNoteMidi } from '../../editor/components/pitch-graph/note-pitch';
import { useSession } from '../../editor/editor-context';
import { useGraphGestures } from '../hooks/useGraphGestures';
import type { NoteCommands } from '../hooks/useNoteCommands';
import type { MovableViewport } from '../hooks/useViewport';
import { MAX_ZOOM_LEVEL, MIN_ZOOM_LEVEL } from '../zoom-levels';

interface EditableGraphProps {
  viewport: MovableViewport;
  commands: NoteCommands;
}

export function EditableGraph({ viewport, commands }: EditableGraphProps): ReactElement {
  const gesture = useGraphGestures(viewport, commands);
  const { restingZoomLevel, zoomToLevel, handleLayout } = viewport;

  function stepZoom(levelChange: number): void {
    zoomToLevel(restingZoomLevel + levelChange, commands.getCenter(commands.selection.getState()));
  }

  return (
    <View className="flex-1 overflow-hidden rounded-2xl bg-canvas" onLayout={handleLayout}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} className="flex-1">
          <GraphCanvas
            viewport={viewport}
            renderOverlay={scale => (
              <SelectionOutline selection={commands.selection} scale={scale} />
            )}
          />
        </View>
      </GestureDetector>
      <View className="absolute right-2 top-2 flex-row rounded-full bg-control/80">
        <IconButton
          icon={ZoomOut}
          label={strings.noteEditor.zoomOut}
          size={19}
          isDisabled={restingZoomLevel <= MIN_ZOOM_LEVEL}
          onPress={() => stepZoom(-1)}
        />
        <IconButton
          icon={ZoomIn}
          label={strings.noteEditor.zoomIn}
          size={19}
          isDisabled={restingZoomLevel >= MAX_ZOOM_LEVEL}
          onPress={() => stepZoom(1)}
        />
      </View>
    </View>
  );
}

interface SelectionOutlineProps extends Pick<NoteCommands, 'selection'> {
  scale: GraphScale;
}

function SelectionOutline({ selection, scale }: SelectionOutlineProps): ReactElement {
  const noteId = useStore(selection);
  const note = useSession().analysis.notes[noteId];
  const midi = useNoteMidi(noteId);
  return (
    <View
      className="absolute rounded border-[1.5px] border-foreground"
      style={getNoteFrame(note, midi, scale)}
    />
  );
}
