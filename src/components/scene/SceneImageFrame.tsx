import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SCREEN_MARGIN } from '@/constants/layout';
import { clamp } from '@/domain/math/clamp';
import type { ResizedImage } from '@/services/ImageResizer';
import { radius, spacing } from '@/theme/metrics';

import { ImageFrame } from '../ui/MediaImage';

const DEFAULT_ASPECT_RATIO = 4 / 3;
const MIN_HEIGHT = 170;
/** A taller frame would push the settings off the screen. */
const MAX_WINDOW_HEIGHT_FRACTION = 0.34;

interface SceneImageFrameProps {
  /** Null while the photo is being read. */
  preview: ResizedImage | null;
  /** Drawn along the bottom edge. */
  children?: ReactNode;
}

export function SceneImageFrame({ preview, children }: SceneImageFrameProps) {
  const window = useWindowDimensions();
  const aspectRatio = preview ? preview.width / preview.height : DEFAULT_ASPECT_RATIO;
  const naturalHeight = (window.width - 2 * SCREEN_MARGIN) / aspectRatio;
  const height = clamp(naturalHeight, MIN_HEIGHT, window.height * MAX_WINDOW_HEIGHT_FRACTION);
  return (
    <ImageFrame uri={preview?.uri} style={[styles.frame, { height }]}>
      <View style={styles.overlay}>{children}</View>
    </ImageFrame>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radius.card, justifyContent: 'flex-end' },
  overlay: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
  },
});
