import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { TabNavigationState } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { Screen } from '../../components/Screen';
import { useSession } from './editor-context';
import type { EditorTabRoutes } from './routes';
import { EditorHeader } from './sections/EditorHeader';
import { MixTab } from './sections/mix/MixTab';
import { Monitor } from './sections/monitor/Monitor';
import { ScrollOffsetContext } from './sections/monitor/scroll-offset-context';
import { TabBar } from './sections/TabBar';
import { Transport } from './sections/transport/Transport';
import { TuneTab } from './sections/tune/TuneTab';

const Tabs = createBottomTabNavigator<EditorTabRoutes>();

export function EditorTabs(): ReactElement {
  const { project } = useSession();
  return (
    <Screen>
      <EditorHeader title={project.name} />
      <Tabs.Navigator
        backBehavior="none"
        screenOptions={{ headerShown: false }}
        layout={renderLayout}
        tabBar={renderTabBar}
      >
        <Tabs.Screen name="Tune" component={TuneTab} />
        <Tabs.Screen name="Mix" component={MixTab} />
      </Tabs.Navigator>
    </Screen>
  );
}

interface TabsLayoutProps {
  state: TabNavigationState<EditorTabRoutes>;
  children: ReactNode;
}

function TabsLayout({ state, children }: TabsLayoutProps): ReactElement {
  const scrollOffset = useSharedValue(0);
  return (
    <ScrollOffsetContext value={scrollOffset}>
      <View className="flex-1">
        <Monitor tabName={state.routes[state.index].name} />
        {children}
      </View>
    </ScrollOffsetContext>
  );
}

function renderLayout(props: TabsLayoutProps): ReactElement {
  return <TabsLayout {...props} />;
}

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return (
    <Transport>
      <TabBar {...props} />
    </Transport>
  );
}
