import type { Photo } from '@/types/photo';
import type { Session } from '@/types/session';

/** Returns the free-tier photos that no session links any more, which no screen would otherwise reach. */
export function findUnattachedPhotos(photos: readonly Photo[], sessions: readonly Session[]): Photo[] {
  const attachedIds = new Set(sessions.flatMap(({ photoIds }) => photoIds));
  return photos.filter((photo) => photo.isSessionOnly && !attachedIds.has(photo.id));
}
