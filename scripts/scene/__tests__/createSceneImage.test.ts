import { SCENE_IMAGE_SIZE } from '@/domain/scene/types';

import { createSceneImage } from '../createSceneImage';

/** 4 x 2 pixels, black except for the stored top-left pixel. */
const STORED_IMAGE = { width: 4, height: 2, data: new Uint8Array(24).fill(255, 0, 3) };
const LAST_INDEX = SCENE_IMAGE_SIZE - 1;

describe('createSceneImage', () => {
  it.each([
    [1, 0, 0],
    [2, LAST_INDEX, 0],
    [3, LAST_INDEX, LAST_INDEX],
    [4, 0, LAST_INDEX],
    [5, 0, 0],
    [6, LAST_INDEX, 0],
    [7, LAST_INDEX, LAST_INDEX],
    [8, 0, LAST_INDEX],
  ])('moves the first pixel for orientation %i to (%i, %i)', (orientation, x, y) => {
    expect(createSceneImage(STORED_IMAGE, orientation).pixels[(y * SCENE_IMAGE_SIZE + x) * 3]).toBe(255);
  });

  it('excludes the sides of a wide photo from centerPixels', () => {
    expect(createSceneImage(STORED_IMAGE, 1).centerPixels.every((value) => value === 0)).toBe(true);
  });

  it('inverts the aspect ratio of a rotated photo', () => {
    expect(createSceneImage(STORED_IMAGE, 6).aspectRatio).toBe(0.5);
  });
});
