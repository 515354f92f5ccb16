import * as fs from '@dr.pogodin/react-native-fs';
import { keepLocalCopy, pick, saveDocuments } from '@react-native-documents/picker';

import { documentPicker } from '../../../src/native/adapters/document-picker';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  exists: async () => true,
  moveFile: jest.fn(),
  readDir: jest.fn(),
  unlink: jest.fn(),
}));

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
  saveDocuments: jest.fn(),
  types: { audio: 'audio/*', video: 'video/*' },
}));

jest.mock('react-native-nitro-modules', () => ({
  NitroModules: {
    createHybridObject: () => ({ probeMedia: async () => ({ durationSec: 3600 }) }),
  },
}));

const COPY_DIRECTORY_NAME = '0B9F3C51-A42E-40B1-9400-A7C215D6E8F1';
const PICKED_FILE = { uri: 'content://documents/1', fileName: '../take #1.wav', sizeBytes: 44 };
const OUTGOING_FILE = { path: '/cache/A #1.wav', fileName: 'A #1.wav', mimeType: 'audio/wav' };

beforeEach(() => {
  jest.clearAllMocks();
  fs.readDir.mockResolvedValue(
    [COPY_DIRECTORY_NAME, 'exports'].map(name => ({ name, isDirectory: () => true })),
  );
});

describe('pickFile', () => {
  test('picks a copy, never the original', async () => {
    pick.mockResolvedValue([{ uri: 'file:///inbox/a.wav', name: 'a.wav', size: 44 }]);

    await documentPicker.pickFile('audio');

    expect(pick).toHaveBeenCalledWith({ mode: 'import', type: 'audio/*' });
  });

  test('resolves with undefined when the dialog is dismissed', async () => {
    pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

    await expect(documentPicker.pickFile('audio')).resolves.toBeUndefined();
  });

  test('rejects when the dialog fails', async () => {
    pick.mockRejectedValue(new Error('No presenter'));

    await expect(documentPicker.pickFile('audio')).rejects.toThrow('No presenter');
  });
});

describe('estimateDurationSec', () => {
  test('probes an Android document in place', async () => {
    expect(await documentPicker.estimateDurationSec(PICKED_FILE)).toBe(3600);
  });

  test('does not probe an iOS file, whose extension may be wrong', async () => {
    const file = { ...PICKED_FILE, uri: 'file:///inbox/a.mp3' };

    expect(await documentPicker.estimateDurationSec(file)).toBe(0);
  });
});

describe('copyPickedFile', () => {
  test('moves the local copy from its decoded path', async () => {
    keepLocalCopy.mockResolvedValue([{ status: 'success', localUri: 'file:///a%20b/picked' }]);

    await documentPicker.copyPickedFile(PICKED_FILE, '/project/source');

    expect(fs.moveFile).toHaveBeenCalledWith('/a b/picked', '/project/source');
  });

  test.each([
    ['write failed: ENOSPC (No space left on device)', '[storage-full]'],
    ['No data was copied to the destination file', '[unsupported-format]'],
    ['Permission denied', '[io-failed]'],
  ])('reports "%s" as %s', async (copyError, expectedCode) => {
    keepLocalCopy.mockResolvedValue([{ status: 'error', copyError }]);

    const copy = documentPicker.copyPickedFile(PICKED_FILE, '/project/source');

    await expect(copy).rejects.toThrow(expectedCode);
  });

  test('starts a copy only after the cleanup of the previous one', async () => {
    keepLocalCopy.mockResolvedValue([{ status: 'success', localUri: 'file:///a/picked' }]);

    await Promise.all([
      documentPicker.copyPickedFile(PICKED_FILE, '/first/source'),
      documentPicker.copyPickedFile(PICKED_FILE, '/second/source'),
    ]);

    const [firstCleanupOrder] = fs.unlink.mock.invocationCallOrder;
    expect(keepLocalCopy.mock.invocationCallOrder[1]).toBeGreaterThan(firstCleanupOrder);
  });

  test('deletes only the directory of a failed copy', async () => {
    keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'ENOSPC' }]);

    await Promise.allSettled([documentPicker.copyPickedFile(PICKED_FILE, '/project/source')]);

    expect(fs.unlink.mock.calls).toEqual([[`/cache/${COPY_DIRECTORY_NAME}`]]);
  });
});

describe('deletePartialCopies', () => {
  test('deletes only the directory of an interrupted copy', async () => {
    await documentPicker.deletePartialCopies();

    expect(fs.unlink.mock.calls).toEqual([[`/cache/${COPY_DIRECTORY_NAME}`]]);
  });
});

describe('saveFile', () => {
  test('saves a copy from an encoded URI', async () => {
    saveDocuments.mockResolvedValue([{ error: null }]);

    await documentPicker.saveFile(OUTGOING_FILE);

    expect(saveDocuments).toHaveBeenCalledWith({
      sourceUris: ['file:///cache/A%20%231.wav'],
      fileName: 'A #1.wav',
      mimeType: 'audio/wav',
      copy: true,
    });
  });

  test('reports a dismissed dialog', async () => {
    saveDocuments.mockRejectedValue({ code: 'OPERATION_CANCELED' });

    await expect(documentPicker.saveFile(OUTGOING_FILE)).resolves.toBe('dismissed');
  });

  test('rejects when the result contains an error', async () => {
    saveDocuments.mockResolvedValue([{ error: 'No output stream' }]);

    await expect(documentPicker.saveFile(OUTGOING_FILE)).rejects.toThrow('[io-failed]');
  });
});
