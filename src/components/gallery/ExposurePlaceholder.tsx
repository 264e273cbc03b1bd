import { StyleSheet, View } from 'react-native';

import { formatAperture, formatIso, formatShutterSpeed } from '@/domain/exposure/formatExposure';
import { formatTakenDate } from '@/domain/photos/formatPhoto';
import { spacing } from '@/theme/metrics';
import type { Photo } from '@/types/photo';

import { AppText } from '../ui/AppText';

/** A cell has a fixed size, so its text does not follow the system font scale. */
const TEXT_PROPS = { numberOfLines: 1, allowFontScaling: false } as const;

/** Identifies a photo in a gallery cell when its image is not on this device. */
export function ExposurePlaceholder({ photo }: { photo: Photo }) {
  return (
    <View style={styles.placeholder}>
      <AppText variant="subheading" {...TEXT_PROPS}>
        {formatShutterSpeed(photo.shutterS)}
      </AppText>
      <AppText variant="caption" adjustsFontSizeToFit {...TEXT_PROPS}>
        {`${formatAperture(photo.aperture)} · ISO ${formatIso(photo.iso)}`}
      </AppText>
      {!!photo.takenAt && (
        <AppText variant="caption" {...TEXT_PROPS}>
          {formatTakenDate(photo.takenAt)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: { position: 'absolute', inset: 0, gap: 1, padding: spacing.sm },
});
