import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';

import { Button } from '../../components/Button';
import { CenteredContent } from '../../components/CenteredContent';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Screen } from '../../components/Screen';
import { strings } from '../../i18n';

/** Replaces the navigator after a render error. A reset mounts a new one, which starts at Projects. */
export function UnexpectedErrorScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <Screen>
      <CenteredContent>
        <ErrorNotice errorCode="unknown">
          <Button label={strings.common.backToProjects} onPress={resetErrorBoundary} />
        </ErrorNotice>
      </CenteredContent>
    </Screen>
  );
}
