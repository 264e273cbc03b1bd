import type { Coordinates } from '@/types/common';

import { normalizeDegrees, RADIANS_PER_DEGREE } from './angles';
import { getMoonVector, getSiderealAngleRad, getSunVector, type Ephemeris } from './ephemeris';

/** The WGS 84 ellipsoid. */
const EARTH_RADIUS_KM = 6378.137;
const EARTH_ECCENTRICITY_SQUARED = 0.00669438;

/** Large enough that the parallax of a star is zero to within rounding. */
const STAR_DISTANCE_KM = 1e15;

export interface SkyPosition {
  /** Geometric elevation of the centre, without refraction. */
  elevationDeg: number;
  /** Bearing, clockwise from true north. */
  azimuthDeg: number;
  distanceKm: number;
}

/** J2000 coordinates. Precession, under 0.5° until 2035, is ignored. */
export interface StarCoordinates {
  rightAscensionDeg: number;
  declinationDeg: number;
}

/** The position of one body for one observer, as a function of time. */
export type Track = (time: number) => SkyPosition;

function createTrack({ lat, lon }: Coordinates, getVector: Ephemeris): Track {
  if (!(Math.abs(lat) <= 90 && Math.abs(lon) <= 180)) {
    throw new RangeError(`lat must be within ±90 and lon within ±180, got lat ${lat} and lon ${lon}`);
  }
  const sinLatitude = Math.sin(lat * RADIANS_PER_DEGREE);
  const cosLatitude = Math.cos(lat * RADIANS_PER_DEGREE);
  const normalRadiusKm = EARTH_RADIUS_KM / Math.sqrt(1 - EARTH_ECCENTRICITY_SQUARED * sinLatitude ** 2);
  const observerRadialKm = normalRadiusKm * cosLatitude;
  const observerAxialKm = normalRadiusKm * (1 - EARTH_ECCENTRICITY_SQUARED) * sinLatitude;

  return (time) => {
    const { x, y, z } = getVector(time);
    const meridianAngleRad = getSiderealAngleRad(time) + lon * RADIANS_PER_DEGREE;
    const sinMeridian = Math.sin(meridianAngleRad);
    const cosMeridian = Math.cos(meridianAngleRad);
    // From the observer to the body: radial points away from the Earth's axis, and axial along it.
    const radialKm = x * cosMeridian + y * sinMeridian - observerRadialKm;
    const axialKm = z - observerAxialKm;
    const eastKm = y * cosMeridian - x * sinMeridian;
    const northKm = axialKm * cosLatitude - radialKm * sinLatitude;
    const upKm = radialKm * cosLatitude + axialKm * sinLatitude;
    const horizontalKm = Math.sqrt(eastKm * eastKm + northKm * northKm);
    return {
      elevationDeg: Math.atan2(upKm, horizontalKm) / RADIANS_PER_DEGREE,
      azimuthDeg: normalizeDegrees(Math.atan2(eastKm, northKm) / RADIANS_PER_DEGREE),
      distanceKm: Math.sqrt(horizontalKm * horizontalKm + upKm * upKm),
    };
  };
}

export function createSunTrack(coordinates: Coordinates): Track {
  return createTrack(coordinates, getSunVector);
}

export function createMoonTrack(coordinates: Coordinates): Track {
  return createTrack(coordinates, getMoonVector);
}

export function createStarTrack(coordinates: Coordinates, star: StarCoordinates): Track {
  const rightAscensionRad = star.rightAscensionDeg * RADIANS_PER_DEGREE;
  const declinationRad = star.declinationDeg * RADIANS_PER_DEGREE;
  const vector = {
    x: STAR_DISTANCE_KM * Math.cos(declinationRad) * Math.cos(rightAscensionRad),
    y: STAR_DISTANCE_KM * Math.cos(declinationRad) * Math.sin(rightAscensionRad),
    z: STAR_DISTANCE_KM * Math.sin(declinationRad),
  };
  return createTrack(coordinates, () => vector);
}

export function getSunPosition(coordinates: Coordinates, time: number): SkyPosition {
  return createSunTrack(coordinates)(time);
}
