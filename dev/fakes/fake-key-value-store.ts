import type { KeyValueStore } from '../../src/native/key-value-store';
import type { FakeDisk } from './fake-disk';
import type { StorageFaults } from './storage-faults';

/** Each write is atomic, as in the real store's SQLite database. */
export function createFakeKeyValueStore(disk: FakeDisk, faults: StorageFaults): KeyValueStore {
  return {
    getItem: key =>
      faults.runOperation(
        { name: 'getItem', target: key, isWrite: false },
        () => disk.keyValues.get(key) ?? null,
      ),
    setItem: (key, value) =>
      faults.runOperation({ name: 'setItem', target: key, isWrite: true }, () => {
        disk.keyValues.set(key, value);
      }),
    removeItem: key =>
      faults.runOperation({ name: 'removeItem', target: key, isWrite: true }, () => {
        disk.keyValues.delete(key);
      }),
  };
}
