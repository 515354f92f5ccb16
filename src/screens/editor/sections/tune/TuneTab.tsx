import type { ReactElement } from 'react';

import { useSession } from '../../editor-context';
import { BelowMonitor } from '../monitor/BelowMonitor';
import { NoNotesNotice } from './NoNotesNotice';
import { TuneList } from './TuneList';

export function TuneTab(): ReactElement {
  const hasNotes = useSession().analysis.notes.length > 0;
  return <BelowMonitor tabName="Tune">{hasNotes ? <TuneList /> : <NoNotesNotice />}</BelowMonitor>;
}
