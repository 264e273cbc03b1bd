import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { spacing } from '@/theme/metrics';

import type { NightSkySummary } from './describeNightSky';

interface NightSkyCardProps {
  label: string;
  summary: NightSkySummary;
  children?: ReactNode;
}

export function NightSkyCard({ label, summary, children }: NightSkyCardProps) {
  return (
    <Card label={label} style={styles.card}>
      <View style={styles.titleRow}>
        <AppText variant="heading" style={styles.title}>
          {summary.title}
        </AppText>
        {summary.badge !== undefined && <Badge label={summary.badge} />}
      </View>
      <AppText variant="callout" color="textSecondary">
        {summary.detail}
      </AppText>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  title: { flexShrink: 1 },
});
