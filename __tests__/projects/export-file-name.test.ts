import fc from 'fast-check';

import { createExportFileName } from '../../src/projects/export/export-file-name';

test.each([
  ['Verse 1', 'Verse 1'],
  ['AC/DC: cover?', 'AC DC cover'],
  ['../../secret', 'secret'],
  ['.hidden', 'hidden'],
  ['100% #1 🎤', '100% #1 🎤'],
  ['أغنية جديدة', 'أغنية جديدة'],
  ['song\u202e3pm', 'song3pm'],
  ['two\nlines', 'two lines'],
  ['Take Jan 8, 6:15 PM', 'Take Jan 8, 6.15 PM'],
  ['..', 'Tunefinch'],
  ['///', 'Tunefinch'],
])('names the export of %j after %j', (projectName, expectedStem) => {
  expect(createExportFileName(projectName, 'wav')).toBe(`${expectedStem} (tuned).wav`);
});

test('leaves room for a temporary suffix within 255 bytes', () => {
  const fileName = createExportFileName('🎤'.repeat(80), 'm4a');

  expect(Buffer.byteLength(`${fileName}.wav`)).toBeLessThanOrEqual(255);
});

test('gives one visible path component, which a URI can encode, for any name', () => {
  const unit = fc.constantFrom(...'/\\. %#:\0aא', '\ud83c', '\udfa4');

  fc.assert(
    fc.property(fc.string({ unit, maxLength: 80 }), name => {
      expect(encodeURI(createExportFileName(name, 'wav'))).toMatch(/^[^./][^/]*\.wav$/);
    }),
    { seed: 1, numRuns: 500 },
  );
});
