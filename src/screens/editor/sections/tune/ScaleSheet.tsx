import type { ReactElement } from 'react';

import { SCALE_NAMES } from '../../../../audio/scales';
import { Card } from '../../../../components/Card';
import { strings } from '../../../../i18n';
import { useMusicalKey, useSession } from '../../editor-context';
import { confirmKey } from './key-choice';
import { KeyOptionRow } from './KeyOptionRow';
import { PickerSheet } from './PickerSheet';

export function ScaleSheet({ onClose }: { onClose(): void }): ReactElement {
  const session = useSession();
  const { key } = useMusicalKey();
  return (
    <PickerSheet title={strings.tune.scale} onClose={onClose}>
      <Card>
        {SCALE_NAMES.map(scale => (
          <KeyOptionRow
            key={scale}
            label={strings.music.scales[scale]}
            option={{ key, scale }}
            onSelect={option => confirmKey(session, option)}
          />
        ))}
      </Card>
    </PickerSheet>
  );
}
