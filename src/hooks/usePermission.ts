import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useDevice } from '../context/app-context';
import type { PermissionName, PermissionStatus } from '../native/permissions';

/**
 * Requests the permission on mount, and checks it again whenever the app returns to the foreground.
 * The status is undefined until the user has answered.
 */
export function usePermission(name: PermissionName): PermissionStatus | undefined {
  const { permissions } = useDevice();
  const [status, setStatus] = useState<PermissionStatus>();

  useEffect(() => {
    function applyStatus(result: Promise<PermissionStatus>): Promise<void> {
      return result.then(setStatus, () => setStatus('denied'));
    }

    const request = applyStatus(permissions.requestPermission(name));
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        // A check during the prompt would report `denied`.
        request.then(() => applyStatus(permissions.checkPermission(name)));
      }
    });
    return () => subscription.remove();
  }, [permissions, name]);

  return status;
}
