import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import { useCollection } from '@/hooks/useRecords';
import type { SessionForm } from '@/hooks/journal/useSessionForm';
import { useLinkedRecords } from '@/hooks/journal/useSessions';
import { t } from '@/i18n';

import { PickerField } from '../../ui/PickerField';
import { PhotoPickerSheet } from '../PhotoPickerSheet';
import { PhotoStrip } from '../PhotoStrip';
import { SettingsSheetPicker } from '../SettingsSheetPicker';

/** Renders nothing while the user has no stored photos. New ones are imported from the saved session. */
export function PhotosField({ form: { control, setValue } }: { form: SessionForm }) {
  const [photoIds, date] = useWatch({ control, name: ['photoIds', 'date'] });
  const photos = useLinkedRecords('photos', photoIds);
  const [isOpen, setIsOpen] = useState(false);
  if (useCollection('photos').items.length === 0) return null;
  return (
    <>
      <PickerField
        label={t('journal.photos.label')}
        icon="images-outline"
        placeholder={t('journal.photos.choose')}
        valueText={photos.length > 0 ? t('journal.photoCount', { count: photos.length }) : undefined}
        onPress={() => setIsOpen(true)}
      />
      <PhotoStrip photos={photos} onPressPhoto={() => setIsOpen(true)} />
      <PhotoPickerSheet
        isOpen={isOpen}
        date={date}
        selectedIds={photoIds}
        onChange={(ids) => setValue('photoIds', ids)}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

/** Renders nothing while the user has no sheets. */
export function SheetsField({ form: { control, setValue } }: { form: SessionForm }) {
  const sheetIds = useWatch({ control, name: 'sheetIds' });
  const sheets = useLinkedRecords('sheets', sheetIds);
  const [isOpen, setIsOpen] = useState(false);
  if (useCollection('sheets').items.length === 0) return null;
  return (
    <>
      <PickerField
        label={t('journal.sheets.label')}
        icon="document-text-outline"
        placeholder={t('journal.sheets.choose')}
        valueText={sheets.map(({ name }) => name).join(', ') || undefined}
        onPress={() => setIsOpen(true)}
      />
      <SettingsSheetPicker
        isOpen={isOpen}
        selectedIds={sheetIds}
        onChange={(ids) => setValue('sheetIds', ids)}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
