import { StyleSheet, View } from 'react-native';

import { isSunUp } from '@/domain/journal/sessionLight';
import { getCoordinates } from '@/domain/journal/sessionLinks';
import { getSessionDate, getSessionTimeZone } from '@/domain/journal/sessionTime';
import { formatDate } from '@/domain/time/formatDate';
import { formatTime, formatTimeZone } from '@/domain/time/formatTime';
import { isSameTimeZone } from '@/domain/time/utcOffset';
import { goBack } from '@/hooks/navigation';
import { openSessionEditor } from '@/hooks/journal/sessionRoutes';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useServices } from '@/hooks/useServices';
import { useDeleteSession } from '@/hooks/journal/useSessions';
import { useTimeFormat } from '@/hooks/useTimeFormat';
import { t } from '@/i18n';
import { updateRecord } from '@/store/records/editRecords';
import { radius, spacing } from '@/theme/metrics';
import type { Session } from '@/types/session';

import { SUBJECT_ICONS } from '../assistant/subjectIcons';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { StackScreen } from '../ui/Screen';
import { SectionLabel } from '../ui/SectionLabel';
import { RatingCard } from './RatingCard';
import { SessionCover } from './SessionCover';
import { SessionLightCard } from './SessionLightCard';
import { SessionGear, SessionPhotos, SessionSheets } from './SessionLinkSections';
import { WeatherSummary } from './WeatherSummary';

function SessionHeader({ session }: { session: Session }) {
  const { clock } = useServices();
  const { title, startAt, place, genre } = session;
  const timeZone = getSessionTimeZone(session);
  const timeText = formatTime(startAt, useTimeFormat(timeZone));
  return (
    <>
      <View>
        <SessionCover session={session} isLarge style={styles.cover} />
        <View style={styles.badges}>
          <Badge variant="overlay" icon={SUBJECT_ICONS[genre]} label={t(`exposure.subject.${genre}`)} />
        </View>
      </View>
      <View style={styles.texts}>
        <AppText variant="heading" role="heading">
          {title}
        </AppText>
        {place.label !== '' && <AppText variant="bodyStrong">{place.label}</AppText>}
        <AppText color="textSecondary">{`${formatDate(getSessionDate(session), 'weekdayDayMonthYear')} · ${timeText}`}</AppText>
        {!isSameTimeZone(timeZone, clock.getTimeZone()) && (
          <AppText variant="secondary">
            {t('journal.localTime', { timeZone: formatTimeZone(startAt, timeZone) })}
          </AppText>
        )}
      </View>
    </>
  );
}

export function SessionScreen({ session }: { session: Session }) {
  const services = useServices();
  const deleteSession = useDeleteSession();
  const { id, notes, weather } = session;
  const [saveRating] = useAsyncAction((rating: number | undefined) =>
    updateRecord(services, 'sessions', id, { rating }),
  );
  const [deleteAndLeave] = useAsyncAction(async () => {
    if (await deleteSession(id)) goBack();
  });
  return (
    <StackScreen
      title={t('journal.detail.title')}
      actions={
        <IconButton
          icon="create-outline"
          label={t('journal.detail.edit')}
          onPress={() => openSessionEditor({ id })}
        />
      }
    >
      <SessionHeader session={session} />
      <RatingCard rating={session.rating} onChange={saveRating} />
      {notes !== '' && (
        <Card label={t('journal.editor.notes')}>
          <AppText selectable>{notes}</AppText>
        </Card>
      )}
      <SessionPhotos session={session} />
      <SectionLabel>{t('journal.detail.conditions')}</SectionLabel>
      <SessionLightCard session={session} />
      {weather && (
        <Card label={t('journal.weather.label')}>
          <WeatherSummary
            weather={weather}
            isSunUp={isSunUp(getCoordinates(session.place), session.startAt)}
          />
        </Card>
      )}
      <SessionSheets session={session} />
      <SessionGear session={session} />
      <Button
        variant="plainDanger"
        icon="trash-outline"
        label={t('journal.detail.delete')}
        onPress={deleteAndLeave}
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  cover: { width: '100%', aspectRatio: 1.9, borderRadius: radius.card },
  badges: { position: 'absolute', left: spacing.md, bottom: spacing.md },
  texts: { gap: spacing.xxs, marginHorizontal: spacing.xs },
});
