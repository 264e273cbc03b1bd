import { Zoomable } from '@likashefqet/react-native-image-zoom';
import { useState } from 'react';
import { Modal, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getBottomMargin, SCREEN_MARGIN } from '@/constants/layout';
import { t } from '@/i18n';
import { spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/ThemeContext';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { MediaImage } from './MediaImage';

interface ImageViewerProps {
  mediaKeys: readonly string[];
  initialIndex?: number;
  onClose(): void;
  /** Adds a Remove button. The viewer closes first. */
  onRemove?(mediaKey: string): void;
}

/** Full-screen images with pinch and double-tap zoom. Mount it to open it. */
export function ImageViewer({ mediaKeys, initialIndex = 0, onClose, onRemove }: ImageViewerProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [index, setIndex] = useState(initialIndex);
  const mediaKey = mediaKeys[index];
  return (
    <Modal animationType="fade" statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      {/* Gestures inside an Android Modal need their own root view. */}
      <GestureHandlerRootView style={styles.image}>
        <Zoomable key={mediaKey} maxScale={8} isDoubleTapEnabled style={styles.image}>
          <MediaImage mediaKey={mediaKey} contentFit="contain" explainsPlaceholder style={styles.image} />
        </Zoomable>
        <View style={[styles.bar, { top: insets.top + spacing.sm }]}>
          <IconButton icon="close" variant="overlay" label={t('common.close')} onPress={onClose} />
          {onRemove && mediaKey !== undefined && (
            <IconButton
              icon="trash-outline"
              variant="overlay"
              label={t('common.remove')}
              onPress={() => {
                onClose();
                onRemove(mediaKey);
              }}
            />
          )}
        </View>
        {mediaKeys.length > 1 && (
          <View style={[styles.bar, { bottom: getBottomMargin(insets.bottom) }]}>
            <IconButton
              icon="chevron-back"
              variant="overlay"
              label={t('common.previous')}
              disabled={index === 0}
              onPress={() => setIndex(index - 1)}
            />
            <AppText variant="calloutStrong" color="onImageOverlay">
              {t('common.image.position', { number: index + 1, total: mediaKeys.length })}
            </AppText>
            <IconButton
              icon="chevron-forward"
              variant="overlay"
              label={t('common.next')}
              disabled={index === mediaKeys.length - 1}
              onPress={() => setIndex(index + 1)}
            />
          </View>
        )}
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  image: { flex: 1, backgroundColor: colors.imageBackdrop },
  bar: {
    position: 'absolute',
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
}));
