import { z } from 'zod/v3';

import { timestampSchema } from '@/types/common';

import { createPersistedStore } from '../createPersistedStore';
import { defineStore } from '../defineStore';

export const getBackupHistoryStore = defineStore(({ storage }) =>
  createPersistedStore<{ lastBackupAt: number | null }>({
    storage,
    key: 'backupHistory',
    schema: z.object({ lastBackupAt: timestampSchema.nullable() }),
    defaults: { lastBackupAt: null },
  }),
);
