import { getWeatherCondition, type WeatherCondition } from '@/domain/weather/getWeatherCondition';
import type { IconName } from '@/theme/icons';

import { Icon } from '../ui/Icon';

const CONDITION_ICONS: Record<WeatherCondition, { day: IconName; night?: IconName }> = {
  clear: { day: 'sunny', night: 'moon' },
  mostlyClear: { day: 'sunny', night: 'moon' },
  partlyCloudy: { day: 'partly-sunny', night: 'cloudy-night' },
  overcast: { day: 'cloudy' },
  fog: { day: 'reorder-four' },
  drizzle: { day: 'rainy-outline' },
  rain: { day: 'rainy' },
  showers: { day: 'rainy' },
  freezingRain: { day: 'rainy' },
  snow: { day: 'snow' },
  thunderstorm: { day: 'thunderstorm' },
};

interface WeatherIconProps {
  /** WMO weather code. */
  code: number | null;
  isSunUp?: boolean;
  size?: number;
}

export function WeatherIcon({ code, isSunUp = true, size = 24 }: WeatherIconProps) {
  const condition = getWeatherCondition(code);
  if (!condition) return <Icon name="remove" size={size} color="textSecondary" />;
  const { day, night } = CONDITION_ICONS[condition];
  if (!night) return <Icon name={day} size={size} color="textSecondary" />;
  return <Icon name={isSunUp ? day : night} size={size} color={isSunUp ? 'accentText' : 'blueHour'} />;
}
