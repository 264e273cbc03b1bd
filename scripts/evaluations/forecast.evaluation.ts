// Parses recorded Open-Meteo bodies. They have local ISO times, so `hourly.time` is first converted to the
// `timeformat=unixtime` form that the app requests.
import { deepStrictEqual } from 'node:assert';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { parseForecastResponse } from '@/api/parseForecastResponse';

interface RecordedBody {
  utc_offset_seconds: number;
  hourly: { time: string[] } & Record<string, (number | null)[] | undefined>;
}

const FILE_NAMES = ['all_variables_3_hours.json', 'null_values_4_hours.json', 'legacy_names_72_hours.json'];

for (const fileName of FILE_NAMES) {
  const body: RecordedBody = JSON.parse(
    readFileSync(path.join(process.argv[2] ?? '', 'forecast', fileName), 'utf8'),
  );
  const { hourly } = body;
  const time = hourly.time.map((localTime) => Date.parse(`${localTime}Z`) / 1000 - body.utc_offset_seconds);
  const expectedHours = time.map((timeS, index) => {
    const readValue = (variable: string) => hourly[variable]?.[index] ?? null;
    const visibilityM = readValue('visibility');
    return {
      time: timeS * 1000,
      tempC: readValue('temperature_2m'),
      cloudCoverPct: readValue('cloud_cover'),
      precipProbPct: readValue('precipitation_probability'),
      windKmh: readValue('wind_speed_10m'),
      visibilityKm: visibilityM === null ? null : visibilityM / 1000,
      code: readValue('weather_code'),
    };
  });
  deepStrictEqual(
    parseForecastResponse(JSON.stringify({ ...body, hourly: { ...hourly, time } })),
    expectedHours,
  );
  console.log(`  ${fileName}: ${expectedHours.length} hours match`);
}
