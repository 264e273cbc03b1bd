import { z } from 'zod/v3';

import { t } from '@/i18n';
import type { GearDraft } from '@/types/catalog';
import { GEAR_CONDITIONS, GEAR_KINDS, SENSOR_FORMATS, type GearSpecification } from '@/types/gear';

import { formatShutterSpeed } from '../exposure/formatExposure';
import { createNumberField, createTextField, MAX_NOTES_LENGTH } from '../input/fieldSchemas';
import { formatDecimalInput, parseShutterSpeed, type DecimalSeparator } from '../input/parseTypedNumber';
import { hasFixedLens } from './optics';

export const MONEY_RANGE = { min: 0, max: 1e11, example: '1299.50' };

const FOCAL_RANGE = { min: 1, max: 6000, example: '50' };
const APERTURE_RANGE = { min: 0.7, max: 128, example: '2.8' };
const NUMBER_FIELDS = {
  cropFactor: { min: 0.1, max: 20, example: '1.5' },
  megapixels: { min: 0.1, max: 1000, example: '24' },
  minShutterS: {
    min: 1 / 200_000,
    max: 1 / 30,
    example: '1/8000',
    parse: parseShutterSpeed,
    formatLimit: formatShutterSpeed,
  },
  maxIso: { min: 100, max: 409_600, example: '6400', isInteger: true },
  focalMinMm: FOCAL_RANGE,
  focalMaxMm: FOCAL_RANGE,
  maxAperture: APERTURE_RANGE,
  maxApertureTele: APERTURE_RANGE,
  maxFNumber: APERTURE_RANGE,
  ndStops: { min: 0.3, max: 24, example: '10' },
  purchasePrice: MONEY_RANGE,
  currentValue: MONEY_RANGE,
};

export type GearNumberField = keyof typeof NUMBER_FIELDS;

function mapNumberFields<Value>(getValue: (name: GearNumberField) => Value): Record<GearNumberField, Value> {
  const names = Object.keys(NUMBER_FIELDS) as GearNumberField[];
  return Object.fromEntries(names.map((name) => [name, getValue(name)])) as Record<GearNumberField, Value>;
}

/** The form holds null where a choice is unset, because react-hook-form reads undefined as "use the default". */
function toOptional<Schema extends z.ZodTypeAny>(schema: Schema) {
  return schema.nullable().transform((value): z.output<Schema> | undefined => value ?? undefined);
}

function createFieldsSchema(decimalSeparator: DecimalSeparator) {
  const optionalText = createTextField().transform((text) => text || undefined);
  return z.object({
    ...mapNumberFields((name) => createNumberField({ ...NUMBER_FIELDS[name], decimalSeparator })),
    kind: z.enum(GEAR_KINDS),
    isFixedLens: z.boolean(),
    brand: createTextField(),
    model: createTextField({ requiredMessage: t('gear.form.modelRequired') }),
    sensorFormat: toOptional(z.enum(SENSOR_FORMATS)),
    stabilised: toOptional(z.boolean()),
    mount: optionalText,
    serial: optionalText,
    seller: optionalText,
    purchaseDate: toOptional(z.string()),
    condition: toOptional(z.enum(GEAR_CONDITIONS)),
    currency: z.string(),
    notes: createTextField({ maxLength: MAX_NOTES_LENGTH }),
  });
}

export type GearFormValues = z.input<ReturnType<typeof createFieldsSchema>>;
export type GearFields = Omit<GearDraft, 'photos' | 'receipts' | 'catalogId'>;

const SENSOR_FIELDS = ['sensorFormat', 'cropFactor', 'megapixels', 'minShutterS', 'maxIso'] as const;
const OPTICAL_FIELDS = ['focalMinMm', 'focalMaxMm', 'maxAperture', 'maxApertureTele', 'maxFNumber'] as const;

/** Returns the specification fields that apply to an item of this kind. */
export function listSpecificationFields({
  kind,
  isFixedLens,
}: Pick<GearFormValues, 'kind' | 'isFixedLens'>): (keyof GearSpecification)[] {
  if (kind === 'accessory') return ['ndStops'];
  if (kind === 'lens') return [...OPTICAL_FIELDS, 'sensorFormat', 'stabilised', 'mount'];
  return [...SENSOR_FIELDS, ...(isFixedLens ? OPTICAL_FIELDS : (['mount'] as const)), 'stabilised'];
}

const EMPTY_SPECIFICATION = {
  ...Object.fromEntries([...SENSOR_FIELDS, ...OPTICAL_FIELDS, 'mount', 'ndStops'].map((name) => [name, ''])),
  sensorFormat: null,
  stabilised: null,
};

/** A hidden field must neither block the save nor be stored. */
function clearHiddenFields(values: GearFormValues): GearFormValues {
  const visibleEntries = listSpecificationFields(values).map((name) => [name, values[name]]);
  return { ...values, ...EMPTY_SPECIFICATION, ...Object.fromEntries(visibleEntries) };
}

function isBelow(value: number | undefined, limit: number | undefined): boolean {
  return value !== undefined && limit !== undefined && value < limit;
}

export function createGearFormSchema(
  decimalSeparator: DecimalSeparator,
): z.ZodType<GearFields, z.ZodTypeDef, GearFormValues> {
  const fieldsSchema = createFieldsSchema(decimalSeparator)
    .superRefine((fields, context) => {
      const addIssue = (name: GearNumberField, message: string) =>
        context.addIssue({ code: 'custom', path: [name], message });
      if (fields.kind === 'body' && fields.isFixedLens && !hasFixedLens(fields))
        addIssue('focalMinMm', t('gear.form.focalRequired'));
      if (isBelow(fields.focalMaxMm, fields.focalMinMm)) addIssue('focalMaxMm', t('gear.form.focalInverted'));
      if (isBelow(fields.maxApertureTele, fields.maxAperture))
        addIssue('maxApertureTele', t('gear.form.apertureInverted'));
      if (isBelow(fields.maxFNumber, fields.maxApertureTele ?? fields.maxAperture))
        addIssue('maxFNumber', t('gear.form.apertureInverted'));
    })
    .transform(({ isFixedLens: _isFixedLens, ...fields }) => ({
      ...fields,
      focalMinMm: fields.focalMinMm ?? fields.focalMaxMm,
      focalMaxMm: fields.focalMaxMm ?? fields.focalMinMm,
    }));
  return z.custom<GearFormValues>().transform(clearHiddenFields).pipe(fieldsSchema);
}

export function createGearFormValues(item: GearFields, decimalSeparator: DecimalSeparator): GearFormValues {
  const numberTexts = mapNumberFields((name) => formatDecimalInput(item[name], decimalSeparator));
  return {
    ...numberTexts,
    minShutterS: item.minShutterS === undefined ? '' : formatShutterSpeed(item.minShutterS),
    focalMaxMm: item.focalMaxMm === item.focalMinMm ? '' : numberTexts.focalMaxMm,
    kind: item.kind,
    isFixedLens: item.kind === 'body' && hasFixedLens(item),
    brand: item.brand,
    model: item.model,
    sensorFormat: item.sensorFormat ?? null,
    stabilised: item.stabilised ?? null,
    mount: item.mount ?? '',
    serial: item.serial ?? '',
    seller: item.seller ?? '',
    purchaseDate: item.purchaseDate ?? null,
    condition: item.condition ?? null,
    currency: item.currency,
    notes: item.notes,
  };
}
