import { useEffect, useMemo } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod/v3';

import { createNumberField } from '@/domain/input/fieldSchemas';
import { formatDecimalInput, type DecimalSeparator } from '@/domain/input/parseTypedNumber';
import { getAssistantStore } from '@/store/assistantStore';
import { MAX_REFLECTANCE_PCT, MIN_REFLECTANCE_PCT } from '@/types/assistant';

import { createFormResolver } from '../createFormResolver';
import { useServices } from '../useServices';

const MAX_SUBJECT_KMH = 3000;

function createExpertSchema(decimalSeparator: DecimalSeparator) {
  return z.object({
    reflectancePct: createNumberField({
      decimalSeparator,
      min: MIN_REFLECTANCE_PCT,
      max: MAX_REFLECTANCE_PCT,
      example: '18',
    }),
    subjectKmh: createNumberField({ decimalSeparator, min: 0, max: MAX_SUBJECT_KMH, example: '60' }),
  });
}

/** The typed Expert fields. Each valid value reaches the draft as it is typed; an invalid one is left out. */
export function useExpertForm() {
  const services = useServices();
  const { decimalSeparator } = services.locale;
  const store = getAssistantStore(services);
  const schema = useMemo(() => createExpertSchema(decimalSeparator), [decimalSeparator]);
  const { expert } = store.getState().draft;
  const { control, setValue, subscribe } = useForm({
    resolver: createFormResolver(schema),
    mode: 'onChange',
    defaultValues: {
      reflectancePct: formatDecimalInput(expert?.reflectancePct, decimalSeparator),
      subjectKmh: formatDecimalInput(expert?.subjectKmh, decimalSeparator),
    },
  });

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ values }) {
          const { draft, changeDraft } = store.getState();
          changeDraft({
            expert: {
              ...draft.expert,
              reflectancePct: schema.shape.reflectancePct.safeParse(values.reflectancePct).data,
              subjectKmh: schema.shape.subjectKmh.safeParse(values.subjectKmh).data,
            },
          });
        },
      }),
    [schema, store, subscribe],
  );

  return {
    control,
    setReflectance: (reflectancePct: number) =>
      setValue('reflectancePct', String(reflectancePct), { shouldValidate: true }),
  };
}
