import { z } from 'zod/v3';

import {
  calendarDateSchema,
  entitySchema,
  idSchema,
  mediaKeySchema,
  moneyAmountSchema,
  positiveNumberSchema,
} from './common';

export const GEAR_KINDS = ['body', 'lens', 'accessory'] as const;
export const SENSOR_FORMATS = ['FF', 'APS-C', 'M43', '1in', 'other'] as const;
export const GEAR_CONDITIONS = ['new', 'excellent', 'good', 'fair', 'faulty'] as const;
export const MAINTENANCE_TYPES = ['clean', 'repair', 'firmware', 'other'] as const;

/** Technical data shared by inventory items and catalogue entries. Focal lengths are physical. */
export const gearSpecificationSchema = z.object({
  sensorFormat: z.enum(SENSOR_FORMATS).optional(),
  cropFactor: positiveNumberSchema.optional(),
  megapixels: positiveNumberSchema.optional(),
  focalMinMm: positiveNumberSchema.optional(),
  focalMaxMm: positiveNumberSchema.optional(),
  /** Widest f-number at `focalMinMm`. */
  maxAperture: positiveNumberSchema.optional(),
  /** Widest f-number at `focalMaxMm`. */
  maxApertureTele: positiveNumberSchema.optional(),
  /** Narrowest f-number. */
  maxFNumber: positiveNumberSchema.optional(),
  minShutterS: positiveNumberSchema.optional(),
  maxIso: positiveNumberSchema.optional(),
  stabilised: z.boolean().optional(),
  mount: z.string().optional(),
  ndStops: positiveNumberSchema.optional(),
});

/** A body with `focalMinMm` has a fixed lens. */
export const gearItemSchema = entitySchema.merge(gearSpecificationSchema).extend({
  kind: z.enum(GEAR_KINDS),
  brand: z.string(),
  model: z.string().min(1),
  catalogId: z.string().optional(),
  serial: z.string().optional(),
  purchaseDate: calendarDateSchema.optional(),
  purchasePrice: moneyAmountSchema.optional(),
  currentValue: moneyAmountSchema.optional(),
  /** ISO 4217 code of `purchasePrice`, `currentValue` and the item's maintenance costs. */
  currency: z.string().regex(/^[A-Z]{3}$/),
  seller: z.string().optional(),
  condition: z.enum(GEAR_CONDITIONS).optional(),
  photos: z.array(mediaKeySchema),
  receipts: z.array(mediaKeySchema),
  notes: z.string(),
});

export const maintenanceEventSchema = entitySchema.extend({
  gearId: idSchema,
  date: calendarDateSchema,
  type: z.enum(MAINTENANCE_TYPES),
  cost: moneyAmountSchema.optional(),
  note: z.string(),
});

export type GearKind = (typeof GEAR_KINDS)[number];
export type SensorFormat = (typeof SENSOR_FORMATS)[number];
export type GearSpecification = z.infer<typeof gearSpecificationSchema>;
export type GearItem = z.infer<typeof gearItemSchema>;
export type MaintenanceEvent = z.infer<typeof maintenanceEventSchema>;
