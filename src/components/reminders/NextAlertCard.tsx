import { StyleSheet, View } from 'react-native';

import type { ReminderRule } from '@/domain/reminders/reminderOccurrences';
import { useNextOccurrence } from '@/hooks/reminders/useNextOccurrence';
import { t } from '@/i18n';
import { spacing } from '@/theme/metrics';

import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { PhaseBadge } from './PhaseBadge';

function NextAlertTexts({ rule }: { rule: ReminderRule }) {
  const next = useNextOccurrence(rule);
  if (!next) return <AppText variant="callout">{t('reminders.next.never')}</AppText>;
  return (
    <>
      <AppText variant="heading">{next.triggerText}</AppText>
      <AppText variant="secondary">{`${t(`reminders.phase.${rule.phase}`)} ${next.windowText}`}</AppText>
      {next.zoneText && (
        <AppText variant="secondary">{t('reminders.next.zone', { zone: next.zoneText })}</AppText>
      )}
    </>
  );
}

/** Previews when `rule` would next trigger. `rule` is undefined while the form is incomplete. */
export function NextAlertCard({ label, rule }: { label: string; rule: ReminderRule | undefined }) {
  return (
    <Card style={styles.card}>
      <PhaseBadge phase={rule?.phase ?? 'golden'} isMuted={!rule} />
      <View accessible style={styles.texts}>
        <AppText variant="label">{label}</AppText>
        {rule ? (
          <NextAlertTexts rule={rule} />
        ) : (
          <AppText variant="callout">{t('reminders.next.incomplete')}</AppText>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  // The minimum height keeps the fields in place while the form is incomplete.
  card: { minHeight: 100, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: spacing.xxs },
});
