import scenariosJson from '@/assets/content/scenarios.json';
import type { Scenario } from '@/types/scenario';

// TypeScript widens JSON literals to string and number; builtinScenarios.test.ts checks the values.
export const BUILTIN_SCENARIOS = scenariosJson as readonly Scenario[];
