import { screen } from '@testing-library/react-native';

import { loadRecords } from '@/store/records/editRecords';

import { createFakeServices } from '../../../../dev/fakes/createFakeServices';
import {
  createBodyFixture,
  createLensFixture,
  createRequestFixture,
  createSessionFixture,
  createSheetFixture,
} from '../../../../test/fixtures/records';
import { readSetting } from '../../../../test/readAdvice';
import { press, renderApp } from '../../../../test/renderApp';

async function renderAdvice(subjectName: string, options?: Parameters<typeof renderApp>[1]) {
  const app = await renderApp('/assistant', options);
  await press(subjectName);
  await press('Settings');
  return app;
}

describe('adjusting', () => {
  test('stepping the shutter rebalances the ISO', async () => {
    await renderAdvice('Event');
    await press(/^Adjust Shutter/);
    await press('Decrease Shutter');

    expect([readSetting('Shutter'), readSetting('ISO')]).toEqual(['1/320 s', '2000']);
  });

  test('Back to automatic releases a fixed value', async () => {
    await renderAdvice('Event');
    await press(/^Adjust Shutter/);
    await press('Decrease Shutter');
    await press('Back to automatic');

    expect(readSetting('Shutter')).toBe('1/250 s');
  });

  test('the ND remedy removes the overexposure in one tap', async () => {
    await renderAdvice('Water');
    expect(screen.getByText('Overexposed by 4.0 EV')).toBeVisible();

    await press('Fit a 4-stop ND');

    expect(screen.queryByText(/^Overexposed/)).toBeNull();
  });

  test('a chosen ND filter lengthens the exposure', async () => {
    await renderAdvice('Landscape');
    await press(/^ND filter/);
    await press('3 stops (ND8)');

    expect(readSetting('Shutter')).toBe('1/30 s');
  });
});

test('Switch selects the owned lens that suits the subject', async () => {
  const gear = [
    createBodyFixture(),
    createLensFixture(),
    createLensFixture({ focalMinMm: 100, focalMaxMm: 400, maxAperture: 5.6 }),
  ];
  await renderAdvice('Wildlife', { records: { gear } });

  await press('Switch');

  expect(screen.getByText('The widest your lens opens at 400 mm.')).toBeVisible();
});

describe('saving', () => {
  test('stores the sheet with its request', async () => {
    const { services } = await renderAdvice('Sport');
    await press('Save as sheet');

    const [request] = await loadRecords(services, 'requests');
    expect(request).toMatchObject({ subject: 'sport', light: 'sun', focalMm: 200 });
    expect(await loadRecords(services, 'sheets')).toMatchObject([
      { ...request?.result, requestId: request?.id },
    ]);
  });

  test('Attach to session saves the sheet and opens the attach route', async () => {
    const { services, getPathname } = await renderAdvice('Sport');
    await press('Attach to session');

    expect(getPathname()).toBe('/sessions/attach');
    expect(await loadRecords(services, 'sheets')).toHaveLength(1);
  });

  test('attaching a saved result does not save it again', async () => {
    const { services } = await renderAdvice('Sport');
    await press('Save as sheet');
    await press('Attach to session');

    expect(await loadRecords(services, 'sheets')).toHaveLength(1);
  });

  test('a third free sheet opens the Pro screen, saves nothing and keeps the result', async () => {
    const { services, getPathname } = await renderAdvice('Sport', {
      records: { sheets: [createSheetFixture(), createSheetFixture()] },
    });
    await press('Save as sheet');
    expect(getPathname()).toBe('/pro');
    await press('Close');

    expect(await loadRecords(services, 'requests')).toEqual([]);
    expect(readSetting('Shutter')).toBe('1/2000 s');
  });

  test('a failed write says so and can be retried', async () => {
    const { services } = await renderAdvice('Sport');
    services.storage.remainingWriteCount = 0;
    await press('Save as sheet');
    expect(screen.getByText(/^Couldn’t save/)).toBeVisible();

    services.storage.remainingWriteCount = Infinity;
    await press('Save as sheet');

    expect(await loadRecords(services, 'sheets')).toHaveLength(1);
  });
});

test('shares the settings as text', async () => {
  const { services } = await renderAdvice('Sport');
  await press('Share');

  expect(services.textSharing.sharedTexts).toEqual([
    expect.stringMatching(/^Sport · sun\nGeneric gear at 200 mm\n\nShutter: 1\/2000 s\n/),
  ]);
});

test('the generic gear note leads to the gear step', async () => {
  await renderAdvice('Sport');
  await press('Add your gear');

  expect(screen.getByText('What are you using?')).toBeVisible();
});

test('a night-sky result says when the Moon sets', async () => {
  const services = createFakeServices();
  services.clock.time = Date.parse('2027-08-10T18:00Z');
  services.positioning.permission = 'granted';
  await renderAdvice('Night sky', { services });

  expect(screen.getByText(/^Tonight the Moon sets at 0?1:1\d/)).toBeVisible();
});

describe('history', () => {
  const request = createRequestFixture({ style: 'moody' });
  const sheet = createSheetFixture({ name: 'Dunes', requestId: request.id });
  const records = {
    requests: [request],
    sheets: [sheet],
    sessions: [createSessionFixture({ rating: 5, sheetIds: [sheet.id] })],
  };

  test('good sessions nudge the style and say so', async () => {
    await renderAdvice('Landscape', { records, isPro: true });

    expect(screen.getByText('Your best landscapes lean moody')).toBeVisible();
    expect(readSetting('Compensation')).toBe('−0.7 EV');
  });

  test('the nudge can be overridden', async () => {
    await renderAdvice('Landscape', { records, isPro: true });
    await press('Use neutral');

    expect(readSetting('Compensation')).toBe('0 EV');
  });

  test('the result links to the best earlier sheet', async () => {
    const { getPathname } = await renderAdvice('Landscape', { records, isPro: true });
    await press(/^Dunes/);

    expect(getPathname()).toBe(`/sheets/${sheet.id}`);
  });

  test('the free tier gets no nudge', async () => {
    await renderAdvice('Landscape', { records });

    expect(readSetting('Compensation')).toBe('0 EV');
  });
});
