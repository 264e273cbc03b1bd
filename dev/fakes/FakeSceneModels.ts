import {
  SCENE_IMAGE_SIZE,
  type InferenceModel,
  type SceneImage,
  type SceneModelName,
} from '@/domain/scene/types';
import type { SceneModels } from '@/services/SceneModels';

const CLASS_COUNT = 1001;
const FACE_ANCHOR_COUNT = 2304;
const IMAGENET_VALLEY_INDEX = 980;

/** Scripted model outputs for tests. The browser preview runs the real models instead. */
export class FakeSceneModels implements SceneModels {
  image: SceneImage = {
    pixels: new Uint8Array(SCENE_IMAGE_SIZE * SCENE_IMAGE_SIZE * 3).fill(128),
    centerPixels: new Uint8Array(SCENE_IMAGE_SIZE * SCENE_IMAGE_SIZE * 3).fill(128),
    aspectRatio: 1.5,
  };
  /** ImageNet classes that share the classifier's probability equally. */
  classIndexes = [IMAGENET_VALLEY_INDEX];
  readError: Error | null = null;
  loadError: Error | null = null;
  /** Inference waits for this promise. */
  inferenceDelay: Promise<void> = Promise.resolve();
  readonly loadedModelNames: SceneModelName[] = [];

  async readImage(): Promise<SceneImage> {
    if (this.readError) throw this.readError;
    return this.image;
  }

  async loadModel(name: SceneModelName): Promise<InferenceModel> {
    if (this.loadError) throw this.loadError;
    this.loadedModelNames.push(name);
    return {
      run: async () => {
        await this.inferenceDelay;
        return name === 'classifier' ? this.createClassifierOutputs() : this.createFaceDetectorOutputs();
      },
    };
  }

  private createClassifierOutputs(): ArrayBuffer[] {
    const logits = new Uint8Array(CLASS_COUNT).fill(60);
    for (const classIndex of this.classIndexes) logits[classIndex] = 230;
    return [logits.buffer];
  }

  private createFaceDetectorOutputs(): ArrayBuffer[] {
    const boxes = new Float32Array(FACE_ANCHOR_COUNT * 16);
    const logits = new Float32Array(FACE_ANCHOR_COUNT).fill(-20);
    return [boxes.buffer, logits.buffer];
  }
}
