/** Side of the square image that the pipeline analyses, in pixels: the classifier's input size. */
export const SCENE_IMAGE_SIZE = 299;

/** An upright photo at `SCENE_IMAGE_SIZE` on both axes: sRGB, 3 bytes per pixel, row by row. */
export interface SceneImage {
  /** The whole frame, stretched. */
  pixels: Uint8Array<ArrayBuffer>;
  /** The centre square, undistorted, for the classifier. */
  centerPixels: Uint8Array<ArrayBuffer>;
  /** Width / height of the upright photo before it was stretched. */
  aspectRatio: number;
}

export type SceneModelName = 'classifier' | 'faceDetector';

export interface InferenceModel {
  /** Resolves to one buffer per output tensor. The caller owns the buffers. */
  run(input: Uint8Array<ArrayBuffer> | Float32Array<ArrayBuffer>): Promise<ArrayBuffer[]>;
}

/** The platform's pixel decoder and model runtime. */
export interface SceneRuntime {
  /** Decodes the JPEG at `uri`. The app passes the output of `ImageResizer`, which is already upright. */
  readImage(uri: string): Promise<SceneImage>;
  /** Loads the model on the first call and reuses it. A call after a rejection loads it again. */
  loadModel(name: SceneModelName): Promise<InferenceModel>;
}
