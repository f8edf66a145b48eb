import type { Script } from '@/types/script';

// Each require is inside a function, so that a script is evaluated when it is first used and not at launch.
const SCRIPT_LOADERS: Record<string, () => Script> = {
  'report-errors': () => require('@/assets/content/scripts/report-errors.json'),
  'confidential-news': () => require('@/assets/content/scripts/confidential-news.json'),
  'missed-deadline': () => require('@/assets/content/scripts/missed-deadline.json'),
  'overruled-decision': () => require('@/assets/content/scripts/overruled-decision.json'),
  'belittled-colleague': () => require('@/assets/content/scripts/belittled-colleague.json'),
  'late-messages': () => require('@/assets/content/scripts/late-messages.json'),
  'extra-project': () => require('@/assets/content/scripts/extra-project.json'),
  'analyst-loan': () => require('@/assets/content/scripts/analyst-loan.json'),
  'promotion-request': () => require('@/assets/content/scripts/promotion-request.json'),
  'late-shifts': () => require('@/assets/content/scripts/late-shifts.json'),
};

export function loadScript(scriptId: string | undefined): Script {
  const loader = scriptId === undefined ? undefined : SCRIPT_LOADERS[scriptId];
  if (!loader) throw new Error(`scriptId "${scriptId}" does not refer to a bundled script`);
  return loader();
}
