import fc from 'fast-check';
import { unzipSync, zipSync } from 'fflate';

import { MemoryFile } from '../../../../dev/fakes/MemoryFile';
import { createArchiveFile, createBackupFixture, ignoreProgress } from '../../../../test/fixtures/backups';
import { createGearFixture } from '../../../../test/fixtures/records';
import { createSequentialWriter } from '../files';
import { readBackupFile } from '../readBackupFile';
import { TransferError } from '../TransferError';
import { writeBackupArchive } from '../writeBackupArchive';

const IMAGE_TEXT = 'image bytes '.repeat(20);
const gear = [createGearFixture({ photos: ['front.jpg'] })];

async function getArchiveBytes(): Promise<Uint8Array> {
  return (await createArchiveFile({ gear }, { 'front.jpg': IMAGE_TEXT })).getBytes();
}

/** Resolves to the gear and to the text of each image. */
async function readArchiveContent(bytes: Uint8Array) {
  const backup = await readBackupFile(new MemoryFile(bytes), ignoreProgress);
  const images: Record<string, string> = {};
  for (const { key, produceChunks } of backup.images.values()) {
    const file = new MemoryFile();
    await produceChunks(createSequentialWriter(file));
    images[key] = file.getText();
  }
  return { gear: backup.records.gear, images };
}

async function rezipWithNames(renameEntry: (name: string) => string): Promise<Uint8Array> {
  const entries = Object.entries(unzipSync(await getArchiveBytes()));
  return zipSync(Object.fromEntries(entries.map(([name, bytes]) => [renameEntry(name), bytes])));
}

/** Returns a deflated archive in which the central header of the image declares `byteLength`. */
async function rezipWithImageLength(byteLength: number): Promise<Uint8Array> {
  const bytes = Buffer.from(await rezipWithNames((name) => name));
  bytes.writeUInt32LE(byteLength, bytes.lastIndexOf('PK\x01\x02') + 24);
  return bytes;
}

const EXPECTED_CONTENT = { gear, images: { 'front.jpg': IMAGE_TEXT } };

describe('writeBackupArchive', () => {
  const options = { sink: new MemoryFile(), freeBytes: Infinity, reportProgress: ignoreProgress };
  const backup = createBackupFixture({ gear });

  it('writes an archive that another ZIP library opens', async () => {
    const entries = unzipSync(await getArchiveBytes());
    expect(Object.keys(entries)).toEqual(['fieldstop.json', 'media/front.jpg']);
    expect(new TextDecoder().decode(entries['media/front.jpg'])).toBe(IMAGE_TEXT);
  });

  it('counts the images that the device lacks', async () => {
    await expect(writeBackupArchive(backup, { ...options, openMediaFile: async () => null })).resolves.toBe(
      1,
    );
  });

  it('reads a large image in bounded chunks', async () => {
    const image = new MemoryFile(new Uint8Array(1e6));
    const readRange = jest.spyOn(image, 'readRange');
    await writeBackupArchive(backup, { ...options, openMediaFile: async () => image });
    expect(Math.max(...readRange.mock.calls.map(([, length]) => length))).toBeLessThanOrEqual(128 * 1024);
  });

  it('writes nothing when the free space is too small', async () => {
    const sink = new MemoryFile();
    const openMediaFile = async () => new MemoryFile(new Uint8Array(5000));
    const result = writeBackupArchive(backup, { ...options, sink, openMediaFile, freeBytes: 4000 });
    await expect(result).rejects.toMatchObject({ userMessage: { key: 'dataTransfer.error.noSpace' } });
    expect(sink.byteLength).toBe(0);
  });

  it('reports progress that rises to 1', async () => {
    const fractions: number[] = [];
    await writeBackupArchive(backup, {
      ...options,
      openMediaFile: async () => new MemoryFile(new Uint8Array(400_000)),
      reportProgress: async (fraction) => void fractions.push(fraction),
    });
    expect(fractions).toEqual([...fractions].sort((left, right) => left - right));
    expect(fractions.at(-1)).toBe(1);
  });
});

describe('readBackupFile', () => {
  it('reads the records and images that were written', async () => {
    await expect(readArchiveContent(await getArchiveBytes())).resolves.toEqual(EXPECTED_CONTENT);
  });

  it.each<[string, (name: string) => string]>([
    ['with compression', (name) => name],
    ['inside a directory', (name) => `Sauvegarde été/${name}`],
    ['with backslashes', (name) => name.replace('/', '\\')],
  ])('reads an archive that was zipped again %s', async (_, renameEntry) => {
    await expect(readArchiveContent(await rezipWithNames(renameEntry))).resolves.toEqual(EXPECTED_CONTENT);
  });

  it.each(['media/../front.jpg', '../media/front.jpg', '/media/front.jpg'])(
    'ignores the entry %s',
    async (path) => {
      const bytes = await rezipWithNames((name) => (name === 'media/front.jpg' ? path : name));
      await expect(readArchiveContent(bytes)).resolves.toEqual({ gear, images: {} });
    },
  );

  it.each<[string, () => Promise<Uint8Array>, string]>([
    ['without a records entry', () => rezipWithNames((name) => `${name}.txt`), 'notBackup'],
    ['with two records entries', () => rezipWithNames((name) => `${name}/fieldstop.json`), 'severalBackups'],
    ['that is truncated', async () => (await getArchiveBytes()).slice(0, -30), 'truncatedArchive'],
    ['with an image above the size limit', () => rezipWithImageLength(500e6 + 1), 'tooLarge.image'],
    ['with an entry that inflates past its declared length', () => rezipWithImageLength(10), 'damagedEntry'],
  ])('refuses an archive %s', async (_, createBytes, cause) => {
    await expect(readArchiveContent(await createBytes())).rejects.toMatchObject({
      userMessage: { key: `dataTransfer.error.${cause}` },
    });
  });

  it('names an image whose checksum differs', async () => {
    const bytes = Buffer.from(await getArchiveBytes());
    bytes.write('X', bytes.indexOf(IMAGE_TEXT));
    await expect(readArchiveContent(bytes)).rejects.toMatchObject({
      userMessage: { key: 'dataTransfer.error.damagedEntry', params: { name: 'media/front.jpg' } },
    });
  });

  it('never returns altered content after any one byte changes', async () => {
    const original = await getArchiveBytes();
    const changeArbitrary = fc.tuple(fc.nat(original.length - 1), fc.integer({ min: 1, max: 255 }));
    await fc.assert(
      fc.asyncProperty(fc.noBias(changeArbitrary), async ([changedIndex, mask]) => {
        const bytes = original.map((byte, index) => (index === changedIndex ? byte ^ mask : byte));
        const result = await readArchiveContent(bytes).catch((error: unknown) => error);
        if (result instanceof TransferError) return;
        // A changed entry name makes the image absent, which the restore preview reports.
        expect([EXPECTED_CONTENT, { gear, images: {} }]).toContainEqual(result);
      }),
      { numRuns: 300 },
    );
  });
});
