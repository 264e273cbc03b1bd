import { router } from 'expo-router';
import { useState } from 'react';

import { sortGearForExport } from '@/domain/backup/sortGearForExport';
import { formatGearName } from '@/domain/gear/gearNames';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useCollection } from '@/hooks/useRecords';
import { useServices } from '@/hooks/useServices';
import { t } from '@/i18n';
import { updateRecord } from '@/store/records/editRecords';
import type { Photo } from '@/types/photo';

import { GEAR_KIND_ICONS } from '../gear/gearKindIcons';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { OptionSheet } from '../ui/OptionSheet';
import { SectionLabel } from '../ui/SectionLabel';

export function LinkedGear({ photo }: { photo: Photo }) {
  const services = useServices();
  const inventory = sortGearForExport(useCollection('gear').items);
  const [isEditing, setIsEditing] = useState(false);

  const [toggleGear] = useAsyncAction(async (gearId: string) => {
    try {
      await updateRecord(services, 'photos', photo.id, ({ gearIds }) => ({
        gearIds: gearIds.includes(gearId) ? gearIds.filter((id) => id !== gearId) : [...gearIds, gearId],
      }));
    } catch (error) {
      // The open sheet would cover the error toast.
      setIsEditing(false);
      throw error;
    }
  });

  if (inventory.length === 0) return null;
  const linkedItems = inventory.filter(({ id }) => photo.gearIds.includes(id));
  return (
    <>
      <SectionLabel>{t('photo.gear.linked')}</SectionLabel>
      <ListGroup>
        {linkedItems.map((item) => (
          <ListRow
            key={item.id}
            icon={GEAR_KIND_ICONS[item.kind]}
            title={formatGearName(item)}
            onPress={() => router.push({ pathname: '/gear/[id]', params: { id: item.id } })}
          />
        ))}
        <ListRow
          icon="link-outline"
          title={t(linkedItems.length > 0 ? 'photo.gear.editLinks' : 'photo.gear.link')}
          onPress={() => setIsEditing(true)}
        />
      </ListGroup>
      <OptionSheet
        isOpen={isEditing}
        title={t('photo.gear.linkTitle')}
        options={inventory.map((item) => ({
          value: item.id,
          label: formatGearName(item),
          icon: GEAR_KIND_ICONS[item.kind],
        }))}
        checkedValues={photo.gearIds}
        onPressOption={toggleGear}
        onClose={() => setIsEditing(false)}
      />
    </>
  );
}
