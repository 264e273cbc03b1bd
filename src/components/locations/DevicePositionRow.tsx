import { useEffect, useRef } from 'react';
import { ActivityIndicator } from 'react-native';

import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useDevicePosition } from '@/hooks/locations/useDevicePosition';
import { t } from '@/i18n';
import { useTheme } from '@/theme/ThemeContext';
import type { GeoLocation } from '@/types/location';

import { Icon } from '../ui/Icon';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { PositionFailureBanner } from './PositionFailureBanner';

interface DevicePositionRowProps {
  /** The label of the device position while it is the selected location. */
  selectedLabel?: string;
  onSelect(location: GeoLocation): void;
}

export function DevicePositionRow({ selectedLabel, onSelect }: DevicePositionRowProps) {
  const { colors } = useTheme();
  const { permission, locate } = useDevicePosition();
  // A position can arrive after the user has chosen a city and the picker has closed.
  const isMountedRef = useRef(false);
  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);
  const [selectPosition, isLocating] = useAsyncAction(async () => {
    const location = await locate();
    if (location && isMountedRef.current) onSelect(location);
  }, 'locations.device.failure.unavailable');

  const isSelected = selectedLabel !== undefined;
  const checkmark = isSelected ? <Icon name="checkmark-circle" size={24} color="accentText" /> : null;
  return (
    <>
      {permission !== 'denied' && (
        <ListGroup>
          <ListRow
            icon="navigate"
            title={t('locations.device.title')}
            subtitle={
              isLocating
                ? t('locations.device.locating')
                : (selectedLabel ?? t('locations.device.explanation'))
            }
            aria-label={t('locations.device.title')}
            aria-selected={isSelected}
            aria-busy={isLocating}
            trailing={isLocating ? <ActivityIndicator color={colors.accentText} /> : checkmark}
            onPress={selectPosition}
          />
        </ListGroup>
      )}
      <PositionFailureBanner />
    </>
  );
}
