import type { Photo } from '@/types/photo';

import { computeEv100 } from '../exposure/computeEv100';
import { detectFace } from './detectFace';
import { computeLuminance } from './luminance';
import { measureLight, type LightMeasurement } from './measureLight';
import { measureStructure } from './measureStructure';
import { rankLabels, type SceneCandidate } from './rankLabels';
import { scoreClasses, scoreIndicators } from './scoreClasses';
import type { SceneImage, SceneRuntime } from './types';

export const SCENE_STAGES = ['readingPhoto', 'measuringLight', 'loadingModels', 'findingSubject'] as const;
export type SceneStage = (typeof SCENE_STAGES)[number];

type SceneMetadata = Pick<Photo, 'shutterS' | 'aperture' | 'iso' | 'focal35Mm' | 'expComp' | 'flash'>;

export interface SceneAnalysis {
  /** Null when the photo lacks its shutter speed, aperture or ISO. */
  ev100: number | null;
  metadata: SceneMetadata;
  light: LightMeasurement;
  /** Every label, the most likely first. Empty when `modelError` is set. */
  candidates: SceneCandidate[];
  /** Why the models could not load or run. */
  modelError: Error | null;
}

interface AnalysisOptions {
  /** Awaited before each stage, so that the caller can draw progress. */
  onStage?: (stage: SceneStage) => Promise<void>;
  signal?: { readonly aborted: boolean };
}

export class AnalysisCancelledError extends Error {}

async function runModels(
  runtime: SceneRuntime,
  image: SceneImage,
  enterStage: (stage: SceneStage) => Promise<void>,
) {
  await enterStage('loadingModels');
  const classifier = await runtime.loadModel('classifier');
  const faceDetector = await runtime.loadModel('faceDetector');
  await enterStage('findingSubject');
  const [[logitBuffer], face] = await Promise.all([
    classifier.run(image.centerPixels),
    detectFace(faceDetector, image),
  ]);
  if (!logitBuffer) throw new Error('classifier must return 1 output: logits');
  const logits = new Uint8Array(logitBuffer);
  return { classShares: scoreClasses(logits), indicatorScores: scoreIndicators(logits), face };
}

/**
 * Analyses the image at `uri`. Rejects when it cannot be decoded, and with `AnalysisCancelledError` at the
 * first stage boundary after `signal` is aborted. A model failure still yields the light measurements.
 */
export async function analyzeScene(
  runtime: SceneRuntime,
  uri: string,
  metadata: SceneMetadata,
  { onStage, signal }: AnalysisOptions = {},
): Promise<SceneAnalysis> {
  async function enterStage(stage: SceneStage): Promise<void> {
    if (!signal?.aborted) await onStage?.(stage);
    if (signal?.aborted) throw new AnalysisCancelledError(`Scene analysis was cancelled before ${stage}`);
  }

  await enterStage('readingPhoto');
  const image = await runtime.readImage(uri);

  await enterStage('measuringLight');
  const { shutterS, aperture, iso, focal35Mm } = metadata;
  const ev100 = shutterS && aperture && iso ? computeEv100({ shutterS, aperture, iso }) : null;
  const luminance = computeLuminance(image);
  const structure = measureStructure(luminance, image.aspectRatio);

  try {
    const { classShares, indicatorScores, face } = await runModels(runtime, image, enterStage);
    const candidates = rankLabels({ classShares, indicatorScores, face, structure, ev100, focal35Mm });
    return { ev100, metadata, light: measureLight(image, luminance, face), candidates, modelError: null };
  } catch (error) {
    if (error instanceof AnalysisCancelledError) throw error;
    const modelError = new Error(`Scene models failed: ${String(error)}`, { cause: error });
    return { ev100, metadata, light: measureLight(image, luminance, null), candidates: [], modelError };
  }
}
