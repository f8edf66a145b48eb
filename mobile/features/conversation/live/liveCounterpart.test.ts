import { liveTurnRequestSchema } from '@forthright/core';

import { BUILTIN_SCENARIOS } from '@/features/scenarios/builtinScenarios';
import { RelayError } from '@/services/relay/RelayClient';

import { createLiveCounterpart } from './liveCounterpart';
import { buildDebrief, buildTurns, CUSTOM_SCENARIO_FIELDS } from '../../../../tests/support/databaseRecords';

const INSTALL_ID = 'install-id';
const TURNS = buildTurns([{ text: 'No more Saturdays.' }], 'user');
const DEBRIEF = buildDebrief();

let relayClient, counterpart;
beforeEach(() => {
  relayClient = {
    requestTurn: jest.fn().mockResolvedValue({ line: 'Why not?', phase: 'facts' }),
    requestDebrief: jest.fn().mockResolvedValue(DEBRIEF),
  };
  counterpart = createLiveCounterpart(relayClient, { ...CUSTOM_SCENARIO_FIELDS, id: 'scenario-id' }, INSTALL_ID);
});

describe('getNextTurn', () => {
  it('sends only the scenario text, the transcript and the install id', async () => {
    await counterpart.getNextTurn(TURNS);
    const expectedRequest = {
      persona: { name: 'Shift lead', brief: 'Reports to me' },
      goal: 'I can no longer cover Saturday shifts.',
      difficulty: 2,
      transcript: [{ speaker: 'user', text: 'No more Saturdays.', phase: 'opening' }],
    };
    expect(relayClient.requestTurn.mock.calls).toEqual([[expectedRequest, INSTALL_ID]]);
  });

  it.each(BUILTIN_SCENARIOS)('sends a valid request for $id', async (scenario) => {
    await createLiveCounterpart(relayClient, scenario, INSTALL_ID).getNextTurn(TURNS);
    const [request] = relayClient.requestTurn.mock.lastCall;
    expect(liveTurnRequestSchema.safeParse(request).error).toBeUndefined();
  });

  it('converts the response to a counterpart turn', async () => {
    relayClient.requestTurn.mockResolvedValue({
      line: 'Fine.',
      phase: 'agreement',
      choiceTag: 'soft',
      tactic: 'guilt',
      isEnd: true,
    });
    expect(await counterpart.getNextTurn(TURNS)).toMatchObject({
      userChoiceTag: 'soft',
      turn: {
        speaker: 'counterpart',
        text: 'Fine.',
        phase: 'agreement',
        choiceTag: null,
        tactic: 'guilt',
        isEnd: true,
      },
    });
  });

  it('applies defaults for the optional response fields', async () => {
    expect((await counterpart.getNextTurn(TURNS)).turn).toMatchObject({ tactic: null, isEnd: false });
  });

  it('does not repeat a failed request', async () => {
    relayClient.requestTurn.mockRejectedValue(new RelayError('errorStatus', 'request failed'));
    await expect(counterpart.getNextTurn(TURNS)).rejects.toThrow(RelayError);
    expect(relayClient.requestTurn).toHaveBeenCalledTimes(1);
  });
});

describe('buildDebrief', () => {
  it('sends one request when it succeeds', async () => {
    expect(await counterpart.buildDebrief(TURNS)).toBe(DEBRIEF);
    expect(relayClient.requestDebrief).toHaveBeenCalledTimes(1);
  });

  it('returns the second response after an invalid one', async () => {
    relayClient.requestDebrief.mockRejectedValueOnce(new RelayError('invalidResponse', 'request failed'));
    expect(await counterpart.buildDebrief(TURNS)).toBe(DEBRIEF);
  });

  it.each([
    ['invalidResponse', 2],
    ['errorStatus', 2],
    ['noResponse', 1],
    ['rateLimited', 1],
  ])('rejects a persistent %s error after request %i', async (kind, expectedRequestCount) => {
    relayClient.requestDebrief.mockRejectedValue(new RelayError(kind, 'request failed'));
    await expect(counterpart.buildDebrief(TURNS)).rejects.toMatchObject({ kind });
    expect(relayClient.requestDebrief).toHaveBeenCalledTimes(expectedRequestCount);
  });
});
