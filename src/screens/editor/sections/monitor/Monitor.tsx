import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { clamp, useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';

import { usePalette } from '../../../../theme/ThemeProvider';
import { VideoPreview } from '../../components/video/VideoPreview';
import type { EditorTabRoutes } from '../../routes';
import { DialPanel } from './DialPanel';
import { GraphPanel } from './GraphPanel';
import { Meter } from './Meter';
import { MONITOR_MARGINS } from './monitor-layout';
import { useScrollOffset } from './scroll-offset-context';
import { useMonitorLayout } from './useMonitorLayout';

/**
 * The card above the controls. One instance overlays both tabs, so the video stays mounted and the
 * collapsing graph does not resize the list that drives it.
 */
export function Monitor({ tabName }: { tabName: keyof EditorTabRoutes }): ReactElement {
  const scrollOffset = useScrollOffset();
  const { canvas } = usePalette();
  const layout = useMonitorLayout(tabName);
  const { content, panelWidth, panelHeight, graphHeight, videoWidth, isVideoBesideGraph } = layout;
  const hasVideo = videoWidth > 0;
  const expandedHeight = panelHeight + graphHeight;

  const height = useDerivedValue(() => expandedHeight - clamp(scrollOffset.value, 0, graphHeight));
  const cardStyle = useAnimatedStyle(() => ({ height: height.value }));
  const videoStyle = useAnimatedStyle(() =>
    isVideoBesideGraph
      ? { width: (videoWidth * height.value) / expandedHeight, height: height.value }
      : { width: videoWidth, height: panelHeight },
  );

  return (
    <View className="absolute inset-x-0 top-0 z-10 bg-background" style={styles.margins}>
      <Animated.View style={[styles.card, { backgroundColor: canvas }, cardStyle]}>
        {hasVideo && (
          <Animated.View style={[styles.video, videoStyle]}>
            <VideoPreview />
          </Animated.View>
        )}
        <View style={{ marginLeft: videoWidth, height: panelHeight }}>
          {content === 'pitch' ? (
            <DialPanel width={panelWidth} height={panelHeight} />
          ) : (
            <View className="flex-1 justify-evenly px-4 py-1">
              <Meter name="compressorReductionDb" isStacked={hasVideo} />
              <Meter name="outputPeakDb" isStacked={hasVideo} />
            </View>
          )}
        </View>
        {content === 'pitch' && <GraphPanel layout={layout} />}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  margins: { paddingHorizontal: MONITOR_MARGINS.side, paddingBottom: MONITOR_MARGINS.bottom },
  card: { overflow: 'hidden', borderRadius: 16 },
  video: { position: 'absolute' },
});
