import { z } from 'zod/v3';

import { t } from '@/i18n';

import { parseDecimal, type DecimalSeparator } from './parseTypedNumber';

const MAX_NAME_LENGTH = 200;
export const MAX_NOTES_LENGTH = 10_000;

interface NumberFieldOptions {
  decimalSeparator: DecimalSeparator;
  min: number;
  max: number;
  /** A valid input, shown when the text is not a number. */
  example: string;
  isInteger?: boolean;
  parse?: (text: string, decimalSeparator: DecimalSeparator) => number | null;
  /** Formats `min` and `max` in error messages. */
  formatLimit?: (limit: number) => string;
}

function findNumberProblem(value: number | null, options: NumberFieldOptions): string | null {
  const { min, max, example, isInteger, formatLimit = String } = options;
  if (value === null) return t('common.field.notNumber', { example });
  if (value < min) return t('common.field.tooSmall', { min: formatLimit(min) });
  if (value > max) return t('common.field.tooLarge', { max: formatLimit(max) });
  return isInteger && !Number.isInteger(value) ? t('common.field.notWhole') : null;
}

/** Schema of a form field that turns typed text into a number, and blank text into undefined. */
export function createNumberField(options: NumberFieldOptions) {
  const { parse = parseDecimal, decimalSeparator } = options;
  return z.string().transform((text, context) => {
    if (text.trim() === '') return undefined;
    const value = parse(text, decimalSeparator);
    const message = findNumberProblem(value, options);
    if (message) context.addIssue({ code: 'custom', message });
    return value ?? undefined;
  });
}

/** Schema of a trimmed text field. With `requiredMessage`, blank text is an error. */
export function createTextField({ maxLength = MAX_NAME_LENGTH, requiredMessage = '' } = {}) {
  const schema = z
    .string()
    .trim()
    .max(maxLength, t('common.field.tooLong', { max: maxLength }));
  return requiredMessage ? schema.min(1, requiredMessage) : schema;
}
