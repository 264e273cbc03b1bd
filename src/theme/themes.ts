export interface ThemeColors {
  background: string;
  surface: string;
  /** Tab bar and the selected segment. */
  raisedSurface: string;
  fill: string;
  border: string;
  /** Transparent where a card already stands out from the background. */
  cardBorder: string;
  text: string;
  textSecondary: string;
  accent: string;
  onAccent: string;
  accentText: string;
  accentSurface: string;
  /** Chart bars that are not highlighted. */
  accentMuted: string;
  blueHour: string;
  success: string;
  danger: string;
  onDanger: string;
  dangerSurface: string;
  /** Behind dialogs and sheets. */
  scrim: string;
  /** Behind a full-screen image. */
  imageBackdrop: string;
  /** Covers every photo; dims it to red in the night theme. */
  imageTint: string;
  /** Badges and buttons on top of a photo. */
  imageOverlay: string;
  onImageOverlay: string;
  switchThumb: string;
  shadow: string;
}

export type ThemeName = 'light' | 'dark' | 'night';

export interface Theme {
  name: ThemeName;
  colorScheme: 'light' | 'dark';
  colors: ThemeColors;
}

const light: ThemeColors = {
  background: '#F7F6F3',
  surface: '#FFFFFF',
  raisedSurface: '#FFFFFF',
  fill: '#EEECE7',
  border: '#E3E0D9',
  cardBorder: '#E3E0D9',
  text: '#1C1B19',
  textSecondary: '#67635B',
  accent: '#FFB224',
  onAccent: '#231600',
  accentText: '#8F5400',
  accentSurface: '#FFF1D4',
  accentMuted: '#FFDC9A',
  blueHour: '#3A55C9',
  success: '#17794A',
  danger: '#C9342B',
  onDanger: '#FFFFFF',
  dangerSurface: '#FEF0EE',
  scrim: '#00000073',
  imageBackdrop: '#000000',
  imageTint: 'transparent',
  imageOverlay: '#000000B3',
  onImageOverlay: '#FFFFFF',
  switchThumb: '#FFFFFF',
  shadow: '#1C1B1926',
};

const dark: ThemeColors = {
  ...light,
  background: '#121110',
  surface: '#1E1D1B',
  raisedSurface: '#34312D',
  fill: '#2B2926',
  border: '#34312D',
  cardBorder: 'transparent',
  text: '#F7F5F0',
  textSecondary: '#A9A499',
  accentText: '#FFC556',
  accentSurface: '#38290D',
  accentMuted: '#77581E',
  blueHour: '#8EA4FF',
  success: '#5BD497',
  danger: '#FF7A70',
  onDanger: '#2A0603',
  dangerSurface: '#3A1714',
  scrim: '#000000A6',
  shadow: '#00000066',
};

/** Red only, which preserves dark adaptation. */
const night: ThemeColors = {
  background: '#000000',
  surface: '#140202',
  raisedSurface: '#260505',
  fill: '#260505',
  border: '#3A0808',
  cardBorder: 'transparent',
  text: '#FF4A3D',
  textSecondary: '#E8392D',
  accent: '#F03A2E',
  onAccent: '#000000',
  accentText: '#FF4A3D',
  accentSurface: '#260505',
  accentMuted: '#6E1712',
  blueHour: '#E8392D',
  success: '#FF4A3D',
  danger: '#FF4A3D',
  onDanger: '#000000',
  dangerSurface: '#260505',
  scrim: '#000000BF',
  imageBackdrop: '#000000',
  imageTint: '#800000E3',
  imageOverlay: '#000000D9',
  onImageOverlay: '#FF4A3D',
  switchThumb: '#8A1D16',
  shadow: '#00000066',
};

export const THEMES: Record<ThemeName, Theme> = {
  light: { name: 'light', colorScheme: 'light', colors: light },
  dark: { name: 'dark', colorScheme: 'dark', colors: dark },
  night: { name: 'night', colorScheme: 'dark', colors: night },
};
