import { createStore } from 'zustand/vanilla';

import { defineStore } from './defineStore';

export interface Toast {
  message: string;
  tone?: 'neutral' | 'error';
  action?: { label: string; onPress(): void };
  /** Called when the toast times out or is replaced, but not after its action ran. */
  onExpire?(): void;
}

interface ToastState {
  toast: Toast | null;
  /** Distance from the bottom of the screen to the top of the focused screen's footer. */
  footerTop: number;
  setFooterTop(footerTop: number): void;
  show(toast: Toast): void;
  expire(): void;
  runAction(): void;
}

export const getToastStore = defineStore(() =>
  createStore<ToastState>((set, get) => {
    function replaceToast(toast: Toast | null): Toast | null {
      const previousToast = get().toast;
      set({ toast });
      return previousToast;
    }

    return {
      toast: null,
      footerTop: 0,
      setFooterTop: (footerTop) => set({ footerTop }),
      show: (toast) => replaceToast(toast)?.onExpire?.(),
      expire: () => replaceToast(null)?.onExpire?.(),
      runAction: () => replaceToast(null)?.action?.onPress(),
    };
  }),
);
