import {
  Body,
  GeoVector,
  KM_PER_AU,
  MakeTime,
  RotateVector,
  Rotation_EQJ_EQD,
  SiderealTime,
} from 'astronomy-engine';

import { DAY_MS } from '../time/durations';
import { RADIANS_PER_DEGREE } from './angles';

const MAX_CACHED_NODE_COUNT = 2048;
const SIDEREAL_RADIANS_PER_DAY = 2 * Math.PI * 1.00273790935;

/** A geocentric position in kilometres, in the equatorial frame of its date. */
export interface EquatorialVector {
  x: number;
  y: number;
  z: number;
}

export type Ephemeris = (time: number) => EquatorialVector;

/** Caches `computeNode`, which takes a count of days since the Unix epoch. */
function cacheByDay<Node>(computeNode: (dayIndex: number) => Node): (dayIndex: number) => Node {
  const nodes = new Map<number, Node>();
  return (dayIndex) => {
    const cachedNode = nodes.get(dayIndex);
    if (cachedNode !== undefined) return cachedNode;
    if (nodes.size >= MAX_CACHED_NODE_COUNT) nodes.clear();
    const node = computeNode(dayIndex);
    nodes.set(dayIndex, node);
    return node;
  };
}

/**
 * astronomy-engine evaluates long series for each position. This calls it once per UTC midnight and
 * interpolates with a cubic through the four nearest midnights.
 */
function createEphemeris(body: Body): Ephemeris {
  const getNode = cacheByDay((dayIndex): EquatorialVector => {
    const time = MakeTime(new Date(dayIndex * DAY_MS));
    const { x, y, z } = RotateVector(Rotation_EQJ_EQD(time), GeoVector(body, time, true));
    return { x: x * KM_PER_AU, y: y * KM_PER_AU, z: z * KM_PER_AU };
  });
  const getNodes = cacheByDay((dayIndex) => ({
    node0: getNode(dayIndex - 1),
    node1: getNode(dayIndex),
    node2: getNode(dayIndex + 1),
    node3: getNode(dayIndex + 2),
  }));

  return (time) => {
    const dayIndex = Math.floor(time / DAY_MS);
    const fraction = time / DAY_MS - dayIndex;
    const { node0, node1, node2, node3 } = getNodes(dayIndex);
    // Lagrange weights for nodes at fraction = -1, 0, 1 and 2.
    const weight0 = (-fraction * (fraction - 1) * (fraction - 2)) / 6;
    const weight1 = ((fraction + 1) * (fraction - 1) * (fraction - 2)) / 2;
    const weight2 = (-(fraction + 1) * fraction * (fraction - 2)) / 2;
    const weight3 = ((fraction + 1) * fraction * (fraction - 1)) / 6;
    return {
      x: weight0 * node0.x + weight1 * node1.x + weight2 * node2.x + weight3 * node3.x,
      y: weight0 * node0.y + weight1 * node1.y + weight2 * node2.y + weight3 * node3.y,
      z: weight0 * node0.z + weight1 * node1.z + weight2 * node2.z + weight3 * node3.z,
    };
  };
}

export const getSunVector = createEphemeris(Body.Sun);
export const getMoonVector = createEphemeris(Body.Moon);

const getMidnightSiderealAngleRad = cacheByDay(
  (dayIndex) => SiderealTime(new Date(dayIndex * DAY_MS)) * 15 * RADIANS_PER_DEGREE,
);

/** Returns Greenwich apparent sidereal time in radians, not reduced to one turn. */
export function getSiderealAngleRad(time: number): number {
  const dayIndex = Math.floor(time / DAY_MS);
  return getMidnightSiderealAngleRad(dayIndex) + (time / DAY_MS - dayIndex) * SIDEREAL_RADIANS_PER_DAY;
}
