import './global.css';

import { memoize } from 'es-toolkit/function/memoize';
import { useEffect, type ReactElement } from 'react';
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

/**
 * Android mounts `App` again in the same process when it recreates the activity. A second set of
 * services would race the first one's analyses and saves.
 */
const getProjectServices = memoize(createProjectServices);

export function App({ device }: { device: Device }): ReactElement {
  const services = getProjectServices(device);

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
