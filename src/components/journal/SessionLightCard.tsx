import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { computeSessionLight } from '@/domain/journal/sessionLight';
import { getCoordinates } from '@/domain/journal/sessionLinks';
import { openSessionEditor } from '@/hooks/journal/sessionRoutes';
import { t, translateMessage } from '@/i18n';
import { radius, spacing } from '@/theme/metrics';
import type { Session } from '@/types/session';

import { MoonPhase } from '../home/MoonPhase';
import { AppText } from '../ui/AppText';
import { Banner } from '../ui/Banner';
import { Card } from '../ui/Card';
import { SessionSky } from './SessionSky';

const DRAWING_SIZE = 48;

function LightRow({ drawing, title, detail }: { drawing: ReactNode; title: string; detail: string }) {
  return (
    <View accessible style={styles.row}>
      {drawing}
      <View style={styles.texts}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="secondary">{detail}</AppText>
      </View>
    </View>
  );
}

/** The sun and the Moon at the start of `session`. */
export function SessionLightCard({ session }: { session: Session }) {
  const coordinates = getCoordinates(session.place);
  if (!coordinates) {
    return (
      <Banner
        icon="sunny-outline"
        message={t('journal.light.noPosition')}
        action={{
          variant: 'plain',
          label: t('journal.light.addPosition'),
          onPress: () => openSessionEditor({ id: session.id }),
        }}
      />
    );
  }

  const { solarPhase, sunPosition, moon, moonPosition } = computeSessionLight(coordinates, session.startAt);
  const illumination = t('home.moon.illumination', { percent: Math.round(moon.illumination * 100) });
  return (
    <Card label={t('journal.light.label')} style={styles.card}>
      <LightRow
        drawing={<SessionSky session={session} style={styles.sky} />}
        title={t(`exposure.solarPhase.${solarPhase}`)}
        detail={t('journal.light.sun', { position: translateMessage(sunPosition) })}
      />
      <LightRow
        drawing={<MoonPhase phaseDeg={moon.phaseDeg} lat={coordinates.lat} size={DRAWING_SIZE} hasBackdrop />}
        title={`${t(`home.moon.phase.${moon.phaseName}`)} · ${illumination}`}
        detail={t('journal.light.moon', { position: translateMessage(moonPosition) })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: spacing.xxs },
  sky: { width: DRAWING_SIZE, height: DRAWING_SIZE, borderRadius: radius.pill },
});
