import { getServices } from '../registry';
import { MediaError } from './mediaError';

const HEADER_BYTES = 8;
const LARGE_HEADER_BYTES = 16;
const TYPE_OFFSET = 4;
/** Reserved values of a box's 32-bit size field. */
const SIZE_EXTENDS_TO_END = 0;
const SIZE_IS_64_BIT = 1;

export type Box = {
  type: string;
  start: number;
  payloadStart: number;
  end: number;
};

export async function readBoxes(
  uri: string,
  start: number,
  end: number,
): Promise<Box[]> {
  const boxes: Box[] = [];
  let offset = start;
  while (offset + HEADER_BYTES <= end) {
    const box = await readBox(uri, offset, end);
    boxes.push(box);
    offset = box.end;
  }
  return boxes;
}

/** Follows `path` down from `parent`. It reads no box after a match. */
export async function findBox(
  uri: string,
  parent: Pick<Box, 'payloadStart' | 'end'>,
  path: string[],
): Promise<Box | null> {
  let offset = parent.payloadStart;
  while (offset + HEADER_BYTES <= parent.end) {
    const box = await readBox(uri, offset, parent.end);
    if (box.type === path[0]) {
      return path.length > 1 ? findBox(uri, box, path.slice(1)) : box;
    }
    offset = box.end;
  }
  return null;
}

export async function readBox(
  uri: string,
  start: number,
  parentEnd: number,
): Promise<Box> {
  const headerEnd = Math.min(start + LARGE_HEADER_BYTES, parentEnd);
  const header = await getServices().files.readRange(uri, start, headerEnd);
  const view = new DataView(header.buffer, header.byteOffset, header.length);
  const type = String.fromCharCode(
    ...header.subarray(TYPE_OFFSET, HEADER_BYTES),
  );

  let size = view.getUint32(0);
  let headerSize = HEADER_BYTES;
  if (size === SIZE_EXTENDS_TO_END) {
    size = parentEnd - start;
  } else if (size === SIZE_IS_64_BIT) {
    size = Number(view.getBigUint64(HEADER_BYTES));
    headerSize = LARGE_HEADER_BYTES;
  }
  if (size < headerSize || start + size > parentEnd) {
    throw new MediaError(
      'video_unsupported',
      `box at offset ${start} has invalid size ${size}`,
    );
  }
  return { type, start, payloadStart: start + headerSize, end: start + size };
}

export function createFreeBox(size: number): Uint8Array {
  const box = new Uint8Array(size);
  new DataView(box.buffer).setUint32(0, size);
  box.set(
    Array.from('free', character => character.charCodeAt(0)),
    TYPE_OFFSET,
  );
  return box;
}
