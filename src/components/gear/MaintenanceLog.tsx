import { router } from 'expo-router';

import { sumAmounts } from '@/domain/gear/gearValue';
import { formatDate } from '@/domain/time/formatDate';
import { useDeleteWithUndo } from '@/hooks/useDeleteWithUndo';
import { useMoneyFormat } from '@/hooks/gear/useGearActions';
import { useCollection } from '@/hooks/useRecords';
import { t } from '@/i18n';
import type { GearItem } from '@/types/gear';

import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { SectionLabel } from '../ui/SectionLabel';
import { SwipeableRow } from '../ui/SwipeableRow';

const MAINTENANCE_ICONS = {
  clean: 'sparkles-outline',
  repair: 'construct-outline',
  firmware: 'hardware-chip-outline',
  other: 'clipboard-outline',
} as const;

export function MaintenanceLog({ item }: { item: GearItem }) {
  const formatAmount = useMoneyFormat();
  const deleteWithUndo = useDeleteWithUndo();
  const events = useCollection('maintenance')
    .items.filter(({ gearId }) => gearId === item.id)
    .sort((left, right) => right.date.localeCompare(left.date));
  const totalCost = sumAmounts(events.map(({ cost = 0 }) => cost));

  function openEditor(id?: string) {
    router.navigate({ pathname: '/gear/maintenance', params: { gearId: item.id, id } });
  }

  return (
    <>
      <SectionLabel>
        {totalCost > 0
          ? t('gear.maintenance.titleWithTotal', { total: formatAmount(totalCost, item.currency) })
          : t('gear.maintenance.title')}
      </SectionLabel>
      <ListGroup>
        {events.map(({ id, type, date, note, cost }) => (
          <SwipeableRow
            key={id}
            recordId={id}
            onEdit={() => openEditor(id)}
            onDelete={() =>
              deleteWithUndo([{ collection: 'maintenance', id }], t('gear.maintenance.deleted'))
            }
          >
            {(accessibilityProps) => (
              <ListRow
                {...accessibilityProps}
                icon={MAINTENANCE_ICONS[type]}
                title={t(`gear.maintenance.type.${type}`)}
                subtitle={[formatDate(date), note].filter(Boolean).join(' · ')}
                value={cost === undefined ? undefined : formatAmount(cost, item.currency)}
                onPress={() => openEditor(id)}
              />
            )}
          </SwipeableRow>
        ))}
        <ListRow
          icon="add"
          aria-label={t('gear.maintenance.add')}
          title={t('gear.maintenance.add')}
          subtitle={events.length === 0 ? t('gear.maintenance.emptyHint') : undefined}
          trailing={null}
          onPress={() => openEditor()}
        />
      </ListGroup>
    </>
  );
}
