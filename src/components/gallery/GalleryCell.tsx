import { memo } from 'react';
import { View } from 'react-native';

import { formatExposureSummary } from '@/domain/exposure/formatExposure';
import { formatTakenDate } from '@/domain/photos/formatPhoto';
import { t } from '@/i18n';
import { radius, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/ThemeContext';
import type { Photo } from '@/types/photo';

import { PhotoThumbnail } from '../photos/PhotoThumbnail';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { ExposurePlaceholder } from './ExposurePlaceholder';
import { RatingBadge } from './RatingBadge';

/** Half the gap between two cells. */
export const CELL_PADDING = 2;

interface GalleryCellProps {
  photo: Photo;
  /** Undefined outside selection mode. */
  isSelected: boolean | undefined;
  onPress(photoId: string): void;
  onLongPress(photoId: string): void;
}

function describePhoto(photo: Photo): string {
  const parts = [
    photo.takenAt && formatTakenDate(photo.takenAt),
    photo.ev100 !== null && formatExposureSummary(photo),
    photo.rating ? t('common.rating.stars', { count: photo.rating }) : t('common.rating.unrated'),
  ];
  return t('gallery.cellLabel', { description: parts.filter(Boolean).join(', ') });
}

export const GalleryCell = memo(function GalleryCell({
  photo,
  isSelected,
  onPress,
  onLongPress,
}: GalleryCellProps) {
  const styles = useStyles();
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      aria-label={describePhoto(photo)}
      onPress={() => onPress(photo.id)}
      onLongPress={() => onLongPress(photo.id)}
      style={styles.cell}
    >
      <PhotoThumbnail
        photo={photo}
        placeholder={photo.ev100 !== null && <ExposurePlaceholder photo={photo} />}
        style={styles.thumbnail}
      >
        {isSelected && <View style={styles.selectionOutline} />}
        <RatingBadge rating={photo.rating} />
        {isSelected !== undefined && (
          <View style={[styles.checkbox, isSelected && styles.checked]}>
            {isSelected && <Icon name="checkmark" size={16} color="onAccent" />}
          </View>
        )}
      </PhotoThumbnail>
    </Touchable>
  );
});

const useStyles = createThemedStyles((colors) => ({
  cell: { padding: CELL_PADDING },
  thumbnail: { aspectRatio: 1, borderRadius: radius.sm },
  selectionOutline: {
    position: 'absolute',
    inset: 0,
    borderWidth: 3,
    borderRadius: radius.sm,
    borderColor: colors.accent,
  },
  checkbox: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radius.pill,
    borderColor: colors.onImageOverlay,
    backgroundColor: colors.scrim,
  },
  checked: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
