import { memo } from 'react';

import { hasSerialNumber } from '@/domain/backup/insurance/renderReportItem';
import { formatMoney } from '@/domain/gear/formatMoney';
import { formatGearName } from '@/domain/gear/gearNames';
import { getGearValue } from '@/domain/gear/gearValue';
import { useServices } from '@/hooks/useServices';
import { t } from '@/i18n';
import type { GearItem } from '@/types/gear';

import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';

interface InsuranceItemRowProps {
  item: GearItem;
  isSelected: boolean;
  onToggle(id: string): void;
}

export const InsuranceItemRow = memo(function InsuranceItemRow({
  item,
  isSelected,
  onToggle,
}: InsuranceItemRowProps) {
  const { languageTag } = useServices().locale;
  const value = getGearValue(item);
  return (
    <ListRow
      role="checkbox"
      aria-checked={isSelected}
      leading={
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          size={26}
          color={isSelected ? 'accentText' : 'textSecondary'}
        />
      }
      title={formatGearName(item)}
      value={value === undefined ? undefined : formatMoney(value, item.currency, languageTag)}
      trailing={null}
      onPress={() => onToggle(item.id)}
    >
      {hasSerialNumber(item) ? (
        <AppText variant="secondary" numberOfLines={1}>
          {t('dataTransfer.insurance.serial')} {item.serial}
        </AppText>
      ) : (
        <AppText variant="secondaryStrong" color="accentText">
          {t('dataTransfer.insurance.noSerial')}
        </AppText>
      )}
    </ListRow>
  );
});
