import type { Message } from '@/i18n/types';
import type { AssistantInputs, Light, LightDetail } from '@/types/assistant';

import { getSolarPhase, SOLAR_PHASE_BANDS, SUNRISE_ELEVATION_DEG } from '../sky/solarPhase';
import {
  computeClearSkyEv100,
  computeCloudOffsetEv,
  computeDaylightWhiteBalanceK,
  getSunElevationDeg,
  includesSky,
} from './daylight';
import { formatElevation } from './formatExposure';
import { interpolate, type Curve } from './interpolate';
import { isMoonShot, LIGHT_DETAIL_TABLE, LIGHT_TABLE } from './lightTable';
import type { Explained } from './types';

/** EV100 of the Moon's disc by illuminated fraction: crescent, quarter, gibbous, full. */
const MOON_EV100: Curve = [
  [0.25, 12],
  [0.5, 13],
  [0.75, 14],
  [1, 15],
];
const MIN_OVERCAST_CLOUD_COVER_PCT = 75;

export interface LightEstimate {
  /** The light that applies, which the subject or the sun's elevation can imply. */
  light: Light;
  detail: LightDetail | undefined;
  ev100: Explained<number>;
  whiteBalanceK: Explained<number>;
}

function estimateTableLight(light: Light, lightDetail: LightDetail | undefined): LightEstimate {
  const detail = lightDetail && LIGHT_DETAIL_TABLE[lightDetail].light === light ? lightDetail : undefined;
  const { ev100, whiteBalanceK } = detail ? LIGHT_DETAIL_TABLE[detail] : LIGHT_TABLE[light];
  return {
    light,
    detail,
    ev100: { value: ev100, reason: { key: 'exposure.lightReason.typical' } },
    whiteBalanceK: {
      value: whiteBalanceK,
      reason: { key: `exposure.reason.whiteBalance.${detail ?? light}` },
    },
  };
}

function estimateMoonLight(moonIllumination: number | undefined): LightEstimate {
  const estimate = estimateTableLight('moon', undefined);
  if (moonIllumination === undefined) return estimate;
  const reason: Message = {
    key: 'exposure.lightReason.moonPhase',
    params: { percent: Math.round(moonIllumination * 100) },
  };
  return { ...estimate, ev100: { value: interpolate(MOON_EV100, moonIllumination), reason } };
}

function estimateNightSkyLight(lightDetail: LightDetail | undefined): LightEstimate {
  const estimate = estimateTableLight('night', lightDetail);
  return estimate.detail ? estimate : estimateTableLight('night', 'darkSky');
}

function explainDaylightWhiteBalance(
  inputs: AssistantInputs,
  sunElevationDeg: number,
  isOvercast: boolean,
): Message {
  const phase = getSolarPhase(sunElevationDeg);
  if (sunElevationDeg < SUNRISE_ELEVATION_DEG && !includesSky(inputs.subject)) {
    return { key: 'exposure.reason.whiteBalance.skylight' };
  }
  if (phase === 'blue') return { key: 'exposure.reason.whiteBalance.blueHour' };
  if (isOvercast) return { key: 'exposure.reason.whiteBalance.overcast' };
  if (phase === 'day') return { key: 'exposure.reason.whiteBalance.sun' };
  return {
    key: `exposure.reason.whiteBalance.${includesSky(inputs.subject) ? 'lowSun' : 'lowSunOnSubject'}`,
  };
}

function estimateOutdoorLight(inputs: AssistantInputs, sunElevationDeg: number): LightEstimate {
  if (sunElevationDeg < SOLAR_PHASE_BANDS.blue.minDeg) return estimateTableLight('night', inputs.lightDetail);

  const forecastCloudCoverPct = inputs.weather?.cloudCoverPct ?? null;
  const cloudCoverPct = forecastCloudCoverPct ?? 0;
  const isOvercast = cloudCoverPct >= MIN_OVERCAST_CLOUD_COVER_PCT;
  return {
    light: isOvercast ? 'overcast' : 'sun',
    detail: undefined,
    ev100: {
      value: computeClearSkyEv100(inputs.subject, sunElevationDeg) + computeCloudOffsetEv(cloudCoverPct),
      reason: {
        key: `exposure.lightReason.${forecastCloudCoverPct === null ? 'sunWithoutForecast' : 'sunAndCloud'}`,
        params: { elevation: formatElevation(sunElevationDeg), percent: Math.round(cloudCoverPct) },
      },
    },
    whiteBalanceK: {
      value: computeDaylightWhiteBalanceK(inputs.subject, sunElevationDeg, cloudCoverPct),
      reason: explainDaylightWhiteBalance(inputs, sunElevationDeg, isOvercast),
    },
  };
}

/** The table's daylight values assume a high sun, so a low one reduces them. */
function refineBySunElevation(
  estimate: LightEstimate,
  inputs: AssistantInputs,
  sunElevationDeg: number,
): LightEstimate {
  const isDaylight = estimate.light === 'sun' || estimate.light === 'overcast' || estimate.light === 'shade';
  if (!isDaylight || estimate.detail || sunElevationDeg < SUNRISE_ELEVATION_DEG) return estimate;

  const offsetEv = computeClearSkyEv100(inputs.subject, sunElevationDeg) - LIGHT_TABLE.sun.ev100;
  if (offsetEv >= 0) return estimate;
  const ev100: Explained<number> = {
    value: estimate.ev100.value + offsetEv,
    reason: { key: 'exposure.lightReason.lowSun', params: { elevation: formatElevation(sunElevationDeg) } },
  };
  if (estimate.light !== 'sun') return { ...estimate, ev100 };
  const whiteBalanceK = {
    value: computeDaylightWhiteBalanceK(inputs.subject, sunElevationDeg, 0),
    reason: explainDaylightWhiteBalance(inputs, sunElevationDeg, false),
  };
  return { ...estimate, ev100, whiteBalanceK };
}

function estimateUnmeasuredLight(inputs: AssistantInputs): LightEstimate {
  if (isMoonShot(inputs)) return estimateMoonLight(inputs.moonIllumination);
  if (inputs.subject === 'nightSky') return estimateNightSkyLight(inputs.lightDetail);

  const sunElevationDeg = getSunElevationDeg(inputs);
  const tableEstimate = estimateTableLight(inputs.light, inputs.lightDetail);
  if (sunElevationDeg === undefined) return tableEstimate;
  return inputs.isOutsideNow
    ? estimateOutdoorLight(inputs, sunElevationDeg)
    : refineBySunElevation(tableEstimate, inputs, sunElevationDeg);
}

export function estimateLight(inputs: AssistantInputs): LightEstimate {
  const estimate = estimateUnmeasuredLight(inputs);
  if (inputs.measuredEv100 === undefined) return estimate;
  return {
    ...estimate,
    ev100: { value: inputs.measuredEv100, reason: { key: 'exposure.lightReason.measured' } },
  };
}
