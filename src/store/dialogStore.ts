import { createStore } from 'zustand/vanilla';

import type { IconName } from '@/theme/icons';

import { defineStore } from './defineStore';

export interface ConfirmOptions {
  title: string;
  message?: string;
  /** Shown above the title. */
  eyebrow?: string;
  confirmLabel: string;
  /** Null hides the cancel button. */
  cancelLabel?: string | null;
  isDestructive?: boolean;
}

export interface Choice<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
  isDestructive?: boolean;
}

export interface ChooseOptions<Value> {
  title: string;
  choices: readonly Choice<Value>[];
  selectedValue?: Value;
}

export type DialogRequest =
  ({ type: 'confirm' } & ConfirmOptions) | ({ type: 'choose' } & ChooseOptions<unknown>);

interface DialogState {
  /** Stays set after the dialog closes, for its exit animation. */
  request: DialogRequest | null;
  isOpen: boolean;
  /** Resolves to the argument of `close`, or to undefined when another dialog replaces this one. */
  open(request: DialogRequest): Promise<unknown>;
  close(result?: unknown): void;
}

export const getDialogStore = defineStore(() => {
  let resolveResult: ((result: unknown) => void) | undefined;
  return createStore<DialogState>((set) => ({
    request: null,
    isOpen: false,
    open(request) {
      resolveResult?.(undefined);
      set({ request, isOpen: true });
      return new Promise((resolve) => (resolveResult = resolve));
    },
    close(result) {
      set({ isOpen: false });
      resolveResult?.(result);
    },
  }));
});
