import { router } from 'expo-router';

import type { SessionFilterParams } from '@/domain/journal/filterSessions';
import type { SessionEditorParams } from '@/store/sessionDraftStore';

export function openSession(id: string): void {
  router.navigate({ pathname: '/sessions/[id]', params: { id } });
}

export function openSessionEditor(params: SessionEditorParams = {}): void {
  router.navigate({ pathname: '/sessions/edit', params });
}

/** Opens the list above the current screen, so that Back returns to it. */
export function openFilteredSessions(params: SessionFilterParams): void {
  router.navigate({ pathname: '/sessions', params });
}
