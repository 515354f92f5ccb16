import { useScrollToTop } from '@react-navigation/native';
import { memo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type FlatList } from 'react-native';
import Animated, { useAnimatedScrollHandler } from 'react-native-reanimated';

import { Text } from '../../../../components/Text';
import { TextButton } from '../../../../components/TextButton';
import { strings } from '../../../../i18n';
import { joinDetails } from '../../../../i18n/format';
import type { DetectedNote } from '../../../../native/audio-module';
import { SectionHeader } from '../../components/SectionHeader';
import { usePlayback, useSession, useSettings } from '../../editor-context';
import { useScrollOffset } from '../monitor/scroll-offset-context';
import { useMonitorLayout } from '../monitor/useMonitorLayout';
import { BasicSection } from './BasicSection';
import { ExpertSection } from './ExpertSection';
import { ForceSheet } from './ForceSheet';
import { NOTE_ROW_HEIGHT, NoteRow } from './NoteRow';

/** In screens. Every mounted row subscribes to playback and to the settings. */
const RENDER_WINDOW_SIZE = 5;

/** Memoized, because the list renders again whenever its header's height changes. */
const TuneControls = memo((): ReactElement => (
  <View className="gap-3">
    <BasicSection />
    <ExpertSection />
  </View>
));

/** The controls are the header of the virtualized note list, so that both scroll as one. */
export function TuneList(): ReactElement {
  const scrollOffset = useScrollOffset();
  const { notes } = useSession().analysis;
  const playback = usePlayback();
  const isExpert = useSettings(({ tune }) => tune.expert);
  const { graphHeight } = useMonitorLayout('Tune');
  const listRef = useRef<FlatList<DetectedNote>>(null);
  const [headerHeight, setHeaderHeight] = useState(0);
  const [forcedNoteId, setForcedNoteId] = useState<number>();
  const text = strings.tune.notes;

  useScrollToTop(listRef);
  const handleScroll = useAnimatedScrollHandler(event => {
    scrollOffset.value = event.contentOffset.y;
  });

  function scrollToPlayhead(): void {
    const { positionSec } = playback.store.getState().readout;
    const note = notes.find(({ endSec }) => endSec > positionSec) ?? notes[notes.length - 1];
    listRef.current?.scrollToIndex({ index: note.id, viewPosition: 0.5, animated: false });
  }

  const header = (
    <View
      style={{ paddingTop: graphHeight }}
      onLayout={event => setHeaderHeight(event.nativeEvent.layout.height)}
    >
      <TuneControls />
      {isExpert && (
        <>
          <SectionHeader title={joinDetails(text.title, String(notes.length))}>
            <TextButton label={text.goToCurrent} onPress={scrollToPlayhead} />
          </SectionHeader>
          <Text variant="caption" color="muted" className="pb-3">
            {text.hint}
          </Text>
        </>
      )}
    </View>
  );

  return (
    <>
      <Animated.FlatList
        ref={listRef}
        data={isExpert ? notes : []}
        renderItem={({ item }) => <NoteRow noteId={item.id} onForce={setForcedNoteId} />}
        keyExtractor={note => String(note.id)}
        getItemLayout={(_, index) => ({
          index,
          length: NOTE_ROW_HEIGHT,
          offset: headerHeight + index * NOTE_ROW_HEIGHT,
        })}
        windowSize={RENDER_WINDOW_SIZE}
        ListHeaderComponent={header}
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
        onScroll={handleScroll}
      />
      {forcedNoteId !== undefined && (
        <ForceSheet noteId={forcedNoteId} onClose={() => setForcedNoteId(undefined)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: 16, paddingBottom: 28 },
});
