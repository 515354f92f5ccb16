import { createFakeDevice } from '../../dev/fakes/fake-device';
import { detectContainer } from '../../src/audio/container';

/** Declares 130 bytes of frames, in two size bytes of seven bits. */
const ID3_TAG = `ID3\x04\0\0\0\0\x01\x02${'x'.repeat(130)}`;

/** A first frame whose Xing header declares 10 frames and 4096 bytes. */
const XING_FRAME = `\xff\xfb\x90\x64${'\0'.repeat(32)}Xing\0\0\0\x0f\0\0\0\n\0\0\x10\0`;

function detectContent(content) {
  const { disk, fileStore } = createFakeDevice();
  const path = `${fileStore.documentDirectory}/file`;
  disk.writeFile(path, content);
  return detectContainer(fileStore, path);
}

test.each([
  ['WAV with a line feed in its size', 'RIFF\n\0\0\0WAVEJUNK', 'wav'],
  ['the M4A brand', '\0\0\0\x1cftypM4A ', 'm4a'],
  ['the mp42 brand', '\0\0\0\x18ftypmp42', 'mp4'],
  ['the QuickTime brand', '\0\0\0\x14ftypqt  ', 'mov'],
  ['QuickTime without a brand', '\0\0\0\x08wide\0\0\0\0', 'mov'],
  ['an ADTS frame', '\xff\xf1\x50\x40', 'aac'],
  ['an mp3 frame', '\xff\xfb\x90\x64', 'mp3'],
  ['an mp3 frame after padding', '\0\0\0\xff\xf3\x90\x64', 'mp3'],
  ['an mp3 frame after an ID3 tag', `${ID3_TAG}\xff\xfb`, 'mp3'],
  ['an ADTS frame after an ID3 tag', `${ID3_TAG}\xff\xf9`, 'aac'],
  ['an mp3 of the size that it declares', XING_FRAME.padEnd(4096, 'x'), 'mp3'],
  ['an ID3 tag that is too large to skip', 'ID3\x04\0\0\x7f\x7f\x7f\x7f', 'mp3'],
])('identifies %s', async (_description, content, container) => {
  expect(await detectContent(content)).toBe(container);
});

test.each([
  ['an empty file', ''],
  ['zeros', '\0'.repeat(100)],
  ['a JPEG image', '\xff\xd8\xff\xe0'],
  ['a truncated mp3', XING_FRAME.padEnd(2000, 'x')],
  ['a truncated mp3 with an ID3 tag', ID3_TAG + XING_FRAME.padEnd(2000, 'x')],
  ['an AVI video', 'RIFF\0\0\0\0AVI LIST'],
])('rejects %s', async (_description, content) => {
  await expect(detectContent(content)).rejects.toThrow('[unsupported-format]');
});
