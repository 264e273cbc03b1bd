import type { SceneRuntime } from '@/domain/scene/types';

/** On-device inference for scene analysis. Nothing is loaded until a method is called. */
export type SceneModels = SceneRuntime;
