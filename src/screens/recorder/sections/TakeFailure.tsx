import HardDrive from 'lucide-react-native/icons/hard-drive';
import type { ReactElement } from 'react';

import { Button } from '../../../components/Button';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { Notice } from '../../../components/Notice';
import { strings } from '../../../i18n';
import type { ErrorCode } from '../../../native/errors';
import { NoticeScreen } from '../components/NoticeScreen';

interface TakeFailureProps {
  errorCode: ErrorCode;
  /** True if only saving failed. */
  isTakeKept: boolean;
  onRetry(): void;
}

export function TakeFailure({ errorCode, isTakeKept, onRetry }: TakeFailureProps): ReactElement {
  const { title, formatMessage } = strings.recorder.saveFailed;
  const cause = strings.errors[errorCode];
  const retryButton = <Button label={strings.common.tryAgain} onPress={onRetry} />;
  return (
    <NoticeScreen>
      {isTakeKept ? (
        <Notice
          icon={HardDrive}
          tone="error"
          title={title}
          message={formatMessage(cause.title, cause.message)}
        >
          {retryButton}
        </Notice>
      ) : (
        <ErrorNotice errorCode={errorCode}>{retryButton}</ErrorNotice>
      )}
    </NoticeScreen>
  );
}
