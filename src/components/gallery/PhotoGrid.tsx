import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { useCallback, useMemo } from 'react';

import { SCREEN_MARGIN } from '@/constants/layout';
import { createGalleryItems, type GalleryItem, UNDATED_MONTH } from '@/domain/photos/galleryItems';
import { formatMonthYear } from '@/domain/time/formatDate';
import { t } from '@/i18n';
import type { Photo } from '@/types/photo';

import { openPhoto } from '../photos/photoRoutes';
import { ListHeading } from '../ui/ListHeading';
import { useListProps } from '../ui/Screen';
import { CELL_PADDING, GalleryCell } from './GalleryCell';

const COLUMN_COUNT = 3;
/** New photos arrive at the top, where the user expects to see them. */
const NO_SCROLL_ANCHORING = { disabled: true };

interface PhotoGridProps {
  photos: readonly Photo[];
  /** Null outside selection mode. */
  selectedIds: ReadonlySet<string> | null;
  onToggle(photoId: string): void;
}

const getItemKey = (item: GalleryItem) => (typeof item === 'string' ? `month:${item}` : item.id);
const getItemType = (item: GalleryItem) => (typeof item === 'string' ? 'month' : 'photo');
const openGalleryPhoto = (photoId: string) => openPhoto(photoId, { list: 'gallery' });

function setItemSpan(layout: { span?: number }, item: GalleryItem): void {
  layout.span = typeof item === 'string' ? COLUMN_COUNT : 1;
}

/** Mounts only the cells near the viewport. */
export function PhotoGrid({ photos, selectedIds, onToggle }: PhotoGridProps) {
  const listProps = useListProps('tab');
  const items = useMemo(() => createGalleryItems(photos), [photos]);

  const renderItem = useCallback(
    ({ item }: ListRenderItemInfo<GalleryItem>) =>
      typeof item === 'string' ? (
        <ListHeading>{item === UNDATED_MONTH ? t('gallery.undated') : formatMonthYear(item)}</ListHeading>
      ) : (
        <GalleryCell
          photo={item}
          isSelected={selectedIds?.has(item.id)}
          onPress={selectedIds ? onToggle : openGalleryPhoto}
          onLongPress={onToggle}
        />
      ),
    [onToggle, selectedIds],
  );

  return (
    <FlashList
      {...listProps}
      contentContainerStyle={{
        ...listProps.contentContainerStyle,
        paddingHorizontal: SCREEN_MARGIN - CELL_PADDING,
      }}
      data={items}
      numColumns={COLUMN_COUNT}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      overrideItemLayout={setItemSpan}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      renderItem={renderItem}
    />
  );
}
