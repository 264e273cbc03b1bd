import { router } from 'expo-router';
import { memo } from 'react';

import { getGearValue } from '@/domain/gear/gearValue';
import { openGearEditor, useDeleteGear, useMoneyFormat } from '@/hooks/gear/useGearActions';
import type { GearItem } from '@/types/gear';

import { describeSpecification } from '../catalog/describeSpecification';
import { AppText } from '../ui/AppText';
import { ListGroupItem } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { SwipeableRow } from '../ui/SwipeableRow';
import { GearThumbnail } from './GearThumbnail';

interface GearRowProps {
  item: GearItem;
  isFirst: boolean;
  isLast: boolean;
}

export const GearRow = memo(function GearRow({ item, isFirst, isLast }: GearRowProps) {
  const formatAmount = useMoneyFormat();
  const deleteGear = useDeleteGear();
  const { id, brand, model, mount, currency } = item;
  const value = getGearValue(item);
  const specification = describeSpecification(item);
  // "Nikon Z" already names the brand.
  const subtitle = [mount?.startsWith(brand) ? '' : brand, specification].filter(Boolean).join(' · ');
  return (
    <ListGroupItem isFirst={isFirst} isLast={isLast}>
      <SwipeableRow recordId={id} onEdit={() => openGearEditor(id)} onDelete={() => deleteGear(item)}>
        {(accessibilityProps) => (
          <ListRow
            {...accessibilityProps}
            leading={<GearThumbnail item={item} />}
            title={model}
            subtitle={subtitle}
            trailing={
              value === undefined ? null : (
                <AppText variant="calloutStrong">{formatAmount(value, currency)}</AppText>
              )
            }
            onPress={() => router.navigate({ pathname: '/gear/[id]', params: { id } })}
          />
        )}
      </SwipeableRow>
    </ListGroupItem>
  );
});
