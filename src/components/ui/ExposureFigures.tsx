import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { formatAperture, formatIso, formatShutterSpeed } from '@/domain/exposure/formatExposure';
import { t } from '@/i18n';
import { spacing } from '@/theme/metrics';
import { typography } from '@/theme/typography';
import type { SettingsSheet } from '@/types/sheet';

import { AppText } from './AppText';

const FIGURE_NAMES = ['shutter', 'aperture', 'iso'] as const;

export type FigureName = (typeof FIGURE_NAMES)[number];

/** Screen margins, card padding and column gaps around the three figures. */
const RESERVED_WIDTH = 118;
/** Average width of a figure's character, as a share of the font size. */
const CHARACTER_WIDTH_RATIO = 0.58;

interface ExposureFiguresProps {
  settings: Pick<SettingsSheet, 'shutterS' | 'aperture' | 'iso'>;
  /** Wraps each figure, for example in a control. */
  renderFigure?(name: FigureName, figure: ReactNode): ReactNode;
}

/** Shutter, aperture and ISO as three large figures, sized to fit one line of a card. */
export function ExposureFigures({
  settings: { shutterS, aperture, iso },
  renderFigure,
}: ExposureFiguresProps) {
  const { width } = useWindowDimensions();
  const texts: Record<FigureName, string> = {
    shutter: formatShutterSpeed(shutterS),
    aperture: formatAperture(aperture),
    iso: formatIso(iso),
  };
  const characterCount = Object.values(texts).join('').length;
  const fontSize = Math.min(
    typography.figure.fontSize,
    (width - RESERVED_WIDTH) / characterCount / CHARACTER_WIDTH_RATIO,
  );

  return (
    <View style={styles.row}>
      {FIGURE_NAMES.map((name) => {
        const label = t(`common.figures.${name}`);
        const figure = (
          <View accessible={!renderFigure} aria-label={`${label} ${texts[name]}`} style={styles.figure}>
            <AppText variant="label" maxFontSizeMultiplier={1.2}>
              {label}
            </AppText>
            <AppText variant="figure" allowFontScaling={false} numberOfLines={1} style={{ fontSize }}>
              {texts[name]}
            </AppText>
          </View>
        );
        return (
          <View key={name} style={styles.column}>
            {renderFigure ? renderFigure(name, figure) : figure}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs },
  column: { flexGrow: 1 },
  figure: { alignItems: 'center' },
});
