import { getServices } from '../registry';
import { MediaError } from './mediaError';
import { findBox, readBox, readBoxes, type Box } from './mp4Boxes';

/** The sample entry type of AAC, and of MP3 too. */
const MPEG_AUDIO_ENTRY_TYPE = 'mp4a';
const MP3_OBJECT_TYPES = [0x69, 0x6b];
/** The version, flags and entry count that precede an `stsd` box's entries. */
const STSD_PREFIX_BYTES = 8;
/** The type, version and flags that precede an `esds` box's descriptor. */
const ESDS_PREFIX_BYTES = 8;
/** The id and flags that precede the decoder configuration in that descriptor. */
const STREAM_DESCRIPTOR_PREFIX_BYTES = 3;
/** A byte of a descriptor's length is at least this if another follows. */
const LENGTH_CONTINUATION_BIT = 0x80;

/** Rejects unless the file at `uri` is an MP4 with AAC audio or with none. */
export async function checkAudioCodec(uri: string): Promise<void> {
  const entry = await findAudioSampleEntry(uri);
  if (
    entry &&
    (entry.type !== MPEG_AUDIO_ENTRY_TYPE || (await isMp3Entry(uri, entry)))
  ) {
    throw new MediaError(
      'video_unsupported',
      `audio sample entry of type ${entry.type} is not AAC`,
    );
  }
}

async function findAudioSampleEntry(uri: string): Promise<Box | null> {
  const end = await getServices().files.getSizeBytes(uri);
  const moov = await findBox(uri, { payloadStart: 0, end }, ['moov']);
  if (!moov) {
    throw new MediaError('video_unsupported', `${uri} has no moov box`);
  }
  const children = await readBoxes(uri, moov.payloadStart, moov.end);
  for (const track of children.filter(box => box.type === 'trak')) {
    const soundHeader = await findBox(uri, track, ['mdia', 'minf', 'smhd']);
    const stsd =
      soundHeader &&
      (await findBox(uri, track, ['mdia', 'minf', 'stbl', 'stsd']));
    if (stsd) {
      return readBox(uri, stsd.payloadStart + STSD_PREFIX_BYTES, stsd.end);
    }
  }
  return null;
}

async function isMp3Entry(uri: string, entry: Box): Promise<boolean> {
  const bytes = await getServices().files.readRange(
    uri,
    entry.start,
    entry.end,
  );
  // The offset and depth of `esds` differ between MP4 and the versions of MOV.
  const esdsOffset = String.fromCharCode(...bytes).indexOf('esds');
  if (esdsOffset === -1) {
    return false;
  }
  const streamOffset = skipDescriptorHeader(
    bytes,
    esdsOffset + ESDS_PREFIX_BYTES,
  );
  const objectTypeOffset = skipDescriptorHeader(
    bytes,
    streamOffset + STREAM_DESCRIPTOR_PREFIX_BYTES,
  );
  return MP3_OBJECT_TYPES.includes(bytes[objectTypeOffset]);
}

/** Returns the offset after the tag at `tagOffset` and the length that follows it. */
function skipDescriptorHeader(bytes: Uint8Array, tagOffset: number): number {
  let offset = tagOffset + 1;
  while (bytes[offset] >= LENGTH_CONTINUATION_BIT) {
    offset++;
  }
  return offset + 1;
}
