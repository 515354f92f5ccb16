import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { AboutScreen } from '../screens/about/AboutScreen';
import { LicensesScreen } from '../screens/about/LicensesScreen';
import { AnalysisScreen } from '../screens/analysis/AnalysisScreen';
import { EditorScreen } from '../screens/editor/EditorScreen';
import { NewProjectScreen } from '../screens/new-project/NewProjectScreen';
import { ProjectsScreen } from '../screens/projects/ProjectsScreen';
import { RecorderScreen } from '../screens/recorder/RecorderScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { VideoGridScreen } from '../screens/video-grid/VideoGridScreen';
import { usePalette, useThemeName } from '../theme/ThemeProvider';
import { SHEET_OPTIONS, STATUS_BAR_STYLES, type RootRoutes } from './routes';

const Stack = createNativeStackNavigator<RootRoutes>();

export function RootNavigator(): ReactElement {
  const themeName = useThemeName();
  const { background } = usePalette();
  const theme = {
    ...DefaultTheme,
    dark: themeName === 'dark',
    colors: { ...DefaultTheme.colors, background },
  };

  return (
    <NavigationContainer theme={theme}>
      {/* React Native's StatusBar uses a UIApplication API that iOS 27 ignores. */}
      <Stack.Navigator
        screenOptions={{ headerShown: false, statusBarStyle: STATUS_BAR_STYLES[themeName] }}
      >
        <Stack.Screen name="Projects" component={ProjectsScreen} />
        <Stack.Screen name="NewProject" component={NewProjectScreen} options={SHEET_OPTIONS} />
        <Stack.Screen name="Recorder" component={RecorderScreen} />
        <Stack.Screen name="VideoGrid" component={VideoGridScreen} />
        <Stack.Screen name="Analysis" component={AnalysisScreen} options={SHEET_OPTIONS} />
        {/* The iOS back swipe would take over drags on the sliders and the waveform. */}
        <Stack.Screen name="Editor" component={EditorScreen} options={{ gestureEnabled: false }} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
        <Stack.Screen name="Licenses" component={LicensesScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
