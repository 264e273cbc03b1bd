import type { ThemeName } from './themes';

const DAYLIGHT_COLORS = {
  sky: ['#27377F', '#8A568F', '#F29A55'],
  sun: '#FFF1CF',
  ground: '#231A36',
  text: '#FFFFFF',
};

/** Colours of the introduction's picture. `sky` runs from the top to the horizon. */
export const SUNSET_COLORS: Record<ThemeName, typeof DAYLIGHT_COLORS> = {
  light: DAYLIGHT_COLORS,
  dark: DAYLIGHT_COLORS,
  night: { sky: ['#000000', '#260505', '#6E1712'], sun: '#F03A2E', ground: '#000000', text: '#FF4A3D' },
};
