import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { WriteContent } from '../../Documents';
import { createDeviceDocuments } from '../createDeviceDocuments';
import { createDeviceMediaStore } from '../createDeviceMediaStore';

// jest-expo supplies expo-file-system's own in-memory implementation.
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const documents = createDeviceDocuments();
const writeThreeBytes: WriteContent = (sink) => sink.writeRange(0, new Uint8Array([1, 2, 3]));
const failAfterThreeBytes: WriteContent = async (sink) => {
  await writeThreeBytes(sink);
  throw new Error('No space left on device');
};

function listFileNames(directory: Directory): string[] {
  return directory.list().flatMap((entry) => (entry instanceof File ? [entry.name] : listFileNames(entry)));
}

function createCacheFile(...path: string[]): File {
  const file = new File(Paths.cache, ...path);
  file.create({ intermediates: true });
  file.write('content');
  return file;
}

beforeEach(() => {
  for (const entry of [...Paths.cache.list(), ...Paths.document.list()]) entry.delete();
});

describe('export files', () => {
  it('writes each range at its offset', async () => {
    const file = await documents.writeExportFile('a.zip', 'zip', async (sink) => {
      await writeThreeBytes(sink);
      await sink.writeRange(1, new Uint8Array([9]));
    });
    expect(file).toMatchObject({ name: 'a.zip', byteLength: 3 });
    expect([...(await new File(file.uri).bytes())]).toEqual([1, 9, 3]);
  });

  it('leaves no file when writing fails', async () => {
    await expect(documents.writeExportFile('a.zip', 'zip', failAfterThreeBytes)).rejects.toThrow('No space');
    expect(listFileNames(Paths.cache)).toEqual([]);
  });

  it('replaces only the previous export of the same format', async () => {
    await documents.writeExportFile('old.zip', 'zip', writeThreeBytes);
    await documents.writeExportFile('gear.csv', 'csv', writeThreeBytes);
    await documents.writeExportFile('new.zip', 'zip', writeThreeBytes);
    expect(listFileNames(Paths.cache).sort()).toEqual(['gear.csv', 'new.zip']);
  });

  it('removes the partial file that an app exit left', async () => {
    createCacheFile('exports', 'zip', 'old.zip.partial');
    await documents.writeExportFile('new.zip', 'zip', writeThreeBytes);
    expect(listFileNames(Paths.cache)).toEqual(['new.zip']);
  });

  it('renames a printed file', async () => {
    await documents.moveToExportFile(createCacheFile('Print', 'uuid.pdf').uri, 'report.pdf', 'pdf');
    expect(listFileNames(Paths.cache)).toEqual(['report.pdf']);
  });

  it('shares a file with its type', async () => {
    const file = await documents.writeExportFile('a.json', 'json', writeThreeBytes);
    await documents.shareFile(file);
    expect(shareAsync).toHaveBeenCalledWith(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  });
});

describe('pickFile', () => {
  it('resolves to null when the user cancels', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
    await expect(documents.pickFile()).resolves.toBeNull();
  });

  it('opens the cached copy under its original name', async () => {
    const { uri } = createCacheFile('DocumentPicker', 'uuid.zip');
    const assets = [{ uri, name: 'backup.zip', lastModified: 0 }];
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });
    await expect(documents.pickFile()).resolves.toMatchObject({ uri, name: 'backup.zip', byteLength: 7 });
  });
});

describe('media files', () => {
  it('writes a file that the media store finds', async () => {
    await documents.writeMediaFile('key.jpg', writeThreeBytes);
    await expect(createDeviceMediaStore().get('key.jpg')).resolves.toMatch(/media\/key\.jpg$/);
  });

  it('reads a range of a written file', async () => {
    await documents.writeMediaFile('key.jpg', writeThreeBytes);
    const file = await documents.openMediaFile('key.jpg');
    expect(Array.from((await file?.readRange(1, 5)) ?? [])).toEqual([2, 3]);
  });

  it('leaves the key absent when writing fails', async () => {
    await expect(documents.writeMediaFile('key.jpg', failAfterThreeBytes)).rejects.toThrow('No space');
    await expect(documents.openMediaFile('key.jpg')).resolves.toBeNull();
  });
});

it('clears exports and picked copies, and keeps other cached files', async () => {
  await documents.writeExportFile('a.zip', 'zip', writeThreeBytes);
  createCacheFile('ImagePicker', 'photo.jpg');
  createCacheFile('model.tflite');
  await documents.clearTemporaryFiles();
  expect(listFileNames(Paths.cache)).toEqual(['model.tflite']);
});
