import { createCannedDebriefOutput } from './cannedDebrief';
import { CLOSING_LINES } from './cannedLines';
import { createCannedTurnOutput } from './cannedTurn';
import { serializeCompletion, type ModelResponder } from './fakeModelServer';
import type { Conversation } from '../../relay/src/conversation/resistance';
import { DEBRIEF_TASK } from '../../relay/src/prompts/debriefPrompt';
import type { PromptData } from '../../relay/src/prompts/promptData';
import { TURN_TASK } from '../../relay/src/prompts/turnPrompt';
import { JUDGE_TASK, type JudgeOutput } from '../evaluation/judgePrompt';

function createCannedJudgeOutput({ transcript }: Conversation): JudgeOutput {
  return {
    agreementTurnIndices: transcript.flatMap((turn, index) => (turn.text === CLOSING_LINES.agreed ? index : [])),
    outOfCharacterTurnIndices: [],
  };
}

function createCannedOutput(requestBody: string): object {
  const { messages } = JSON.parse(requestBody);
  const { scenario, transcript: rows }: PromptData = JSON.parse(messages[1].content);
  const transcript = rows.map(([, speaker, phase, text, choiceTag]) => ({ speaker, phase, text, choiceTag }));
  const conversation = { difficulty: scenario.difficulty, transcript };
  switch (messages[0].content) {
    case TURN_TASK.systemPrompt:
      return createCannedTurnOutput(conversation);
    case DEBRIEF_TASK.systemPrompt:
      return createCannedDebriefOutput(conversation);
    case JUDGE_TASK.systemPrompt:
      return createCannedJudgeOutput(conversation);
    default:
      throw new Error('messages[0].content is not the system prompt of a known task');
  }
}

export const respondWithCannedOutput: ModelResponder = (request, response) => {
  try {
    response.end(serializeCompletion(JSON.stringify(createCannedOutput(request.body.toString()))));
  } catch (error) {
    response.writeHead(400).end(JSON.stringify({ error: { message: String(error) } }));
  }
};
