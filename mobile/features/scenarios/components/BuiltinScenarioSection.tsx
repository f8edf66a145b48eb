import { useState, type ReactElement } from 'react';

import { FilterChipRow } from '@/components/ui/FilterChipRow';
import { CATEGORIES, type Category } from '@/types/scenario';

import { BUILTIN_SCENARIOS } from '../builtinScenarios';
import { CATEGORY_LABELS } from '../scenarioLabels';
import type { HomeData } from '../scenarioQueries';
import { HomeSection } from './HomeSection';
import { ScenarioCard } from './ScenarioCard';

const CATEGORY_OPTIONS = CATEGORIES.map((category) => ({
  value: category,
  label: CATEGORY_LABELS[category],
  count: BUILTIN_SCENARIOS.filter((scenario) => scenario.category === category).length,
}));

export function BuiltinScenarioSection({ homeData }: { homeData: HomeData }): ReactElement {
  const [category, setCategory] = useState<Category>();
  const scenarios = BUILTIN_SCENARIOS.filter((scenario) => category === undefined || scenario.category === category);
  return (
    <HomeSection title="Scenarios">
      <FilterChipRow<Category>
        label="Category"
        options={CATEGORY_OPTIONS}
        selectedValue={category}
        onSelect={setCategory}
      />
      {scenarios.map((scenario) => (
        <ScenarioCard key={scenario.id} scenario={scenario} bestScore={homeData.bestScoreByScenarioId[scenario.id]} />
      ))}
    </HomeSection>
  );
}
