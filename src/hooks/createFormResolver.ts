import { get, set, type FieldErrors, type FieldValues, type Resolver } from 'react-hook-form';
import type { z } from 'zod/v3';

/**
 * Validates a form with `schema`, and reports the first issue of each field.
 * With `@hookform/resolvers`, Metro bundles react-hook-form twice, which adds 130 KB of bytecode.
 */
export function createFormResolver<Values extends FieldValues, Output>(
  schema: z.ZodType<Output, z.ZodTypeDef, Values>,
): Resolver<Values, unknown, Output> {
  return (values) => {
    const result = schema.safeParse(values);
    if (result.success) return { values: result.data, errors: {} };

    const errors: FieldErrors<Values> = {};
    for (const { path, code, message } of result.error.issues) {
      const fieldName = path.join('.') || 'root';
      if (!get(errors, fieldName)) set(errors, fieldName, { type: code, message });
    }
    return { values: {}, errors };
  };
}
