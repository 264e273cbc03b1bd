import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';

import { createForecastClient } from '../createForecastClient';

const FIRST_HOUR_S = Date.UTC(2027, 7, 6, 18) / 1000;
const HOURLY = {
  time: [FIRST_HOUR_S, FIRST_HOUR_S + 3600],
  temperature_2m: [27.4, 25.1],
  cloud_cover: [10, 25],
  precipitation_probability: [0, 5],
  wind_speed_10m: [14.2, 11],
  visibility: [24140, 800],
  weather_code: [1, 45],
};

let server: Server | undefined;

async function startServer(listener: RequestListener): Promise<string> {
  server = createServer(listener).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}/v1/forecast`;
}

async function requestForecast(listener: RequestListener, requestTimeoutMs?: number) {
  return createForecastClient({ endpointUrl: await startServer(listener), requestTimeoutMs }).get(
    38.72,
    -9.14,
  );
}

function respondWith(body: unknown, status = 200): RequestListener {
  return (_request, response) => response.writeHead(status).end(JSON.stringify(body));
}

async function captureQuery(endpointSuffix: string, lat: number, lon: number): Promise<URLSearchParams> {
  let requestUrl = '';
  const endpointUrl = await startServer((request, response) => {
    requestUrl = request.url ?? '';
    respondWith({ hourly: HOURLY })(request, response);
  });
  await createForecastClient({ endpointUrl: endpointUrl + endpointSuffix }).get(lat, lon);
  return new URL(requestUrl, endpointUrl).searchParams;
}

afterEach(() => {
  server?.closeAllConnections();
  server?.close();
});

describe('request', () => {
  it('sends coordinates rounded to 2 decimals', async () => {
    const query = await captureQuery('', 38.722252, -9.139337);
    expect([query.get('latitude'), query.get('longitude')]).toEqual(['38.72', '-9.14']);
  });

  it('asks for UTC timestamps', async () => {
    expect((await captureQuery('', 0, 0)).get('timeformat')).toBe('unixtime');
  });

  it('keeps the query of endpointUrl', async () => {
    expect(Object.fromEntries(await captureQuery('?apikey=abc', 1, 2))).toMatchObject({
      apikey: 'abc',
      latitude: '1.00',
    });
  });

  it('is not configured without endpointUrl', () => {
    expect(createForecastClient({ endpointUrl: '' }).isConfigured).toBe(false);
  });
});

describe('response', () => {
  it('converts seconds to milliseconds and metres to kilometres', async () => {
    const [snapshot] = await requestForecast(respondWith({ utc_offset_seconds: 3600, hourly: HOURLY }));
    expect(snapshot).toEqual({
      time: FIRST_HOUR_S * 1000,
      tempC: 27.4,
      cloudCoverPct: 10,
      precipProbPct: 0,
      windKmh: 14.2,
      visibilityKm: 24.14,
      code: 1,
    });
  });

  it('keeps null values', async () => {
    const hours = await requestForecast(respondWith({ hourly: { ...HOURLY, visibility: [null, 800] } }));
    expect(hours.map((hour) => hour.visibilityKm)).toEqual([null, 0.8]);
  });

  it('reads an omitted series as null', async () => {
    const hours = await requestForecast(respondWith({ hourly: { ...HOURLY, cloud_cover: undefined } }));
    expect(hours.map((hour) => hour.cloudCoverPct)).toEqual([null, null]);
  });

  it('reads an out-of-range value as null', async () => {
    const hours = await requestForecast(respondWith({ hourly: { ...HOURLY, cloud_cover: [101, 25] } }));
    expect(hours.map((hour) => hour.cloudCoverPct)).toEqual([null, 25]);
  });
});

describe('failure', () => {
  it("reports HTTP 400 with the server's reason", async () => {
    await expect(
      requestForecast(respondWith({ error: true, reason: 'Bad latitude' }, 400)),
    ).rejects.toMatchObject({
      reason: 'rejected',
      message: expect.stringContaining('Bad latitude'),
    });
  });

  it('reports HTTP 429 as a rate limit', async () => {
    await expect(requestForecast(respondWith({ error: true }, 429))).rejects.toMatchObject({
      reason: 'rateLimited',
    });
  });

  it.each([
    ['a body truncated after HTTP 200', JSON.stringify({ hourly: HOURLY }).slice(0, 90)],
    ['the HTML of a captive portal', '<html>Sign in to Wi-Fi</html>'],
    ['series of different lengths', JSON.stringify({ hourly: { ...HOURLY, visibility: [1] } })],
    ['local times without an offset', JSON.stringify({ hourly: { time: ['2027-08-06T18:00'] } })],
  ])('refuses %s', async (_name, body) => {
    await expect(requestForecast((_request, response) => response.end(body))).rejects.toMatchObject({
      reason: 'invalidResponse',
    });
  });

  it('reports a dropped connection as unreachable', async () => {
    await expect(requestForecast((request) => request.socket.destroy())).rejects.toMatchObject({
      reason: 'unreachable',
    });
  });

  it('times out when no headers arrive', async () => {
    await expect(requestForecast(() => undefined, 50)).rejects.toMatchObject({ reason: 'timeout' });
  });

  it('times out when the body stalls', async () => {
    await expect(
      requestForecast((_request, response) => response.write('{"hourly":'), 50),
    ).rejects.toMatchObject({ reason: 'timeout' });
  });
});
