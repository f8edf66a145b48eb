import { parseConfig, type RelayConfig } from '../../relay/src/config';

/** Returns `config` for a relay on a free loopback port, with rate limits that are counted and never reached. */
export function createLocalRelayConfig(config: RelayConfig): RelayConfig {
  return {
    ...config,
    HOST: '127.0.0.1',
    PORT: 0,
    RATE_LIMIT_IP_PER_HOUR: Number.MAX_SAFE_INTEGER,
    RATE_LIMIT_INSTALL_PER_MINUTE: Number.MAX_SAFE_INTEGER,
    RATE_LIMIT_GLOBAL_PER_DAY: Number.MAX_SAFE_INTEGER,
    REDIS_URL: undefined,
  };
}

export function createFakeModelConfig(modelBaseUrl: string): RelayConfig {
  return createLocalRelayConfig(parseConfig({ MODEL_BASE_URL: modelBaseUrl, MODEL_NAME: 'fake' }));
}
