import {
  AnalysisCancelledError,
  analyzeScene,
  type SceneAnalysis,
  type SceneStage,
} from '@/domain/scene/analyzeScene';
import type { ResizedImage } from '@/services/ImageResizer';
import type { PickedImage } from '@/services/ImageSource';
import type { Services } from '@/services/Services';

import { analysePhoto, type AnalysedPhoto, type AnalysisFailureReason } from '../photos/analysePhoto';

const PREVIEW_OPTIONS = { maxSizePx: 1200, quality: 0.9 };

export type SceneFailureReason = AnalysisFailureReason | 'undecodable';

export type SceneState =
  | { status: 'idle' }
  | { status: 'analyzing'; stage: SceneStage; preview: ResizedImage | null }
  | { status: 'analyzed'; photo: AnalysedPhoto; preview: ResizedImage; analysis: SceneAnalysis }
  | { status: 'failed'; reason: SceneFailureReason };

function waitForNextFrame(): Promise<void> {
  return new Promise((resolve) => requestAnimationFrame(() => resolve()));
}

/** Passes each stage and then the outcome to `onState`. Aborting `signal` stops that and removes the preview file. */
export async function analyzeScenePhoto(
  services: Services,
  image: PickedImage,
  signal: AbortSignal,
  onState: (state: SceneState) => void,
): Promise<void> {
  function reportState(state: SceneState): void {
    if (!signal.aborted) onState(state);
  }

  reportState({ status: 'analyzing', stage: 'readingPhoto', preview: null });
  const result = await analysePhoto(services, image);
  if (result.status === 'failed') return reportState({ status: 'failed', reason: result.reason });

  try {
    const preview = await services.imageResizer.resizeToJpeg(image.uri, PREVIEW_OPTIONS);
    const removePreview = () =>
      void services.documents.removeTemporaryFile(preview.uri).catch(services.logError);
    if (signal.aborted) return removePreview();
    signal.addEventListener('abort', removePreview);

    const analysis = await analyzeScene(services.sceneModels, preview.uri, result.photo.draft, {
      signal,
      onStage(stage) {
        reportState({ status: 'analyzing', stage, preview });
        return waitForNextFrame();
      },
    });
    if (analysis.modelError) services.logError(analysis.modelError);
    reportState({ status: 'analyzed', photo: result.photo, preview, analysis });
  } catch (error) {
    if (error instanceof AnalysisCancelledError) return;
    services.logError(error);
    reportState({ status: 'failed', reason: 'undecodable' });
  }
}
