import { z } from 'zod/v3';

import { entitySchema, idSchema, positiveNumberSchema } from './common';

export const METERING_MODES = ['matrix', 'center', 'spot'] as const;
export const AF_MODES = ['single', 'continuous', 'manual'] as const;

export const cameraSettingsSchema = z.object({
  shutterS: positiveNumberSchema,
  aperture: positiveNumberSchema,
  iso: positiveNumberSchema.int(),
  metering: z.enum(METERING_MODES),
  afMode: z.enum(AF_MODES),
  whiteBalanceK: positiveNumberSchema.int(),
  expComp: z.number().finite(),
});

/** In display order. */
export const SETTING_NAMES = cameraSettingsSchema.keyof().options;

const { shape } = cameraSettingsSchema;

/** A setting is null where the source photo lacks it. */
export const settingsSheetSchema = entitySchema.extend({
  name: z.string().min(1),
  shutterS: shape.shutterS.nullable(),
  aperture: shape.aperture.nullable(),
  iso: shape.iso.nullable(),
  metering: shape.metering.nullable(),
  afMode: shape.afMode.nullable(),
  whiteBalanceK: shape.whiteBalanceK.nullable(),
  expComp: shape.expComp.nullable(),
  sourcePhotoId: idSchema.optional(),
  requestId: idSchema.optional(),
});

export type MeteringMode = (typeof METERING_MODES)[number];
export type AfMode = (typeof AF_MODES)[number];
export type CameraSettings = z.infer<typeof cameraSettingsSchema>;
export type SettingsSheet = z.infer<typeof settingsSheetSchema>;
export type SheetSettings = Pick<SettingsSheet, keyof CameraSettings>;
