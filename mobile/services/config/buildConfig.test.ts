import { getBuildConfig } from './buildConfig';

beforeEach(() => {
  process.env.EXPO_PUBLIC_RELAY_URL = 'https://relay.example.com';
  process.env.EXPO_PUBLIC_MODEL_PROVIDER_NAME = 'Example AI';
});

describe('getBuildConfig', () => {
  it('returns both variables', () => {
    expect(getBuildConfig()).toEqual({ relayUrl: 'https://relay.example.com', modelProviderName: 'Example AI' });
  });

  it('removes the trailing slash of the relay URL', () => {
    process.env.EXPO_PUBLIC_RELAY_URL = 'https://example.com/relay/';
    expect(getBuildConfig().relayUrl).toBe('https://example.com/relay');
  });

  it.each(['', 'relay.example.com', 'http://relay.example.com', 'https://relay.example.com?key=1'])(
    'names the variable when the relay URL is "%s"',
    (relayUrl) => {
      process.env.EXPO_PUBLIC_RELAY_URL = relayUrl;
      expect(getBuildConfig).toThrow('EXPO_PUBLIC_RELAY_URL must');
    },
  );

  it.each(['', '  '])('names the variable when the provider name is "%s"', (providerName) => {
    process.env.EXPO_PUBLIC_MODEL_PROVIDER_NAME = providerName;
    expect(getBuildConfig).toThrow('EXPO_PUBLIC_MODEL_PROVIDER_NAME must');
  });
});
