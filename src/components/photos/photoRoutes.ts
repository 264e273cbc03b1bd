import { router } from 'expo-router';

import type { PhotoListParams } from '@/hooks/photos/usePhotoPaging';

export function openPhoto(id: string, listParams: PhotoListParams = {}): void {
  router.push({ pathname: '/photos/[id]', params: { id, ...listParams } });
}

export function openAttachToSession(photoIds: readonly string[]): void {
  router.push({ pathname: '/sessions/attach', params: { photoIds: photoIds.join(',') } });
}
