import { router } from 'expo-router';
import { useState } from 'react';

import { formatGearName } from '@/domain/gear/gearNames';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useCollection } from '@/hooks/useRecords';
import { useServices } from '@/hooks/useServices';
import { t } from '@/i18n';
import { updateRecord } from '@/store/records/editRecords';
import { GEAR_KINDS, type GearItem } from '@/types/gear';
import type { Photo } from '@/types/photo';

import { BottomSheet } from '../ui/BottomSheet';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { SectionLabel } from '../ui/SectionLabel';

const KIND_ICONS = {
  body: 'camera-outline',
  lens: 'aperture-outline',
  accessory: 'briefcase-outline',
} as const;

function compareGear(left: GearItem, right: GearItem): number {
  const kindOrder = GEAR_KINDS.indexOf(left.kind) - GEAR_KINDS.indexOf(right.kind);
  return kindOrder || formatGearName(left).localeCompare(formatGearName(right));
}

function GearChecklist({ photo, inventory }: { photo: Photo; inventory: readonly GearItem[] }) {
  const services = useServices();
  const [toggleGear] = useAsyncAction((gearId: string) =>
    updateRecord(services, 'photos', photo.id, ({ gearIds }) => ({
      gearIds: gearIds.includes(gearId) ? gearIds.filter((id) => id !== gearId) : [...gearIds, gearId],
    })),
  );
  return (
    <ListGroup>
      {[...inventory].sort(compareGear).map((item) => {
        const isLinked = photo.gearIds.includes(item.id);
        return (
          <ListRow
            key={item.id}
            role="checkbox"
            aria-label={formatGearName(item)}
            aria-checked={isLinked}
            icon={KIND_ICONS[item.kind]}
            title={formatGearName(item)}
            trailing={
              <Icon
                name={isLinked ? 'checkmark-circle' : 'ellipse-outline'}
                size={24}
                color={isLinked ? 'accentText' : 'textSecondary'}
              />
            }
            onPress={() => toggleGear(item.id)}
          />
        );
      })}
    </ListGroup>
  );
}

export function LinkedGear({ photo }: { photo: Photo }) {
  const { items: inventory, byId } = useCollection('gear');
  const [isEditing, setIsEditing] = useState(false);
  if (inventory.length === 0) return null;
  const linkedItems = photo.gearIds.flatMap((gearId) => byId.get(gearId) ?? []).sort(compareGear);
  const stopEditing = () => setIsEditing(false);

  return (
    <>
      <SectionLabel>{t('photo.gear.linked')}</SectionLabel>
      <ListGroup>
        {linkedItems.map((item) => (
          <ListRow
            key={item.id}
            icon={KIND_ICONS[item.kind]}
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
      <BottomSheet
        isOpen={isEditing}
        title={t('photo.gear.linkTitle')}
        onClose={stopEditing}
        footer={<Button label={t('common.done')} onPress={stopEditing} />}
      >
        <GearChecklist photo={photo} inventory={inventory} />
      </BottomSheet>
    </>
  );
}
