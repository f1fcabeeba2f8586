import { stripJpegMetadata } from '../../../src/services/media/jpegMetadata';
import {
  buildJpeg,
  buildJpegSegment,
  EXIF_SEGMENT,
  GPS_TEXT,
  joinBytes,
} from '../../support/mediaFiles';

describe('stripJpegMetadata', () => {
  it.each([
    ['EXIF', 0xe1, 'Exif\0\0'],
    ['XMP', 0xe1, 'http://ns.adobe.com/xap/1.0/\0'],
    ['a multi-picture index', 0xe2, 'MPF\0'],
    ['a JFIF thumbnail', 0xe0, 'JFXX\0'],
    ['IPTC', 0xed, 'Photoshop 3.0\0'],
    ['a comment', 0xfe, ''],
  ])('removes %s', (_, marker, identifier) => {
    const jpeg = buildJpeg([buildJpegSegment(marker, identifier + GPS_TEXT)]);

    expect(stripJpegMetadata(jpeg)).toEqual(buildJpeg());
  });

  it.each([
    ['the JFIF header', 0xe0, 'JFIF\0'],
    ['the colour profile', 0xe2, 'ICC_PROFILE\0'],
    ['the Adobe colour transform', 0xee, 'Adobe'],
    ['a quantisation table', 0xdb, 'table'],
  ])('keeps %s', (_, marker, payload) => {
    const jpeg = buildJpeg([buildJpegSegment(marker, payload)]);

    expect(stripJpegMetadata(jpeg)).toEqual(jpeg);
  });

  it('removes data after the end of the image', () => {
    const jpeg = joinBytes(buildJpeg(), buildJpeg([EXIF_SEGMENT]));

    expect(stripJpegMetadata(jpeg)).toEqual(buildJpeg());
  });

  it('removes an EXIF block that holds a whole thumbnail JPEG', () => {
    const jpeg = buildJpeg([buildJpegSegment(0xe1, buildJpeg([], [9]))]);

    expect(stripJpegMetadata(jpeg)).toEqual(buildJpeg());
  });

  it('removes metadata between the scans of a progressive image', () => {
    const firstScan = joinBytes(buildJpegSegment(0xda, [0]), [7, 8]);

    expect(stripJpegMetadata(buildJpeg([firstScan, EXIF_SEGMENT]))).toEqual(
      buildJpeg([firstScan]),
    );
  });

  it('keeps stuffed bytes and restart markers in a scan', () => {
    const jpeg = buildJpeg([], [1, 0xff, 0x00, 2, 0xff, 0xd3, 3]);

    expect(stripJpegMetadata(jpeg)).toEqual(jpeg);
  });

  it('accepts fill bytes before a marker', () => {
    const jpeg = buildJpeg([joinBytes([0xff, 0xff], EXIF_SEGMENT)]);

    expect(stripJpegMetadata(jpeg)).toEqual(buildJpeg());
  });

  it('throws for another format', () => {
    expect(() => stripJpegMetadata(joinBytes([0x89], 'PNG'))).toThrow('SOI');
  });

  it('throws for every truncation', () => {
    const jpeg = buildJpeg([EXIF_SEGMENT]);

    for (let length = 0; length < jpeg.length; length++) {
      expect(() => stripJpegMetadata(jpeg.subarray(0, length))).toThrow();
    }
  });
});
