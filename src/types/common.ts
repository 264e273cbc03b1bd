// zod's v3 entry point adds about 100 KB of Hermes bytecode; the default entry point adds about 560 KB.
import { z } from 'zod/v3';

/** Restricted to characters that are valid in a storage key, a route and a Firestore document ID. */
export const idSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,63}$/);

/** Milliseconds since the Unix epoch, within the range of `Date`. */
export const timestampSchema = z.number().int().min(-8.64e15).max(8.64e15);

/** A date without a time zone, as `YYYY-MM-DD`. */
export const calendarDateSchema = z.string().date();

/** A `MediaStore` key: a file name without a directory. */
export const mediaKeySchema = z.string().regex(/^[A-Za-z0-9][\w.-]{0,127}$/);

export const positiveNumberSchema = z.number().finite().positive();
export const moneyAmountSchema = z.number().finite().nonnegative();
export const ratingSchema = z.number().int().min(1).max(5);
export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

/**
 * Fields of every stored entity. Entity schemas only validate: they have no defaults or transforms,
 * because storage keeps the validated input itself so that unknown fields survive an edit.
 */
export const entitySchema = z.object({
  id: idSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export type Entity = z.infer<typeof entitySchema>;

export interface Coordinates {
  lat: number;
  lon: number;
}
