import { useState } from 'react';

import { createSessionValues } from '@/domain/journal/sessionForm';
import { useNewSession, useWeatherUnits } from '@/hooks/journal/useNewSession';
import { usePersistedValue } from '@/hooks/usePersistedValue';
import { useEditorStores } from '@/hooks/journal/useSessionDraft';
import { getDraftKey, getSessionDraftStore, type SessionEditorParams } from '@/store/sessionDraftStore';
import type { CollectionName } from '@/types/collections';
import type { Session } from '@/types/session';

import { LoadingState } from '../../ui/LoadingState';
import { RecordGate, StorageErrorState } from '../../ui/RecordGate';
import { RecordRoute } from '../../ui/RecordRoute';
import { StackScreen } from '../../ui/Screen';
import { SessionEditor } from './SessionEditor';

interface EditorProps {
  params: SessionEditorParams;
  onRestart(): void;
}

/** Returns the draft that existed when the editor opened. */
function useInitialDraftValues(params: SessionEditorParams) {
  const { drafts } = usePersistedValue(getSessionDraftStore).value;
  const [values] = useState(
    () => drafts.find((draft) => getDraftKey(draft.params) === getDraftKey(params))?.values,
  );
  return values;
}

function NewSessionEditor(props: EditorProps) {
  return (
    <SessionEditor
      {...props}
      {...useNewSession(props.params)}
      draftValues={useInitialDraftValues(props.params)}
    />
  );
}

function StoredSessionEditor({ session: latestSession, ...props }: EditorProps & { session: Session }) {
  const [session] = useState(latestSession);
  const initialValues = createSessionValues(session, useWeatherUnits());
  return (
    <SessionEditor
      {...props}
      session={session}
      initialValues={initialValues}
      draftValues={useInitialDraftValues(props.params)}
    />
  );
}

function listRequiredCollections({ sheetId, photoIds }: SessionEditorParams): CollectionName[] {
  const collections: CollectionName[] = ['sessions', 'gear'];
  if (sheetId) collections.push('sheets', 'requests');
  if (photoIds) collections.push('photos');
  return collections;
}

/** Loads what the editor starts from. `params` must keep its identity. */
export function SessionEditorScreen({ params }: { params: SessionEditorParams }) {
  const { status, retry } = useEditorStores();
  const [restartCount, setRestartCount] = useState(0);
  const editorProps = { params, onRestart: () => setRestartCount(restartCount + 1) };
  if (status !== 'ready') {
    return (
      <StackScreen title="" dismissal="close">
        {status === 'loading' ? <LoadingState /> : <StorageErrorState onRetry={retry} />}
      </StackScreen>
    );
  }
  if (params.id === undefined) {
    return (
      <RecordGate collections={listRequiredCollections(params)}>
        <NewSessionEditor key={restartCount} {...editorProps} />
      </RecordGate>
    );
  }
  return (
    <RecordRoute collection="sessions" id={params.id} alsoLoad={['gear']}>
      {(session) => <StoredSessionEditor key={restartCount} session={session} {...editorProps} />}
    </RecordRoute>
  );
}
