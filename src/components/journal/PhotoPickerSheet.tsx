import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { View } from 'react-native';

import { SCREEN_MARGIN } from '@/constants/layout';
import { toggleId } from '@/domain/journal/sessionLinks';
import type { CalendarDate } from '@/domain/time/calendarDate';
import { formatDate } from '@/domain/time/formatDate';
import { useCollection } from '@/hooks/useRecords';
import { useServices } from '@/hooks/useServices';
import { t } from '@/i18n';
import { getPhotoSorter } from '@/store/photos/galleryStore';
import { radius, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/ThemeContext';
import type { Photo } from '@/types/photo';

import { PhotoThumbnail } from '../photos/PhotoThumbnail';
import { BottomSheet } from '../ui/BottomSheet';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

const COLUMN_COUNT = 3;

interface PhotoChoiceProps {
  /** The photos of this date come first, after the selected ones. */
  date: CalendarDate;
  selectedIds: readonly string[];
  onChange(ids: string[]): void;
}

function describePhoto({ takenAt }: Photo): string {
  if (takenAt === null) return t('journal.photos.undated');
  return t('journal.photos.takenAt', { date: formatDate(takenAt.slice(0, 10)), time: takenAt.slice(11, 16) });
}

function PhotoChoiceGrid({ date, selectedIds, onChange }: PhotoChoiceProps) {
  const styles = useStyles();
  const sortPhotos = getPhotoSorter(useServices());
  const { items } = useCollection('photos');
  // The order is fixed when the sheet opens, so that a photo stays under the finger that selected it.
  const [initialIds] = useState(() => new Set(selectedIds));
  const photos = useMemo(() => {
    const sortedPhotos = sortPhotos(items);
    const otherPhotos = sortedPhotos.filter(({ id }) => !initialIds.has(id));
    return [
      ...sortedPhotos.filter(({ id }) => initialIds.has(id)),
      ...otherPhotos.filter(({ takenAt }) => takenAt?.startsWith(date)),
      ...otherPhotos.filter(({ takenAt }) => !takenAt?.startsWith(date)),
    ];
  }, [date, initialIds, items, sortPhotos]);

  function renderItem({ item }: { item: Photo }) {
    const isSelected = selectedIds.includes(item.id);
    return (
      <Touchable
        role="checkbox"
        aria-label={describePhoto(item)}
        aria-checked={isSelected}
        onPress={() => onChange(toggleId(selectedIds, item.id))}
        style={styles.cell}
      >
        <PhotoThumbnail photo={item} style={styles.tile}>
          <View style={[styles.check, isSelected && styles.selectedCheck]}>
            {isSelected && <Icon name="checkmark" size={18} color="onAccent" />}
          </View>
        </PhotoThumbnail>
      </Touchable>
    );
  }

  return (
    <FlashList
      data={photos}
      numColumns={COLUMN_COUNT}
      keyExtractor={({ id }) => id}
      renderItem={renderItem}
      contentContainerStyle={styles.grid}
    />
  );
}

/** Offers every stored photo. */
export function PhotoPickerSheet({
  isOpen,
  onClose,
  ...choiceProps
}: PhotoChoiceProps & { isOpen: boolean; onClose(): void }) {
  return (
    <BottomSheet
      isFullHeight
      isOpen={isOpen}
      title={t('journal.photos.choose')}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      <PhotoChoiceGrid {...choiceProps} />
    </BottomSheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { paddingHorizontal: SCREEN_MARGIN - spacing.xxs },
  cell: { padding: spacing.xxs },
  tile: { aspectRatio: 1, borderRadius: radius.sm },
  check: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.onImageOverlay,
    backgroundColor: colors.imageOverlay,
  },
  selectedCheck: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
