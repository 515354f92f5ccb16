import { useState, type ReactElement } from 'react';

import { useDevice } from '../context/app-context';
import { strings } from '../i18n';
import { Button } from './Button';
import { ErrorText } from './ErrorText';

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
        <ErrorText message={strings.common.openSettingsFailed} className="text-center" />
      )}
    </>
  );
}
