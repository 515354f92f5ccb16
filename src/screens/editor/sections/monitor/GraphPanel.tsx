import Maximize from 'lucide-react-native/icons/maximize-2';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { IconButton } from '../../../../components/IconButton';
import { strings } from '../../../../i18n';
import { PitchGraph } from '../../components/pitch-graph/PitchGraph';
import { usePlayback } from '../../editor-context';
import { useEditorNavigation } from '../../routes';
import type { MonitorLayout } from './monitor-layout';

/** The graph and its expand button. A video leaves no room for the button beside the dial. */
export function GraphPanel({ layout }: { layout: MonitorLayout }): ReactElement {
  const navigation = useEditorNavigation();
  const { seekToSinging } = usePlayback();
  const { panelHeight, graphHeight, videoWidth, isVideoBesideGraph } = layout;
  const hasVideo = videoWidth > 0;

  function openNoteEditor(): void {
    seekToSinging();
    navigation.navigate('NoteEditor');
  }

  return (
    <>
      <Pressable
        accessible={false}
        tabIndex={-1}
        className="active:opacity-70"
        style={[{ height: graphHeight }, isVideoBesideGraph && { marginLeft: videoWidth }]}
        onPress={openNoteEditor}
      >
        {/* A graph's scale is constant, so a new height needs a new graph. */}
        <PitchGraph key={graphHeight} height={graphHeight} />
      </Pressable>
      <View className="absolute right-0" style={hasVideo && { top: panelHeight }}>
        {hasVideo && <View className="absolute inset-2 rounded-full bg-canvas/80" />}
        <IconButton
          icon={Maximize}
          label={strings.editor.monitor.editNotes}
          color="muted"
          size={18}
          onPress={openNoteEditor}
        />
      </View>
    </>
  );
}
