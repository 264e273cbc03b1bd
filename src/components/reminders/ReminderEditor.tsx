import { useMemo, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { getChangedFields } from '@/domain/records/getChangedFields';
import { reminderFormSchema, type ReminderFormValues } from '@/domain/reminders/reminderForm';
import type { ReminderRule } from '@/domain/reminders/reminderOccurrences';
import { createFormResolver } from '@/hooks/createFormResolver';
import { goBack } from '@/hooks/navigation';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useDeleteWithUndo } from '@/hooks/useDeleteWithUndo';
import { useDiscardPrompt } from '@/hooks/useDiscardPrompt';
import { useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';
import { t } from '@/i18n';
import { addRecord, updateRecord } from '@/store/records/editRecords';
import { getReminderAlertStore } from '@/store/reminders/reminderAlertStore';

import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { StackScreen } from '../ui/Screen';
import { ExactAlarmNotice } from './ExactAlarmNotice';
import { NextAlertCard } from './NextAlertCard';
import { ReminderFields } from './ReminderFields';

interface ReminderEditorProps {
  defaultValues: ReminderFormValues;
  /** Without it, saving adds a reminder. */
  reminderId?: string;
}

export function ReminderEditor({ defaultValues, reminderId }: ReminderEditorProps) {
  const services = useServices();
  const showToast = useToast();
  const deleteWithUndo = useDeleteWithUndo();
  const { control, handleSubmit, formState } = useForm<ReminderFormValues, unknown, ReminderRule>({
    resolver: createFormResolver(reminderFormSchema),
    defaultValues,
    mode: 'onChange',
  });
  const markSaved = useDiscardPrompt(formState.isDirty);
  const [initialRule] = useState(() => reminderFormSchema.safeParse(defaultValues).data);
  const values = useWatch({ control });
  const previewRule = useMemo(() => reminderFormSchema.safeParse(values).data, [values]);
  const [openSettings] = useAsyncAction(() => services.systemSettings.open(), 'reminders.settingsFailed');

  async function saveReminder(rule: ReminderRule): Promise<void> {
    // Saving turns a reminder on, as the preview of its next alert promises.
    const fields = { ...rule, enabled: true };
    if (reminderId)
      await updateRecord(
        services,
        'reminders',
        reminderId,
        getChangedFields<typeof fields>(initialRule ?? {}, fields),
      );
    else await addRecord(services, 'reminders', fields);
    markSaved();
    goBack();

    const areAlertsAllowed = await getReminderAlertStore(services).getState().requestPermission();
    showToast(
      areAlertsAllowed
        ? { message: t('reminders.saved') }
        : {
            message: t('reminders.savedAlertsOff'),
            action: { label: t('common.openSettings'), onPress: openSettings },
          },
    );
  }

  const [save, isSaving] = useAsyncAction(() => handleSubmit(saveReminder)());
  const [deleteReminder] = useAsyncAction(async (id: string) => {
    if (!(await deleteWithUndo([{ collection: 'reminders', id }], t('reminders.deleted')))) return;
    markSaved();
    goBack();
  });

  return (
    <StackScreen
      dismissal="close"
      title={t(reminderId ? 'reminders.editTitle' : 'reminders.add')}
      actions={
        reminderId && (
          <IconButton
            icon="trash-outline"
            label={t('reminders.delete')}
            onPress={() => deleteReminder(reminderId)}
          />
        )
      }
      footer={<Button label={t('reminders.save')} isLoading={isSaving} onPress={save} />}
    >
      <NextAlertCard label={t('reminders.next.label')} rule={previewRule} />
      <ReminderFields control={control} />
      <ExactAlarmNotice />
    </StackScreen>
  );
}
