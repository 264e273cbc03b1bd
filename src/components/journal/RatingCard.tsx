import { StyleSheet } from 'react-native';

import { t } from '@/i18n';
import { spacing } from '@/theme/metrics';

import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { StarRatingInput } from '../ui/StarRating';

interface RatingCardProps {
  rating: number | undefined;
  onChange(rating: number | undefined): void;
}

export function RatingCard(props: RatingCardProps) {
  return (
    <Card style={styles.card}>
      <AppText variant="label" style={styles.label}>
        {t('journal.editor.rating')}
      </AppText>
      <StarRatingInput label={t('journal.editor.rating')} {...props} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 0,
    paddingVertical: spacing.sm,
    paddingRight: spacing.xs,
  },
  // Applies on a narrow phone, where the stars move below the label.
  label: { paddingVertical: spacing.xs },
});
