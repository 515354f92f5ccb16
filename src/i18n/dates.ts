import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

import type { MediaKind } from '../native/document-picker';
import { newProject } from './en/new-project';
import { projects } from './en/projects';

/** "Today, 9:12 AM", "Yesterday", "Jan 3" or "Dec 29, 2025". */
export function formatRecentDate(timestamp: string, now = new Date()): string {
  switch (differenceInCalendarDays(now, timestamp)) {
    case 0:
      return projects.formatToday(format(timestamp, 'p'));
    case 1:
      return projects.yesterday;
    default:
      return format(timestamp, isSameYear(now, timestamp) ? 'MMM d' : 'PP');
  }
}

/** "Take Jan 3, 9:12 AM", for a source that has no file name. */
export function formatDefaultName(kind: MediaKind, createdAt: Date | string = new Date()): string {
  return `${newProject.defaultNames[kind]} ${format(createdAt, 'MMM d, p')}`;
}
