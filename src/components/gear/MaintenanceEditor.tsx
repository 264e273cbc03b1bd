import { Controller } from 'react-hook-form';

import { formatGearName } from '@/domain/gear/gearNames';
import { useDeleteWithUndo } from '@/hooks/useDeleteWithUndo';
import { useMaintenanceForm } from '@/hooks/gear/useMaintenanceForm';
import { useRecord } from '@/hooks/useRecords';
import { t } from '@/i18n';
import { MAINTENANCE_TYPES, type GearItem } from '@/types/gear';

import { Button } from '../ui/Button';
import { ChipGroup } from '../ui/ChipGroup';
import { DateTimeField } from '../ui/DateTimeField';
import { FieldRow } from '../ui/FieldFrame';
import { FormNumberField } from '../ui/FormNumberField';
import { IconButton } from '../ui/IconButton';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { StackScreen } from '../ui/Screen';
import { FormTextField } from '../ui/TextField';
import { GearThumbnail } from './GearThumbnail';

export function MaintenanceEditor({ item, eventId }: { item: GearItem; eventId: string | undefined }) {
  const event = useRecord('maintenance', eventId);
  const { control, save, isSaving, leave } = useMaintenanceForm(item.id, event);
  const deleteWithUndo = useDeleteWithUndo();

  async function deleteEvent(id: string) {
    if (await deleteWithUndo([{ collection: 'maintenance', id }], t('gear.maintenance.deleted'))) leave();
  }

  return (
    <StackScreen
      title={t(eventId ? 'gear.maintenance.edit' : 'gear.maintenance.add')}
      dismissal="close"
      actions={
        event && (
          <IconButton icon="trash-outline" label={t('common.delete')} onPress={() => deleteEvent(event.id)} />
        )
      }
      footer={<Button label={t('common.save')} isLoading={isSaving} onPress={save} />}
    >
      <ListGroup>
        <ListRow leading={<GearThumbnail item={item} />} title={formatGearName(item)} />
      </ListGroup>
      <Controller
        control={control}
        name="type"
        render={({ field }) => (
          <ChipGroup
            label={t('gear.maintenance.field.type')}
            choices={MAINTENANCE_TYPES.map((value) => ({
              value,
              label: t(`gear.maintenance.type.${value}`),
            }))}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <FieldRow>
        <Controller
          control={control}
          name="date"
          render={({ field }) => (
            <DateTimeField
              mode="date"
              label={t('gear.maintenance.field.date')}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
        <FormNumberField
          control={control}
          name="cost"
          label={t('gear.maintenance.field.cost')}
          suffix={item.currency}
        />
      </FieldRow>
      <FormTextField control={control} name="note" label={t('gear.maintenance.field.note')} multiline />
    </StackScreen>
  );
}
