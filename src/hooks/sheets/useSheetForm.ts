import { useMemo } from 'react';
import { useForm } from 'react-hook-form';

import {
  createSheetFormSchema,
  createSheetFormValues,
  type SheetFields,
  type SheetFormValues,
} from '@/domain/sheets/sheetForm';
import { addRecord, updateRecord } from '@/store/records/editRecords';
import type { SettingsSheet } from '@/types/sheet';

import { createFormResolver } from '../createFormResolver';
import { goBack } from '../navigation';
import { useAsyncAction } from '../useAsyncAction';
import { useDiscardPrompt } from '../useDiscardPrompt';
import { useServices } from '../useServices';

/** Edits `sheet`, or creates one when it is undefined. */
export function useSheetForm(sheet: SettingsSheet | undefined) {
  const services = useServices();
  const { decimalSeparator } = services.locale;
  const schema = useMemo(() => createSheetFormSchema(decimalSeparator), [decimalSeparator]);
  const { control, handleSubmit, formState } = useForm<SheetFormValues, unknown, SheetFields>({
    resolver: createFormResolver(schema),
    defaultValues: createSheetFormValues(sheet, decimalSeparator),
  });
  const { isDirty, dirtyFields } = formState;
  const allowLeaving = useDiscardPrompt(isDirty);

  const [saveFields, isSaving] = useAsyncAction(async (fields: SheetFields) => {
    // The form shows rounded values, so a field that was not edited keeps its stored one.
    const changes = Object.fromEntries(Object.entries(fields).filter(([name]) => name in dirtyFields));
    if (sheet) await updateRecord(services, 'sheets', sheet.id, changes);
    else await addRecord(services, 'sheets', fields);
    allowLeaving();
    goBack();
  });

  return { control, isSaving, save: handleSubmit(saveFields) };
}
