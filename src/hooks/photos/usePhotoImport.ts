import { useEffect, useRef, useState } from 'react';

import type { PickedImage } from '@/services/ImageSource';
import { loadEntitlement } from '@/store/entitlementStore';
import { analysePhoto, type AnalysisResult } from '@/store/photos/analysePhoto';
import { type ImportOutcome, importPhotos, isRetryable } from '@/store/photos/importPhotos';

import { useAsyncAction } from '../useAsyncAction';
import { useIsPro } from '../usePro';
import { useServices } from '../useServices';
import { useRecoverablePick } from './useRecoverablePick';

export type PhotoSource = 'library' | 'files';

type ImportState =
  | AnalysisResult
  | { status: 'idle' }
  | { status: 'importing'; images: readonly PickedImage[]; completedCount: number; isCancelling: boolean }
  | { status: 'finished'; outcomes: ImportOutcome[] };

/** One picked photo is analysed for review; several are imported at once, into `sessionId` when it is given. */
export function usePhotoImport(sessionId: string | undefined) {
  const services = useServices();
  const isPro = useIsPro();
  const [state, setState] = useState<ImportState>({ status: 'idle' });
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  async function importBatch(images: readonly PickedImage[], earlierOutcomes: ImportOutcome[] = []) {
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const onProgress = (completedCount: number) =>
      setState({ status: 'importing', images, completedCount, isCancelling: signal.aborted });
    onProgress(0);
    try {
      const outcomes = await importPhotos(services, images, { sessionId, signal, onProgress });
      setState({ status: 'finished', outcomes: [...earlierOutcomes, ...outcomes] });
    } catch (error) {
      setState(state);
      throw error;
    }
  }

  async function handleImages(images: PickedImage[]) {
    const [firstImage] = images;
    if (images.length > 1 && (await loadEntitlement(services)).pro) await importBatch(images);
    else if (firstImage) setState(await analysePhoto(services, firstImage));
  }

  const [handleRecoveredImages, isRecovering] = useAsyncAction(handleImages, 'photo.errors.import');
  const runPick = useRecoverablePick({ pathname: '/import', params: { sessionId } }, handleRecoveredImages);

  const [pick, isPicking] = useAsyncAction(async (source: PhotoSource) => {
    const { imageSource } = services;
    const options = { allowsMultiple: isPro };
    await handleImages(
      await runPick(() =>
        source === 'library' ? imageSource.pickFromLibrary(options) : imageSource.pickFromFiles(options),
      ),
    );
  }, 'photo.errors.pick');

  const [retry] = useAsyncAction(async () => {
    if (state.status !== 'finished') return;
    const images = state.outcomes.filter(isRetryable).map(({ image }) => image);
    await importBatch(
      images,
      state.outcomes.filter((outcome) => !isRetryable(outcome)),
    );
  }, 'photo.errors.import');

  function cancel() {
    controllerRef.current?.abort();
    setState((current) => (current.status === 'importing' ? { ...current, isCancelling: true } : current));
  }

  return { state, isBusy: isPicking || isRecovering, pick, retry, cancel };
}
