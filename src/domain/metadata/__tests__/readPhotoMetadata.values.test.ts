import { MemoryFile } from '../../../../dev/fakes/MemoryFile';
import { createPhotoFile } from '../../../../test/fixtures/photoFiles';
import { concatBytes } from '../../../../test/fixtures/photos/bytes';
import { wrapInJpeg } from '../../../../test/fixtures/photos/containers';
import { createRootEntries, createXmpPacket, type PhotoTags } from '../../../../test/fixtures/photos/exif';
import { createTiff, encodeDirectory, type TiffValue } from '../../../../test/fixtures/photos/tiff';
import { readPhotoMetadata } from '../readPhotoMetadata';

const readTags = (tags: PhotoTags) => readPhotoMetadata(new MemoryFile(createPhotoFile('JPEG', tags)));

function readXmp(content: Parameters<typeof createXmpPacket>[0], tags: PhotoTags = {}) {
  const jpeg = wrapInJpeg({ tiff: createTiff(createRootEntries(tags)), xmp: createXmpPacket(content) });
  return readPhotoMetadata(new MemoryFile(jpeg));
}

describe('exposure values', () => {
  it('converts APEX values when the direct tags are missing', async () => {
    const metadata = await readTags({
      exifEntries: { 0x9201: { signedRationals: [[8, 1]] }, 0x9202: { rationals: [[6, 1]] } },
    });

    expect(metadata).toMatchObject({ shutterS: 1 / 256, aperture: 8 });
  });

  it('prefers the direct tag to the APEX value', async () => {
    const metadata = await readTags({
      shutterS: 1 / 250,
      exifEntries: { 0x9201: { signedRationals: [[8, 1]] } },
    });

    expect(metadata.shutterS).toBe(1 / 250);
  });

  it('treats the zeros of a manual lens as missing', async () => {
    const metadata = await readTags({
      focalMm: 0,
      lensInfo: [0, 0, 0, 0],
      exifEntries: { 0x829d: { rationals: [[0, 0]] }, 0x9202: { rationals: [[0, 1]] } },
    });

    expect(metadata).toMatchObject({ aperture: null, focalMm: null, lensInfo: null });
  });

  it('takes the first value of an ISO array', async () => {
    expect((await readTags({ exifEntries: { 0x8827: { shorts: [200, 0] } } })).iso).toBe(200);
  });

  it.each([65_535, undefined])('uses the exposure index for ISO %s', async (iso) => {
    const exposureIndex = { type: 4, count: 1, valueField: 102_400 };

    expect((await readTags({ iso, exifEntries: { 0x8832: exposureIndex } })).iso).toBe(102_400);
  });

  it.each([
    [0, null],
    [1, 'average'],
    [2, 'center'],
    [3, 'spot'],
    [4, 'multiSpot'],
    [6, 'partial'],
    [255, null],
  ])('maps metering code %i to %s', async (meteringCode, expected) => {
    expect((await readTags({ meteringCode })).metering).toBe(expected);
  });

  it.each([
    [0x10, false],
    [0x19, true],
    [0x20, false],
  ])('reads flash flags %i as fired: %s', async (flags, expected) => {
    expect((await readTags({ exifEntries: { 0x9209: { shorts: [flags] } } })).flash).toBe(expected);
  });
});

describe('text', () => {
  it('drops the bytes after a NUL', async () => {
    expect((await readTags({ lens: 'NX 16-50mm \0stale' })).lens).toBe('NX 16-50mm');
  });

  it.each(['----', '0.0 mm f/0.0', '0mm F0', 'Unknown (0)', 'NO-LENS', '   '])(
    'treats the lens name "%s" as missing',
    async (lens) => {
      expect((await readTags({ lens })).lens).toBeNull();
    },
  );

  it('treats a serial number of zeros as missing', async () => {
    expect((await readTags({ lensSerial: '0000000000' })).lensSerial).toBeNull();
  });

  it('ignores a narrowest aperture in the lens specification', async () => {
    expect((await readTags({ lensInfo: [16, 50, 3.5, 22] })).lensInfo?.maxApertureTele).toBeNull();
  });
});

describe('capture time', () => {
  it('ignores the UTC offset', async () => {
    const metadata = await readXmp({ attributes: 'exif:DateTimeOriginal="2027-03-28T02:30:00.12-07:00"' });

    expect(metadata.takenAt).toBe('2027-03-28T02:30:00');
  });

  it.each(['0000-00-00T00:00:00', '2027-02-30T10:00:00', '2027-01-01T25:00:00'])(
    'rejects %s',
    async (takenAt) => {
      expect((await readTags({ takenAt })).takenAt).toBeNull();
    },
  );
});

describe('position', () => {
  it('treats (0, 0) as missing', async () => {
    expect(await readTags({ position: { lat: 0, lon: 0 } })).toMatchObject({ lat: null, lon: null });
  });

  it('keeps a position on the equator', async () => {
    expect(await readTags({ position: { lat: 0, lon: -78.5 } })).toMatchObject({ lat: 0, lon: -78.5 });
  });
});

describe('XMP', () => {
  it('fills only the fields that EXIF lacks', async () => {
    const metadata = await readXmp(
      { attributes: 'exif:FNumber="4/1" aux:Lens="RF50mm F1.8 STM"' },
      { aperture: 8 },
    );

    expect(metadata).toMatchObject({ aperture: 8, lens: 'RF50mm F1.8 STM' });
  });

  it('reads elements, lists and structures', async () => {
    const metadata = await readXmp({
      elements: `<exif:ISOSpeedRatings>\n <rdf:Seq>\n  <rdf:li>1000</rdf:li>\n </rdf:Seq>\n</exif:ISOSpeedRatings>
        <aux:LensInfo>28/1 135/1 0/0 0/0</aux:LensInfo><exif:Flash exif:Fired='True'/>`,
    });

    expect(metadata).toMatchObject({ iso: 1000, flash: true, lensInfo: { focalMinMm: 28, focalMaxMm: 135 } });
  });

  it('reads coordinates with a hemisphere letter', async () => {
    const metadata = await readXmp({
      attributes: 'exif:GPSLatitude="33,30.0S" exif:GPSLongitude="70,45,0W"',
    });

    expect(metadata).toMatchObject({ lat: -33.5, lon: -70.75 });
  });

  it('decodes entities', async () => {
    expect((await readXmp({ attributes: 'aux:Lens="B&amp;W Voigtl&#xE4;nder"' })).lens).toBe(
      'B&W Voigtländer',
    );
  });

  it('keeps the leading zeros of a serial number', async () => {
    expect((await readXmp({ attributes: 'aux:SerialNumber="0042"' })).bodySerial).toBe('0042');
  });
});

describe('maker notes', () => {
  const readMakerNote = (make: string, note: TiffValue) => readTags({ make, exifEntries: { 0x927c: note } });

  it("reads Nikon's lens range and serial number", async () => {
    const lensRange: TiffValue = {
      rationals: [
        [70, 1],
        [200, 1],
        [4, 1],
        [4, 1],
      ],
    };
    const bytes = concatBytes('Nikon\0\x02\x10\0\0', createTiff({ 0x001d: '3000311', 0x0084: lensRange }));

    expect(await readMakerNote('NIKON', { bytes })).toMatchObject({
      bodySerial: '3000311',
      lensInfo: { focalMinMm: 70, focalMaxMm: 200, maxAperture: 4 },
    });
  });

  it("reads Canon's lens name", async () => {
    const note = { prefix: '', inlineDirectory: { 0x0095: 'EF50mm f/1.4 USM' } };

    expect((await readMakerNote('Canon', note)).lens).toBe('EF50mm f/1.4 USM');
  });

  it("reads Panasonic's lens name", async () => {
    const note = { prefix: 'Panasonic\0\0\0', inlineDirectory: { 0x0051: 'LUMIX G 25/F1.7' } };

    expect((await readMakerNote('Panasonic', note)).lens).toBe('LUMIX G 25/F1.7');
  });

  it("reads Olympus's lens name", async () => {
    const directory = encodeDirectory({ 0x2010: { directory: { 0x0203: 'OLYMPUS M.17mm F1.8' } } }, 12, true);
    const bytes = concatBytes('OLYMPUS\0II\x03\0', directory);

    expect((await readMakerNote('OLYMPUS', { bytes })).lens).toBe('OLYMPUS M.17mm F1.8');
  });
});

describe("the picker's exif field", () => {
  const readWithPicker = (tags: PhotoTags, pickerExif: Record<string, unknown>) =>
    readPhotoMetadata(new MemoryFile(createPhotoFile('JPEG', tags)), pickerExif);

  it('supplies an iPhone camera shot, whose file has no exposure', async () => {
    const metadata = await readWithPicker(
      {},
      {
        Make: 'Apple',
        Model: 'iPhone 15 Pro',
        ExposureTime: 0.004,
        FNumber: 1.78,
        ISOSpeedRatings: [80],
        FocalLength: 6.765,
        FocalLenIn35mmFilm: 24,
        LensSpecification: [2.22, 9, 1.78, 2.8],
        Flash: 16,
        DateTimeOriginal: '2027:08:02 19:48:05',
        GPSLatitude: 33.5,
        GPSLatitudeRef: 'S',
        GPSLongitude: 70.75,
        GPSLongitudeRef: 'W',
      },
    );

    expect(metadata).toMatchObject({
      model: 'iPhone 15 Pro',
      shutterS: 0.004,
      aperture: 1.78,
      iso: 80,
      focal35Mm: 24,
      lensInfo: { focalMinMm: 2.22, focalMaxMm: 9 },
      flash: false,
      takenAt: '2027-08-02T19:48:05',
      lat: -33.5,
      lon: -70.75,
    });
  });

  it("does not apply the hemisphere twice to Android's signed coordinates", async () => {
    const metadata = await readWithPicker(
      {},
      {
        ISOSpeedRatings: 50,
        FocalLengthIn35mmFilm: 25,
        GPSLatitude: -33.5,
        GPSLatitudeRef: 'S',
        GPSLongitude: -70.75,
      },
    );

    expect(metadata).toMatchObject({ iso: 50, focal35Mm: 25, lat: -33.5, lon: -70.75 });
  });

  it.each([0, NaN])("treats Android's redacted position %s as missing", async (coordinate) => {
    const metadata = await readWithPicker(
      {},
      { GPSLatitude: coordinate, GPSLongitude: coordinate, Orientation: 0 },
    );

    expect(metadata).toMatchObject({ lat: null, lon: null, orientation: null });
  });

  it('never replaces a value from the file', async () => {
    expect((await readWithPicker({ iso: 100 }, { ISOSpeedRatings: 400 })).iso).toBe(100);
  });
});
