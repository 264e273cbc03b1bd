import { useMemo } from 'react';

import { formatExposureSummary } from '@/domain/exposure/formatExposure';
import { toggleId } from '@/domain/journal/sessionLinks';
import { useCollection } from '@/hooks/useRecords';
import { t } from '@/i18n';

import { OptionSheet } from '../ui/OptionSheet';

interface SettingsSheetPickerProps {
  isOpen: boolean;
  selectedIds: readonly string[];
  onChange(ids: string[]): void;
  onClose(): void;
}

/** Offers every settings sheet, newest first. */
export function SettingsSheetPicker({ selectedIds, onChange, ...sheetProps }: SettingsSheetPickerProps) {
  const { items } = useCollection('sheets');
  const options = useMemo(
    () =>
      [...items]
        .sort((left, right) => right.createdAt - left.createdAt)
        .map((sheet) => ({ value: sheet.id, label: sheet.name, description: formatExposureSummary(sheet) })),
    [items],
  );
  return (
    <OptionSheet
      {...sheetProps}
      title={t('journal.sheets.choose')}
      options={options}
      checkedValues={selectedIds}
      onPressOption={(id) => onChange(toggleId(selectedIds, id))}
    />
  );
}
