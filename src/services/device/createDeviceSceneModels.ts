import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { cacheModels } from '@/domain/scene/cacheModels';
import { SCENE_IMAGE_SIZE, type SceneImage } from '@/domain/scene/types';

import type { SceneModels } from '../SceneModels';

async function readImage(uri: string): Promise<SceneImage> {
  // The manipulator applies the EXIF orientation on load.
  const uprightImage = await ImageManipulator.manipulate(uri).renderAsync();
  // Android's scaler is bilinear without mipmaps; the intermediate size limits aliasing.
  const scaledImage = await ImageManipulator.manipulate(uprightImage)
    .resize({ width: 2 * SCENE_IMAGE_SIZE, height: 2 * SCENE_IMAGE_SIZE })
    .resize({ width: SCENE_IMAGE_SIZE, height: SCENE_IMAGE_SIZE })
    .renderAsync();
  const file = new File((await scaledImage.saveAsync({ format: SaveFormat.PNG })).uri);
  try {
    const { decodePng } = await import('@/domain/scene/decodePng');
    const { pixels } = decodePng(await file.bytes());
    return { pixels, aspectRatio: uprightImage.width / uprightImage.height };
  } finally {
    file.delete();
    scaledImage.release();
    uprightImage.release();
  }
}

export function createDeviceSceneModels(): SceneModels {
  return {
    readImage,
    // react-native-fast-tflite creates its native objects when it is evaluated.
    loadModel: cacheModels(async (name) => (await import('./loadTfliteModel')).loadTfliteModel(name)),
  };
}
