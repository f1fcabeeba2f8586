import { copyMp4WithoutMetadata } from '../../../src/services/media/mp4Metadata';
import { setServices } from '../../../src/services/registry';
import { createFakeServices } from '../../fakes/services';
import { buildMp4Box, GPS_TEXT, joinBytes } from '../../support/mediaFiles';

const SOURCE_URI = 'file:///cache/source.mp4';
const EMPTY_MOOV = buildMp4Box('moov');
const FREE_BOX = buildMp4Box('free', new Uint8Array(GPS_TEXT.length));

async function copyBytes(source: Uint8Array) {
  const services = createFakeServices();
  setServices(services);
  services.files.bytesByUri.set(SOURCE_URI, source);
  await copyMp4WithoutMetadata(SOURCE_URI, 'output.mp4');
  return services.files.bytesByUri.get(services.files.getUri('output.mp4'));
}

/** Puts `box` at the top level, in `moov` and in `trak`. */
function buildMp4With(box: Uint8Array) {
  const track = buildMp4Box('trak', buildMp4Box('tkhd', 'matrix'), box);
  return joinBytes(
    buildMp4Box('ftyp', 'isom'),
    buildMp4Box('moov', track, box),
    buildMp4Box('mdat', 'frames'),
    box,
  );
}

describe('copyMp4WithoutMetadata', () => {
  it.each(['udta', 'meta', 'uuid'])(
    'replaces each %s box with a zeroed box of the same size',
    async type => {
      const source = buildMp4With(buildMp4Box(type, GPS_TEXT));

      expect(await copyBytes(source)).toEqual(buildMp4With(FREE_BOX));
    },
  );

  it('keeps sample data that looks like a metadata box', async () => {
    const source = joinBytes(
      EMPTY_MOOV,
      buildMp4Box('mdat', buildMp4Box('udta', 'pixels')),
    );

    expect(await copyBytes(source)).toEqual(source);
  });

  it('finds metadata after a box with a 64-bit size', async () => {
    const mdat = joinBytes(
      [0, 0, 0, 1],
      'mdat',
      [0, 0, 0, 0, 0, 0, 0, 18],
      'ab',
    );
    const source = joinBytes(mdat, EMPTY_MOOV, buildMp4Box('udta', GPS_TEXT));

    expect(await copyBytes(source)).toEqual(
      joinBytes(mdat, EMPTY_MOOV, FREE_BOX),
    );
  });

  it('accepts a last box with size 0', async () => {
    const source = joinBytes(EMPTY_MOOV, [0, 0, 0, 0], 'mdat', 'frames');

    expect(await copyBytes(source)).toEqual(source);
  });

  it.each([
    ['no moov box', buildMp4Box('mdat', 'frames')],
    ['a truncated box', buildMp4Box('moov', 'payload').subarray(0, 12)],
    ['a box smaller than its header', joinBytes([0, 0, 0, 4], 'moov')],
  ])('rejects a file with %s', async (_, source) => {
    await expect(copyBytes(source)).rejects.toThrow(/no moov|invalid size/);
  });
});
