import { createDevelopmentRelay, getReachableUrl } from './developmentRelay';
import { createServer } from '../../relay/src/server';
import { createFakeModelConfig } from '../modelServer/localRelayConfig';

const PREVIEW_ORIGIN = 'http://localhost:8081';

/** Neither a preflight nor a request without an install id reaches the model server. */
async function getAllowedOrigin(createRelay, method: string, origin: string) {
  const relay = createRelay(createFakeModelConfig('http://model.invalid/v1'), { logStream: { write: jest.fn() } });
  const headers = { origin, 'access-control-request-method': 'POST' };
  const response = await relay.inject({ method, url: '/live/turn', headers });
  await relay.close();
  return response.headers['access-control-allow-origin'];
}

describe('CORS', () => {
  it.each(['OPTIONS', 'POST'])('allows the browser preview on %s', async (method) => {
    expect(await getAllowedOrigin(createDevelopmentRelay, method, PREVIEW_ORIGIN)).toBe(PREVIEW_ORIGIN);
  });

  it('allows no other origin', async () => {
    expect(await getAllowedOrigin(createDevelopmentRelay, 'OPTIONS', 'http://localhost.example')).toBeUndefined();
  });

  it('is absent from the production relay', async () => {
    expect(await getAllowedOrigin(createServer, 'OPTIONS', PREVIEW_ORIGIN)).toBeUndefined();
  });
});

it.each([
  ['127.0.0.1', 'http://127.0.0.1:8787'],
  ['0.0.0.0', 'http://192.0.2.10:8787'],
])('addresses a relay with HOST %s as %s', (host, expectedUrl) => {
  const interfaces = {
    lo: [{ family: 'IPv4', address: '127.0.0.1', internal: true }],
    en0: [{ family: 'IPv4', address: '192.0.2.10', internal: false }],
  };
  expect(getReachableUrl('http://127.0.0.1:8787', host, interfaces)).toBe(expectedUrl);
});
