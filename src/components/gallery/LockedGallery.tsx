import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { findUnattachedPhotos } from '@/domain/photos/findUnattachedPhotos';
import { openProScreen } from '@/hooks/navigation';
import { useDeleteWithUndo } from '@/hooks/useDeleteWithUndo';
import { useCollection } from '@/hooks/useRecords';
import { t } from '@/i18n';
import { radius, spacing } from '@/theme/metrics';
import { getSkyGradient } from '@/theme/skyGradient';
import { useTheme } from '@/theme/ThemeContext';

import { AppText } from '../ui/AppText';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { RatingBadge } from './RatingBadge';

/** Drawn skies that stand for photos, by row. */
const PREVIEW_ROWS = [
  [{ sunElevationDeg: 0, rating: 5 }, { sunElevationDeg: 30 }, { sunElevationDeg: -6, rating: 4 }],
  [{ sunElevationDeg: 20, rating: 3 }, { sunElevationDeg: -12, rating: 5 }, { sunElevationDeg: 10 }],
];

function GalleryPreview() {
  const theme = useTheme();
  return (
    <View aria-hidden style={styles.preview}>
      {PREVIEW_ROWS.map((row, rowIndex) => (
        <View key={rowIndex} style={styles.previewRow}>
          {row.map(({ sunElevationDeg, rating }) => {
            const { zenith, middle, horizon, ground } = getSkyGradient(theme, sunElevationDeg);
            return (
              <LinearGradient
                key={sunElevationDeg}
                colors={[zenith, middle, horizon]}
                locations={[0, 0.4, 0.8]}
                style={styles.tile}
              >
                <View
                  style={[
                    styles.hill,
                    { left: `${(Math.abs(sunElevationDeg) % 7) * 10 - 70}%`, backgroundColor: ground },
                  ]}
                />
                <RatingBadge rating={rating} />
              </LinearGradient>
            );
          })}
        </View>
      ))}
    </View>
  );
}

function UnattachedPhotosBanner() {
  const deleteWithUndo = useDeleteWithUndo();
  const photos = useCollection('photos').items;
  const sessions = useCollection('sessions');
  // A session that is not loaded, or not readable, may link any of the photos.
  const areSessionsKnown = sessions.status === 'ready' && sessions.unreadableCount === 0;
  const references = (areSessionsKnown ? findUnattachedPhotos(photos, sessions.items) : []).map(
    ({ id }) => ({ collection: 'photos', id }) as const,
  );
  const count = references.length;
  if (count === 0) return null;
  return (
    <Banner
      message={t('gallery.locked.unattached', { count })}
      action={{
        variant: 'plainDanger',
        label: t('common.delete'),
        onPress: () => deleteWithUndo(references, t('photo.deleted', { count })),
      }}
    />
  );
}

export function LockedGallery() {
  return (
    <View style={styles.container}>
      <GalleryPreview />
      <View style={styles.texts}>
        <AppText variant="heading" role="heading" align="center">
          {t('gallery.locked.title')}
        </AppText>
        <AppText color="textSecondary" align="center">
          {t('gallery.locked.message')}
        </AppText>
      </View>
      <Button
        icon="lock-closed"
        label={t('gallery.locked.unlock')}
        onPress={() => openProScreen('gallery')}
      />
      <Button
        variant="plain"
        size="small"
        label={t('gallery.locked.readPhoto')}
        onPress={() => router.push('/import')}
      />
      <UnattachedPhotosBanner />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  preview: { gap: spacing.xs },
  previewRow: { flexDirection: 'row', gap: spacing.xs },
  tile: { flex: 1, aspectRatio: 5 / 4, overflow: 'hidden', borderRadius: radius.sm },
  hill: { position: 'absolute', top: '68%', width: '180%', aspectRatio: 1, borderRadius: radius.pill },
  texts: { gap: spacing.sm, marginVertical: spacing.md },
});
