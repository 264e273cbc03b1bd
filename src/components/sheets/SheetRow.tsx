import type { ReactNode } from 'react';
import type { AccessibilityProps } from 'react-native';

import { formatExposureSummary } from '@/domain/exposure/formatExposure';
import { useRecord } from '@/hooks/useRecords';
import { openSheet } from '@/hooks/sheets/useSheetActions';
import type { SettingsSheet } from '@/types/sheet';

import { SUBJECT_ICONS } from '../assistant/subjectIcons';
import { ListRow } from '../ui/ListRow';

interface SheetRowProps extends AccessibilityProps {
  sheet: SettingsSheet;
  /** Replaces the chevron. */
  trailing?: ReactNode;
  /** Shown below the exposure. */
  children?: ReactNode;
  /** Defaults to opening the sheet. */
  onPress?(): void;
}

export function SheetRow({ sheet, ...rowProps }: SheetRowProps) {
  const request = useRecord('requests', sheet.requestId);
  const sourceIcon = sheet.sourcePhotoId ? 'camera-outline' : 'document-text-outline';
  return (
    <ListRow
      icon={request ? SUBJECT_ICONS[request.subject] : sourceIcon}
      title={sheet.name}
      subtitle={formatExposureSummary(sheet)}
      onPress={() => openSheet(sheet.id)}
      {...rowProps}
    />
  );
}
