import { preferencesSchema, type Preferences } from '@/types/preferences';

import { createPersistedStore } from './createPersistedStore';
import { defineStore } from './defineStore';

export const getPreferencesStore = defineStore(({ storage, locale }) =>
  createPersistedStore<Preferences>({
    storage,
    key: 'preferences',
    schema: preferencesSchema,
    defaults: {
      theme: 'system',
      temperatureUnit: locale.temperatureUnit,
      distanceUnit: locale.distanceUnit,
      uses24HourClock: locale.uses24HourClock,
      currency: locale.currency,
      ownerName: '',
      hasSeenIntroduction: false,
    },
  }),
);
