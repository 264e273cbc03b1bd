import { zlibSync } from 'fflate';

import { MemoryFile } from '../../../../dev/fakes/MemoryFile';
import { createPhotoFile } from '../../../../test/fixtures/photoFiles';
import { concatBytes, encodeUtf8 } from '../../../../test/fixtures/photos/bytes';
import {
  createJpegSegment,
  createPng,
  createPngChunk,
  type HeifOptions,
  wrapInHeif,
  wrapInJpeg,
  wrapInWebp,
} from '../../../../test/fixtures/photos/containers';
import {
  createRootEntries,
  createXmpPacket,
  DEFAULT_PHOTO_TAGS,
} from '../../../../test/fixtures/photos/exif';
import { createTiff } from '../../../../test/fixtures/photos/tiff';
import { PHOTO_FORMATS } from '../photoMetadata';
import { readPhotoMetadata } from '../readPhotoMetadata';

const EXPOSURE = { shutterS: 1 / 250, aperture: 8, iso: 100 };
const tiff = createTiff(createRootEntries(DEFAULT_PHOTO_TAGS));
const xmp = createXmpPacket({
  attributes: 'exif:ExposureTime="1/250" exif:FNumber="8/1" exifEX:PhotographicSensitivity="100"',
});

const readBytes = (bytes: Uint8Array) => readPhotoMetadata(new MemoryFile(bytes));

describe.each(PHOTO_FORMATS)('%s', (format) => {
  const make = format === 'ARW' ? 'SONY' : 'NIKON CORPORATION';
  const tags = {
    ...DEFAULT_PHOTO_TAGS,
    make,
    lensInfo: [14, 30, 4, 4] satisfies [number, number, number, number],
    bodySerial: '6001440',
    lensSerial: '0020283',
    focal35Mm: 24,
    expComp: -0.5,
    flash: true,
    orientation: 6,
    position: { lat: -33.8568, lon: 151.2153 },
  };

  it('gives every field', async () => {
    expect(await readBytes(createPhotoFile(format, tags))).toEqual({
      ...EXPOSURE,
      format,
      isTruncated: false,
      make,
      model: 'NIKON Z 6_2',
      lens: 'NIKKOR Z 14-30mm f/4 S',
      lensMake: null,
      lensInfo: { focalMinMm: 14, focalMaxMm: 30, maxAperture: 4, maxApertureTele: 4 },
      bodySerial: '6001440',
      lensSerial: '0020283',
      focalMm: 24,
      focal35Mm: 24,
      metering: 'matrix',
      expComp: -0.5,
      flash: true,
      orientation: 6,
      takenAt: '2027-08-02T19:48:05',
      lat: expect.closeTo(-33.8568, 5),
      lon: expect.closeTo(151.2153, 5),
    });
  });

  it('reads at most 256 KiB of a 4 MB file', async () => {
    const file = new MemoryFile(createPhotoFile(format, tags, 4_000_000));
    const readRange = jest.spyOn(file, 'readRange');

    expect(await readPhotoMetadata(file)).toMatchObject(EXPOSURE);
    expect(readRange.mock.calls.reduce((total, [, length]) => total + length, 0)).toBeLessThanOrEqual(
      256 * 1024,
    );
  });
});

describe('HEIF variants', () => {
  const hdrBrands = ['heic', 'mif1', 'MiHB', 'MiHA', 'heix', 'MiHE', 'MiPr', 'miaf', 'heic', 'tmap'];

  it.each<[string, HeifOptions]>([
    ['the long ftyp box of an iOS 18 HDR photo', { brands: hdrBrands }],
    ['the heix brand', { brands: ['heix'] }],
    ['an iloc base offset', { addressing: 'baseOffset' }],
    ['items inside the idat box', { addressing: 'idat' }],
  ])('reads a file with %s', async (_, options) => {
    expect(await readBytes(wrapInHeif({ tiff }, options))).toMatchObject({ format: 'HEIF', ...EXPOSURE });
  });
});

describe('a file with XMP only', () => {
  const createXmpChunk = (isCompressed: boolean) =>
    createPngChunk(
      'iTXt',
      'XML:com.adobe.xmp\0',
      [Number(isCompressed), 0, 0, 0],
      isCompressed ? zlibSync(encodeUtf8(xmp)) : encodeUtf8(xmp),
    );

  it.each([
    ['JPEG', wrapInJpeg({ xmp })],
    ['HEIF', wrapInHeif({ xmp })],
    ['WebP', wrapInWebp({ xmp })],
    ['TIFF', createTiff({ 0x02bc: { bytes: encodeUtf8(xmp) } })],
    ['PNG', createPng([createXmpChunk(false)])],
    ['compressed PNG text', createPng([createXmpChunk(true)])],
  ])('gives its exposure in %s', async (_, bytes) => {
    expect(await readBytes(bytes)).toMatchObject(EXPOSURE);
  });
});

describe('PNG raw profiles', () => {
  const hexadecimal = Buffer.from(concatBytes('Exif\0\0', tiff)).toString('hex').replace(/.{72}/g, '$&\n');
  const profile = encodeUtf8(`\nexif\n     ${tiff.length + 6}\n${hexadecimal}\n`);

  it('reads a plain profile before the pixels', async () => {
    const png = createPng([createPngChunk('tEXt', 'Raw profile type exif\0', profile)]);

    expect(await readBytes(png)).toMatchObject(EXPOSURE);
  });

  it('reads a compressed profile between other chunks after the pixels', async () => {
    const profileChunk = createPngChunk('zTXt', 'Raw profile type exif\0\0', zlibSync(profile));
    const png = createPng([], [profileChunk, createPngChunk('tEXt', 'date:create\x002027-08-02')]);

    expect(await readBytes(png)).toMatchObject(EXPOSURE);
  });

  it('reads the eXIf chunk beside a corrupt compressed profile', async () => {
    const corruptChunk = createPngChunk('zTXt', 'Raw profile type exif\0\0', 'not a zlib stream');

    expect(await readBytes(createPng([corruptChunk, createPngChunk('eXIf', tiff)]))).toMatchObject(EXPOSURE);
  });
});

it('finds JPEG EXIF after large segments and fill bytes', async () => {
  const colourProfile = createJpegSegment(0xe2, new Uint8Array(60_000));
  const jpeg = concatBytes([0xff, 0xd8], colourProfile, [0xff, 0xff], wrapInJpeg({ tiff }).subarray(2));

  expect(await readBytes(jpeg)).toMatchObject(EXPOSURE);
});

it('accepts a JPEG-style header in a WebP EXIF chunk', async () => {
  expect(await readBytes(wrapInWebp({ tiff: concatBytes('Exif\0\0', tiff) }))).toMatchObject(EXPOSURE);
});

it("takes an RW2 file's ISO from Panasonic's own tag", async () => {
  expect(await readBytes(createTiff({ 0x0017: { shorts: [200] } }, { signature: 'IIU\0' }))).toMatchObject({
    iso: 200,
  });
});
