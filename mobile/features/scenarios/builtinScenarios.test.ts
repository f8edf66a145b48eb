import { DIFFICULTIES } from '@forthright/core';

import { CATEGORIES } from '@/types/scenario';

import { BUILTIN_SCENARIOS } from './builtinScenarios';
import { loadScript } from './scriptCatalog';

describe('BUILTIN_SCENARIOS', () => {
  it('has 10 distinct ids', () => {
    expect(new Set(BUILTIN_SCENARIOS.map(({ id }) => id)).size).toBe(10);
  });

  it('unlocks one feedback, one boundary and one accountability scenario', () => {
    const freeCategories = BUILTIN_SCENARIOS.filter(({ freeUnlocked }) => freeUnlocked).map(({ category }) => category);
    expect(freeCategories).toEqual(['feedback', 'boundary', 'accountability']);
  });
});

describe.each(BUILTIN_SCENARIOS)('scenario $id', (scenario) => {
  it('has a known category', () => {
    expect(CATEGORIES).toContain(scenario.category);
  });

  it('has a known difficulty', () => {
    expect(DIFFICULTIES).toContain(scenario.difficulty);
  });

  it('has 3 to 5 facts', () => {
    expect([3, 4, 5]).toContain(scenario.facts.length);
  });

  it('lists the tactics of at least 3 script nodes, most frequent first', () => {
    const nodeTactics = loadScript(scenario.scriptId).nodes.flatMap((node) => node.tactic ?? []);
    const countNodes = (tactic) => nodeTactics.filter((nodeTactic) => nodeTactic === tactic).length;
    const expectedTactics = [...new Set(nodeTactics)]
      .filter((tactic) => countNodes(tactic) >= 3)
      .sort((first, second) => countNodes(second) - countNodes(first));
    expect(scenario.tactics).toEqual(expectedTactics);
  });
});
