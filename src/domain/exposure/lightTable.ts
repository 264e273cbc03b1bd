import { LIGHT_DETAILS, type AssistantInputs, type Light, type LightDetail } from '@/types/assistant';

interface LightProperties {
  ev100: number;
  whiteBalanceK: number;
}

/** EV100 after ANSI PH2.7. Blue hour, forest, dim room and dark sky are estimates. */
export const LIGHT_TABLE: Record<Light, LightProperties> = {
  sun: { ev100: 15, whiteBalanceK: 5500 },
  overcast: { ev100: 13, whiteBalanceK: 6500 },
  shade: { ev100: 12, whiteBalanceK: 7000 },
  indoor: { ev100: 7, whiteBalanceK: 3400 },
  night: { ev100: 5, whiteBalanceK: 3600 },
  moon: { ev100: 14, whiteBalanceK: 5200 },
};

export const LIGHT_DETAIL_TABLE: Record<LightDetail, LightProperties & { light: Light }> = {
  snowOrSand: { light: 'sun', ev100: 16, whiteBalanceK: 6000 },
  hazy: { light: 'sun', ev100: 14, whiteBalanceK: 5800 },
  lowSun: { light: 'sun', ev100: 13, whiteBalanceK: 5800 },
  sunset: { light: 'sun', ev100: 12, whiteBalanceK: 6000 },
  blueHour: { light: 'sun', ev100: 6, whiteBalanceK: 5000 },
  heavyOvercast: { light: 'overcast', ev100: 12, whiteBalanceK: 6800 },
  forest: { light: 'shade', ev100: 9, whiteBalanceK: 6000 },
  dimRoom: { light: 'indoor', ev100: 4, whiteBalanceK: 2800 },
  home: { light: 'indoor', ev100: 6, whiteBalanceK: 3000 },
  office: { light: 'indoor', ev100: 8, whiteBalanceK: 4000 },
  stage: { light: 'indoor', ev100: 8.5, whiteBalanceK: 4200 },
  litStreet: { light: 'night', ev100: 7, whiteBalanceK: 3400 },
  floodlitBuilding: { light: 'night', ev100: 4, whiteBalanceK: 3400 },
  skyline: { light: 'night', ev100: 2, whiteBalanceK: 3600 },
  moonlitLand: { light: 'night', ev100: -3, whiteBalanceK: 4100 },
  aurora: { light: 'night', ev100: -4, whiteBalanceK: 3700 },
  darkSky: { light: 'night', ev100: -6.5, whiteBalanceK: 3900 },
};

export function getLightDetails(light: Light): LightDetail[] {
  return LIGHT_DETAILS.filter((detail) => LIGHT_DETAIL_TABLE[detail].light === light);
}

export function isMoonShot({ subject, light }: Pick<AssistantInputs, 'subject' | 'light'>): boolean {
  return subject === 'moon' || light === 'moon';
}
