import type { AssistantRequest } from '@/types/assistant';
import type { Session } from '@/types/session';

import {
  createPhotoFixture,
  createRequestFixture,
  createSessionFixture,
  createSheetFixture,
} from '../../../../test/fixtures/records';
import { findBestSheet, suggestStyle, type History } from '../history';

interface SessionDescription extends Partial<Session> {
  request?: Partial<AssistantRequest>;
  photoBiases?: number[];
}

function indexById<Item extends { id: string }>(items: Item[]): Map<string, Item> {
  return new Map(items.map((item) => [item.id, item]));
}

/** Each session has the sheet `sheet-<index>` when it has a request. */
function createHistory(...descriptions: SessionDescription[]): History {
  const groups = descriptions.map(({ request, photoBiases = [], ...session }, index) => {
    const requests = request ? [createRequestFixture(request)] : [];
    const sheets = requests.map(({ id }) => createSheetFixture({ id: `sheet-${index}`, requestId: id }));
    const photos = photoBiases.map((expComp) => createPhotoFixture({ expComp }));
    const links = { sheetIds: sheets.map(({ id }) => id), photoIds: photos.map(({ id }) => id) };
    return { requests, sheets, photos, session: createSessionFixture({ rating: 5, ...links, ...session }) };
  });
  return {
    sessions: groups.map(({ session }) => session),
    sheets: indexById(groups.flatMap(({ sheets }) => sheets)),
    requests: indexById(groups.flatMap(({ requests }) => requests)),
    photos: indexById(groups.flatMap(({ photos }) => photos)),
  };
}

describe('suggestStyle', () => {
  test.each<[string, SessionDescription[], string]>([
    ['follows the requests of good sessions', [{ rating: 4, request: { style: 'moody' } }], 'moody'],
    ['follows the compensation of their photos', [{ photoBiases: [0.7, 0.33, 0] }], 'bright'],
    ['ignores a session rated below 4', [{ rating: 3, request: { style: 'moody' } }], 'neutral'],
    ['ignores another genre', [{ genre: 'street', request: { style: 'moody' } }], 'neutral'],
    [
      'ignores deleted records',
      [{ sheetIds: ['deleted'], photoIds: ['deleted'] }, { photoBiases: [-1] }],
      'moody',
    ],
    ['gives each session one vote', [{ photoBiases: [1, 1, 1, 1, 1] }, { photoBiases: [-1] }], 'neutral'],
  ])('%s', (_name, sessions, expectedStyle) => {
    expect(suggestStyle('landscape', createHistory(...sessions))).toBe(expectedStyle);
  });
});

describe('findBestSheet', () => {
  test.each<[string, SessionDescription[], string | undefined]>([
    [
      'prefers the higher rating',
      [
        { rating: 4, request: {} },
        { rating: 5, request: {} },
      ],
      'sheet-1',
    ],
    [
      'prefers the later session on a tie',
      [
        { startAt: 2, request: {} },
        { startAt: 1, request: {} },
      ],
      'sheet-0',
    ],
    [
      'skips different light',
      [{ request: { light: 'shade' } }, { rating: 4, request: { lightDetail: 'hazy' } }],
      'sheet-1',
    ],
    ['skips another subject', [{ request: { subject: 'street' } }], undefined],
    ['skips a poorly rated session', [{ rating: 2, request: {} }], undefined],
  ])('%s', (_name, sessions, expectedSheetId) => {
    expect(findBestSheet('landscape', 15, createHistory(...sessions))?.sheet.id).toBe(expectedSheetId);
  });

  test('reads the light of a sheet without a request from its exposure', () => {
    const sheet = createSheetFixture({ shutterS: 1 / 30, aperture: 2, iso: 100 });
    const history = { ...createHistory({ sheetIds: [sheet.id] }), sheets: indexById([sheet]) };
    expect(findBestSheet('landscape', 7, history)).toEqual({ sheet, rating: 5 });
  });
});
