import { createStore } from 'zustand/vanilla';

import type { GearKind } from '@/types/gear';

import { defineStore } from './defineStore';

interface GearListState {
  /** Undefined until the user selects a kind or saves an item. */
  selectedKind: GearKind | undefined;
  selectKind(kind: GearKind): void;
}

export const getGearListStore = defineStore(() =>
  createStore<GearListState>((set) => ({
    selectedKind: undefined,
    selectKind: (selectedKind) => set({ selectedKind }),
  })),
);
