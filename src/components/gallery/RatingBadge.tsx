import { View } from 'react-native';

import { radius, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/ThemeContext';

import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

/** The rating in the bottom corner of a thumbnail. */
export function RatingBadge({ rating }: { rating: number | undefined }) {
  const styles = useStyles();
  if (rating === undefined) return null;
  return (
    <View style={styles.badge}>
      <Icon name="star" size={11} color="accent" />
      <AppText variant="secondaryStrong" color="onImageOverlay" maxFontSizeMultiplier={1.2}>
        {rating}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: {
    position: 'absolute',
    left: 6,
    bottom: 6,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    paddingHorizontal: 7,
    paddingVertical: spacing.xxs,
    borderRadius: radius.pill,
    backgroundColor: colors.imageOverlay,
  },
}));
