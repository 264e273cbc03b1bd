import { MemoryFile } from '../../../../dev/fakes/MemoryFile';
import { createBackupFixture, createJsonFile, ignoreProgress } from '../../../../test/fixtures/backups';
import { createGearFixture, createPhotoFixture } from '../../../../test/fixtures/records';
import { readBackupFile } from '../readBackupFile';

const gear = [createGearFixture({ model: 'Trépied 三脚 📷', notes: 'Line one\r\nLine two' })];

async function getExportText(): Promise<string> {
  return (await createJsonFile({ gear })).getText();
}

function readContent(content: string | Uint8Array) {
  return readBackupFile(new MemoryFile(content), ignoreProgress);
}

async function readWithChanges(changes: object) {
  return readContent(JSON.stringify({ ...JSON.parse(await getExportText()), ...changes }));
}

function toRefusal(cause: string, params?: object) {
  return { userMessage: { key: `dataTransfer.error.${cause}`, ...(params && { params }) } };
}

describe('accepted files', () => {
  it('reads what the export wrote', async () => {
    await expect(readContent(await getExportText())).resolves.toMatchObject(createBackupFixture({ gear }));
  });

  it.each<[string, (text: string) => string]>([
    ['a byte-order mark', (text) => `\uFEFF${text}`],
    ['CRLF line ends', (text) => text.replaceAll('\n', '\r\n')],
    ['CR line ends', (text) => text.replaceAll('\n', '\r')],
    ['other indentation', (text) => JSON.stringify(JSON.parse(text), null, '\t')],
  ])('reads a file saved with %s', async (_, transform) => {
    const backup = await readContent(transform(await getExportText()));
    expect(backup.records.gear).toEqual(gear);
  });

  it('reads a character that spans two chunks', async () => {
    const longGear = [createGearFixture({ notes: '三脚'.repeat(100_000) })];
    const backup = await readBackupFile(await createJsonFile({ gear: longGear }), ignoreProgress);
    expect(backup.records.gear).toEqual(longGear);
  });

  it('reads a collection that spans several batches', async () => {
    const photos = Array.from({ length: 60 }, () => createPhotoFixture());
    const backup = await readBackupFile(await createJsonFile({ photos }), ignoreProgress);
    expect(backup.records.photos).toEqual(photos);
  });

  it('keeps unknown record fields', async () => {
    const backup = await readWithChanges({ records: { gear: [{ ...gear[0], colour: 'black' }] } });
    expect(backup.records.gear[0]).toHaveProperty('colour', 'black');
  });
});

describe('refused files', () => {
  it.each([
    ['an empty file', '', 'emptyFile'],
    ['plain text', 'Shopping list', 'notBackup'],
    ['another JSON document', '{"name": "package"}', 'notBackup'],
    ['a JSON null', 'null', 'notBackup'],
    ['an image', new Uint8Array([0xff, 0xd8, 0xff, 0xe0]), 'notUtf8'],
  ])('refuses %s', async (_, content, cause) => {
    await expect(readContent(content)).rejects.toMatchObject(toRefusal(cause));
  });

  it('refuses a truncated export', async () => {
    const text = await getExportText();
    await expect(readContent(text.slice(0, -20))).rejects.toMatchObject(toRefusal('truncatedJson'));
  });

  it('tells a syntax error from truncation', async () => {
    const text = `// My backup\n${await getExportText()}`;
    await expect(readContent(text)).rejects.toMatchObject(toRefusal('invalidJson'));
  });

  it('names a format version that is not a number', async () => {
    await expect(readWithChanges({ formatVersion: '1' })).rejects.toMatchObject(
      toRefusal('invalidField', { field: 'formatVersion', value: '"1"' }),
    );
  });

  it('refuses Latin-1 text instead of replacing its accents', async () => {
    const bytes = Buffer.from(await getExportText(), 'latin1');
    await expect(readContent(bytes)).rejects.toMatchObject(toRefusal('notUtf8'));
  });

  it('refuses a newer format version, whatever its structure', async () => {
    const result = readWithChanges({ formatVersion: 2, records: [] });
    await expect(result).rejects.toMatchObject(toRefusal('newerVersion'));
  });

  it('names an unknown collection', async () => {
    const result = readWithChanges({ records: { cameras: gear } });
    await expect(result).rejects.toMatchObject(toRefusal('invalidField', { field: 'records.cameras' }));
  });

  it('names the position, field and value of an invalid record', async () => {
    const result = readWithChanges({ records: { gear: [...gear, createGearFixture({ currentValue: -1 })] } });
    await expect(result).rejects.toMatchObject(
      toRefusal('invalidRecord', { collection: 'gear', position: 2, field: 'currentValue', value: '-1' }),
    );
  });

  it('refuses a media key that contains a path', async () => {
    const result = readWithChanges({
      records: { gear: [createGearFixture({ photos: ['../outside.jpg'] })] },
    });
    await expect(result).rejects.toMatchObject(toRefusal('invalidRecord', { field: 'photos.0' }));
  });

  it('refuses two records with one id', async () => {
    const result = readWithChanges({ records: { gear: [...gear, ...gear] } });
    await expect(result).rejects.toMatchObject(toRefusal('duplicateId', { position: 2 }));
  });

  it('refuses a record that is too large for a storage row', async () => {
    const result = readWithChanges({ records: { gear: [createGearFixture({ notes: 'x'.repeat(2e6) })] } });
    await expect(result).rejects.toMatchObject(toRefusal('recordTooLarge', { position: 1 }));
  });

  it('refuses a photo whose takenAt is not a date', async () => {
    const photos = [createPhotoFixture({ takenAt: '2027-13-45T99:00:00' })];
    await expect(readWithChanges({ records: { photos } })).rejects.toMatchObject(
      toRefusal('invalidRecord', { field: 'takenAt' }),
    );
  });

  it('refuses a file above the size limit after reading only its signature', async () => {
    const readRange = jest.fn(async () => new TextEncoder().encode('{   '));
    const result = readBackupFile({ byteLength: 100e6 + 1, readRange }, ignoreProgress);
    await expect(result).rejects.toMatchObject(toRefusal('tooLarge.records', { limit: '100 MB' }));
    expect(readRange.mock.calls).toEqual([[0, 4]]);
  });
});
