import { LinearGradient } from 'expo-linear-gradient';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_MARGIN } from '@/constants/layout';
import { radius, spacing } from '@/theme/metrics';
import { createSkyTheme, getSkyGradient } from '@/theme/skyGradient';
import { ThemeContext, useTheme } from '@/theme/ThemeContext';

import { CURVE_GROUND_HEIGHT, CURVE_SKY_HEIGHT } from './sunCurveGeometry';

/** Fills the space that pulling to refresh reveals above the sky. */
const OVERSCROLL_HEIGHT = 1000;

interface SkyBackdropProps {
  sunElevationDeg: number;
  /** Drawn across the horizon. */
  drawing: ReactNode;
  /** Shown on the ground, below `drawing`. */
  caption?: ReactNode;
  children: ReactNode;
}

/**
 * The sky at the top of Home. `children` stay on its dark upper part whatever their height, so their contrast
 * does not depend on the font scale.
 */
export function SkyBackdrop({ sunElevationDeg, drawing, caption, children }: SkyBackdropProps) {
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const skyTheme = useMemo(() => createSkyTheme(theme), [theme]);
  const { zenith, middle, horizon, ground } = getSkyGradient(theme, sunElevationDeg);
  return (
    <ThemeContext value={skyTheme}>
      <View style={[styles.backdrop, { backgroundColor: ground }]}>
        <View style={[styles.overscroll, { backgroundColor: zenith }]} />
        <LinearGradient
          colors={[zenith, middle]}
          style={[styles.content, { paddingTop: insets.top + spacing.sm }]}
        >
          {children}
        </LinearGradient>
        <View style={styles.drawing}>
          <LinearGradient colors={[middle, horizon]} style={styles.lowerSky} />
          {drawing}
        </View>
        {caption}
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  backdrop: { borderBottomLeftRadius: radius.sheet, borderBottomRightRadius: radius.sheet },
  overscroll: { position: 'absolute', top: -OVERSCROLL_HEIGHT, height: OVERSCROLL_HEIGHT + 1, width: '100%' },
  content: { paddingHorizontal: SCREEN_MARGIN, gap: spacing.lg },
  drawing: { height: CURVE_SKY_HEIGHT + CURVE_GROUND_HEIGHT },
  // Overlaps the gradient above by one point, so that rounding to pixels leaves no seam.
  lowerSky: { position: 'absolute', top: -1, height: CURVE_SKY_HEIGHT + 1, width: '100%' },
});
