import { StyleSheet, View } from 'react-native';

import { formatCoordinates } from '@/domain/locations/formatCoordinates';
import { formatTime, formatUtcOffset } from '@/domain/time/formatTime';
import { resolveTimeZone } from '@/domain/time/timeZone';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useTimeFormat } from '@/hooks/useTimeFormat';
import { t } from '@/i18n';
import { spacing } from '@/theme/metrics';
import type { SavedLocation } from '@/types/location';

import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';

interface SavedLocationRowProps {
  location: SavedLocation;
  isSelected: boolean;
  onSelect(location: SavedLocation): void;
  onEdit?(location: SavedLocation): void;
}

export function SavedLocationRow({ location, isSelected, onSelect, onEdit }: SavedLocationRowProps) {
  const now = useCurrentTime();
  const timeFormat = useTimeFormat(resolveTimeZone(location));
  const localTime = `${formatTime(now, timeFormat)} (${formatUtcOffset(now, timeFormat.timeZone)})`;
  return (
    <View style={styles.row}>
      <View style={styles.main}>
        <ListRow
          icon="location"
          title={location.label}
          subtitle={`${localTime}\n${formatCoordinates(location, 2)}`}
          aria-label={`${location.label}, ${localTime}`}
          aria-selected={isSelected}
          trailing={isSelected ? <Icon name="checkmark-circle" size={24} color="accentText" /> : null}
          onPress={() => onSelect(location)}
        />
      </View>
      {onEdit && (
        <View style={styles.edit}>
          <IconButton
            icon="create-outline"
            label={t('locations.saved.edit', { name: location.label })}
            onPress={() => onEdit(location)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  main: { flex: 1 },
  edit: { marginRight: spacing.md },
});
