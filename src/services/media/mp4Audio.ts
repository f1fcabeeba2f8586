import { getServices } from '../registry';
import { MediaError } from './mediaError';
import { findBox, readBox, readBoxes } from './mp4Boxes';

const AAC_SAMPLE_ENTRY_TYPE = 'mp4a';
/** The version, flags and entry count that precede an `stsd` box's entries. */
const STSD_PREFIX_BYTES = 8;

/** Rejects unless the file at `uri` is an MP4 with AAC audio or with none. */
export async function checkAudioCodec(uri: string): Promise<void> {
  const entryType = await readAudioSampleEntryType(uri);
  if (entryType !== null && entryType !== AAC_SAMPLE_ENTRY_TYPE) {
    throw new MediaError(
      'video_unsupported',
      `audio sample entry type is ${entryType}, expected ${AAC_SAMPLE_ENTRY_TYPE}`,
    );
  }
}

async function readAudioSampleEntryType(uri: string): Promise<string | null> {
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
      const entryStart = stsd.payloadStart + STSD_PREFIX_BYTES;
      return (await readBox(uri, entryStart, stsd.end)).type;
    }
  }
  return null;
}
