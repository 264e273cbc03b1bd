import { getOwnedGearIds, type PhotoGearMatcher } from '@/domain/photos/photoGear';
import type { PickedImage } from '@/services/ImageSource';
import type { Services } from '@/services/Services';

import { type AnalysisFailureReason, analysePhoto } from './analysePhoto';
import { loadPhotoGearMatcher } from './loadPhotoGearMatcher';
import { appendPhotoToSession } from './photoLinks';
import { storePhoto } from './storePhoto';
import { yieldToEventLoop } from '@/domain/time/yieldToEventLoop';

/** `imageNotStored`: the record exists without its file. `notStored`: a record could not be written. */
type ImportFailureReason = AnalysisFailureReason | 'imageNotStored' | 'notStored';

export type ImportOutcome =
  | { status: 'imported' | 'duplicate'; image: PickedImage; photoId: string }
  | { status: 'failed'; image: PickedImage; reason: ImportFailureReason }
  | { status: 'cancelled'; image: PickedImage };

interface ImportOptions {
  /** Each stored photo, a duplicate too, is appended to this session. */
  sessionId?: string;
  /** Takes effect after the current file. */
  signal: AbortSignal;
  onProgress(completedCount: number): void;
}

const RETRYABLE_REASONS: readonly ImportFailureReason[] = ['inaccessible', 'imageNotStored', 'notStored'];

/** Whether importing the outcome's image again can succeed. Its temporary copy is kept for that. */
export function isRetryable(outcome: ImportOutcome): boolean {
  return (
    outcome.status === 'cancelled' ||
    (outcome.status === 'failed' && RETRYABLE_REASONS.includes(outcome.reason))
  );
}

async function importPhoto(
  services: Services,
  image: PickedImage,
  matchGear: PhotoGearMatcher,
  sessionId: string | undefined,
): Promise<ImportOutcome> {
  const analysis = await analysePhoto(services, image);
  if (analysis.status === 'failed') return analysis;
  try {
    const { draft } = analysis.photo;
    const gearIds = getOwnedGearIds(matchGear(draft));
    const { photo, isDuplicate } = await storePhoto(services, { ...draft, gearIds }, image.uri);
    if (sessionId !== undefined) await appendPhotoToSession(services, sessionId, photo.id);
    if (photo.uri === null) return { status: 'failed', image, reason: 'imageNotStored' };
    return { status: isDuplicate ? 'duplicate' : 'imported', image, photoId: photo.id };
  } catch (error) {
    services.logError(error);
    return { status: 'failed', image, reason: 'notStored' };
  }
}

/** Imports `images` one at a time, which bounds memory, and resolves to one outcome for each. */
export async function importPhotos(
  services: Services,
  images: readonly PickedImage[],
  { sessionId, signal, onProgress }: ImportOptions,
): Promise<ImportOutcome[]> {
  const matchGear = await loadPhotoGearMatcher(services);
  const outcomes: ImportOutcome[] = [];
  for (const image of images) {
    if (signal.aborted) {
      outcomes.push({ status: 'cancelled', image });
      continue;
    }
    const outcome = await importPhoto(services, image, matchGear, sessionId);
    // Otherwise a large import would need twice its size in free space.
    if (!isRetryable(outcome))
      await services.documents.removeTemporaryFile(image.uri).catch(services.logError);
    outcomes.push(outcome);
    onProgress(outcomes.length);
    // Reading a file is synchronous, so a run of duplicates would not let a Cancel tap through.
    await yieldToEventLoop();
  }
  return outcomes;
}
