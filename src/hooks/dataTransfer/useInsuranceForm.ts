import { useCallback, useMemo, useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod/v3';

import { getDefaultPaperSize } from '@/domain/backup/insurance/paperSizes';
import type { InsuranceReportOptions } from '@/domain/backup/insurance/renderInsuranceReport';
import { sortGearForExport } from '@/domain/backup/sortGearForExport';
import { createTextField } from '@/domain/input/fieldSchemas';
import { t } from '@/i18n';

import { createFormResolver } from '../createFormResolver';
import { useDiscardPrompt } from '../useDiscardPrompt';
import { usePreference, useUpdatePreferences } from '../usePreferences';
import { useCollection } from '../useRecords';
import { useServices } from '../useServices';

const formSchema = z.object({
  ownerName: createTextField({ requiredMessage: t('dataTransfer.insurance.ownerNameRequired') }),
  reference: createTextField(),
  paperSize: z.enum(['a4', 'letter']),
});

type FormValues = z.infer<typeof formSchema>;
export type InsuranceForm = ReturnType<typeof useInsuranceForm>;

/** The fields and the item selection of the insurance report. Every item starts selected. */
export function useInsuranceForm(onSubmit: (options: InsuranceReportOptions) => void) {
  const { locale } = useServices();
  const ownerName = usePreference('ownerName');
  const updatePreferences = useUpdatePreferences();
  const { control, handleSubmit, reset, formState } = useForm<FormValues, unknown, FormValues>({
    resolver: createFormResolver(formSchema),
    defaultValues: { ownerName, reference: '', paperSize: getDefaultPaperSize(locale.regionCode) },
  });
  useDiscardPrompt(formState.isDirty);

  const { items: unsortedItems } = useCollection('gear');
  const items = useMemo(() => sortGearForExport(unsortedItems), [unsortedItems]);
  const [excludedIds, setExcludedIds] = useState<ReadonlySet<string>>(new Set());
  const selectedItems = items.filter(({ id }) => !excludedIds.has(id));
  const areAllSelected = selectedItems.length === items.length;

  const toggleItem = useCallback((id: string) => {
    setExcludedIds(
      (ids) => new Set(ids.has(id) ? [...ids].filter((otherId) => otherId !== id) : [...ids, id]),
    );
  }, []);

  /** `onInvalid` is called when a field has an error. */
  function submitForm(onInvalid: () => void) {
    return handleSubmit(async (values) => {
      reset(values);
      onSubmit({ ...values, items: selectedItems });
      await updatePreferences({ ownerName: values.ownerName });
    }, onInvalid)();
  }

  return {
    control,
    items,
    excludedIds,
    selectedItems,
    areAllSelected,
    toggleItem,
    toggleAll: () => setExcludedIds(new Set(areAllSelected ? items.map(({ id }) => id) : [])),
    submitForm,
  };
}
