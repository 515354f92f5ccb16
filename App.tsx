import './global.css';

import { useEffect, useState, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { DeviceContext, ProjectServicesContext } from './src/context/app-context';
import type { Device } from './src/native/device';
import { RootNavigator } from './src/navigation/RootNavigator';
import { createProjectServices } from './src/projects/create-services';
import { UnexpectedErrorScreen } from './src/screens/unexpected-error/UnexpectedErrorScreen';
import { ThemeProvider } from './src/theme/ThemeProvider';
import { ThemeScope } from './src/theme/ThemeScope';

export function App({ device }: { device: Device }): ReactElement {
  const [services] = useState(() => createProjectServices(device));

  useEffect(() => {
    services.library.loadProjects();
  }, [services]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <DeviceContext value={device}>
          <ProjectServicesContext value={services}>
            <ThemeProvider keyValueStore={device.keyValueStore}>
              <ThemeScope>
                <ErrorBoundary FallbackComponent={UnexpectedErrorScreen}>
                  <RootNavigator />
                </ErrorBoundary>
              </ThemeScope>
            </ThemeProvider>
          </ProjectServicesContext>
        </DeviceContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
