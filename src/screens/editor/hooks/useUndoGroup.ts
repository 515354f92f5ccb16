import { useEffect } from 'react';

import type { ProjectSession } from '../../../projects/services';
import { useSession } from '../editor-context';

/** Also ends the group on unmount, because a gesture that unmounts during a drag gets no last event. */
export function useUndoGroup(): Pick<ProjectSession, 'beginUndoGroup' | 'endUndoGroup'> {
  const { beginUndoGroup, endUndoGroup } = useSession();
  useEffect(() => () => endUndoGroup(), [endUndoGroup]);
  return { beginUndoGroup, endUndoGroup };
}
