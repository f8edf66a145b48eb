import { PRIVACY_PAGE_PATH, TERMS_PAGE_PATH } from '@forthright/core';

import { startRelay } from './relayFixture';

it('answers /health after the global limit is reached', async () => {
  const relay = await startRelay({ config: { RATE_LIMIT_GLOBAL_PER_DAY: 1 } });
  await relay.post();
  expect(await (await fetch(`${relay.url}/health`)).json()).toEqual({ status: 'ok' });
});

describe.each([
  [PRIVACY_PAGE_PATH, 'Privacy'],
  [TERMS_PAGE_PATH, 'Terms of use'],
])('%s', (path, expectedHeading) => {
  it('is served as HTML without an install id', async () => {
    const response = await fetch(`${(await startRelay()).url}${path}`);
    expect(response.headers.get('content-type')).toBe('text/html; charset=utf-8');
    expect(await response.text()).toContain(`<h1>${expectedHeading}</h1>`);
  });

  it('links only to files that the relay serves', async () => {
    const { url } = await startRelay();
    const links = (await (await fetch(`${url}${path}`)).text()).match(/(?<=href=")[^"]+/g);
    const responses = await Promise.all(links.map((link) => fetch(`${url}/${link}`)));
    expect(new Set(responses.map((response) => response.status))).toEqual(new Set([200]));
  });
});
