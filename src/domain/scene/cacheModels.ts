import type { InferenceModel, SceneModelName, SceneRuntime } from './types';

/** Wraps `createModel` so that concurrent and later calls share one model, and a rejection is not cached. */
export function cacheModels(createModel: SceneRuntime['loadModel']): SceneRuntime['loadModel'] {
  const modelsByName = new Map<SceneModelName, Promise<InferenceModel>>();
  return (name) => {
    const model =
      modelsByName.get(name) ??
      createModel(name).catch((error: unknown) => {
        modelsByName.delete(name);
        throw error;
      });
    modelsByName.set(name, model);
    return model;
  };
}
