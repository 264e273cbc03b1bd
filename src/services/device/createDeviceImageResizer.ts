import { Image } from 'expo-image';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import type { ImageResizer } from '../ImageResizer';

export function createDeviceImageResizer(): ImageResizer {
  return {
    async resizeToJpeg(uri, { maxSizePx, quality }) {
      // expo-image downsamples while it decodes. The manipulator alone would hold the full bitmap: 190 MB at 48 MP.
      const decodedImage = await Image.loadAsync(uri, { maxWidth: maxSizePx, maxHeight: maxSizePx });
      const nativeObjects: { release(): void }[] = [decodedImage];
      try {
        const context = ImageManipulator.manipulate(decodedImage);
        nativeObjects.push(context);
        const uprightImage = await context.renderAsync();
        nativeObjects.push(uprightImage);
        const jpeg = await uprightImage.saveAsync({ format: SaveFormat.JPEG, compress: quality });
        return { uri: jpeg.uri, width: jpeg.width, height: jpeg.height };
      } finally {
        for (const nativeObject of nativeObjects) nativeObject.release();
      }
    },
  };
}
