import Share from 'react-native-share';

import { shareSheet } from '../../../src/native/adapters/share-sheet';

jest.mock('react-native-share', () => ({ open: jest.fn() }));

const FILE = { path: '/cache/50% #1.m4a', fileName: '50% #1.m4a', mimeType: 'audio/mp4' };

test('shares an encoded URI with its MIME type', async () => {
  Share.open.mockResolvedValue({ success: true });

  await shareSheet.shareFile(FILE);

  expect(Share.open).toHaveBeenCalledWith({
    url: 'file:///cache/50%25%20%231.m4a',
    type: 'audio/mp4',
    failOnCancel: false,
  });
});

test.each([
  [true, 'completed'],
  [false, 'dismissed'],
])('maps success %s to %s', async (success, expected) => {
  Share.open.mockResolvedValue({ success });

  await expect(shareSheet.shareFile(FILE)).resolves.toBe(expected);
});
