import type { AssistantRequest, Style, Subject } from '@/types/assistant';
import type { Photo } from '@/types/photo';
import type { Session } from '@/types/session';
import type { SettingsSheet } from '@/types/sheet';

import { computeEv100 } from './computeEv100';
import { estimateLight } from './estimateLight';

const MIN_GOOD_RATING = 4;
const STYLE_SCORES: Record<Style, number> = { moody: -1, neutral: 0, bright: 1 };
/** A compensation of at least a third of a stop counts as deliberate. */
const MIN_DELIBERATE_COMPENSATION_EV = 0.3;
const MIN_STYLE_SCORE = 0.5;
const SIMILAR_LIGHT_EV = 1.5;

export interface History {
  sessions: readonly Session[];
  sheets: ReadonlyMap<string, SettingsSheet>;
  requests: ReadonlyMap<string, AssistantRequest>;
  photos: ReadonlyMap<string, Photo>;
}

export interface RatedSheet {
  sheet: SettingsSheet;
  rating: number;
}

/** Skips the items for which `getValue` returns undefined. */
function computeMean<Item>(
  items: readonly Item[],
  getValue: (item: Item) => number | undefined,
): number | undefined {
  let sum = 0;
  let valueCount = 0;
  for (const item of items) {
    const value = getValue(item);
    if (value === undefined) continue;
    sum += value;
    valueCount += 1;
  }
  return valueCount === 0 ? undefined : sum / valueCount;
}

function scoreCompensation(expComp: number | null | undefined): number | undefined {
  if (expComp === null || expComp === undefined) return undefined;
  return Math.abs(expComp) >= MIN_DELIBERATE_COMPENSATION_EV ? Math.sign(expComp) : 0;
}

function getRequest(
  { requestId }: SettingsSheet,
  { requests }: Pick<History, 'requests'>,
): AssistantRequest | undefined {
  return requestId === undefined ? undefined : requests.get(requestId);
}

function scoreSheet(sheet: SettingsSheet | undefined, history: History): number | undefined {
  const request = sheet && getRequest(sheet, history);
  return request ? STYLE_SCORES[request.style] : scoreCompensation(sheet?.expComp);
}

/** From -1 (moody) to 1 (bright). Sheets and photos weigh equally, whatever their counts. */
function scoreSession({ sheetIds, photoIds }: Session, history: History): number | undefined {
  const sheetScore = computeMean(sheetIds, (id) => scoreSheet(history.sheets.get(id), history));
  const photoScore = computeMean(photoIds, (id) => scoreCompensation(history.photos.get(id)?.expComp));
  if (sheetScore === undefined || photoScore === undefined) return sheetScore ?? photoScore;
  return (sheetScore + photoScore) / 2;
}

/** Returns the style that the sessions of genre `subject` rated 4 or more lean to. */
export function suggestStyle(subject: Subject, history: History): Style {
  const score = computeMean(history.sessions, (session) =>
    session.genre === subject && (session.rating ?? 0) >= MIN_GOOD_RATING
      ? scoreSession(session, history)
      : undefined,
  );
  if (score === undefined || Math.abs(score) < MIN_STYLE_SCORE) return 'neutral';
  return score > 0 ? 'bright' : 'moody';
}

function getSheetEv100(sheet: SettingsSheet, request: AssistantRequest | undefined): number | undefined {
  if (request) return estimateLight(request).ev100.value;
  const { shutterS, aperture, iso } = sheet;
  return shutterS && aperture && iso ? computeEv100({ shutterS, aperture, iso }) : undefined;
}

/** Returns the sheet for `subject` in light near `sceneEv100` from the best-rated, then latest, good session. */
export function findBestSheet(
  subject: Subject,
  sceneEv100: number,
  history: Omit<History, 'photos'>,
): RatedSheet | undefined {
  let best: (RatedSheet & { startAt: number }) | undefined;
  for (const { genre, rating = 0, startAt, sheetIds } of history.sessions) {
    const isBetter = !best || rating > best.rating || (rating === best.rating && startAt > best.startAt);
    if (rating < MIN_GOOD_RATING || !isBetter) continue;
    const sheet = sheetIds
      .map((id) => history.sheets.get(id))
      .find((candidate) => {
        if (!candidate) return false;
        const request = getRequest(candidate, history);
        if ((request?.subject ?? genre) !== subject) return false;
        const ev100 = getSheetEv100(candidate, request);
        return ev100 !== undefined && Math.abs(ev100 - sceneEv100) <= SIMILAR_LIGHT_EV;
      });
    if (sheet) best = { sheet, rating, startAt };
  }
  return best && { sheet: best.sheet, rating: best.rating };
}
