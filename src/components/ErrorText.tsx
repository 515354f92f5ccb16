import type { ReactElement } from 'react';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { Text } from './Text';

interface ErrorTextProps {
  message: string;
  /** An alignment. */
  className?: string;
}

/** The error below one control. */
export function ErrorText({ message, className }: ErrorTextProps): ReactElement {
  useAnnouncement(message);
  return (
    <Text role="alert" variant="caption" color="error" className={className}>
      {message}
    </Text>
  );
}
