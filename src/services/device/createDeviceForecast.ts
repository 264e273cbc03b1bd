import { createForecastClient } from '@/api/createForecastClient';

import type { Forecast } from '../Forecast';

export function createDeviceForecast(): Forecast {
  return createForecastClient({ endpointUrl: process.env.EXPO_PUBLIC_FORECAST_URL ?? '' });
}
