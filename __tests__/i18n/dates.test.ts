import { formatDefaultName, formatRecentDate } from '../../src/i18n/dates';

it.each([
  ['2026-01-08T09:12', 'Today, 9:12 AM'],
  ['2026-01-07T23:59', 'Yesterday'],
  ['2026-01-03T12:00', 'Jan 3'],
  ['2025-12-29T12:00', 'Dec 29, 2025'],
])('formats %s as "%s" on 8 January 2026', (timestamp, expected) => {
  expect(formatRecentDate(timestamp, new Date('2026-01-08T10:00'))).toBe(expected);
});

it('names a video after the time it was filmed', () => {
  expect(formatDefaultName('video', '2026-01-03T21:05')).toBe('Video Jan 3, 9:05 PM');
});
