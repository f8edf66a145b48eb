import { liveRequestSchema, type LiveRequest } from '@forthright/core';

import { BUILTIN_SCENARIOS } from '@/features/scenarios/builtinScenarios';

const SCENARIO_ID = 'missed-deadline';
const OPENING_LINE = "Hey, sorry, back-to-back all morning. If this is about the brief, it's basically done.";

/** Returns the request for the scenario that the simulated users' lines refer to, before the first user turn. */
export function createInitialRequest(): LiveRequest {
  const scenario = BUILTIN_SCENARIOS.find(({ id }) => id === SCENARIO_ID);
  if (!scenario) throw new Error(`no built-in scenario has id "${SCENARIO_ID}"`);
  return liveRequestSchema.parse({
    ...scenario,
    persona: { name: scenario.personaName, brief: scenario.personaBrief },
    notes: scenario.pushbackNotes,
    transcript: [{ speaker: 'counterpart', text: OPENING_LINE, phase: 'opening' }],
  });
}
