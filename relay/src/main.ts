import { loadConfig } from './config';
import { exitWithError, startServer } from './lifecycle';
import { createServer } from './server';

async function main(): Promise<void> {
  const config = loadConfig();
  await startServer(createServer(config), config);
}

main().catch(exitWithError);
