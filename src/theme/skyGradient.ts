import type { Theme } from './themes';

/** Colours of Home's sky, each `#RRGGBB`. Text is drawn only over `zenith` to `middle`, and over `ground`. */
interface SkyGradient {
  zenith: string;
  middle: string;
  horizon: string;
  ground: string;
}

interface GradientStop extends SkyGradient {
  elevationDeg: number;
}

interface SkyPalette {
  /** In ascending order of the sun's elevation. */
  stops: readonly [GradientStop, ...GradientStop[]];
  text: string;
  /** `#RRGGBBAA`, drawn over the sky behind a control's label. */
  controlFill: string;
  sun: string;
  goldenHour: string;
  blueHour: string;
  sunrise: string;
  darkness: string;
  moonBackdrop: string;
  moonShadow: string;
  moonLight: string;
}

const NATURAL_SKY_PALETTE: SkyPalette = {
  stops: [
    { elevationDeg: -18, zenith: '#05070F', middle: '#0C1330', horizon: '#1D2852', ground: '#0B0F20' },
    { elevationDeg: -12, zenith: '#080D2B', middle: '#131E52', horizon: '#2F3F80', ground: '#10152F' },
    { elevationDeg: -6, zenith: '#101A4D', middle: '#263C94', horizon: '#7478CC', ground: '#1D2150' },
    { elevationDeg: -4, zenith: '#18215A', middle: '#343F9A', horizon: '#B583B0', ground: '#2E2650' },
    { elevationDeg: 0, zenith: '#252A68', middle: '#8E4069', horizon: '#FF8E42', ground: '#6B3524' },
    { elevationDeg: 12, zenith: '#243B7F', middle: '#744F8E', horizon: '#F0955A', ground: '#77472F' },
    { elevationDeg: 20, zenith: '#1B3E88', middle: '#445BA8', horizon: '#D9B49C', ground: '#54505C' },
    { elevationDeg: 30, zenith: '#10408C', middle: '#2060B2', horizon: '#86BDF0', ground: '#284E78' },
  ],
  text: '#FFFFFF',
  controlFill: '#FFFFFF21',
  sun: '#FFF1D4',
  goldenHour: '#FFB224',
  blueHour: '#7C96FF',
  sunrise: '#F0763C',
  darkness: '#4B5288',
  moonBackdrop: '#161A33',
  moonShadow: '#2D3152',
  moonLight: '#F7F1E1',
};

/** For the night theme: red only, to keep the eyes dark-adapted. */
const RED_SKY_PALETTE: SkyPalette = {
  stops: [
    { elevationDeg: -18, zenith: '#000000', middle: '#0A0101', horizon: '#260505', ground: '#140202' },
    { elevationDeg: 6, zenith: '#000000', middle: '#200404', horizon: '#5A0C0A', ground: '#1C0303' },
  ],
  text: '#FF4A3D',
  controlFill: '#FF4A3D1F',
  sun: '#FF4A3D',
  goldenHour: '#FF4A3D',
  blueHour: '#B02218',
  sunrise: '#E8392D',
  darkness: '#5A0C0A',
  moonBackdrop: '#000000',
  moonShadow: '#260505',
  moonLight: '#E8392D',
};

export function getSkyPalette({ name }: Theme): SkyPalette {
  return name === 'night' ? RED_SKY_PALETTE : NATURAL_SKY_PALETTE;
}

/** Returns the theme in which ordinary text and controls are legible over the sky. */
export function createSkyTheme(theme: Theme): Theme {
  const { text, controlFill } = getSkyPalette(theme);
  const colors = { text, textSecondary: text, accentText: text, fill: controlFill };
  return { ...theme, colorScheme: 'dark', colors: { ...theme.colors, ...colors } };
}

export function mixColors(startColor: string, endColor: string, fraction: number): string {
  const channels = [1, 3, 5].map((offset) => {
    const startValue = parseInt(startColor.slice(offset, offset + 2), 16);
    const endValue = parseInt(endColor.slice(offset, offset + 2), 16);
    return Math.round(startValue + (endValue - startValue) * fraction)
      .toString(16)
      .padStart(2, '0');
  });
  return `#${channels.join('').toUpperCase()}`;
}

export function getSkyGradient(theme: Theme, sunElevationDeg: number): SkyGradient {
  const { stops } = getSkyPalette(theme);
  const lowerStop = stops.filter((stop) => stop.elevationDeg <= sunElevationDeg).pop() ?? stops[0];
  const upperStop = stops.find((stop) => stop.elevationDeg > sunElevationDeg) ?? lowerStop;
  const spanDeg = upperStop.elevationDeg - lowerStop.elevationDeg;
  const fraction = spanDeg === 0 ? 0 : (sunElevationDeg - lowerStop.elevationDeg) / spanDeg;
  return {
    zenith: mixColors(lowerStop.zenith, upperStop.zenith, fraction),
    middle: mixColors(lowerStop.middle, upperStop.middle, fraction),
    horizon: mixColors(lowerStop.horizon, upperStop.horizon, fraction),
    ground: mixColors(lowerStop.ground, upperStop.ground, fraction),
  };
}
