import type { FakeServices } from '../fakes/services';
import { createDeferred } from './deferred';

export const GPS_TEXT = '+05.5717-000.2369/';

type Bytes = Uint8Array | number[] | string;

export function joinBytes(...parts: Bytes[]): Uint8Array {
  return new Uint8Array(Buffer.concat(parts.map(part => Buffer.from(part))));
}

export function buildJpegSegment(marker: number, payload: Bytes): Uint8Array {
  const header = Buffer.from([0xff, marker, 0, 0]);
  header.writeUInt16BE(payload.length + 2, 2);
  return joinBytes(header, payload);
}

/** Has a JPEG's structure, but no decodable image. */
export function buildJpeg(
  segments: Uint8Array[] = [],
  scan: Bytes = [1, 2, 3],
): Uint8Array {
  const scanHeader = buildJpegSegment(0xda, [0]);
  return joinBytes([0xff, 0xd8], ...segments, scanHeader, scan, [0xff, 0xd9]);
}

export function buildMp4Box(type: string, ...children: Bytes[]): Uint8Array {
  const box = joinBytes([0, 0, 0, 0], type, ...children);
  new DataView(box.buffer).setUint32(0, box.length);
  return box;
}

/** Has a video track, then an audio track whose sample entry is `audioEntryType`. */
export function buildMp4WithAudio(
  audioEntryType: string,
  entryPayload: Bytes = [],
): Uint8Array {
  return buildMp4Box(
    'moov',
    buildTrack('vmhd', buildMp4Box('avc1')),
    buildTrack('smhd', buildMp4Box(audioEntryType, entryPayload)),
  );
}

/** `objectType` is 0x40 for AAC and 0x6b for MP3. */
export function buildEsdsBox(objectType: number): Uint8Array {
  const streamDescriptor = [0x03, 0x80, 0x80, 0x80, 6, 0, 2, 0];
  return buildMp4Box('esds', [0, 0, 0, 0], streamDescriptor, [
    0x04,
    1,
    objectType,
  ]);
}

function buildTrack(headerType: string, entry: Bytes): Uint8Array {
  const stsd = buildMp4Box('stsd', [0, 0, 0, 0, 0, 0, 0, 1], entry);
  const minf = buildMp4Box(
    'minf',
    buildMp4Box(headerType),
    buildMp4Box('stbl', stsd),
  );
  return buildMp4Box('trak', buildMp4Box('mdia', minf));
}

export const EXIF_SEGMENT = buildJpegSegment(0xe1, `Exif\0\0${GPS_TEXT}`);

const MP4_WITH_GPS = joinBytes(
  buildMp4Box('moov', buildMp4Box('udta', GPS_TEXT)),
  buildMp4Box('mdat', 'frames'),
);

export function createTemporaryFile(
  { files }: FakeServices,
  name: string,
  bytes: Uint8Array = new Uint8Array(2048),
): string {
  const uri = `file:///cache/${name}`;
  files.bytesByUri.set(uri, bytes);
  return uri;
}

/** The picker returns `count` photos, which keep their GPS when compressed. */
export function stubPickedPhotos(services: FakeServices, count = 1) {
  services.mediaPicker.pickPhotos.mockImplementation(async () => ({
    status: 'picked',
    assets: Array.from({ length: count }, (_, index) => ({
      uri: createTemporaryFile(services, `picked-${index}.jpg`),
      durationS: null,
    })),
  }));
  services.compressor.compressPhoto.mockResolvedValue(
    buildJpeg([EXIF_SEGMENT]),
  );
}

/** The picker returns a video, which keeps its GPS when compressed. */
export function stubPickedVideo(
  services: FakeServices,
  {
    durationS = 12,
    pickedBytes = MP4_WITH_GPS,
    compressedBytes = MP4_WITH_GPS,
  } = {},
) {
  services.mediaPicker.pickVideo.mockImplementation(async () => ({
    status: 'picked',
    assets: [
      {
        uri: createTemporaryFile(services, 'picked.mp4', pickedBytes),
        durationS,
      },
    ],
  }));
  services.compressor.compressVideo.mockImplementation(async () =>
    createTemporaryFile(services, 'compressed.mp4', compressedBytes),
  );
  services.compressor.createVideoPoster.mockImplementation(async () =>
    createTemporaryFile(services, 'poster.jpg'),
  );
}

export function stubRecordedVoiceNote(services: FakeServices) {
  services.audioRecorder.stopRecording.mockImplementation(async () =>
    createTemporaryFile(services, 'recording.m4a'),
  );
}

/** Defers the next photo's compression, and returns a function that finishes it. */
export function deferPhotoCompression({ compressor }: FakeServices) {
  const compressPhoto = compressor.compressPhoto.getMockImplementation();
  const { promise, resolve } = createDeferred();
  compressor.compressPhoto.mockImplementationOnce((...args) =>
    promise.then(() => compressPhoto(...args)),
  );
  return resolve;
}
