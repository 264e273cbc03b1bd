import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { radius } from '@/theme/metrics';
import { createThemedStyles, useTheme } from '@/theme/ThemeContext';
import type { GearItem } from '@/types/gear';

import { MediaImage } from '../ui/MediaImage';
import { clamp } from '@/domain/math/clamp';

type DrawnGear = Pick<GearItem, 'kind' | 'model' | 'focalMaxMm' | 'ndStops'>;

/** The barrel grows with the focal length. */
function LensShapes({ focalMaxMm = 50, accent }: { focalMaxMm?: number; accent: string }) {
  const barrelLength = clamp(4.5 * Math.log2(focalMaxMm / 4), 12, 25);
  const left = 23 - barrelLength / 2;
  const right = left + barrelLength;
  return (
    <>
      <Rect x={left - 3} y={19} width={3} height={10} />
      <Path d={`M${right - 3.5} 17v14`} stroke={accent} strokeWidth={2.5} strokeLinecap="butt" />
      <Path d={`M${left + 4} 17v14M${left + 7} 17v14`} strokeWidth={0.7} />
      <Rect x={left} y={16.5} width={barrelLength} height={15} rx={1.5} />
      <Path d={`M${right} 17l5 -2.5v19l-5 -2.5`} />
    </>
  );
}

function GearShapes({ item, accent }: { item: DrawnGear; accent: string }) {
  if (item.kind === 'lens') return <LensShapes focalMaxMm={item.focalMaxMm} accent={accent} />;
  if (item.kind === 'body') {
    return (
      <>
        <Path d="M12 18h5l3-4.5h8l3 4.5h5a2.5 2.5 0 0 1 2.5 2.5v11a2.5 2.5 0 0 1-2.5 2.5H12a2.5 2.5 0 0 1-2.5-2.5v-11A2.5 2.5 0 0 1 12 18Z" />
        <Circle cx={24} cy={25.5} r={5.8} />
        <Circle cx={24} cy={25.5} r={2.6} fill={accent} stroke="none" />
      </>
    );
  }
  if (item.ndStops !== undefined) {
    return (
      <>
        <Circle cx={24} cy={24} r={12} />
        <Circle cx={24} cy={24} r={8.5} fill={accent} stroke="none" />
      </>
    );
  }
  if (/tripod/i.test(item.model)) {
    return (
      <>
        <Rect x={19.5} y={11} width={9} height={5} rx={1.5} fill={accent} />
        <Path d="M24 16v21M24 20l-9 17M24 20l9 17" />
      </>
    );
  }
  return (
    <>
      <Rect x={11} y={18} width={26} height={17} rx={3} />
      <Path d="M19 18v-4h10v4M11 25h26" />
      <Rect x={21.5} y={23} width={5} height={5} rx={1} fill={accent} />
    </>
  );
}

/** The item's first photo, or a drawing of its kind. */
export function GearThumbnail({
  item,
  size = 52,
}: {
  item: DrawnGear & { photos?: string[] };
  size?: number;
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const frameStyle = [styles.frame, { width: size, height: size }];
  if (item.photos?.length) return <MediaImage mediaKey={item.photos[0]} style={frameStyle} />;
  return (
    <View aria-hidden style={frameStyle}>
      <Svg width={size} height={size} viewBox="0 0 48 48">
        <G fill="none" stroke={colors.text} strokeWidth={1.4} strokeLinejoin="round" strokeLinecap="round">
          <GearShapes item={item} accent={colors.accent} />
        </G>
      </Svg>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { borderRadius: radius.md, backgroundColor: colors.fill },
}));
