import { useState } from 'react';

import { t } from '@/i18n';
import type { GeoLocation } from '@/types/location';

import { BottomSheet } from '../ui/BottomSheet';
import type { FieldFrameProps } from '../ui/FieldFrame';
import { PickerField } from '../ui/PickerField';
import { LocationPicker } from './LocationPicker';

interface LocationFieldProps extends FieldFrameProps {
  value: Pick<GeoLocation, 'label'> | null;
  onChange(location: GeoLocation): void;
  onClear?(): void;
}

/** A form field that opens the location picker in a sheet. */
export function LocationField({ value, onChange, ...fieldProps }: LocationFieldProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        {...fieldProps}
        icon="location-outline"
        placeholder={t('locations.choose')}
        valueText={value?.label}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet
        isFullHeight
        isOpen={isOpen}
        title={t('locations.choose')}
        onClose={() => setIsOpen(false)}
      >
        <LocationPicker
          onSelect={(location) => {
            setIsOpen(false);
            onChange(location);
          }}
        />
      </BottomSheet>
    </>
  );
}
