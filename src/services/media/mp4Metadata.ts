import { getServices } from '../registry';
import { MediaError } from './mediaError';
import { createFreeBox, readBoxes, type Box } from './mp4Boxes';

const CONTAINER_BOX_TYPES = ['moov', 'trak'];
/** `uuid` boxes hold XMP and vendor data. */
const METADATA_BOX_TYPES = ['udta', 'meta', 'uuid'];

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
    throw new MediaError('video_unsupported', `${uri} has no moov box`);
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
