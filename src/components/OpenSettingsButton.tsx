import { useState, type ReactElement } from 'react';

import { useDevice } from '../context/app-context';
import { strings } from '../i18n';
import { Button } from './Button';
import { Text } from './Text';

/** Opens the app's page in the system settings. */
export function OpenSettingsButton(): ReactElement {
  const { permissions } = useDevice();
  const [hasFailed, setHasFailed] = useState(false);
  return (
    <>
      <Button
        label={strings.common.openSettings}
        onPress={() => permissions.openSettings().catch(() => setHasFailed(true))}
      />
      {hasFailed && (
        <Text role="alert" variant="caption" color="error" className="text-center">
          {strings.common.openSettingsFailed}
        </Text>
      )}
    </>
  );
}
