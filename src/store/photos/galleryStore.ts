import { createStore } from 'zustand/vanilla';

import { createPhotoSorter } from '@/domain/photos/createPhotoSorter';
import type { GalleryFilter } from '@/domain/photos/galleryItems';

import { defineStore } from '../defineStore';

interface GalleryState {
  filter: GalleryFilter;
  setFilter(filter: GalleryFilter): void;
}

/** The grid and the photo screen share the filter, so that paging follows what the grid shows. */
export const getGalleryStore = defineStore(() =>
  createStore<GalleryState>((set) => ({ filter: {}, setFilter: (filter) => set({ filter }) })),
);

export const getPhotoSorter = defineStore(createPhotoSorter);
