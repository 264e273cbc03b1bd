import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';

import { SCREEN_MARGIN } from '@/constants/layout';
import { t } from '@/i18n';
import { radius, spacing } from '@/theme/metrics';
import type { Photo } from '@/types/photo';

import { RatingBadge } from '../gallery/RatingBadge';
import { PhotoThumbnail } from '../photos/PhotoThumbnail';
import { Touchable } from '../ui/Touchable';

const TILE_SIZE = 96;

/** One horizontally scrolling line of thumbnails that extends past the screen margins. */
export function PhotoStrip({
  photos,
  onPressPhoto,
}: {
  photos: readonly Photo[];
  onPressPhoto(id: string): void;
}) {
  if (photos.length === 0) return null;
  return (
    <View style={styles.strip}>
      <FlashList
        horizontal
        data={photos}
        keyExtractor={({ id }) => id}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        renderItem={({ item, index }) => (
          <Touchable
            aria-label={t('journal.photos.numbered', { number: index + 1 })}
            onPress={() => onPressPhoto(item.id)}
            style={styles.cell}
          >
            <PhotoThumbnail photo={item} style={styles.tile}>
              <RatingBadge rating={item.rating} />
            </PhotoThumbnail>
          </Touchable>
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { height: TILE_SIZE, marginHorizontal: -SCREEN_MARGIN },
  content: { paddingLeft: SCREEN_MARGIN, paddingRight: SCREEN_MARGIN - spacing.sm },
  cell: { paddingRight: spacing.sm },
  tile: { width: TILE_SIZE, height: TILE_SIZE, borderRadius: radius.md },
});
