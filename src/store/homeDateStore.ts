import { createStore } from 'zustand/vanilla';

import type { CalendarDate } from '@/domain/time/calendarDate';

import { defineStore } from './defineStore';

interface HomeDateState {
  /** Null follows today, so that Home rolls over at midnight. */
  selectedDate: CalendarDate | null;
  setSelectedDate(date: CalendarDate | null): void;
}

export const getHomeDateStore = defineStore(() =>
  createStore<HomeDateState>((set) => ({
    selectedDate: null,
    setSelectedDate: (selectedDate) => set({ selectedDate }),
  })),
);
