import { router } from 'expo-router';
import { type ReactNode, useMemo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SCREEN_MARGIN } from '@/constants/layout';
import { filterPhotos } from '@/domain/photos/galleryItems';
import { useGalleryFilter, useGalleryPhotos } from '@/hooks/photos/useGalleryPhotos';
import { usePhotoSelection } from '@/hooks/photos/usePhotoSelection';
import { useIsPro } from '@/hooks/usePro';
import { t } from '@/i18n';
import { spacing } from '@/theme/metrics';
import type { Photo } from '@/types/photo';

import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { ChipScroller } from '../ui/ChipScroller';
import { EmptyState } from '../ui/EmptyState';
import { RecordGate } from '../ui/RecordGate';
import { useListProps } from '../ui/Screen';
import { GalleryFilters } from './GalleryFilters';
import { LockedGallery } from './LockedGallery';
import { PhotoGrid } from './PhotoGrid';
import { SelectionBar } from './SelectionBar';

const COLLECTIONS = ['photos', 'gear'] as const;

function ScrollableState({ children }: { children: ReactNode }) {
  const { contentContainerStyle } = useListProps('tab');
  return <ScrollView contentContainerStyle={[contentContainerStyle, styles.grown]}>{children}</ScrollView>;
}

function FilteredGallery({ photos }: { photos: readonly Photo[] }) {
  const [filter, setFilter] = useGalleryFilter();
  const { selectedIds, toggle, start, end } = usePhotoSelection();
  const shownPhotos = useMemo(() => filterPhotos(photos, filter), [filter, photos]);

  return (
    <>
      <View style={styles.toolbar}>
        {selectedIds ? (
          <SelectionBar photoIds={[...selectedIds]} onEnd={end} />
        ) : (
          <ChipScroller>
            <GalleryFilters photos={photos} filter={filter} onChange={setFilter} />
            {shownPhotos.length > 0 && (
              <Chip icon="checkmark-circle-outline" label={t('gallery.selection.start')} onPress={start} />
            )}
          </ChipScroller>
        )}
      </View>
      {shownPhotos.length > 0 ? (
        // The key returns the grid to its top when the filter changes.
        <PhotoGrid
          key={`${filter.rating}:${filter.gearId}`}
          photos={shownPhotos}
          selectedIds={selectedIds}
          onToggle={toggle}
        />
      ) : (
        <ScrollableState>
          <EmptyState
            isCompact
            icon="funnel-outline"
            title={t('gallery.filter.emptyTitle')}
            message={t('gallery.filter.emptyMessage')}
          >
            <Button variant="secondary" label={t('gallery.filter.clear')} onPress={() => setFilter({})} />
          </EmptyState>
        </ScrollableState>
      )}
    </>
  );
}

function GalleryContent() {
  const isPro = useIsPro();
  const photos = useGalleryPhotos();
  if (photos.length > 0) return <FilteredGallery photos={photos} />;
  return (
    <ScrollableState>
      {isPro ? (
        <EmptyState
          icon="images-outline"
          title={t('gallery.empty.title')}
          message={t('gallery.empty.message')}
        >
          <Button label={t('gallery.import')} onPress={() => router.push('/import')} />
        </EmptyState>
      ) : (
        <LockedGallery />
      )}
    </ScrollableState>
  );
}

/** The gallery in all its states, as the body of a tab screen that does not scroll itself. */
export function GalleryGrid() {
  return (
    <RecordGate collections={COLLECTIONS}>
      <GalleryContent />
    </RecordGate>
  );
}

const styles = StyleSheet.create({
  grown: { flexGrow: 1 },
  toolbar: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: spacing.xs },
});
