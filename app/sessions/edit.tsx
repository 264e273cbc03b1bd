import { useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';

import { SessionEditorScreen } from '@/components/journal/editor/SessionEditorScreen';
import { getDraftKey, type SessionEditorParams } from '@/store/sessionDraftStore';

export default function SessionEditRoute() {
  const { id, sheetId, photoIds } = useLocalSearchParams<SessionEditorParams>();
  const params = useMemo(() => ({ id, sheetId, photoIds }), [id, photoIds, sheetId]);
  return <SessionEditorScreen key={getDraftKey(params)} params={params} />;
}
