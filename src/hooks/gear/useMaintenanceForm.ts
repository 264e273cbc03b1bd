import { useForm } from 'react-hook-form';
import type { z } from 'zod/v3';

import { MONEY_RANGE } from '@/domain/gear/gearForm';
import { createNumberField, createTextField, MAX_NOTES_LENGTH } from '@/domain/input/fieldSchemas';
import { formatDecimalInput } from '@/domain/input/parseTypedNumber';
import { getChangedFields } from '@/domain/records/getChangedFields';
import { getLocalDate } from '@/domain/time/timeZone';
import { addRecord, updateRecord } from '@/store/records/editRecords';
import { maintenanceEventSchema, type MaintenanceEvent } from '@/types/gear';

import { createFormResolver } from '../createFormResolver';
import { goBack } from '../navigation';
import { useAsyncAction } from '../useAsyncAction';
import { useDiscardPrompt } from '../useDiscardPrompt';
import { useServices } from '../useServices';

/** Edits `event`, or adds one to the item `gearId` when it is undefined. */
export function useMaintenanceForm(gearId: string, event: MaintenanceEvent | undefined) {
  const services = useServices();
  const {
    clock,
    locale: { decimalSeparator },
  } = services;
  const schema = maintenanceEventSchema.pick({ type: true, date: true }).extend({
    cost: createNumberField({ ...MONEY_RANGE, decimalSeparator }),
    note: createTextField({ maxLength: MAX_NOTES_LENGTH }),
  });
  const { control, handleSubmit, formState } = useForm<
    z.input<typeof schema>,
    unknown,
    z.output<typeof schema>
  >({
    resolver: createFormResolver(schema),
    defaultValues: {
      type: event?.type ?? 'clean',
      date: event?.date ?? getLocalDate(clock.now(), clock.getTimeZone()),
      cost: formatDecimalInput(event?.cost, decimalSeparator),
      note: event?.note ?? '',
    },
  });
  const { isDirty, defaultValues } = formState;
  const allowLeaving = useDiscardPrompt(isDirty);

  function leave() {
    allowLeaving();
    goBack();
  }

  const [save, isSaving] = useAsyncAction(
    handleSubmit(async (fields) => {
      const initialFields = schema.safeParse(defaultValues).data ?? event ?? {};
      if (event)
        await updateRecord(services, 'maintenance', event.id, getChangedFields(initialFields, fields));
      else await addRecord(services, 'maintenance', { ...fields, gearId });
      leave();
    }),
  );

  return { control, save, isSaving, leave };
}
