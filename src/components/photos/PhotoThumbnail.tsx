import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/ThemeContext';
import type { Photo } from '@/types/photo';

import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { MediaImage } from '../ui/MediaImage';

interface PhotoThumbnailProps {
  photo: Pick<Photo, 'uri' | 'thumbnailKey' | 'format'>;
  /** Sets the size and the corner radius. */
  style?: StyleProp<ViewStyle>;
  /** Replaces the default placeholder of a file that is not on this device. */
  placeholder?: ReactNode;
  /** Drawn over the image. */
  children?: ReactNode;
}

/** Never decodes the original. A file that the phone cannot draw shows its format instead. */
export function PhotoThumbnail({ photo, style, placeholder, children }: PhotoThumbnailProps) {
  const styles = useStyles();
  if (photo.thumbnailKey !== null || photo.uri === null) {
    return (
      <MediaImage mediaKey={photo.thumbnailKey} placeholder={placeholder} style={style}>
        {children}
      </MediaImage>
    );
  }
  return (
    <View style={[styles.placeholder, style]}>
      <Icon name="aperture-outline" size={24} color="textSecondary" />
      <AppText variant="label" numberOfLines={1} maxFontSizeMultiplier={1}>
        {photo.format}
      </AppText>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    overflow: 'hidden',
    backgroundColor: colors.fill,
  },
}));
