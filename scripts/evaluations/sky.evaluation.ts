// Compares the sky model with US Naval Observatory tables and the IMO meteor shower calendar.
import { readFileSync } from 'node:fs';
import path from 'node:path';

import Papa from 'papaparse';

import { findSkyEvents, type SkyEvent } from '@/domain/sky/findSkyEvents';
import { findNextMeteorShower } from '@/domain/sky/meteorShowers';
import { findNextMoonPhases } from '@/domain/sky/nextMoonPhases';
import { addCalendarDays, getUtcDate, getUtcMidnight } from '@/domain/time/calendarDate';
import { DAY_MS, HOUR_MS, SECOND_MS } from '@/domain/time/durations';

import { getMedian, reportResult } from '../bench/measure';

const MID_NORTHERN_LATITUDE = { lat: 30, lon: 0, timeZone: 'UTC' };

interface ReferenceRow {
  body: 'sun' | 'moon';
  lat: number;
  lon: number;
}

function readRows<Row>(fileName: string): Row[] {
  const text = readFileSync(path.join(process.argv[2] ?? '', 'sky', fileName), 'utf8');
  const dynamicTyping = { lat: true, lon: true };
  const { data } = Papa.parse<Row>(text, { header: true, skipEmptyLines: true, dynamicTyping });
  if (data.length === 0) throw new Error(`${fileName} has no rows`);
  return data;
}

function evaluateEventTimes(): void {
  const rows = readRows<ReferenceRow & { utc: string; event: string }>('rise-set.csv');
  const errorsS = rows.map((row) => {
    const expectedTime = Date.parse(row.utc);
    const expectedType = row.event === 'rise' || row.event === 'set' ? row.body + row.event : row.event;
    const events = findSkyEvents(row, new Date(expectedTime - HOUR_MS), new Date(expectedTime + HOUR_MS));
    const errorsMs = events
      .filter(({ type }) => type === expectedType)
      .map(({ time }) => Math.abs(time.getTime() - expectedTime));
    return Math.min(...errorsMs) / SECOND_MS;
  });
  reportResult(`Rise, set and twilight, ${rows.length} events: largest error`, Math.max(...errorsS), 's', 60);
  reportResult('Rise, set and twilight: median error', getMedian(errorsS), 's');
}

function evaluateDaysWithoutEvents(): void {
  const rows = readRows<ReferenceRow & { utc_date: string; state: string }>('no-event-days.csv');
  const spuriousEvents = rows.flatMap((row) => {
    const absentTypes: SkyEvent['type'][] = row.state.endsWith('Civil')
      ? ['civilDawn', 'civilDusk']
      : [`${row.body}rise`, `${row.body}set`];
    const startTime = getUtcMidnight(row.utc_date);
    const events = findSkyEvents(row, new Date(startTime), new Date(startTime + DAY_MS));
    return events.filter(({ type }) => absentTypes.includes(type));
  });
  reportResult(`${rows.length} days without an event: events found`, spuriousEvents.length, 'events', 0);
}

function evaluateMoonPhases(): void {
  const rows = readRows<{ utc: string; phase: string }>('moon-phases.csv').filter(
    ({ phase }) => phase === 'full' || phase === 'new',
  );
  const errorsS = rows.map(({ utc, phase }) => {
    const expectedTime = Date.parse(utc);
    const { fullTime, newTime } = findNextMoonPhases(expectedTime - 10 * DAY_MS);
    return Math.abs((phase === 'full' ? fullTime : newTime) - expectedTime) / SECOND_MS;
  });
  reportResult(`Full and new Moon, ${rows.length} phases: largest error`, Math.max(...errorsS), 's', 120);
}

function evaluateMeteorPeaks(): void {
  const rows = readRows<{ code: string; peak_date_2026: string }>('meteor-showers.csv');
  const missedRows = rows.filter(({ code, peak_date_2026: monthDay }) => {
    const expectedDate = `2026-${monthDay}`;
    const shower = findNextMeteorShower(MID_NORTHERN_LATITUDE, addCalendarDays(expectedDate, -2));
    return shower?.code !== code || getUtcDate(shower.peakTime) !== expectedDate;
  });
  reportResult(`${rows.length} meteor showers: peaks on another UTC date`, missedRows.length, 'showers', 0);
}

evaluateEventTimes();
evaluateDaysWithoutEvents();
evaluateMoonPhases();
evaluateMeteorPeaks();
