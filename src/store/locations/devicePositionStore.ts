import { createStore } from 'zustand/vanilla';

import { isNearby } from '@/domain/locations/distance';
import { resolveLocation } from '@/domain/locations/resolveLocation';
import type { PermissionState } from '@/services/PermissionState';
import { PositioningError, type PositioningFailure } from '@/services/Positioning';
import type { Coordinates } from '@/types/common';
import type { GeoLocation } from '@/types/location';

import { loadCities } from '../bundledData';
import { defineStore } from '../defineStore';
import { memoizeAsync } from '../memoizeAsync';
import { getLocationSelectionStore } from './locationSelectionStore';

interface DevicePositionState {
  /** Null until it was first read. */
  permission: PermissionState | null;
  /** Why the latest attempt found no position. */
  failure: PositioningFailure | 'refused' | null;
  hasRefreshed: boolean;
  /** Asks for the permission if needed. Resolves to null, and sets `failure`, when it finds no position. */
  locate(): Promise<GeoLocation | null>;
  /** Moves the active location to the device position, if it follows the device. Never shows a dialog. */
  refresh(): Promise<void>;
  /** Calls `refresh` on the first call only. */
  start(): Promise<void>;
}

export const getDevicePositionStore = defineStore((services, isDiscarded) =>
  createStore<DevicePositionState>((set, get) => {
    const { positioning, clock } = services;
    const selectionStore = getLocationSelectionStore(services);
    let pendingRefresh: Promise<void> | null = null;

    async function readPosition(): Promise<Coordinates | null> {
      try {
        const position = await positioning.getPosition();
        set({ failure: null });
        return position;
      } catch (error) {
        if (!(error instanceof PositioningError)) throw error;
        set({ failure: error.reason });
        return null;
      }
    }

    async function followDevice(): Promise<void> {
      const permission = await positioning.getPermission();
      set({ permission, failure: null });
      await selectionStore.getState().load();
      if (permission !== 'granted' || !selectionStore.getState().value.followsDevice) return;

      const position = await readPosition();
      const lastLocation = selectionStore.getState().value.location;
      // Keeping a nearby location keeps its cached forecast during an offline walk.
      if (!position || (lastLocation && isNearby(lastLocation, position))) return;
      const location = await resolveLocation(await loadCities(services), position, clock.getTimeZone());
      if (isDiscarded()) return;
      // The user can have chosen another location while the position was being read.
      await selectionStore.getState().update(({ followsDevice }) => (followsDevice ? { location } : {}));
    }

    return {
      permission: null,
      failure: null,
      hasRefreshed: false,

      async locate() {
        set({ failure: null });
        if (!(await positioning.requestPermission())) {
          set({ permission: await positioning.getPermission(), failure: 'refused' });
          return null;
        }
        set({ permission: 'granted' });
        const position = await readPosition();
        return position && resolveLocation(await loadCities(services), position, clock.getTimeZone());
      },

      refresh() {
        pendingRefresh ??= followDevice()
          .catch(services.logError)
          .finally(() => {
            pendingRefresh = null;
            set({ hasRefreshed: true });
          });
        return pendingRefresh;
      },

      start: memoizeAsync(() => get().refresh()),
    };
  }),
);
