import type { ReactElement } from 'react';

import { Text } from './Text';

export function SectionTitle({ title }: { title: string }): ReactElement {
  return (
    <Text role="heading" variant="option" color="muted" className="uppercase tracking-wide">
      {title}
    </Text>
  );
}
