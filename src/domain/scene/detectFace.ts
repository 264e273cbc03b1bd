import { SCENE_IMAGE_SIZE, type InferenceModel, type SceneImage } from './types';

const INPUT_SIZE = 192;
/** The detector has one anchor per cell of a square grid, and 16 values per anchor: x, y, width, height, key points. */
const GRID_SIZE = 48;
const VALUES_PER_ANCHOR = 16;

/** The most face-like region. Positions and sizes are fractions of the photo's width and height. */
export interface FaceDetection {
  probability: number;
  centerX: number;
  centerY: number;
  width: number;
  height: number;
}

/** The rectangle of the detector's input that holds the photo at its own aspect ratio. */
function computeLetterbox(aspectRatio: number) {
  const width = Math.max(1, Math.round(INPUT_SIZE * Math.min(1, aspectRatio)));
  const height = Math.max(1, Math.round(INPUT_SIZE / Math.max(1, aspectRatio)));
  return { left: (INPUT_SIZE - width) >> 1, top: (INPUT_SIZE - height) >> 1, width, height };
}

/** Averages 2 x 2 source pixels per input pixel and maps 0..255 to -1..1, on a black background. */
function createInput({ pixels, aspectRatio }: SceneImage): Float32Array<ArrayBuffer> {
  const { left, top, width, height } = computeLetterbox(aspectRatio);
  const rowLength = SCENE_IMAGE_SIZE * 3;
  const getSourceIndex = (index: number, size: number) =>
    Math.floor(((index + 0.5) * (SCENE_IMAGE_SIZE - 1)) / size);
  const columnOffsets = Array.from({ length: width }, (_, x) => getSourceIndex(x, width) * 3);
  const input = new Float32Array(INPUT_SIZE * INPUT_SIZE * 3).fill(-1);
  for (let y = 0; y < height; y++) {
    const rowOffset = getSourceIndex(y, height) * rowLength;
    let targetIndex = ((top + y) * INPUT_SIZE + left) * 3;
    for (let x = 0; x < width; x++) {
      const pixelOffset = rowOffset + (columnOffsets[x] ?? 0);
      for (let index = pixelOffset; index < pixelOffset + 3; index++) {
        const upperSum = (pixels[index] ?? 0) + (pixels[index + 3] ?? 0);
        const lowerSum = (pixels[index + rowLength] ?? 0) + (pixels[index + rowLength + 3] ?? 0);
        input[targetIndex++] = (upperSum + lowerSum) / 510 - 1;
      }
    }
  }
  return input;
}

/** Runs MediaPipe's full-range face detector and decodes its highest-scoring anchor. */
export async function detectFace(model: InferenceModel, image: SceneImage): Promise<FaceDetection> {
  const [boxBuffer, logitBuffer] = await model.run(createInput(image));
  if (!boxBuffer || !logitBuffer) throw new Error('faceDetector must return 2 outputs: boxes and logits');
  const logits = new Float32Array(logitBuffer);
  const maxLogit = Math.max(...logits);
  const anchorIndex = logits.indexOf(maxLogit);
  const [offsetX = 0, offsetY = 0, boxWidth = 0, boxHeight = 0] = new Float32Array(boxBuffer).subarray(
    anchorIndex * VALUES_PER_ANCHOR,
  );
  const cellSize = INPUT_SIZE / GRID_SIZE;
  const { left, top, width, height } = computeLetterbox(image.aspectRatio);
  return {
    probability: 1 / (1 + Math.exp(-maxLogit)),
    centerX: (((anchorIndex % GRID_SIZE) + 0.5) * cellSize + offsetX - left) / width,
    centerY: ((Math.floor(anchorIndex / GRID_SIZE) + 0.5) * cellSize + offsetY - top) / height,
    width: boxWidth / width,
    height: boxHeight / height,
  };
}
