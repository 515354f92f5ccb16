import * as z from 'zod';

import { createFakeDevice } from '../../dev/fakes/fake-device';
import { MirroredDocument } from '../../src/projects/storage/mirrored-document';
import { truncateFiles } from './test-app';

function openDocument({ fileStore }) {
  const pathStem = `${fileStore.documentDirectory}/counter`;
  return new MirroredDocument(fileStore, pathStem, z.object({ count: z.int() }));
}

test.each([
  ['counter.json', 1, 1],
  ['counter.json', 2, 2],
  ['counter.backup.json', 1, 1],
  ['counter.backup.json', 2, 2],
])(
  'with %s already torn, tearing write %d leaves count %d',
  async (fileName, operationIndex, expectedCount) => {
    const device = createFakeDevice();
    await openDocument(device).write({ count: 1 });
    truncateFiles(device, fileName);
    device.faults.scheduleFault({ type: 'terminate', operationIndex, completedFraction: 0.5 });

    await Promise.allSettled([openDocument(device).write({ count: 2 })]);

    expect(await openDocument(device.relaunch()).read()).toEqual({ count: expectedCount });
  },
);

test('keeps the stored content instead of writing an invalid one', async () => {
  const document = openDocument(createFakeDevice());
  await document.write({ count: 1 });

  await expect(document.write({ count: NaN })).rejects.toThrow();
  expect(await document.read()).toEqual({ count: 1 });
});
