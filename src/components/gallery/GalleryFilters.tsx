import { formatGearName, formatGearShortName } from '@/domain/gear/gearNames';
import { countPhotosByGearId, type GalleryFilter } from '@/domain/photos/galleryItems';
import { useDialogs } from '@/hooks/useDialogs';
import { useCollection } from '@/hooks/useRecords';
import { t } from '@/i18n';
import type { Choice } from '@/store/dialogStore';
import type { Photo } from '@/types/photo';

import { FilterChip } from '../ui/FilterChip';

const RATING_FILTERS = [5, 4, 3, 2, 1, 'unrated'] as const;

function describeRatingFilter(rating: NonNullable<GalleryFilter['rating']>): string {
  if (rating === 'unrated') return t('gallery.filter.unrated');
  return rating === 5 ? t('gallery.filter.topRating') : t('gallery.filter.minimumRating', { count: rating });
}

interface GalleryFiltersProps {
  photos: readonly Photo[];
  filter: GalleryFilter;
  onChange(filter: GalleryFilter): void;
}

export function GalleryFilters({ photos, filter, onChange }: GalleryFiltersProps) {
  const dialogs = useDialogs();
  const { byId: gearById } = useCollection('gear');
  const filteredGear = filter.gearId === undefined ? undefined : gearById.get(filter.gearId);
  const hasLinkedGear = photos.some(({ gearIds }) => gearIds.some((gearId) => gearById.has(gearId)));

  function listGearChoices(): Choice<string>[] {
    return [...countPhotosByGearId(photos)]
      .sort(([, leftCount], [, rightCount]) => rightCount - leftCount)
      .flatMap(([gearId, count]) => {
        const item = gearById.get(gearId);
        return item
          ? [{ value: gearId, label: formatGearName(item), description: t('gallery.photoCount', { count }) }]
          : [];
      });
  }

  async function chooseRating() {
    const choices = RATING_FILTERS.map((rating) => ({ value: rating, label: describeRatingFilter(rating) }));
    onChange({ ...filter, rating: await dialogs.choose({ title: t('gallery.filter.rating'), choices }) });
  }

  async function chooseGear() {
    onChange({
      ...filter,
      gearId: await dialogs.choose({ title: t('gallery.filter.gear'), choices: listGearChoices() }),
    });
  }

  return (
    <>
      <FilterChip
        name={t('gallery.filter.rating')}
        valueLabel={filter.rating === undefined ? undefined : describeRatingFilter(filter.rating)}
        onOpen={chooseRating}
        onClear={() => onChange({ ...filter, rating: undefined })}
      />
      {(hasLinkedGear || filteredGear) && (
        <FilterChip
          name={t('gallery.filter.gear')}
          valueLabel={filteredGear && formatGearShortName(filteredGear)}
          onOpen={chooseGear}
          onClear={() => onChange({ ...filter, gearId: undefined })}
        />
      )}
    </>
  );
}
