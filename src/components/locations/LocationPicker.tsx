import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { CARD_GAP, SCREEN_MARGIN } from '@/constants/layout';
import { toGeoLocation } from '@/domain/locations/toGeoLocation';
import { normalizeSearchText, splitSearchTerms } from '@/domain/text/normalizeSearchText';
import { useCityIndex } from '@/hooks/useBundledData';
import { useCollection } from '@/hooks/useRecords';
import { t } from '@/i18n';
import type { GeoLocation, SavedLocation } from '@/types/location';

import { Footnote } from '../ui/Footnote';
import { ListGroup } from '../ui/ListGroup';
import { useListProps } from '../ui/Screen';
import { SearchField } from '../ui/SearchField';
import { SectionLabel } from '../ui/SectionLabel';
import { DevicePositionRow } from './DevicePositionRow';
import { LocationSearchResults } from './LocationSearchResults';
import { SavedLocationRow } from './SavedLocationRow';

/** Map links are longer than a search field's default limit. */
const MAX_QUERY_LENGTH = 2000;

export type LocationOrigin = 'device' | 'saved' | 'city' | 'coordinates';

interface LocationPickerProps {
  onSelect(location: GeoLocation, origin: LocationOrigin): void;
  /** Adds an edit button to each saved location. */
  onEdit?(location: SavedLocation): void;
  selectedSavedId?: string | null;
  /** The label of the device position while it is the selected location. */
  selectedDeviceLabel?: string;
}

/** Offers the device position, the saved locations, the city search and typed coordinates. Fills its parent. */
export function LocationPicker({
  onSelect,
  onEdit,
  selectedSavedId,
  selectedDeviceLabel,
}: LocationPickerProps) {
  const [query, setQuery] = useState('');
  const cityIndex = useCityIndex();
  const { contentContainerStyle, ...listProps } = useListProps('stack');
  const { items } = useCollection('locations');
  const sortedLocations = useMemo(
    () => [...items].sort((left, right) => right.createdAt - left.createdAt),
    [items],
  );
  const terms = splitSearchTerms(query);
  const savedLocations = sortedLocations.filter(({ label }) =>
    terms.every((term) => normalizeSearchText(label).includes(term)),
  );
  const isSearching = terms.length > 0;

  return (
    <View style={styles.picker}>
      <View style={styles.search}>
        <SearchField
          placeholder={t('locations.search.placeholder')}
          maxLength={MAX_QUERY_LENGTH}
          value={query}
          onChangeText={setQuery}
        />
      </View>
      <KeyboardAwareScrollView {...listProps} contentContainerStyle={[contentContainerStyle, styles.content]}>
        {!isSearching && (
          <DevicePositionRow
            selectedLabel={selectedDeviceLabel}
            onSelect={(location) => onSelect(location, 'device')}
          />
        )}
        {savedLocations.length > 0 && (
          <>
            <SectionLabel>{t('locations.saved.title')}</SectionLabel>
            <ListGroup>
              {savedLocations.map((location) => (
                <SavedLocationRow
                  key={location.id}
                  location={location}
                  isSelected={location.id === selectedSavedId}
                  onSelect={() => onSelect(toGeoLocation(location), 'saved')}
                  onEdit={onEdit}
                />
              ))}
            </ListGroup>
          </>
        )}
        {isSearching ? (
          <LocationSearchResults
            query={query}
            cityIndex={cityIndex}
            hasOtherResults={savedLocations.length > 0}
            onSelectCity={(location) => onSelect(location, 'city')}
            onSelectCoordinates={(location) => onSelect(location, 'coordinates')}
          />
        ) : (
          <Footnote>{t('locations.search.hint')}</Footnote>
        )}
      </KeyboardAwareScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { flex: 1 },
  search: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: CARD_GAP },
  content: { gap: CARD_GAP },
});
