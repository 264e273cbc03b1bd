import { Images } from 'react-native-nitro-image';

import { convertToRgb } from '@/domain/scene/convertToRgb';
import { SCENE_IMAGE_SIZE, type SceneImage } from '@/domain/scene/types';

/** Decodes and scales natively: without a JIT, a JavaScript JPEG decoder takes longer than the analysis. */
export async function readSceneImage(uri: string): Promise<SceneImage> {
  const image = await Images.loadFromFileAsync(uri);
  // Android's scaler is bilinear without mipmaps; the intermediate size limits aliasing.
  const intermediateImage = await image.resizeAsync(2 * SCENE_IMAGE_SIZE, 2 * SCENE_IMAGE_SIZE);
  const scaledImage = await intermediateImage.resizeAsync(SCENE_IMAGE_SIZE, SCENE_IMAGE_SIZE);
  const { buffer, pixelFormat } = await scaledImage.toRawPixelDataAsync();
  return {
    pixels: convertToRgb(new Uint8Array(buffer), pixelFormat),
    aspectRatio: image.width / image.height,
  };
}
