import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { describeSettings, formatSettingsText } from '@/domain/sheets/describeSettings';
import { formatDate } from '@/domain/time/formatDate';
import { getLocalDate } from '@/domain/time/timeZone';
import { goBack } from '@/hooks/navigation';
import { useOpenAssistant } from '@/hooks/assistant/useOpenAssistant';
import { useCollection, useRecord } from '@/hooks/useRecords';
import { useServices } from '@/hooks/useServices';
import {
  openAttachToSession,
  openSheetEditor,
  useDeleteSheet,
  useShareText,
} from '@/hooks/sheets/useSheetActions';
import { t } from '@/i18n';
import { spacing } from '@/theme/metrics';
import type { SettingsSheet } from '@/types/sheet';

import { SUBJECT_ICONS } from '../assistant/subjectIcons';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { Card } from '../ui/Card';
import { ExposureFigures } from '../ui/ExposureFigures';
import { IconButton } from '../ui/IconButton';
import { InfoRow } from '../ui/InfoRow';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { StackScreen } from '../ui/Screen';
import { SectionLabel } from '../ui/SectionLabel';
import { AttachButton } from './AttachButton';
import { RequestSummary } from './RequestSummary';

const SECONDARY_SETTINGS = ['metering', 'afMode', 'whiteBalanceK', 'expComp'] as const;

function SheetSessions({ sheetId }: { sheetId: string }) {
  const sessions = useCollection('sessions').items.filter(({ sheetIds }) => sheetIds.includes(sheetId));
  if (sessions.length === 0) return null;
  return (
    <>
      <SectionLabel>{t('sheets.sessions')}</SectionLabel>
      <ListGroup>
        {sessions.map(({ id, title, genre, place }) => (
          <ListRow
            key={id}
            icon={SUBJECT_ICONS[genre]}
            title={title}
            subtitle={place.label}
            onPress={() => router.navigate({ pathname: '/sessions/[id]', params: { id } })}
          />
        ))}
      </ListGroup>
    </>
  );
}

export function SheetScreen({ sheet }: { sheet: SettingsSheet }) {
  const { clock } = useServices();
  const request = useRecord('requests', sheet.requestId);
  const photo = useRecord('photos', sheet.sourcePhotoId);
  const openAssistant = useOpenAssistant();
  const deleteSheet = useDeleteSheet();
  const shareText = useShareText();
  const texts = describeSettings(sheet);
  const date = formatDate(getLocalDate(sheet.createdAt, clock.getTimeZone()));
  const otherSource = sheet.sourcePhotoId ? 'photo' : 'user';

  async function deleteAndLeave() {
    if (await deleteSheet(sheet)) goBack();
  }

  return (
    <StackScreen
      title=""
      actions={
        <>
          <IconButton
            icon="share-outline"
            label={t('common.share')}
            onPress={() =>
              shareText(formatSettingsText([sheet.name], { ...sheet, ndStops: request?.ndStops }))
            }
          />
          <IconButton
            icon="create-outline"
            label={t('common.edit')}
            onPress={() => openSheetEditor(sheet.id)}
          />
        </>
      }
      footer={
        request ? (
          <ButtonRow>
            <AttachButton onPress={() => openAttachToSession(sheet.id)} />
            <Button label={t('sheets.reopen')} onPress={() => openAssistant(request, 'result')} />
          </ButtonRow>
        ) : (
          <Button label={t('sheets.attach')} onPress={() => openAttachToSession(sheet.id)} />
        )
      }
    >
      <AppText variant="title" role="heading">
        {sheet.name}
      </AppText>
      <AppText variant="callout" color="textSecondary" style={styles.source}>
        {t(`sheets.source.${sheet.requestId ? 'assistant' : otherSource}`, { date })}
      </AppText>
      <Card>
        <ExposureFigures settings={sheet} />
      </Card>
      <ListGroup>
        {SECONDARY_SETTINGS.map((name) => (
          <InfoRow key={name} label={t(`exposure.setting.${name}`)} value={texts[name]} />
        ))}
      </ListGroup>
      {photo && (
        <ListGroup>
          <ListRow
            icon="image-outline"
            title={t('sheets.sourcePhoto')}
            onPress={() => router.navigate({ pathname: '/photos/[id]', params: { id: photo.id } })}
          />
        </ListGroup>
      )}
      {request && <RequestSummary request={request} />}
      <SheetSessions sheetId={sheet.id} />
      <Button
        label={t('sheets.delete')}
        icon="trash-outline"
        variant="plainDanger"
        onPress={deleteAndLeave}
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({ source: { marginTop: -spacing.sm } });
