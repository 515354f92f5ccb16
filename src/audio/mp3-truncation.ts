// Most mp3 encoders put a Xing header in the first frame: a tag, flags, and then the frame count
// and the stream's size, each in four bytes.

const XING_TAG = /Xing|Info/;
/** The tag follows at most 38 bytes of frame header and side information. */
const TAG_SEARCH_BYTES = 42;
const FLAGS_OFFSET = 4;
const STREAM_SIZE_OFFSET = 12;
const XING_HEADER_BYTES = 16;

/** Some encoders count metadata in the size, and a tag editor may have removed it since. */
const MIN_SIZE_FRACTION = 0.9;

/** False without a Xing header, because nothing else in an mp3 states its size. */
export function isTruncatedMp3(streamStart: Uint8Array, fileBytes: number): boolean {
  const text = String.fromCharCode(...streamStart.subarray(0, TAG_SEARCH_BYTES));
  const tagOffset = text.search(XING_TAG);
  if (tagOffset < 0) {
    return false;
  }
  if (streamStart.length < tagOffset + XING_HEADER_BYTES) {
    return true;
  }
  const header = new DataView(streamStart.buffer, streamStart.byteOffset + tagOffset);
  // The two lowest flags say that the frame count and the size are present.
  const hasSize = header.getUint32(FLAGS_OFFSET) % 4 === 3;
  return hasSize && fileBytes < MIN_SIZE_FRACTION * header.getUint32(STREAM_SIZE_OFFSET);
}
