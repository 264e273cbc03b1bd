import { File, Paths } from 'expo-file-system';

import { createDeviceMediaStore } from '../createDeviceMediaStore';
import { getMediaDirectory } from '../mediaDirectory';

// jest-expo supplies expo-file-system's own in-memory implementation.
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));

const mediaStore = createDeviceMediaStore();

function createPickedFile(name = 'picked.jpg'): File {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write('image');
  return file;
}

beforeEach(() => mediaStore.removeAll());
afterEach(() => jest.restoreAllMocks());

it('keeps an image after the cache is evicted', async () => {
  const pickedFile = createPickedFile();
  const key = await mediaStore.put(pickedFile.uri);
  pickedFile.delete();
  expect(await new File(String(await mediaStore.get(key))).text()).toBe('image');
});

it.each([
  ['IMG_0001.HEIC', /^[\da-f-]{36}\.heic$/],
  ['no-extension', /^[\da-f-]{36}$/],
])('gives %s a key without a path', async (fileName, expectedPattern) => {
  expect(await mediaStore.put(createPickedFile(fileName).uri)).toMatch(expectedPattern);
});

it('removes the partial copy that a full disk leaves', async () => {
  jest.spyOn(File.prototype, 'copy').mockImplementation(async (destination) => {
    (destination as File).create();
    throw new Error('No space left on device');
  });
  await expect(mediaStore.put(createPickedFile().uri)).rejects.toThrow('No space');
  expect(getMediaDirectory().list()).toEqual([]);
});

it('resolves to null for a removed image', async () => {
  const key = await mediaStore.put(createPickedFile().uri);
  await mediaStore.remove(key);
  expect(await mediaStore.get(key)).toBeNull();
});

it('accepts the removal of an image that is on another device', async () => {
  await expect(mediaStore.remove('missing.jpg')).resolves.toBeUndefined();
});

it('sums the sizes of its images', async () => {
  await mediaStore.put(createPickedFile().uri);
  await mediaStore.put(createPickedFile().uri);
  expect(await mediaStore.getUsedBytes()).toBe(2 * 'image'.length);
});

it('uses no space after removeAll', async () => {
  await mediaStore.put(createPickedFile().uri);
  await mediaStore.removeAll();
  expect(await mediaStore.getUsedBytes()).toBe(0);
});
