import { z } from 'zod/v3';

import { t } from '@/i18n';
import { AF_MODES, METERING_MODES, type SettingsSheet } from '@/types/sheet';

import { formatShutterDuration } from '../exposure/formatExposure';
import { roundToThirdStop } from '../exposure/scales';
import { createNumberField, createTextField } from '../input/fieldSchemas';
import {
  formatDecimalInput,
  parseFraction,
  parseShutterSpeed,
  type DecimalSeparator,
} from '../input/parseTypedNumber';

const MAX_SHUTTER_S = 24 * 60 * 60;

function toNullable(value: number | undefined): number | null {
  return value ?? null;
}

/** Turns the typed form into a sheet's fields. A blank setting becomes null. */
export function createSheetFormSchema(decimalSeparator: DecimalSeparator) {
  return z.object({
    name: createTextField({ requiredMessage: t('sheets.form.nameRequired') }),
    shutterS: createNumberField({
      decimalSeparator,
      min: 1 / 200_000,
      max: MAX_SHUTTER_S,
      example: '1/250',
      parse: parseShutterSpeed,
      formatLimit: formatShutterDuration,
    }).transform(toNullable),
    aperture: createNumberField({ decimalSeparator, min: 0.5, max: 512, example: 'f/2.8' }).transform(
      toNullable,
    ),
    iso: createNumberField({
      decimalSeparator,
      min: 1,
      max: 4_000_000,
      example: '400',
      isInteger: true,
    }).transform(toNullable),
    metering: z.enum(METERING_MODES).nullable(),
    afMode: z.enum(AF_MODES).nullable(),
    whiteBalanceK: createNumberField({
      decimalSeparator,
      min: 1500,
      max: 20_000,
      example: '5500',
      isInteger: true,
    }).transform(toNullable),
    expComp: createNumberField({
      decimalSeparator,
      min: -10,
      max: 10,
      example: '-2/3',
      parse: parseFraction,
    }).transform((value) => (value === undefined ? null : roundToThirdStop(value))),
  });
}

export type SheetFormValues = z.input<ReturnType<typeof createSheetFormSchema>>;
export type SheetFields = z.output<ReturnType<typeof createSheetFormSchema>>;

export function createSheetFormValues(
  sheet: SettingsSheet | undefined,
  decimalSeparator: DecimalSeparator,
): SheetFormValues {
  const formatNumber = (value: number | null | undefined, fractionDigits: number) =>
    formatDecimalInput(value && Number(value.toFixed(fractionDigits)), decimalSeparator);
  return {
    name: sheet?.name ?? '',
    shutterS: sheet?.shutterS
      ? formatShutterDuration(sheet.shutterS)
          .replace(/^(\S+) s$/, '$1')
          .replace('.', decimalSeparator)
      : '',
    aperture: formatNumber(sheet?.aperture, 2),
    iso: formatNumber(sheet?.iso, 0),
    metering: sheet?.metering ?? null,
    afMode: sheet?.afMode ?? null,
    whiteBalanceK: formatNumber(sheet?.whiteBalanceK, 0),
    expComp: formatNumber(sheet?.expComp, 1),
  };
}
