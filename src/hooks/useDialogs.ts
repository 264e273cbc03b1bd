import { useMemo } from 'react';
import { Keyboard } from 'react-native';

import {
  getDialogStore,
  type ChooseOptions,
  type ConfirmOptions,
  type DialogRequest,
} from '@/store/dialogStore';

import { useAppStore } from './useServices';

interface Dialogs {
  confirm(options: ConfirmOptions): Promise<boolean>;
  /** Resolves to undefined when the user dismisses the list. */
  choose<Value>(options: ChooseOptions<Value>): Promise<Value | undefined>;
}

export function useDialogs(): Dialogs {
  const open = useAppStore(getDialogStore, (state) => state.open);
  return useMemo(() => {
    function openDialog(request: DialogRequest) {
      Keyboard.dismiss();
      return open(request);
    }

    return {
      confirm: async (options) => (await openDialog({ type: 'confirm', ...options })) === true,
      choose: <Value>(options: ChooseOptions<Value>) =>
        openDialog({ type: 'choose', ...options }) as Promise<Value | undefined>,
    };
  }, [open]);
}
