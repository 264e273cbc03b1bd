import { createStore } from 'zustand/vanilla';

import type { Services } from '@/services/Services';

import { defineStore } from './defineStore';

export const getMediaRevisionStore = defineStore(() => createStore<number>(() => 0));

/** Makes mounted images resolve their keys again, after files were added for existing records. */
export function invalidateMediaUris(services: Services): void {
  getMediaRevisionStore(services).setState((revision) => revision + 1);
}
