import { respondWithCannedOutput } from './cannedResponder';
import { startFakeModelServer } from './fakeModelServer';
import { exitWithError } from '../../relay/src/lifecycle';

const DEFAULT_PORT = 8788;

startFakeModelServer(respondWithCannedOutput, Number(process.argv[2] ?? DEFAULT_PORT))
  .then(({ baseUrl }) => console.log(`MODEL_BASE_URL=${baseUrl} MODEL_NAME=fake`))
  .catch(exitWithError);
