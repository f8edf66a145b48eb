import { DIFFICULTIES } from '@forthright/core';

import { createRelayClient } from '@/services/relay/createRelayClient';

import { JUDGE_TASK } from './judgePrompt';
import { playConversation } from './playConversation';
import { SIMULATED_USERS } from './simulatedUsers';
import { summarizeConversations, type JudgedConversation, type UserSummary } from './userSummary';
import type { RelayConfig } from '../../relay/src/config';
import { createModelClient } from '../../relay/src/model/modelClient';
import { buildPromptData } from '../../relay/src/prompts/promptData';
import { createServer, type LogStream } from '../../relay/src/server';

/**
 * Plays each simulated user at each difficulty, through the app's client and a relay with `config`.
 * Requests are sequential, so that a self-hosted model's latency includes no queueing.
 */
export async function evaluateModel(config: RelayConfig, logStream: LogStream): Promise<UserSummary[]> {
  const relay = createServer(config, { logStream });
  const relayClient = createRelayClient({ baseUrl: await relay.listen({ host: config.HOST, port: config.PORT }) });
  const modelClient = createModelClient(config);
  const runJudgeTask = modelClient.createTaskRunner(JUDGE_TASK);

  const summaries: UserSummary[] = [];
  try {
    for (const user of SIMULATED_USERS) {
      const conversations: JudgedConversation[] = [];
      for (const difficulty of DIFFICULTIES) {
        logStream.write(`playing the ${user.name} user at difficulty ${difficulty}\n`);
        const conversation = await playConversation(relayClient, user, difficulty);
        const judgement = await runJudgeTask(buildPromptData(conversation.request)).catch((error: Error) => {
          logStream.write(`judgement request failed: ${error.message}\n`);
          return undefined;
        });
        conversations.push({ ...conversation, judgement });
      }
      summaries.push(summarizeConversations(user, conversations));
    }
    return summaries;
  } finally {
    await Promise.all([relay.close(), modelClient.close()]);
  }
}
