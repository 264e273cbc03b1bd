import { formatGearName, formatGearShortName } from '@/domain/gear/gearNames';
import { countPhotosByGearId, type GalleryFilter } from '@/domain/photos/galleryItems';
import { useDialogs } from '@/hooks/useDialogs';
import { useCollection } from '@/hooks/useRecords';
import { t } from '@/i18n';
import type { Choice } from '@/store/dialogStore';
import type { Photo } from '@/types/photo';

import { Chip } from '../ui/Chip';

const RATING_FILTERS = [5, 4, 3, 2, 1, 'unrated'] as const;

function describeRatingFilter(rating: NonNullable<GalleryFilter['rating']>): string {
  if (rating === 'unrated') return t('gallery.filter.unrated');
  return rating === 5 ? t('gallery.filter.topRating') : t('gallery.filter.minimumRating', { count: rating });
}

interface FilterChipProps<Value> {
  name: string;
  /** Undefined while the filter is off. */
  valueLabel: string | undefined;
  listChoices(): Choice<Value>[];
  onChange(value: Value | undefined): void;
}

/** Opens the choices while off, and clears the filter while on. */
function FilterChip<Value>({ name, valueLabel, listChoices, onChange }: FilterChipProps<Value>) {
  const dialogs = useDialogs();
  if (valueLabel === undefined) {
    const chooseValue = async () => onChange(await dialogs.choose({ title: name, choices: listChoices() }));
    return <Chip label={name} trailingIcon="chevron-down" onPress={chooseValue} />;
  }
  return (
    <Chip
      isSelected
      label={valueLabel}
      accessibilityLabel={t('common.clearField', { label: valueLabel })}
      trailingIcon="close"
      onPress={() => onChange(undefined)}
    />
  );
}

interface GalleryFiltersProps {
  photos: readonly Photo[];
  filter: GalleryFilter;
  onChange(filter: GalleryFilter): void;
}

export function GalleryFilters({ photos, filter, onChange }: GalleryFiltersProps) {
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

  return (
    <>
      <FilterChip
        name={t('gallery.filter.rating')}
        valueLabel={filter.rating === undefined ? undefined : describeRatingFilter(filter.rating)}
        listChoices={() =>
          RATING_FILTERS.map((rating) => ({ value: rating, label: describeRatingFilter(rating) }))
        }
        onChange={(rating) => onChange({ ...filter, rating })}
      />
      {(hasLinkedGear || filteredGear) && (
        <FilterChip
          name={t('gallery.filter.gear')}
          valueLabel={filteredGear && formatGearShortName(filteredGear)}
          listChoices={listGearChoices}
          onChange={(gearId) => onChange({ ...filter, gearId })}
        />
      )}
    </>
  );
}
