import { cacheModels } from '@/domain/scene/cacheModels';

import type { SceneModels } from '../SceneModels';

/** Both Nitro libraries create their native objects when they are evaluated, so they are imported on first use. */
export function createDeviceSceneModels(): SceneModels {
  return {
    readImage: async (uri) => (await import('./readSceneImage')).readSceneImage(uri),
    loadModel: cacheModels(async (name) => (await import('./loadTfliteModel')).loadTfliteModel(name)),
  };
}
