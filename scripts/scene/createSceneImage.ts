import type { RawImageData } from 'jpeg-js';

import { computeCenterSquare } from '@/domain/scene/computeCenterSquare';
import { SCENE_IMAGE_SIZE, type SceneImage } from '@/domain/scene/types';

type RgbImage = RawImageData<Uint8Array>;

/** Weights of the source pixels that a triangle filter combines into the target pixel `targetIndex`. */
function computeFilterTaps(targetIndex: number, sourceSize: number): { index: number; weight: number }[] {
  const scale = sourceSize / SCENE_IMAGE_SIZE;
  const radius = Math.max(1, scale);
  const center = (targetIndex + 0.5) * scale - 0.5;
  const firstIndex = Math.max(0, Math.ceil(center - radius));
  const lastIndex = Math.min(sourceSize - 1, Math.floor(center + radius));
  const weights = Array.from(
    { length: lastIndex - firstIndex + 1 },
    (_, offset) => 1 - Math.abs(firstIndex + offset - center) / radius,
  );
  const totalWeight = weights.reduce((sum, weight) => sum + weight, 0);
  return weights.map((weight, offset) => ({ index: firstIndex + offset, weight: weight / totalWeight }));
}

/** Maps a pixel of the upright square to the stored square, for EXIF `orientation` 1 to 8. */
function getStoredPosition(x: number, y: number, orientation: number): [number, number] {
  const [column, row] = orientation >= 5 ? [y, x] : [x, y];
  const isColumnFlipped = [2, 3, 7, 8].includes(orientation);
  const isRowFlipped = [3, 4, 6, 7].includes(orientation);
  const lastIndex = SCENE_IMAGE_SIZE - 1;
  return [isColumnFlipped ? lastIndex - column : column, isRowFlipped ? lastIndex - row : row];
}

function cropCenterSquare({ width, height, data }: RgbImage): RgbImage {
  const { left, top, size } = computeCenterSquare(width, height);
  const squareData = new Uint8Array(size * size * 3);
  for (let row = 0; row < size; row++) {
    const rowOffset = ((top + row) * width + left) * 3;
    squareData.set(data.subarray(rowOffset, rowOffset + size * 3), row * size * 3);
  }
  return { width: size, height: size, data: squareData };
}

function scaleUpright({ width, height, data }: RgbImage, orientation: number): Uint8Array<ArrayBuffer> {
  const columnTaps = Array.from({ length: SCENE_IMAGE_SIZE }, (_, index) => computeFilterTaps(index, width));
  const rowTaps = Array.from({ length: SCENE_IMAGE_SIZE }, (_, index) => computeFilterTaps(index, height));
  const pixels = new Uint8Array(SCENE_IMAGE_SIZE * SCENE_IMAGE_SIZE * 3);
  for (let y = 0; y < SCENE_IMAGE_SIZE; y++) {
    for (let x = 0; x < SCENE_IMAGE_SIZE; x++) {
      const [column, row] = getStoredPosition(x, y, orientation);
      for (let channelIndex = 0; channelIndex < 3; channelIndex++) {
        let value = 0;
        for (const rowTap of rowTaps[row] ?? []) {
          for (const columnTap of columnTaps[column] ?? []) {
            const sample = data[(rowTap.index * width + columnTap.index) * 3 + channelIndex] ?? 0;
            value += sample * rowTap.weight * columnTap.weight;
          }
        }
        pixels[(y * SCENE_IMAGE_SIZE + x) * 3 + channelIndex] = Math.round(value);
      }
    }
  }
  return pixels;
}

/** Crops, scales and rotates `image`, which native code does in the app. */
export function createSceneImage(image: RgbImage, orientation: number): SceneImage {
  const { width, height } = image;
  return {
    pixels: scaleUpright(image, orientation),
    centerPixels: scaleUpright(cropCenterSquare(image), orientation),
    aspectRatio: orientation >= 5 ? height / width : width / height,
  };
}
