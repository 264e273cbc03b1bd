import { Image } from 'expo-image';

import { createDeviceImageResizer } from '../createDeviceImageResizer';

const mockDecodedImage = { release: jest.fn() };
const mockRenderedImage = { release: jest.fn(), saveAsync: jest.fn() };
const mockContext = { release: jest.fn(), renderAsync: async () => mockRenderedImage };

jest.mock('expo-image', () => ({ Image: { loadAsync: jest.fn(async () => mockDecodedImage) } }));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: { manipulate: () => mockContext },
}));

const JPEG = { uri: 'file:///cache/small.jpg', width: 480, height: 320 };
const resize = () =>
  createDeviceImageResizer().resizeToJpeg('file:///cache/a.nef', { maxSizePx: 480, quality: 0.7 });

beforeEach(() => jest.clearAllMocks());

it('downsamples while decoding and saves a JPEG', async () => {
  mockRenderedImage.saveAsync.mockResolvedValue({ ...JPEG, base64: null });

  expect(await resize()).toEqual(JPEG);
  expect(Image.loadAsync).toHaveBeenCalledWith('file:///cache/a.nef', { maxWidth: 480, maxHeight: 480 });
  expect(mockRenderedImage.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.7 });
});

it('rejects for a format that the device cannot decode', async () => {
  jest.mocked(Image.loadAsync).mockRejectedValueOnce(new Error('Failed to load an image'));

  await expect(resize()).rejects.toThrow('Failed to load an image');
});

it('releases every native bitmap when saving fails', async () => {
  mockRenderedImage.saveAsync.mockRejectedValue(new Error('No space left on device'));

  await expect(resize()).rejects.toThrow('No space left');
  for (const nativeObject of [mockDecodedImage, mockContext, mockRenderedImage]) {
    expect(nativeObject.release).toHaveBeenCalledTimes(1);
  }
});
