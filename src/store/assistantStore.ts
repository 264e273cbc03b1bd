import { createStore } from 'zustand/vanilla';

import {
  changeDraft,
  createDraft,
  selectSubject,
  type AssistantDraft,
  type AssistantStep,
} from '@/domain/exposure/assistantDraft';
import type { GearChoice } from '@/domain/exposure/gearChoice';
import { assistantInputsSchema, type AssistantInputs, type Subject } from '@/types/assistant';

import { createPersistedStore } from './createPersistedStore';
import { defineStore } from './defineStore';

export type AssistantPrefill = Partial<AssistantInputs> & { subject: Subject };

interface AssistantState {
  draft: AssistantDraft;
  step: AssistantStep;
  /** Choices made since launch. They apply at once, even when they could not be stored. */
  gearChoice: Partial<GearChoice>;
  selectStep(step: AssistantStep): void;
  selectSubject(subject: Subject): void;
  /** Changes the question, which releases the user's overrides. */
  changeDraft(changes: Partial<AssistantDraft>): void;
  /** Refines the answer, which keeps the user's overrides. */
  refineDraft(changes: Partial<AssistantDraft>): void;
  selectGear(choice: Partial<GearChoice>): void;
  prefill(inputs: AssistantPrefill): void;
}

export const getStoredGearChoiceStore = defineStore(({ storage }) =>
  createPersistedStore<GearChoice>({
    storage,
    key: 'assistantGear',
    schema: assistantInputsSchema.pick({ bodyId: true, lensId: true, support: true }),
    defaults: { support: 'handheld' },
  }),
);

export const getAssistantStore = defineStore((services) =>
  createStore<AssistantState>((set, get) => ({
    draft: { subject: 'portrait' },
    step: 'subject',
    gearChoice: {},
    selectStep: (step) => set({ step }),
    selectSubject: (subject) => set({ draft: selectSubject(get().draft, subject) }),
    changeDraft: (changes) => set({ draft: changeDraft(get().draft, changes) }),
    refineDraft: (changes) => set({ draft: { ...get().draft, ...changes } }),
    selectGear(choice) {
      const draftChanges = choice.support ? { support: undefined } : { focalMm: undefined };
      set({ gearChoice: { ...get().gearChoice, ...choice }, draft: changeDraft(get().draft, draftChanges) });
      getStoredGearChoiceStore(services).getState().update(choice).catch(services.logError);
    },
    prefill(inputs) {
      const { bodyId, lensId } = inputs;
      if (bodyId ?? lensId) get().selectGear({ ...(bodyId && { bodyId }), ...(lensId && { lensId }) });
      // Parsing drops fields that are not inputs, such as the id and result of a stored request.
      const inputFields = assistantInputsSchema.partial().parse(inputs);
      set({ draft: createDraft({ ...inputFields, subject: inputs.subject }), step: 'subject' });
    },
  })),
);
