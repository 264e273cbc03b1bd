import { z } from 'zod/v3';

import { sessionValuesSchema, type SessionValues } from '@/domain/journal/sessionForm';
import type { Services } from '@/services/Services';

import { createPersistedStore } from './createPersistedStore';
import { defineStore } from './defineStore';

/** `id` edits a session. Without it, the session is new and starts from the sheet or the photos, if any. */
const editorParamsSchema = z.object({
  id: z.string().optional(),
  sheetId: z.string().optional(),
  /** Comma-separated. */
  photoIds: z.string().optional(),
});

const draftSchema = z.object({
  params: editorParamsSchema,
  /** Every value of a new session; only the edited values of a stored one. */
  values: sessionValuesSchema.partial(),
});

export type SessionEditorParams = z.infer<typeof editorParamsSchema>;
export type SessionDraft = z.infer<typeof draftSchema>;

/** The unsaved input of the session editor, one draft for each way of opening it. It is not synced. */
export const getSessionDraftStore = defineStore(({ storage }) =>
  createPersistedStore<{ drafts: SessionDraft[] }>({
    storage,
    key: 'journal/drafts',
    schema: z.object({ drafts: z.array(draftSchema) }),
    defaults: { drafts: [] },
  }),
);

export function getDraftKey({ id, sheetId, photoIds }: SessionEditorParams): string {
  return [id, sheetId, photoIds].join('/');
}

/** Replaces the draft of `params`; null `values` remove it. */
export function writeSessionDraft(
  services: Services,
  params: SessionEditorParams,
  values: Partial<SessionValues> | null,
): Promise<void> {
  return getSessionDraftStore(services)
    .getState()
    .update(({ drafts }) => {
      const otherDrafts = drafts.filter((draft) => getDraftKey(draft.params) !== getDraftKey(params));
      return { drafts: values ? [{ params, values }, ...otherDrafts] : otherDrafts };
    });
}
