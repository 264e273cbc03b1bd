import { router } from 'expo-router';

import { formatGearName } from '@/domain/gear/gearNames';
import { getSessionDate } from '@/domain/journal/sessionTime';
import { useLinkSelection } from '@/hooks/journal/useLinkSelection';
import { useCollection } from '@/hooks/useRecords';
import { useLinkedRecords } from '@/hooks/journal/useSessions';
import { t } from '@/i18n';
import type { Session } from '@/types/session';

import { GEAR_KIND_ICONS } from '../gear/gearKindIcons';
import { openPhoto } from '../photos/photoRoutes';
import { SheetRow } from '../sheets/SheetRow';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { SectionLabel } from '../ui/SectionLabel';
import { PhotoPickerSheet } from './PhotoPickerSheet';
import { PhotoStrip } from './PhotoStrip';
import { SettingsSheetPicker } from './SettingsSheetPicker';

export function SessionPhotos({ session }: { session: Session }) {
  const sessionId = session.id;
  const photos = useLinkedRecords('photos', session.photoIds);
  const hasStoredPhotos = useCollection('photos').items.length > 0;
  const { openPicker, pickerProps } = useLinkSelection(session, 'photoIds');
  return (
    <>
      <SectionLabel>
        {photos.length > 0 ? t('journal.photoCount', { count: photos.length }) : t('journal.photos.label')}
      </SectionLabel>
      <PhotoStrip photos={photos} onPressPhoto={(id) => openPhoto(id, { sessionId })} />
      <ButtonRow>
        <Button
          size="small"
          variant="tinted"
          icon="add"
          label={t('journal.photos.import')}
          onPress={() => router.navigate({ pathname: '/import', params: { sessionId } })}
        />
        {hasStoredPhotos && (
          <Button
            size="small"
            variant="secondary"
            icon="images-outline"
            label={t('journal.photos.choose')}
            onPress={openPicker}
          />
        )}
      </ButtonRow>
      <PhotoPickerSheet date={getSessionDate(session)} {...pickerProps} />
    </>
  );
}

/** Renders nothing while the user has no sheets at all. */
export function SessionSheets({ session }: { session: Session }) {
  const sheets = useLinkedRecords('sheets', session.sheetIds);
  const hasStoredSheets = useCollection('sheets').items.length > 0;
  const { openPicker, pickerProps } = useLinkSelection(session, 'sheetIds');
  if (!hasStoredSheets) return null;
  return (
    <>
      <SectionLabel>{t('journal.sheets.label')}</SectionLabel>
      <ListGroup>
        {sheets.map((sheet) => (
          <SheetRow key={sheet.id} sheet={sheet} />
        ))}
        <ListRow icon="add" title={t('journal.sheets.choose')} trailing={null} onPress={openPicker} />
      </ListGroup>
      <SettingsSheetPicker {...pickerProps} />
    </>
  );
}

export function SessionGear({ session }: { session: Session }) {
  const gear = useLinkedRecords('gear', session.gearIds);
  if (gear.length === 0) return null;
  return (
    <>
      <SectionLabel>{t('journal.gear.label')}</SectionLabel>
      <ListGroup>
        {gear.map((item) => (
          <ListRow
            key={item.id}
            icon={GEAR_KIND_ICONS[item.kind]}
            title={formatGearName(item)}
            onPress={() => router.push({ pathname: '/gear/[id]', params: { id: item.id } })}
          />
        ))}
      </ListGroup>
    </>
  );
}
