import { createRateLimiter } from './rateLimiter';
import { parseConfig } from '../config';

const DEFAULT_CONFIG = parseConfig({ MODEL_BASE_URL: 'https://model.example/v1', MODEL_NAME: 'test-model' });
const ADDRESS = '192.0.2.1';
const OTHER_ADDRESS = '192.0.2.2';

/** Returns a limiter that has counted one request from `address` and the install id "a". */
async function createUsedLimiter(limits, address = ADDRESS) {
  const limiter = createRateLimiter({ ...DEFAULT_CONFIG, ...limits });
  await limiter.countRequest(address, 'a');
  return limiter;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe.each([
  ['RATE_LIMIT_IP_PER_HOUR', 3600, ADDRESS, 'b'],
  ['RATE_LIMIT_INSTALL_PER_MINUTE', 60, OTHER_ADDRESS, 'a'],
  ['RATE_LIMIT_GLOBAL_PER_DAY', 86_400, OTHER_ADDRESS, 'b'],
])('%s', (variableName, windowSeconds, address, installId) => {
  it('rejects a request over the limit with the seconds that remain in the window', async () => {
    const limiter = await createUsedLimiter({ [variableName]: 1 });
    jest.advanceTimersByTime(10_500);
    await expect(limiter.countRequest(address, installId)).rejects.toMatchObject({
      statusCode: 429,
      retryAfterSeconds: windowSeconds - 10,
    });
  });

  it('admits a request in the next window', async () => {
    const limiter = await createUsedLimiter({ [variableName]: 1 });
    jest.advanceTimersByTime(1000 * windowSeconds);
    await expect(limiter.countRequest(address, installId)).resolves.toBeUndefined();
  });
});

it('counts each address and each install id separately', async () => {
  const limiter = await createUsedLimiter({ RATE_LIMIT_IP_PER_HOUR: 1, RATE_LIMIT_INSTALL_PER_MINUTE: 1 });
  await expect(limiter.countRequest(OTHER_ADDRESS, 'b')).resolves.toBeUndefined();
});

it('ignores the letter case of an install id', async () => {
  const limiter = await createUsedLimiter({ RATE_LIMIT_INSTALL_PER_MINUTE: 1 });
  await expect(limiter.countRequest(ADDRESS, 'A')).rejects.toThrow('install rate limit');
});

it('checks the address before the install id', async () => {
  const limiter = await createUsedLimiter({ RATE_LIMIT_IP_PER_HOUR: 1, RATE_LIMIT_INSTALL_PER_MINUTE: 1 });
  await expect(limiter.countRequest(ADDRESS, 'a')).rejects.toThrow('ip rate limit');
});

it('does not count a rejected request toward the global limit', async () => {
  const limiter = await createUsedLimiter({ RATE_LIMIT_INSTALL_PER_MINUTE: 1, RATE_LIMIT_GLOBAL_PER_DAY: 2 });
  await expect(limiter.countRequest(ADDRESS, 'a')).rejects.toThrow('install rate limit');
  await expect(limiter.countRequest(ADDRESS, 'b')).resolves.toBeUndefined();
});

it.each([
  ['2001:db8:0:1::1', '2001:0DB8:0000:0001:ffff::2'],
  [ADDRESS, `::ffff:${ADDRESS}`],
])('counts %s and %s together', async (firstAddress, secondAddress) => {
  const limiter = await createUsedLimiter({ RATE_LIMIT_IP_PER_HOUR: 1 }, firstAddress);
  await expect(limiter.countRequest(secondAddress, 'b')).rejects.toThrow('ip rate limit');
});

it.each([
  ['2001:db8:0:1::1', '2001:db8:0:2::1'],
  [`::ffff:${ADDRESS}`, `::ffff:${OTHER_ADDRESS}`],
])('counts %s and %s separately', async (firstAddress, secondAddress) => {
  const limiter = await createUsedLimiter({ RATE_LIMIT_IP_PER_HOUR: 1 }, firstAddress);
  await expect(limiter.countRequest(secondAddress, 'b')).resolves.toBeUndefined();
});
