import { type Image, Images } from 'react-native-nitro-image';

import { computeCenterSquare } from '@/domain/scene/computeCenterSquare';
import { convertToRgb } from '@/domain/scene/convertToRgb';
import { SCENE_IMAGE_SIZE, type SceneImage } from '@/domain/scene/types';

async function readScaledPixels(image: Image): Promise<Uint8Array<ArrayBuffer>> {
  // Android's scaler is bilinear without mipmaps; the intermediate size limits aliasing.
  const intermediateImage = await image.resizeAsync(2 * SCENE_IMAGE_SIZE, 2 * SCENE_IMAGE_SIZE);
  const scaledImage = await intermediateImage.resizeAsync(SCENE_IMAGE_SIZE, SCENE_IMAGE_SIZE);
  const { buffer, pixelFormat } = await scaledImage.toRawPixelDataAsync();
  return convertToRgb(new Uint8Array(buffer), pixelFormat);
}

/** Decodes and scales natively: without a JIT, a JavaScript JPEG decoder takes longer than the analysis. */
export async function readSceneImage(uri: string): Promise<SceneImage> {
  const image = await Images.loadFromFileAsync(uri);
  const { left, top, size } = computeCenterSquare(image.width, image.height);
  const centerImage = await image.cropAsync(left, top, left + size, top + size);
  return {
    pixels: await readScaledPixels(image),
    centerPixels: await readScaledPixels(centerImage),
    aspectRatio: image.width / image.height,
  };
}
