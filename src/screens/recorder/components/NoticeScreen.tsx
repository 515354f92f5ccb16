import type { PropsWithChildren, ReactElement } from 'react';

import { CenteredContent } from '../../../components/CenteredContent';
import { Screen } from '../../../components/Screen';
import { RecorderHeader } from './RecorderHeader';

/** The Recorder while it cannot record. */
export function NoticeScreen({ children }: PropsWithChildren): ReactElement {
  return (
    <Screen>
      <RecorderHeader />
      <CenteredContent>{children}</CenteredContent>
    </Screen>
  );
}
