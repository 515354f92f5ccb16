import { AppError } from '../native/errors';
import type { FileStore } from '../native/file-store';
import { isTruncatedMp3 } from './mp3-truncation';

/** Each name is also the container's file extension. */
export type Container = 'wav' | 'm4a' | 'mp4' | 'mov' | 'mp3' | 'aac';

/** The first match wins. */
const SIGNATURES: [RegExp, Container][] = [
  [/^(RIFF|RF64|BW64)[^]{4}WAVE/, 'wav'],
  [/^[^]{4}ftypM4[AB]/, 'm4a'],
  [/^[^]{4}(ftypqt|moov|mdat|wide)/, 'mov'],
  [/^[^]{4}ftyp/, 'mp4'],
];
const SIGNATURE_BYTES = 12;

/** Covers the zero padding that some encoders put before the first frame. */
const SEARCH_BYTES = 4096;

// An ADTS or MPEG audio frame starts with 0xff. Its second byte holds the version and the layer.
const FRAME_SYNC_BYTE = 0xff;
const ADTS_SECOND_BYTES = [0xf0, 0xf1, 0xf8, 0xf9];
const MP3_SECOND_BYTES = [0xe2, 0xe3, 0xf2, 0xf3, 0xfa, 0xfb];

const ID3_HEADER_BYTES = 10;
const ID3_SIZE_OFFSET = 6;
/** Cover art can make a tag too large to read into JavaScript quickly. */
const MAX_ID3_TAG_BYTES = 250_000;

function detectFrameStream(bytes: Uint8Array): Container | undefined {
  const frameOffset = bytes.findIndex(byte => byte !== 0);
  if (bytes[frameOffset] !== FRAME_SYNC_BYTE) {
    return undefined;
  }
  if (ADTS_SECOND_BYTES.includes(bytes[frameOffset + 1])) {
    return 'aac';
  }
  return MP3_SECOND_BYTES.includes(bytes[frameOffset + 1]) ? 'mp3' : undefined;
}

/** The bytes after the ID3 tag that `header` starts with; empty if the tag is too large to skip. */
async function readPastId3Tag(
  fileStore: FileStore,
  path: string,
  header: Uint8Array,
): Promise<Uint8Array> {
  // The size has seven bits per byte.
  const tagBytes =
    ID3_HEADER_BYTES +
    header.subarray(ID3_SIZE_OFFSET, ID3_HEADER_BYTES).reduce((size, byte) => size * 128 + byte, 0);
  if (tagBytes > MAX_ID3_TAG_BYTES) {
    return new Uint8Array();
  }
  return (await fileStore.readHeader(path, tagBytes + SEARCH_BYTES)).subarray(tagBytes);
}

/**
 * Identifies a file by its content. Rejects with `unsupported-format` for any other container, and
 * for a truncated mp3, which a decoder would accept.
 */
export async function detectContainer(fileStore: FileStore, path: string): Promise<Container> {
  const header = await fileStore.readHeader(path, SEARCH_BYTES);
  const signature = String.fromCharCode(...header.subarray(0, SIGNATURE_BYTES));
  const hasId3Tag = signature.startsWith('ID3');
  const streamStart = hasId3Tag ? await readPastId3Tag(fileStore, path, header) : header;
  const container =
    SIGNATURES.find(([pattern]) => pattern.test(signature))?.[1] ?? detectFrameStream(streamStart);

  if (!container && !hasId3Tag) {
    throw new AppError('unsupported-format', `${path} has no known container signature`);
  }
  if (container === 'mp3' && isTruncatedMp3(streamStart, await fileStore.getFileSize(path))) {
    throw new AppError('unsupported-format', `${path} is smaller than its Xing header declares`);
  }
  // An ID3 tag nearly always precedes mp3.
  return container ?? 'mp3';
}
