import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement, ReactNode } from 'react';

import { strings } from '../i18n';
import type { ErrorCode } from '../native/errors';
import { Notice } from './Notice';

interface ErrorNoticeProps {
  errorCode: ErrorCode;
  /** The buttons. */
  children?: ReactNode;
}

export function ErrorNotice({ errorCode, children }: ErrorNoticeProps): ReactElement {
  return (
    <Notice icon={CircleAlert} tone="error" {...strings.errors[errorCode]}>
      {children}
    </Notice>
  );
}
