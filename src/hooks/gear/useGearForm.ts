import { useMemo, useState } from 'react';
import { useForm } from 'react-hook-form';

import {
  createGearFormSchema,
  createGearFormValues,
  type GearFields,
  type GearFormValues,
} from '@/domain/gear/gearForm';
import { getChangedFields } from '@/domain/records/getChangedFields';
import { t } from '@/i18n';
import { attachImages, type PickedAttachment } from '@/store/gearAttachments';
import { getGearListStore } from '@/store/gearListStore';
import { addRecord, updateRecord } from '@/store/records/editRecords';
import type { GearDraft } from '@/types/catalog';
import type { GearItem } from '@/types/gear';

import { createFormResolver } from '../createFormResolver';
import { useAsyncAction } from '../useAsyncAction';
import { useDiscardPrompt } from '../useDiscardPrompt';
import { useServices } from '../useServices';
import { useToast } from '../useToast';

/** Edits `item`, or adds it when it is a draft. `attachments` are the images picked for a draft. */
export function useGearForm(item: GearItem | GearDraft) {
  const services = useServices();
  const showToast = useToast();
  const { decimalSeparator } = services.locale;
  const schema = useMemo(() => createGearFormSchema(decimalSeparator), [decimalSeparator]);
  const [defaultValues] = useState(() => createGearFormValues(item, decimalSeparator));
  const [attachments, setAttachments] = useState<PickedAttachment[]>([]);
  const form = useForm<GearFormValues, unknown, GearFields>({
    resolver: createFormResolver(schema),
    defaultValues,
  });
  const allowLeaving = useDiscardPrompt(form.formState.isDirty || attachments.length > 0);

  async function attachWithRetry(savedItem: GearItem, pickedAttachments: PickedAttachment[]) {
    const failedAttachments = await attachImages(services, savedItem.id, pickedAttachments);
    if (failedAttachments.length === 0) return;
    showToast({
      message: t('gear.attachments.failedToast', { name: savedItem.model }),
      tone: 'error',
      action: { label: t('common.retry'), onPress: () => void attachWithRetry(savedItem, failedAttachments) },
    });
  }

  async function storeFields(fields: GearFields): Promise<void> {
    if ('id' in item) {
      // Parsing fails when a stored value, from a photo or a backup, is outside the range of its field.
      const initialFields = schema.safeParse(defaultValues).data ?? item;
      await updateRecord(services, 'gear', item.id, getChangedFields(initialFields, fields));
      return;
    }
    const savedItem = await addRecord(services, 'gear', { ...item, ...fields });
    getGearListStore(services).getState().selectKind(savedItem.kind);
    showToast({ message: t('gear.added', { name: savedItem.model }) });
    void attachWithRetry(savedItem, attachments);
  }

  const [save, isSaving] = useAsyncAction((onSaved: () => void) =>
    form.handleSubmit(async (fields) => {
      await storeFields(fields);
      allowLeaving();
      onSaved();
    })(),
  );

  return { form, attachments, setAttachments, save, isSaving };
}
