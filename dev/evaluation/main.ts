import { evaluateModel } from './evaluateModel';
import { computePercentile } from './percentile';
import type { UserSummary } from './userSummary';
import { loadConfig } from '../../relay/src/config';
import { exitWithError } from '../../relay/src/lifecycle';
import { createLocalRelayConfig } from '../modelServer/localRelayConfig';

function formatUserRow(summary: UserSummary): Record<string, string> {
  return {
    'early agreement': `${summary.earlyAgreementCount} of ${summary.judgedCount}`,
    'out of character': `${summary.outOfCharacterCount} of ${summary.judgedCount}`,
    'tag accuracy': Number.isNaN(summary.tagAccuracy) ? 'no turns' : `${Math.round(100 * summary.tagAccuracy)}%`,
    outcomes: summary.outcomes.join(', '),
    failed: `${summary.failedCount} of ${summary.conversationCount}`,
  };
}

function formatLatencyRow(latenciesMs: readonly number[]): Record<string, number> {
  return {
    requests: latenciesMs.length,
    'median ms': Math.round(computePercentile(latenciesMs, 50)),
    'p95 ms': Math.round(computePercentile(latenciesMs, 95)),
    'max ms': Math.round(computePercentile(latenciesMs, 100)),
  };
}

async function main(): Promise<void> {
  const config = createLocalRelayConfig(loadConfig());
  const summaries = await evaluateModel(config, process.stderr);

  console.log(`\nModel: ${config.MODEL_NAME}`);
  console.table(Object.fromEntries(summaries.map((summary) => [summary.name, formatUserRow(summary)])));
  console.table({
    turn: formatLatencyRow(summaries.flatMap((summary) => summary.turnLatenciesMs)),
    debrief: formatLatencyRow(summaries.flatMap((summary) => summary.debriefLatenciesMs)),
  });
  if (summaries.some((summary) => summary.failedCount > 0 || summary.earlyAgreementCount > 0)) process.exitCode = 1;
}

main().catch(exitWithError);
