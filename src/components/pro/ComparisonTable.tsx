import { StyleSheet, View } from 'react-native';

import { FREE_LIMITS } from '@/domain/records/freeLimits';
import { t } from '@/i18n';
import { spacing } from '@/theme/metrics';
import { MAX_FONT_SCALE } from '@/theme/typography';

import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { ListGroup } from '../ui/ListGroup';

const PRO_ONLY_FEATURES = ['scene', 'reminders', 'gallery', 'sync', 'updates'] as const;

/** Without `free` and `pro`, the row is a feature that only Pro includes. */
function ComparisonRow({ feature, free, pro }: { feature: string; free?: string; pro?: string }) {
  const label = t('pro.table.rowLabel', {
    feature,
    free: free ?? t('pro.table.excluded'),
    pro: pro ?? t('pro.table.included'),
  });
  return (
    <View accessible aria-label={label} style={styles.row}>
      <AppText variant="callout" style={styles.feature}>
        {feature}
      </AppText>
      <AppText
        variant="secondary"
        align="center"
        maxFontSizeMultiplier={MAX_FONT_SCALE.heading}
        style={styles.cell}
      >
        {free ?? '–'}
      </AppText>
      <View style={styles.cell}>
        {pro ? (
          <AppText variant="secondaryStrong" color="text" maxFontSizeMultiplier={MAX_FONT_SCALE.heading}>
            {pro}
          </AppText>
        ) : (
          <Icon name="checkmark-circle" color="accentText" />
        )}
      </View>
    </View>
  );
}

export function ComparisonTable() {
  const { body, lens, accessory, session, sheet } = FREE_LIMITS;
  const unlimited = t('pro.table.unlimited');
  return (
    <ListGroup>
      <View aria-hidden style={styles.row}>
        <View style={styles.feature} />
        <AppText variant="label" align="center" style={styles.cell}>
          {t('pro.table.free')}
        </AppText>
        <AppText variant="label" color="accentText" align="center" style={styles.cell}>
          {t('pro.table.pro')}
        </AppText>
      </View>
      <ComparisonRow
        feature={t('pro.table.gear')}
        free={`${body} · ${lens} · ${accessory}`}
        pro={unlimited}
      />
      <ComparisonRow feature={t('pro.table.journal')} free={`${session} · ${sheet}`} pro={unlimited} />
      <ComparisonRow
        feature={t('pro.table.assistant')}
        free={t('pro.table.basic')}
        pro={t('pro.table.expert')}
      />
      {PRO_ONLY_FEATURES.map((feature) => (
        <ComparisonRow key={feature} feature={t(`pro.table.${feature}`)} />
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    paddingVertical: 10,
  },
  feature: { flex: 1 },
  cell: { width: '28%', alignItems: 'center' },
});
