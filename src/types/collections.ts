import type { z } from 'zod/v3';

import { assistantRequestSchema } from './assistant';
import type { Entity } from './common';
import { gearItemSchema, maintenanceEventSchema } from './gear';
import { savedLocationSchema } from './location';
import { photoSchema } from './photo';
import { reminderSchema } from './reminder';
import { sessionSchema } from './session';
import { settingsSheetSchema } from './sheet';

/** Version of the entity schemas, written to every stored and synced record. */
export const SCHEMA_VERSION = 1;

export const COLLECTION_SCHEMAS = {
  gear: gearItemSchema,
  maintenance: maintenanceEventSchema,
  requests: assistantRequestSchema,
  sheets: settingsSheetSchema,
  photos: photoSchema,
  sessions: sessionSchema,
  locations: savedLocationSchema,
  reminders: reminderSchema,
};

export type CollectionName = keyof typeof COLLECTION_SCHEMAS;
export const COLLECTION_NAMES = Object.keys(COLLECTION_SCHEMAS) as CollectionName[];

export type RecordOf<C extends CollectionName> = z.infer<(typeof COLLECTION_SCHEMAS)[C]>;

/** A record before its first save. `id` is generated when absent. */
export type RecordDraft<C extends CollectionName> = Omit<RecordOf<C>, keyof Entity> & { id?: string };

export interface RecordReference {
  collection: CollectionName;
  id: string;
}

/** One version of a record, as sync and backup exchange it. `record` is null for a tombstone. */
export interface RecordVersion extends RecordReference {
  updatedAt: number;
  record: RecordOf<CollectionName> | null;
}
