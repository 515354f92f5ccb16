import { getFilePath, getFileUri } from '../../../src/native/adapters/file-uri';

const PATHS_AND_URIS = [
  ['/cache/My take.wav', 'file:///cache/My%20take.wav'],
  ['/cache/100%20.wav', 'file:///cache/100%2520.wav'],
  ['/cache/#1?.wav', 'file:///cache/%231%3F.wav'],
  ['/cache/🎤.wav', 'file:///cache/%F0%9F%8E%A4.wav'],
];

test.each(PATHS_AND_URIS)('encodes %s as %s', (path, uri) => {
  expect(getFileUri(path)).toBe(uri);
});

test.each(PATHS_AND_URIS)('decodes %s from %s', (path, uri) => {
  expect(getFilePath(uri)).toBe(path);
});
