import { useMemo } from 'react';

import { findBestSheet, suggestStyle, type History, type RatedSheet } from '@/domain/exposure/history';
import type { Style, Subject } from '@/types/assistant';

import { useIsPro } from '../usePro';
import { useCollection } from '../useRecords';

/** History is a Pro feature, so the free tier gets null. */
function useHistory(): History | null {
  const isPro = useIsPro();
  const sessions = useCollection('sessions').items;
  const sheets = useCollection('sheets').byId;
  const requests = useCollection('requests').byId;
  const photos = useCollection('photos').byId;
  return useMemo(
    () => (isPro ? { sessions, sheets, requests, photos } : null),
    [isPro, photos, requests, sessions, sheets],
  );
}

export function useSuggestedStyle(subject: Subject): Style {
  const history = useHistory();
  return useMemo(() => (history ? suggestStyle(subject, history) : 'neutral'), [history, subject]);
}

export function useBestSheet(subject: Subject, sceneEv100: number): RatedSheet | undefined {
  const history = useHistory();
  return useMemo(
    () => (history ? findBestSheet(subject, sceneEv100, history) : undefined),
    [history, sceneEv100, subject],
  );
}
