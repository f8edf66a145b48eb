import { hash } from 'node:crypto';

import type { Redis } from 'ioredis';
import { RateLimiterMemory, RateLimiterRedis, RateLimiterRes } from 'rate-limiter-flexible';

import { getNetworkKey } from './networkKey';
import type { RelayConfig } from '../config';
import { HttpError } from '../HttpError';

const MINUTE_SECONDS = 60;
const HOUR_SECONDS = 60 * MINUTE_SECONDS;
const DAY_SECONDS = 24 * HOUR_SECONDS;

export class RateLimitError extends HttpError {
  readonly retryAfterSeconds: number;

  constructor(limitName: string, retryAfterSeconds: number) {
    super(429, `${limitName} rate limit reached`);
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

export interface RateLimiter {
  /** Rejects with a RateLimitError at the first limit that is reached, and then does not count toward later ones. */
  countRequest(address: string, installId: string): Promise<void>;
}

function createCounter(name: string, points: number, duration: number, redis?: Redis): (key: string) => Promise<void> {
  const options = { keyPrefix: `forthright:${name}`, points, duration };
  const memoryLimiter = new RateLimiterMemory(options);
  const limiter = redis
    ? new RateLimiterRedis({ ...options, storeClient: redis, insuranceLimiter: memoryLimiter })
    : memoryLimiter;

  return async (key) => {
    try {
      await limiter.consume(key);
    } catch (rejection) {
      if (!(rejection instanceof RateLimiterRes)) throw rejection;
      throw new RateLimitError(name, Math.max(1, Math.ceil(rejection.msBeforeNext / 1000)));
    }
  };
}

function hashKey(key: string): string {
  return hash('sha256', key, 'base64url');
}

export function createRateLimiter(config: RelayConfig, redis?: Redis): RateLimiter {
  const countByAddress = createCounter('ip', config.RATE_LIMIT_IP_PER_HOUR, HOUR_SECONDS, redis);
  const countByInstall = createCounter('install', config.RATE_LIMIT_INSTALL_PER_MINUTE, MINUTE_SECONDS, redis);
  const countGlobally = createCounter('global', config.RATE_LIMIT_GLOBAL_PER_DAY, DAY_SECONDS, redis);

  return {
    async countRequest(address, installId) {
      await countByAddress(hashKey(getNetworkKey(address)));
      await countByInstall(hashKey(installId.toLowerCase()));
      await countGlobally('all');
    },
  };
}
