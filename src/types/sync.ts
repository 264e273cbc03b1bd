import { z } from 'zod/v3';

const counterSchema = z.number().int().nonnegative().safe();

export const tombstoneSchema = z.object({
  collection: z.string(),
  id: z.string(),
  updatedAt: z.number(),
});

/** `payload` is JSON text: the callable protocol turns `undefined` into null, and Firestore rejects nested arrays. */
export const encodedRecordSchema = tombstoneSchema.extend({
  schemaVersion: z.number(),
  payload: z.string(),
});

export const activateRequestSchema = z.object({ purchaseToken: z.string().min(1).max(16_384) });

export const activateResponseSchema = z.object({
  uid: z.string(),
  syncEpoch: counterSchema,
  /** Signs in as `uid`; null when the caller already is `uid`. */
  customToken: z.string().nullable(),
});

/** `since` is the last server revision that the device has stored. */
export const pullRequestSchema = z.object({ syncEpoch: counterSchema, since: counterSchema });

export const pullResponseSchema = z.object({
  records: z.array(encodedRecordSchema),
  tombstones: z.array(tombstoneSchema),
  nextSince: counterSchema,
  /** An upper bound of the versions after `nextSince`; 0 on the last page. */
  remainingCount: counterSchema,
});

/** Elements are validated one by one, so that an invalid one does not block the rest. */
export const pushRequestSchema = pullRequestSchema.extend({
  records: z.array(z.unknown()),
  tombstones: z.array(z.unknown()),
});

const rejectionSchema = z.object({
  /** Index into the request's `records` followed by its `tombstones`. */
  index: counterSchema,
  reason: z.enum(['invalidRecord', 'recordTooLarge', 'quotaExceeded']),
  message: z.string(),
});

export const pushResponseSchema = z.object({
  rejections: z.array(rejectionSchema),
  /** Moves past the pushed versions when pulling them would give the device nothing new. */
  nextSince: counterSchema,
});

/** The `details` of an error that the functions raise on purpose. */
export const syncErrorDetailsSchema = z.object({
  code: z.enum([
    'invalidRequest',
    'notEntitled',
    'recheckRequired',
    'purchaseInvalid',
    'purchasePending',
    'purchaseRevoked',
    'storeUnreachable',
    'storeNotConfigured',
    'epochChanged',
  ]),
});

export type Tombstone = z.infer<typeof tombstoneSchema>;
export type EncodedRecord = z.infer<typeof encodedRecordSchema>;
export type EncodedVersion = EncodedRecord | Tombstone;
export type ActivateResponse = z.infer<typeof activateResponseSchema>;
export type PullRequest = z.infer<typeof pullRequestSchema>;
export type PullResponse = z.infer<typeof pullResponseSchema>;
export type PushRequest = z.infer<typeof pushRequestSchema>;
export type PushResponse = z.infer<typeof pushResponseSchema>;
export type Rejection = z.infer<typeof rejectionSchema>;
export type ServerErrorCode = z.infer<typeof syncErrorDetailsSchema>['code'];
