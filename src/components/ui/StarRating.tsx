import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE } from '@/constants/layout';
import { useServices } from '@/hooks/useServices';
import { t } from '@/i18n';

import { Icon } from './Icon';
import { Touchable } from './Touchable';

const STAR_COUNTS = [1, 2, 3, 4, 5];

export function StarRating({ rating = 0, size = 14 }: { rating: number | undefined; size?: number }) {
  const label = rating > 0 ? t('common.rating.stars', { count: rating }) : t('common.rating.unrated');
  return (
    <View accessible role="img" aria-label={label} style={styles.row}>
      {STAR_COUNTS.map((count) => (
        <Icon key={count} name="star" size={size} color={count <= rating ? 'accent' : 'border'} />
      ))}
    </View>
  );
}

interface StarRatingInputProps {
  label: string;
  rating: number | undefined;
  /** Pressing the current rating clears it. */
  onChange(rating: number | undefined): void;
}

export function StarRatingInput({ label, rating = 0, onChange }: StarRatingInputProps) {
  const { haptics } = useServices();
  return (
    <View role="radiogroup" aria-label={label} style={styles.row}>
      {STAR_COUNTS.map((count) => (
        <Touchable
          key={count}
          role="radio"
          aria-label={t('common.rating.stars', { count })}
          aria-checked={count === rating}
          onPress={() => {
            haptics.playTick();
            onChange(count === rating ? undefined : count);
          }}
          style={styles.star}
        >
          <Icon
            name={count <= rating ? 'star' : 'star-outline'}
            size={28}
            color={count <= rating ? 'accent' : 'textSecondary'}
          />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 1 },
  star: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
});
