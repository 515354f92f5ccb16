import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { TabNavigationState } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { Screen } from '../../components/Screen';
import { EditorHeader } from './components/EditorHeader';
import { TabBar } from './components/TabBar';
import { useSession } from './editor-context';
import { MixTab } from './mix/MixTab';
import { Monitor } from './monitor/Monitor';
import { ScrollOffsetContext } from './monitor/scroll-offset-context';
import type { EditorTabRoutes } from './routes';
import { Transport } from './transport/Transport';
import { TuneTab } from './tune/TuneTab';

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
