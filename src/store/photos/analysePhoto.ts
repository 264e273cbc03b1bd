import { UnreadablePhotoError, type UnreadablePhotoReason } from '@/domain/metadata/UnreadablePhotoError';
import { computeFingerprint } from '@/domain/photos/computeFingerprint';
import { createPhotoDraft } from '@/domain/photos/createPhotoDraft';
import type { PickedImage } from '@/services/ImageSource';
import type { Services } from '@/services/Services';
import type { PhotoDraft } from '@/types/photo';

export interface AnalysedPhoto {
  image: PickedImage;
  draft: PhotoDraft;
  isTruncated: boolean;
}

/** `inaccessible`: the file could not be opened or read. */
export type AnalysisFailureReason = UnreadablePhotoReason | 'inaccessible';

export type AnalysisResult =
  | { status: 'analysed'; photo: AnalysedPhoto }
  | { status: 'failed'; image: PickedImage; reason: AnalysisFailureReason };

/** Reads the metadata of `image` and stores nothing. */
export async function analysePhoto(services: Services, image: PickedImage): Promise<AnalysisResult> {
  try {
    const { readPhotoMetadata } = await import('@/domain/metadata/readPhotoMetadata');
    const file = await services.imageSource.openFile(image.uri);
    const metadata = await readPhotoMetadata(file, image.pickerExif);
    const draft = createPhotoDraft(metadata, {
      id: services.generateId(),
      fileName: image.fileName,
      fingerprint: await computeFingerprint(file, metadata.takenAt),
    });
    return { status: 'analysed', photo: { image, draft, isTruncated: metadata.isTruncated } };
  } catch (error) {
    if (error instanceof UnreadablePhotoError) return { status: 'failed', image, reason: error.reason };
    services.logError(error);
    return { status: 'failed', image, reason: 'inaccessible' };
  }
}
