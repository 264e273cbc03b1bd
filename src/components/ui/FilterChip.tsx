import { t } from '@/i18n';

import { Chip } from './Chip';

interface FilterChipProps {
  name: string;
  /** Undefined while the filter is off. */
  valueLabel: string | undefined;
  onOpen(): void;
  onClear(): void;
}

/** Opens the choices while the filter is off, and clears it while it is on. */
export function FilterChip({ name, valueLabel, onOpen, onClear }: FilterChipProps) {
  if (valueLabel === undefined) return <Chip label={name} trailingIcon="chevron-down" onPress={onOpen} />;
  return (
    <Chip
      isSelected
      label={valueLabel}
      accessibilityLabel={t('common.clearField', { label: valueLabel })}
      trailingIcon="close"
      onPress={onClear}
    />
  );
}
