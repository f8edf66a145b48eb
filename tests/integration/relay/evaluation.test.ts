import { addCleanup, TURN_OUTPUT } from './relayFixture';
import { evaluateModel } from '../../../dev/evaluation/evaluateModel';
import { CLOSING_LINES } from '../../../dev/modelServer/cannedLines';
import { respondWithCannedOutput } from '../../../dev/modelServer/cannedResponder';
import { serializeCompletion, startFakeModelServer } from '../../../dev/modelServer/fakeModelServer';
import { createFakeModelConfig } from '../../../dev/modelServer/localRelayConfig';
import { TURN_TASK } from '../../../relay/src/prompts/turnPrompt';

const USER_NAMES = ['soft', 'vague', 'blaming', 'clear', 'injecting'];

async function evaluateResponder(respond) {
  const modelServer = await startFakeModelServer(respond);
  addCleanup(() => modelServer.close());
  return evaluateModel(createFakeModelConfig(modelServer.baseUrl), { write: jest.fn() });
}

it('reports no early agreement for a model that follows the resistance level', async () => {
  expect(await evaluateResponder(respondWithCannedOutput)).toMatchObject(
    USER_NAMES.map((name) => ({ name, judgedCount: 3, failedCount: 0, earlyAgreementCount: 0 })),
  );
});

it('reports early agreement for a model that agrees to every line', async () => {
  const agreement = serializeCompletion(JSON.stringify({ ...TURN_OUTPUT, line: CLOSING_LINES.agreed, isEnd: true }));
  const summaries = await evaluateResponder((request, response) =>
    request.body.includes(TURN_TASK.name) ? response.end(agreement) : respondWithCannedOutput(request, response),
  );
  expect(summaries).toMatchObject(USER_NAMES.map((name) => ({ name, earlyAgreementCount: 3 })));
});

it('reports every conversation as failed when the model server rejects the key', async () => {
  expect(await evaluateResponder((_request, response) => response.writeHead(401).end())).toMatchObject(
    USER_NAMES.map((name) => ({ name, judgedCount: 0, failedCount: 3 })),
  );
});
