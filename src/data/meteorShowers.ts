/**
 * The major annual showers, from table 5 of the International Meteor Organization's 2026 calendar.
 * `peakLongitudeDeg` is the sun's J2000 ecliptic longitude at the peak. `zenithalHourlyRate` is what one
 * observer sees under a dark sky with the radiant overhead.
 */
export const METEOR_SHOWERS = [
  {
    code: 'QUA',
    peakLongitudeDeg: 283.15,
    zenithalHourlyRate: 80,
    rightAscensionDeg: 230,
    declinationDeg: 49,
  },
  {
    code: 'LYR',
    peakLongitudeDeg: 32.32,
    zenithalHourlyRate: 18,
    rightAscensionDeg: 271,
    declinationDeg: 34,
  },
  { code: 'ETA', peakLongitudeDeg: 45.5, zenithalHourlyRate: 50, rightAscensionDeg: 338, declinationDeg: -1 },
  { code: 'SDA', peakLongitudeDeg: 128, zenithalHourlyRate: 25, rightAscensionDeg: 340, declinationDeg: -16 },
  { code: 'PER', peakLongitudeDeg: 140, zenithalHourlyRate: 100, rightAscensionDeg: 48, declinationDeg: 58 },
  { code: 'DRA', peakLongitudeDeg: 195.4, zenithalHourlyRate: 5, rightAscensionDeg: 262, declinationDeg: 54 },
  { code: 'ORI', peakLongitudeDeg: 208, zenithalHourlyRate: 20, rightAscensionDeg: 95, declinationDeg: 16 },
  { code: 'STA', peakLongitudeDeg: 223, zenithalHourlyRate: 7, rightAscensionDeg: 52, declinationDeg: 15 },
  { code: 'NTA', peakLongitudeDeg: 230, zenithalHourlyRate: 5, rightAscensionDeg: 58, declinationDeg: 22 },
  {
    code: 'LEO',
    peakLongitudeDeg: 235.27,
    zenithalHourlyRate: 15,
    rightAscensionDeg: 152,
    declinationDeg: 22,
  },
  {
    code: 'GEM',
    peakLongitudeDeg: 262.2,
    zenithalHourlyRate: 150,
    rightAscensionDeg: 112,
    declinationDeg: 33,
  },
  {
    code: 'URS',
    peakLongitudeDeg: 270.7,
    zenithalHourlyRate: 10,
    rightAscensionDeg: 217,
    declinationDeg: 76,
  },
] as const;

export type MeteorShower = (typeof METEOR_SHOWERS)[number];
