import * as fs from '@dr.pogodin/react-native-fs';

import { fileStore } from '../../../src/native/adapters/file-store';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  exists: jest.fn(),
  mkdir: jest.fn(),
  read: jest.fn(),
  stat: jest.fn(),
  unlink: jest.fn(),
}));

test('excludes a new directory from cloud backup', async () => {
  await fileStore.createDirectory('/projects');

  expect(fs.mkdir).toHaveBeenCalledWith('/projects', { NSURLIsExcludedFromBackupKey: true });
});

test('reads header bytes above 127 unchanged', async () => {
  fs.stat.mockResolvedValue({ size: 100 });
  fs.read.mockResolvedValue('\xff\xf1\x00');

  const header = await fileStore.readHeader('/take.aac', 3);

  expect([...header]).toEqual([0xff, 0xf1, 0]);
});

test('reads an empty header from an empty file', async () => {
  fs.stat.mockResolvedValue({ size: 0 });
  fs.read.mockRejectedValue(new Error('Negative length'));

  await expect(fileStore.readHeader('/empty.wav', 12)).resolves.toHaveLength(0);
});

test('accepts the deletion of a missing path', async () => {
  fs.exists.mockResolvedValue(false);
  fs.unlink.mockRejectedValue(new Error('ENOENT'));

  await expect(fileStore.deletePath('/missing')).resolves.toBeUndefined();
});
