import { useMemo, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { CARD_GAP, SCREEN_MARGIN } from '@/constants/layout';
import { listTimeZonesByDistance, searchTimeZones } from '@/domain/locations/searchTimeZones';
import { formatTime, formatTimeZone } from '@/domain/time/formatTime';
import { useCityIndex } from '@/hooks/useBundledData';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useTimeFormat } from '@/hooks/useTimeFormat';
import { t } from '@/i18n';
import type { Coordinates } from '@/types/common';

import { Banner } from '../ui/Banner';
import { BottomSheet } from '../ui/BottomSheet';
import { Icon } from '../ui/Icon';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { LoadingState } from '../ui/LoadingState';
import { PickerField } from '../ui/PickerField';
import { SearchField } from '../ui/SearchField';

interface TimeZoneFieldProps {
  value: string;
  /** The zones nearest to this position are offered first. */
  coordinates: Coordinates;
  onChange(timeZone: string): void;
}

function TimeZoneList({ value, coordinates: { lat, lon }, onChange }: TimeZoneFieldProps) {
  const [query, setQuery] = useState('');
  const now = useCurrentTime();
  const timeFormat = useTimeFormat(value);
  const cityIndex = useCityIndex();
  const allTimeZones = useMemo(
    () => (cityIndex ? listTimeZonesByDistance(cityIndex, { lat, lon }) : []),
    [cityIndex, lat, lon],
  );
  if (!cityIndex) return <LoadingState />;

  const timeZones = searchTimeZones(cityIndex, allTimeZones, query);
  return (
    <View style={styles.list}>
      <SearchField placeholder={t('locations.timeZones.placeholder')} value={query} onChangeText={setQuery} />
      <ScrollView keyboardShouldPersistTaps="handled">
        {timeZones.length === 0 && <Banner message={t('locations.timeZones.empty')} />}
        <ListGroup>
          {timeZones.map((timeZone) => (
            <ListRow
              key={timeZone}
              title={formatTimeZone(now, timeZone)}
              value={formatTime(now, { ...timeFormat, timeZone })}
              aria-selected={timeZone === value}
              trailing={
                timeZone === value ? <Icon name="checkmark-circle" size={24} color="accentText" /> : null
              }
              onPress={() => onChange(timeZone)}
            />
          ))}
        </ListGroup>
      </ScrollView>
    </View>
  );
}

export function TimeZoneField({ value, coordinates, onChange }: TimeZoneFieldProps) {
  const [isOpen, setIsOpen] = useState(false);
  const now = useCurrentTime();
  const timeFormat = useTimeFormat(value);
  return (
    <>
      <PickerField
        label={t('locations.editor.timeZone')}
        valueText={formatTimeZone(now, value)}
        hint={t('locations.editor.timeZoneHint', { time: formatTime(now, timeFormat) })}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet
        isFullHeight
        isOpen={isOpen}
        title={t('locations.editor.timeZone')}
        onClose={() => setIsOpen(false)}
      >
        <TimeZoneList
          value={value}
          coordinates={coordinates}
          onChange={(timeZone) => {
            setIsOpen(false);
            onChange(timeZone);
          }}
        />
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({ list: { flex: 1, gap: CARD_GAP, paddingHorizontal: SCREEN_MARGIN } });
