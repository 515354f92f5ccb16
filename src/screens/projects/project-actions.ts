import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash-2';

import type { ProjectSummary } from '../../projects/services';

export const ACTION_ICONS = { rename: Pencil, duplicate: Copy, delete: Trash };

/** Offered by a swipe, by the menu and to screen readers. */
export type ProjectAction = keyof typeof ACTION_ICONS;

export type CommandHandler = (
  command: ProjectAction | 'open' | 'menu',
  project: ProjectSummary,
) => void;

export function listActions({ status }: ProjectSummary): ProjectAction[] {
  return status === 'newer-format' ? ['delete'] : ['rename', 'duplicate', 'delete'];
}
