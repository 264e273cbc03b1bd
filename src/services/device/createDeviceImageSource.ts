import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import {
  type CameraPermissionResponse,
  getCameraPermissionsAsync,
  getPendingResultAsync,
  type ImagePickerOptions,
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  PermissionStatus,
  requestCameraPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';

import type { ImageSource, PickedImage } from '../ImageSource';
import { toInputFile } from './toInputFile';

/** A lower `quality`, editing or another representation mode re-encodes the file, and iOS then drops its EXIF. */
const ORIGINAL_FILE_OPTIONS: ImagePickerOptions = {
  mediaTypes: ['images'],
  quality: 1,
  allowsEditing: false,
  exif: true,
  preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
};

function toPickedImages({ assets }: ImagePickerResult): PickedImage[] {
  return (assets ?? []).map(({ uri, fileName, exif }) => ({
    uri,
    fileName: fileName ?? null,
    pickerExif: exif ?? null,
  }));
}

function toRefusedPermission({ canAskAgain }: CameraPermissionResponse) {
  return canAskAgain ? 'denied' : 'blocked';
}

export function createDeviceImageSource(): ImageSource {
  return {
    async pickFromLibrary({ allowsMultiple = false } = {}) {
      return toPickedImages(
        await launchImageLibraryAsync({ ...ORIGINAL_FILE_OPTIONS, allowsMultipleSelection: allowsMultiple }),
      );
    },

    async pickFromFiles({ allowsMultiple = false } = {}) {
      // No MIME filter: Android labels many RAW formats application/octet-stream.
      const { assets } = await getDocumentAsync({ multiple: allowsMultiple, copyToCacheDirectory: true });
      return (assets ?? []).map(({ uri, name }) => ({ uri, fileName: name, pickerExif: null }));
    },

    async getCameraPermission() {
      const response = await getCameraPermissionsAsync();
      if (response.granted) return 'granted';
      return response.status === PermissionStatus.UNDETERMINED
        ? 'undetermined'
        : toRefusedPermission(response);
    },

    async capturePhoto() {
      const response = await requestCameraPermissionsAsync();
      if (!response.granted) return { status: 'refused', permission: toRefusedPermission(response) };
      const [image] = toPickedImages(await launchCameraAsync(ORIGINAL_FILE_OPTIONS));
      return image ? { status: 'captured', image } : { status: 'cancelled' };
    },

    async takePendingImages() {
      const result = await getPendingResultAsync();
      if (result === null) return [];
      if ('code' in result) throw new Error(`Pending pick failed with ${result.code}: ${result.message}`);
      return toPickedImages(result);
    },

    async openFile(uri) {
      const file = new File(uri);
      if (!file.exists) throw new Error(`No file exists at uri ${uri}`);
      return toInputFile(file);
    },
  };
}
