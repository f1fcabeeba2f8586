import { getServices } from '../registry';

const CONTAINER_BOX_TYPES = ['moov', 'trak'];
/** `uuid` boxes hold XMP and vendor data. */
const METADATA_BOX_TYPES = ['udta', 'meta', 'uuid'];

const HEADER_BYTES = 8;
const LARGE_HEADER_BYTES = 16;
const TYPE_OFFSET = 4;
/** Reserved values of a box's 32-bit size field. */
const SIZE_EXTENDS_TO_END = 0;
const SIZE_IS_64_BIT = 1;

type Box = { type: string; start: number; payloadStart: number; end: number };

/**
 * Copies the MP4 at `uri` to `fileName`, replacing each metadata box with a
 * zeroed `free` box of the same size so that sample offsets stay valid. Only
 * box headers are read into memory. Rejects if the file is not a valid MP4.
 */
export async function copyMp4WithoutMetadata(
  uri: string,
  fileName: string,
): Promise<void> {
  const { files } = getServices();
  const sizeBytes = await files.getSizeBytes(uri);
  const topLevelBoxes = await readBoxes(uri, 0, sizeBytes);
  if (!topLevelBoxes.some(box => box.type === 'moov')) {
    throw new Error(`${uri} has no moov box`);
  }

  let offset = 0;
  for (const box of await findMetadataBoxes(uri, topLevelBoxes)) {
    if (offset < box.start) {
      await files.appendRange(fileName, uri, offset, box.start);
    }
    await files.appendBytes(fileName, createFreeBox(box.end - box.start));
    offset = box.end;
  }
  if (offset < sizeBytes) {
    await files.appendRange(fileName, uri, offset, sizeBytes);
  }
}

async function findMetadataBoxes(uri: string, boxes: Box[]): Promise<Box[]> {
  const metadataBoxes: Box[] = [];
  for (const box of boxes) {
    if (METADATA_BOX_TYPES.includes(box.type)) {
      metadataBoxes.push(box);
    } else if (CONTAINER_BOX_TYPES.includes(box.type)) {
      const children = await readBoxes(uri, box.payloadStart, box.end);
      metadataBoxes.push(...(await findMetadataBoxes(uri, children)));
    }
  }
  return metadataBoxes;
}

async function readBoxes(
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

async function readBox(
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
    throw new Error(`box at offset ${start} has invalid size ${size}`);
  }
  return { type, start, payloadStart: start + headerSize, end: start + size };
}

function createFreeBox(size: number): Uint8Array {
  const box = new Uint8Array(size);
  new DataView(box.buffer).setUint32(0, size);
  box.set(
    Array.from('free', character => character.charCodeAt(0)),
    TYPE_OFFSET,
  );
  return box;
}
