import { useWindowDimensions } from 'react-native';

import { useSession } from '../../editor-context';
import type { EditorTabRoutes } from '../../routes';
import { computeMonitorLayout, type MonitorLayout } from './monitor-layout';

export function useMonitorLayout(tabName: keyof EditorTabRoutes): MonitorLayout {
  const { project, analysis } = useSession();
  const { width, height } = useWindowDimensions();
  return computeMonitorLayout({
    content: tabName === 'Tune' && analysis.notes.length > 0 ? 'pitch' : 'meters',
    windowWidth: width,
    windowHeight: height,
    aspectRatio: project.aspectRatio,
  });
}
