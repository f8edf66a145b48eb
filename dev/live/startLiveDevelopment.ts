import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

import { createDevelopmentRelay, getReachableUrl } from './developmentRelay';
import { loadConfig } from '../../relay/src/config';
import { exitWithError, startServer } from '../../relay/src/lifecycle';

async function startLiveDevelopment(): Promise<void> {
  const config = loadConfig();
  const relay = createDevelopmentRelay(config);
  const listenUrl = await startServer(relay, config);

  // Not started through npm, whose shell would not pass kill()'s signal on.
  const appProcess = spawn(process.execPath, [require.resolve('expo/bin/cli'), 'start', ...process.argv.slice(2)], {
    cwd: path.join(__dirname, '..'),
    stdio: 'inherit',
    env: {
      EXPO_PUBLIC_DEV_RELAY_URL: getReachableUrl(listenUrl, config.HOST),
      EXPO_PUBLIC_MODEL_PROVIDER_NAME: new URL(config.MODEL_BASE_URL).hostname,
      ...process.env,
      // The bundler has no use for the relay's secrets.
      MODEL_API_KEY: undefined,
      REDIS_URL: undefined,
    },
  });
  relay.server.on('close', () => appProcess.kill());

  const [exitCode] = await once(appProcess, 'exit');
  await relay.close();
  process.exitCode = exitCode ?? 0;
}

startLiveDevelopment().catch(exitWithError);
