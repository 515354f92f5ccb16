import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { EditorTabRoutes } from '../../routes';
import { MONITOR_MARGINS } from './monitor-layout';
import { useMonitorLayout } from './useMonitorLayout';

interface BelowMonitorProps {
  tabName: keyof EditorTabRoutes;
  children: ReactNode;
}

/** The part of a tab that the collapsed monitor leaves uncovered. */
export function BelowMonitor({ tabName, children }: BelowMonitorProps): ReactElement {
  const { panelHeight } = useMonitorLayout(tabName);
  return (
    <View className="flex-1" style={{ marginTop: panelHeight + MONITOR_MARGINS.bottom }}>
      {children}
    </View>
  );
}
