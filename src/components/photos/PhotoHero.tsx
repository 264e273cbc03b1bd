import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { useMediaUri } from '@/hooks/useMediaUri';
import { t } from '@/i18n';
import { radius, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/ThemeContext';
import type { Photo } from '@/types/photo';

import { Icon } from '../ui/Icon';
import { ImageViewer } from '../ui/ImageViewer';
import { ImageFrame, MediaImage } from '../ui/MediaImage';
import { Touchable } from '../ui/Touchable';
import { LightBadge } from './LightBadge';

const DEFAULT_ASPECT_RATIO = 3 / 2;
/** A taller frame would push the exposure figures off the screen. */
const MIN_ASPECT_RATIO = 0.85;
const MAX_ASPECT_RATIO = 2.4;
const SWIPE_START_DISTANCE = 20;
const SWIPE_DISTANCE = 48;

interface PhotoHeroProps {
  photo: Photo;
  onSwipe(direction: 'previous' | 'next'): void;
}

/** The photo in its own proportions. A tap opens the zoomable original; a horizontal swipe changes photo. */
export function PhotoHero({ photo, onSwipe }: PhotoHeroProps) {
  const styles = useStyles();
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const aspectRatio = Math.min(
    MAX_ASPECT_RATIO,
    Math.max(MIN_ASPECT_RATIO, photo.aspectRatio ?? DEFAULT_ASPECT_RATIO),
  );
  // A stored file has no thumbnail exactly when the phone cannot draw it.
  const originalKey = photo.thumbnailKey === null ? null : photo.uri;
  const originalUri = useMediaUri(originalKey);

  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SWIPE_START_DISTANCE, SWIPE_START_DISTANCE])
    .failOffsetY([-SWIPE_START_DISTANCE, SWIPE_START_DISTANCE])
    .onEnd(({ translationX }) => {
      if (Math.abs(translationX) >= SWIPE_DISTANCE) onSwipe(translationX < 0 ? 'next' : 'previous');
    });

  return (
    <>
      <GestureDetector gesture={swipe}>
        <View collapsable={false}>
          <MediaImage
            mediaKey={photo.thumbnailKey ?? photo.uri}
            explainsPlaceholder
            style={[styles.frame, { aspectRatio }]}
          >
            {/* The thumbnail shows at once, and the original covers it when decoded. */}
            {!!originalUri && (
              <ImageFrame uri={originalUri} style={[StyleSheet.absoluteFill, styles.original]} />
            )}
            <LightBadge ev100={photo.ev100} />
            {!!originalUri && (
              <Touchable
                aria-label={t('photo.detail.zoom')}
                onPress={() => setIsViewerOpen(true)}
                style={[StyleSheet.absoluteFill, styles.zoomTarget]}
              >
                <View style={styles.zoomIcon}>
                  <Icon name="expand" size={16} color="onImageOverlay" />
                </View>
              </Touchable>
            )}
          </MediaImage>
        </View>
      </GestureDetector>
      {isViewerOpen && originalKey !== null && (
        <ImageViewer mediaKeys={[originalKey]} onClose={() => setIsViewerOpen(false)} />
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { borderRadius: radius.card },
  original: { backgroundColor: 'transparent' },
  zoomTarget: { alignItems: 'flex-end', padding: spacing.md },
  zoomIcon: { padding: spacing.sm, borderRadius: radius.pill, backgroundColor: colors.imageOverlay },
}));
