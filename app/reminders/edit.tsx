import { useLocalSearchParams } from 'expo-router';

import { NewReminderScreen } from '@/components/reminders/NewReminderScreen';
import { ReminderEditor } from '@/components/reminders/ReminderEditor';
import { RecordRoute } from '@/components/ui/RecordRoute';
import { reminderPresetSchema, toReminderFormValues } from '@/domain/reminders/reminderForm';

export default function EditReminderRoute() {
  const { id, ...params } = useLocalSearchParams<{ id?: string }>();
  if (id === undefined) return <NewReminderScreen preset={reminderPresetSchema.safeParse(params).data} />;
  return (
    <RecordRoute collection="reminders" id={id}>
      {(reminder) => (
        <ReminderEditor key={id} defaultValues={toReminderFormValues(reminder)} reminderId={id} />
      )}
    </RecordRoute>
  );
}
