import { createSequentialWriter, readChunks } from '@/domain/backup/files';
import type { Services } from '@/services/Services';
import type { Photo, PhotoDraft } from '@/types/photo';

import { loadEntitlement } from '../entitlementStore';
import { invalidateMediaUris } from '../mediaRevisionStore';
import { addRecord, loadRecords, updateRecord } from '../records/editRecords';
import { getRecordDatabase } from '../records/RecordDatabase';

/** Fills a grid cell on a 3x screen after the square crop, and a session's cover. */
const THUMBNAIL_OPTIONS = { maxSizePx: 720, quality: 0.7 };

type PhotoFiles = Pick<Photo, 'uri' | 'thumbnailKey' | 'aspectRatio'>;

const NO_FILES: PhotoFiles = { uri: null, thumbnailKey: null };

async function removeFiles({ mediaStore }: Services, { uri, thumbnailKey }: PhotoFiles): Promise<void> {
  for (const key of [uri, thumbnailKey]) if (key !== null) await mediaStore.remove(key);
}

/** Resolves to undefined for a format that the device cannot decode, which is stored without a thumbnail. */
function createThumbnail({ imageResizer, logError }: Services, sourceUri: string) {
  return imageResizer.resizeToJpeg(sourceUri, THUMBNAIL_OPTIONS).catch(logError);
}

async function storeThumbnail(services: Services, sourceUri: string): Promise<Omit<PhotoFiles, 'uri'>> {
  const thumbnail = await createThumbnail(services, sourceUri);
  if (!thumbnail) return { thumbnailKey: null };
  const thumbnailKey = await services.mediaStore.put(thumbnail.uri);
  await services.documents.removeTemporaryFile(thumbnail.uri).catch(services.logError);
  return { thumbnailKey, aspectRatio: thumbnail.width / thumbnail.height };
}

/** Stores the original and its thumbnail, or neither. */
async function storeFiles(services: Services, sourceUri: string): Promise<PhotoFiles> {
  let uri: string | null = null;
  try {
    uri = await services.mediaStore.put(sourceUri);
    return { uri, ...(await storeThumbnail(services, sourceUri)) };
  } catch (error) {
    services.logError(error);
    await removeFiles(services, { ...NO_FILES, uri });
    return NO_FILES;
  }
}

async function copyToMediaFile({ imageSource, documents }: Services, sourceUri: string, key: string) {
  const file = await imageSource.openFile(sourceUri);
  await documents.writeMediaFile(key, (sink) => readChunks(file, createSequentialWriter(sink)));
}

/**
 * Writes the files of a record that arrived without them, by sync or in a JSON export. New keys would make the
 * files on other devices unreachable. The original is last, because its absence is what allows a retry.
 */
async function storeMissingFiles(
  services: Services,
  originalKey: string,
  thumbnailKey: string | null,
  sourceUri: string,
): Promise<void> {
  const thumbnail = thumbnailKey && (await createThumbnail(services, sourceUri));
  if (thumbnail) await copyToMediaFile(services, thumbnail.uri, thumbnailKey);
  await copyToMediaFile(services, sourceUri, originalKey);
  if (thumbnail) await services.documents.removeTemporaryFile(thumbnail.uri).catch(services.logError);
  invalidateMediaUris(services);
}

export function findDuplicatePhoto(photos: readonly Photo[], { fingerprint }: PhotoDraft): Photo | undefined {
  return fingerprint === undefined ? undefined : photos.find((photo) => photo.fingerprint === fingerprint);
}

/**
 * Stores `draft` with the file at `sourceUri`. When the file cannot be copied, the record is stored with `uri`
 * null, and storing the same file again completes that record. A duplicate of a stored file changes nothing.
 */
export async function storePhoto(
  services: Services,
  draft: PhotoDraft,
  sourceUri: string,
): Promise<{ photo: Photo; isDuplicate: boolean }> {
  const existingPhoto = findDuplicatePhoto(await loadRecords(services, 'photos'), draft);
  if (existingPhoto?.uri) {
    const { uri, thumbnailKey } = existingPhoto;
    const hasFile = (await services.mediaStore.get(uri)) !== null;
    if (!hasFile) await storeMissingFiles(services, uri, thumbnailKey, sourceUri);
    return { photo: existingPhoto, isDuplicate: hasFile };
  }

  const isSessionOnly = (await loadEntitlement(services)).pro ? undefined : true;
  // A draft that was stored and then deleted has a tombstone under its id.
  const hasTombstone = getRecordDatabase(services).getEntry({ collection: 'photos', id: draft.id });
  const id = hasTombstone ? services.generateId() : draft.id;
  const files = await storeFiles(services, sourceUri);
  try {
    const photo = existingPhoto
      ? await updateRecord(services, 'photos', existingPhoto.id, files)
      : await addRecord(services, 'photos', { ...draft, ...files, id, isSessionOnly });
    return { photo, isDuplicate: false };
  } catch (error) {
    await removeFiles(services, files);
    throw error;
  }
}
