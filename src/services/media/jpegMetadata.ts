const MARKER_PREFIX = 0xff;
const STUFFED_BYTE = 0x00;
const RST0 = 0xd0;
const RST7 = 0xd7;
const SOI = 0xd8;
const EOI = 0xd9;
const SOS = 0xda;
const APP0 = 0xe0;
const APP2 = 0xe2;
const APP14 = 0xee;
const APP15 = 0xef;
const COM = 0xfe;

const MARKER_BYTES = 2;
const LENGTH_BYTES = 2;

/** The APP segments that affect colour decoding, by their payload's prefix. */
const COLOR_SEGMENT_IDENTIFIERS: Partial<Record<number, string>> = {
  [APP0]: 'JFIF',
  [APP2]: 'ICC_PROFILE',
  [APP14]: 'Adobe',
};

type Segment = { marker: number; bytes: Uint8Array };

/**
 * Returns `jpeg` without EXIF, XMP, comments and trailing data. The image data
 * is copied unchanged. Throws if `jpeg` is not a complete JPEG.
 */
export function stripJpegMetadata(jpeg: Uint8Array): Uint8Array {
  const output = new Uint8Array(jpeg.length);
  let outputLength = 0;
  for (const segment of parseSegments(jpeg)) {
    if (!isMetadata(segment)) {
      output.set(segment.bytes, outputLength);
      outputLength += segment.bytes.length;
    }
  }
  return output.slice(0, outputLength);
}

function isMetadata({ marker, bytes }: Segment): boolean {
  const identifier = COLOR_SEGMENT_IDENTIFIERS[marker];
  if (identifier) {
    const start = MARKER_BYTES + LENGTH_BYTES;
    const prefix = bytes.subarray(start, start + identifier.length);
    return String.fromCharCode(...prefix) !== identifier;
  }
  return marker === COM || (marker >= APP0 && marker <= APP15);
}

function parseSegments(jpeg: Uint8Array): Segment[] {
  if (jpeg[0] !== MARKER_PREFIX || jpeg[1] !== SOI) {
    throw new Error('jpeg does not start with an SOI marker');
  }
  const segments: Segment[] = [];
  let offset = 0;
  while (jpeg[offset] === MARKER_PREFIX) {
    const marker = jpeg[offset + 1];
    if (marker === MARKER_PREFIX) {
      // Any number of 0xFF fill bytes may precede a marker.
      offset += 1;
      continue;
    }
    const end = findSegmentEnd(jpeg, offset);
    segments.push({ marker, bytes: jpeg.subarray(offset, end) });
    if (marker === EOI) {
      return segments;
    }
    offset = end;
  }
  throw new Error(`jpeg has no marker at offset ${offset}`);
}

function findSegmentEnd(jpeg: Uint8Array, start: number): number {
  const marker = jpeg[start + 1];
  if (marker === SOI || marker === EOI) {
    return start + MARKER_BYTES;
  }
  const view = new DataView(jpeg.buffer, jpeg.byteOffset, jpeg.length);
  const end = start + MARKER_BYTES + view.getUint16(start + MARKER_BYTES);
  return marker === SOS ? findScanEnd(jpeg, end) : end;
}

/** Entropy-coded data has no length field: it ends at the next marker. */
function findScanEnd(jpeg: Uint8Array, start: number): number {
  let offset = jpeg.indexOf(MARKER_PREFIX, start);
  while (offset !== -1 && isScanByte(jpeg[offset + 1])) {
    offset = jpeg.indexOf(MARKER_PREFIX, offset + MARKER_BYTES);
  }
  return offset === -1 ? jpeg.length : offset;
}

function isScanByte(byteAfterPrefix: number): boolean {
  return (
    byteAfterPrefix === STUFFED_BYTE ||
    (byteAfterPrefix >= RST0 && byteAfterPrefix <= RST7)
  );
}
