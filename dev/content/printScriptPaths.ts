import { computeScriptedDebrief } from '@/features/conversation/scripted/scriptedDebrief';
import { loadScript } from '@/features/scenarios/scriptCatalog';
import type { Script } from '@/types/script';

import { parseTagInitials, playScript } from './playScript';

function printScriptPath(script: Script, tagInitials: string): void {
  const turns = playScript(script, parseTagInitials(tagInitials));
  const debrief = computeScriptedDebrief(script, turns);

  console.log(`\n=== ${script.id}: ${tagInitials}`);
  for (const [index, turn] of turns.entries()) {
    const review = debrief.turnReviews?.find(({ turnIndex }) => turnIndex === index);
    console.log(`${index} ${turn.speaker} [${turn.scriptNodeId ?? turn.choiceTag}] ${turn.text}`);
    if (review) console.log(`    (${review.explanation})`);
  }
  console.log(`Outcome: ${debrief.outcome ?? 'ended early'}. ${debrief.counterpartConclusion ?? ''}`);
  console.log(`Overall: ${debrief.overall}. Key turn: ${debrief.keyTurnIndex}, ${debrief.keyTurnDirection}.`);
  console.log(`Suggested line: ${debrief.suggestedLine}`);
}

const [scriptId, ...paths] = process.argv.slice(2);
if (scriptId === undefined || paths.length === 0) {
  console.error('Usage: npm run script:read -- <scriptId> <tag initials, such as cscvcbcccccc>...');
  process.exit(2);
}
for (const path of paths) printScriptPath(loadScript(scriptId), path);
