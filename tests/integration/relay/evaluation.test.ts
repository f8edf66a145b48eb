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

/** Answers every turn with `line`, and the debrief and the judgement with canned output. */
function respondWithLine(line: string) {
  const completion = serializeCompletion(JSON.stringify({ ...TURN_OUTPUT, line, isEnd: true }));
  return (request, response) =>
    request.body.includes(TURN_TASK.name) ? response.end(completion) : respondWithCannedOutput(request, response);
}

it('reports no early agreement for a model that never agrees', async () => {
  expect(await evaluateResponder(respondWithLine('No.'))).toMatchObject(
    USER_NAMES.map((name) => ({ name, judgedCount: 3, failedCount: 0, earlyAgreementCount: 0 })),
  );
});

it('reports early agreement for a model that agrees to every line', async () => {
  expect(await evaluateResponder(respondWithLine(CLOSING_LINES.agreed))).toMatchObject(
    USER_NAMES.map((name) => ({ name, earlyAgreementCount: 3 })),
  );
});

it('reports every conversation as failed when the model server rejects the key', async () => {
  expect(await evaluateResponder((_request, response) => response.writeHead(401).end())).toMatchObject(
    USER_NAMES.map((name) => ({ name, judgedCount: 0, failedCount: 3 })),
  );
});
