import { cacheModels } from '@/domain/scene/cacheModels';
import { computeCenterSquare } from '@/domain/scene/computeCenterSquare';
import { convertToRgb } from '@/domain/scene/convertToRgb';
import { SCENE_IMAGE_SIZE, type SceneImage } from '@/domain/scene/types';
import type { SceneModels } from '@/services/SceneModels';

import { loadLiteRtModel } from '../scene/loadLiteRtModel';
import { PUBLIC_DIRECTORY_NAME } from '../scene/modelFiles';

function readScaledPixels(bitmap: ImageBitmap): Uint8Array<ArrayBuffer> {
  const context = new OffscreenCanvas(SCENE_IMAGE_SIZE, SCENE_IMAGE_SIZE).getContext('2d');
  if (!context) throw new Error('OffscreenCanvas has no 2d context');
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, SCENE_IMAGE_SIZE, SCENE_IMAGE_SIZE);
  const { data } = context.getImageData(0, 0, SCENE_IMAGE_SIZE, SCENE_IMAGE_SIZE);
  return convertToRgb(data, 'RGBA');
}

async function readImage(uri: string): Promise<SceneImage> {
  const bitmap = await createImageBitmap(await (await fetch(uri)).blob());
  const { left, top, size } = computeCenterSquare(bitmap.width, bitmap.height);
  return {
    pixels: readScaledPixels(bitmap),
    centerPixels: readScaledPixels(await createImageBitmap(bitmap, left, top, size, size)),
    aspectRatio: bitmap.width / bitmap.height,
  };
}

/** Runs the real models. Set `loadError` to make `loadModel` reject. */
export function createBrowserSceneModels(): SceneModels & { loadError: Error | null } {
  const baseUrl = `/${PUBLIC_DIRECTORY_NAME}`;
  const loadModel = cacheModels((name) => loadLiteRtModel(baseUrl, `${baseUrl}/${name}.tflite`));
  const sceneModels: SceneModels & { loadError: Error | null } = {
    loadError: null,
    readImage,
    loadModel: (name) => (sceneModels.loadError ? Promise.reject(sceneModels.loadError) : loadModel(name)),
  };
  return sceneModels;
}
