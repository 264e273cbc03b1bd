import { useMemo } from 'react';

import type { CityIndex } from '@/domain/locations/cityIndex';
import { formatCoordinates } from '@/domain/locations/formatCoordinates';
import { parseCoordinates } from '@/domain/locations/parseCoordinates';
import { searchCities } from '@/domain/locations/searchCities';
import { toGeoLocation } from '@/domain/locations/toGeoLocation';
import { formatTimeZone } from '@/domain/time/formatTime';
import { useResolvedLocation } from '@/hooks/locations/useResolvedLocation';
import { useServices } from '@/hooks/useServices';
import { t } from '@/i18n';
import type { GeoLocation } from '@/types/location';

import { AppText } from '../ui/AppText';
import { Banner } from '../ui/Banner';
import { EmptyState } from '../ui/EmptyState';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { LoadingState } from '../ui/LoadingState';
import { SectionLabel } from '../ui/SectionLabel';

interface LocationSearchResultsProps {
  query: string;
  cityIndex: CityIndex | null;
  /** True when saved locations match `query`, so that an empty state would be wrong. */
  hasOtherResults: boolean;
  onSelectCity(location: GeoLocation): void;
  onSelectCoordinates(location: GeoLocation): void;
}

/** The coordinates that `query` spells, or the cities that match it. */
export function LocationSearchResults(props: LocationSearchResultsProps) {
  const { query, cityIndex, hasOtherResults, onSelectCity, onSelectCoordinates } = props;
  const { clock } = useServices();
  const parsed = parseCoordinates(query);
  const typedLocation = useResolvedLocation('coordinates' in parsed ? parsed.coordinates : null);
  const cities = useMemo(() => cityIndex && searchCities(cityIndex, query), [cityIndex, query]);

  if ('coordinates' in parsed) {
    return (
      <ListGroup>
        <ListRow
          icon="pin"
          title={formatCoordinates(parsed.coordinates)}
          subtitle={
            typedLocation
              ? t('locations.search.timeZone', { zone: formatTimeZone(clock.now(), typedLocation.timeZone) })
              : t('common.loading')
          }
          disabled={!typedLocation}
          onPress={() => typedLocation && onSelectCoordinates(typedLocation)}
        />
      </ListGroup>
    );
  }
  if (!cities) return <LoadingState />;
  if (cities.length === 0) {
    if (hasOtherResults) return null;
    if (/\d/.test(query)) {
      return (
        <Banner
          tone={parsed.error === 'format' ? 'info' : 'warning'}
          message={t(`locations.coordinatesError.${parsed.error}`)}
        />
      );
    }
    return (
      <EmptyState
        isCompact
        icon="search"
        title={t('locations.search.emptyTitle')}
        message={t('locations.search.emptyMessage')}
      />
    );
  }

  return (
    <>
      {hasOtherResults && <SectionLabel>{t('locations.search.cities')}</SectionLabel>}
      <ListGroup>
        {cities.map((city, index) => (
          // Index keys let a keystroke update the rows instead of remounting them.
          <ListRow
            key={index}
            title={city.label}
            subtitle={city.region}
            aria-label={`${city.label}, ${city.region}`}
            onPress={() => onSelectCity(toGeoLocation(city))}
          />
        ))}
      </ListGroup>
      <AppText variant="caption" align="center">
        {t('locations.search.credit')}
      </AppText>
    </>
  );
}
