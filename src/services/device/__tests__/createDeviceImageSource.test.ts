import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import {
  getCameraPermissionsAsync,
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  PermissionStatus,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import { createDeviceImageSource } from '../createDeviceImageSource';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  getCameraPermissionsAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

const imageSource = createDeviceImageSource();
const CANCELLED = { canceled: true, assets: null } as const;
const ASSET = {
  uri: 'file:///cache/a.heic',
  width: 4032,
  height: 3024,
  fileName: 'IMG_1.HEIC',
  exif: { FNumber: 1.78 },
};
const IMAGE = { uri: ASSET.uri, fileName: 'IMG_1.HEIC', pickerExif: { FNumber: 1.78 } };

function createPermission(status: PermissionStatus, canAskAgain = true) {
  return { status, canAskAgain, granted: status === PermissionStatus.GRANTED, expires: 'never' } as const;
}

beforeEach(() => jest.resetAllMocks());

describe('the library', () => {
  it('requests the original files with their EXIF', async () => {
    jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets: [ASSET] });

    expect(await imageSource.pickFromLibrary({ allowsMultiple: true })).toEqual([IMAGE]);
    expect(launchImageLibraryAsync).toHaveBeenCalledWith({
      mediaTypes: ['images'],
      quality: 1,
      allowsEditing: false,
      exif: true,
      preferredAssetRepresentationMode: 'current',
      allowsMultipleSelection: true,
    });
  });

  it('gives no image when cancelled', async () => {
    jest.mocked(launchImageLibraryAsync).mockResolvedValue(CANCELLED);

    expect(await imageSource.pickFromLibrary()).toEqual([]);
  });
});

describe('Files', () => {
  it('gives the name of a RAW file', async () => {
    const asset = { uri: 'file:///cache/b', name: 'DSC_1.NEF', lastModified: 0 };
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });

    expect(await imageSource.pickFromFiles()).toEqual([
      { uri: asset.uri, fileName: 'DSC_1.NEF', pickerExif: null },
    ]);
  });

  it('gives no image when cancelled', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue(CANCELLED);

    expect(await imageSource.pickFromFiles()).toEqual([]);
  });
});

describe('the camera', () => {
  it.each([
    [PermissionStatus.GRANTED, true, 'granted'],
    [PermissionStatus.UNDETERMINED, true, 'undetermined'],
    [PermissionStatus.DENIED, true, 'denied'],
    [PermissionStatus.DENIED, false, 'blocked'],
  ])('maps status %s with canAskAgain %s to %s', async (status, canAskAgain, expected) => {
    jest.mocked(getCameraPermissionsAsync).mockResolvedValue(createPermission(status, canAskAgain));

    expect(await imageSource.getCameraPermission()).toBe(expected);
  });

  it('stays closed when the permission is refused', async () => {
    jest
      .mocked(requestCameraPermissionsAsync)
      .mockResolvedValue(createPermission(PermissionStatus.DENIED, false));

    expect(await imageSource.capturePhoto()).toEqual({ status: 'refused', permission: 'blocked' });
    expect(launchCameraAsync).not.toHaveBeenCalled();
  });

  it.each([
    [
      { canceled: false as const, assets: [ASSET] },
      { status: 'captured', image: IMAGE },
    ],
    [CANCELLED, { status: 'cancelled' }],
  ])('maps the result %j', async (result, expected) => {
    jest.mocked(requestCameraPermissionsAsync).mockResolvedValue(createPermission(PermissionStatus.GRANTED));
    jest.mocked(launchCameraAsync).mockResolvedValue(result);

    expect(await imageSource.capturePhoto()).toEqual(expected);
  });
});

describe('a pending pick', () => {
  it.each([
    [null, []],
    [CANCELLED, []],
    [{ canceled: false as const, assets: [ASSET] }, [IMAGE]],
  ])('maps the result %j', async (result, expected) => {
    jest.mocked(getPendingResultAsync).mockResolvedValue(result);

    expect(await imageSource.takePendingImages()).toEqual(expected);
  });

  it("rejects with the picker's error", async () => {
    jest.mocked(getPendingResultAsync).mockResolvedValue({ code: 'ERR_READ', message: 'No such file' });

    await expect(imageSource.takePendingImages()).rejects.toThrow('ERR_READ: No such file');
  });
});

describe('openFile', () => {
  it('reads a byte range', async () => {
    const file = new File(Paths.cache, 'range.bin');
    file.create();
    file.write(Uint8Array.of(10, 11, 12, 13));

    const inputFile = await imageSource.openFile(file.uri);

    expect(inputFile.byteLength).toBe(4);
    expect([...(await inputFile.readRange(1, 2))]).toEqual([11, 12]);
  });

  it('rejects for an evicted file', async () => {
    await expect(imageSource.openFile(new File(Paths.cache, 'evicted.jpg').uri)).rejects.toThrow(
      'No file exists',
    );
  });
});
