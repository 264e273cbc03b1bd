import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';

import { resolveIds } from '@/domain/journal/sessionLinks';
import { getSessionDate } from '@/domain/journal/sessionTime';
import { getWeekday } from '@/domain/time/calendarDate';
import { formatDate, formatWeekday } from '@/domain/time/formatDate';
import { formatDegrees } from '@/domain/units/formatUnits';
import { openSession } from '@/hooks/journal/sessionRoutes';
import { usePreference } from '@/hooks/usePreferences';
import { useRecordState } from '@/hooks/useRecords';
import { t } from '@/i18n';
import { radius, spacing } from '@/theme/metrics';
import type { Session } from '@/types/session';

import { AppText } from '../ui/AppText';
import { ListRow } from '../ui/ListRow';
import { StarRating } from '../ui/StarRating';
import { Touchable } from '../ui/Touchable';
import { SessionCover } from './SessionCover';

function formatDayOfMonth(session: Session): string {
  const date = getSessionDate(session);
  return `${formatWeekday(getWeekday(date))} ${formatDate(date, 'day')}`;
}

function joinDetails(details: (string | false)[]): string {
  return details.filter(Boolean).join(' · ');
}

interface SessionRowProps extends AccessibilityProps {
  session: Session;
  /** Shows only the day, for a row below the heading of its month. */
  isGroupedByMonth?: boolean;
  /** Replaces the chevron; null shows nothing. */
  trailing?: ReactNode;
  /** Defaults to opening the session. */
  onPress?(): void;
}

export function SessionRow({ session, isGroupedByMonth, ...rowProps }: SessionRowProps) {
  const dateText = isGroupedByMonth ? formatDayOfMonth(session) : formatDate(getSessionDate(session));
  return (
    <ListRow
      leading={<SessionCover session={session} style={styles.thumbnail} />}
      title={session.title}
      subtitle={joinDetails([dateText, session.place.label, t(`exposure.subject.${session.genre}`)])}
      onPress={() => openSession(session.id)}
      {...rowProps}
    >
      {session.rating !== undefined && <StarRating rating={session.rating} />}
    </ListRow>
  );
}

/** The first session of the list, with a large cover. */
export function FeaturedSessionRow({
  session,
  ...accessibilityProps
}: AccessibilityProps & { session: Session }) {
  const temperatureUnit = usePreference('temperatureUnit');
  const photoCount = useRecordState(
    'photos',
    ({ photos }) => resolveIds(session.photoIds, photos.byId).length,
  );
  const tempC = session.weather?.tempC ?? null;
  return (
    <Touchable onPress={() => openSession(session.id)} {...accessibilityProps}>
      <SessionCover session={session} isLarge style={styles.cover} />
      <View style={styles.caption}>
        <View style={styles.titleRow}>
          <AppText variant="subheading" numberOfLines={2} style={styles.title}>
            {session.title}
          </AppText>
          {session.rating !== undefined && <StarRating rating={session.rating} />}
        </View>
        <AppText variant="secondary" numberOfLines={3}>
          {joinDetails([
            formatDayOfMonth(session),
            session.place.label,
            tempC !== null && formatDegrees(tempC, temperatureUnit),
            photoCount > 0
              ? t('journal.photoCount', { count: photoCount })
              : t(`exposure.subject.${session.genre}`),
          ])}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 64, height: 64, borderRadius: radius.md },
  cover: { width: '100%', aspectRatio: 2.5 },
  caption: { gap: spacing.xxs, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
