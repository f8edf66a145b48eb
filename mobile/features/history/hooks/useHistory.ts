import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';

import type { FilterOption } from '@/components/ui/FilterChipRow';
import { listScenarios } from '@/features/scenarios/scenarioQueries';
import { STORED_QUERY_PREFIX, useDatabase, useStoredQuery } from '@/hooks/useDatabase';
import { countAttemptsByScenario } from '@/services/database/attemptSummaryRepository';
import type { AttemptSummary } from '@/types/attempt';
import type { Scenario } from '@/types/scenario';

import { HISTORY_PAGE_SIZE, listHistoryPage } from '../attemptQueries';

export interface HistoryEntry {
  attempt: AttemptSummary;
  scenario: Scenario;
}

interface History {
  /** Undefined while loading. */
  entries: HistoryEntry[] | undefined;
  filterOptions: FilterOption<string>[];
  /** The filter in effect: a requested scenario with no attempt left is ignored. */
  scenarioId: string | undefined;
  loadNextPage(): void;
}

export function useHistory(requestedScenarioId: string | undefined): History {
  const database = useDatabase();
  const isFocused = useIsFocused();
  const scenarios = useStoredQuery(['scenarios'], listScenarios);
  const attemptCounts = useStoredQuery(['attemptCounts'], countAttemptsByScenario);
  const filterOptions = (scenarios ?? [])
    .map(({ id, title }) => ({ value: id, label: title, count: attemptCounts?.[id] ?? 0 }))
    .filter(({ count }) => count > 0);
  const scenarioId = filterOptions.find(({ value }) => value === requestedScenarioId)?.value;

  const { data, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey: [STORED_QUERY_PREFIX, 'history', scenarioId],
    queryFn: ({ pageParam }) =>
      database.read((connection) => listHistoryPage(connection, { scenarioId, beforeSequenceNumber: pageParam })),
    initialPageParam: Number.MAX_SAFE_INTEGER,
    getNextPageParam: (lastPage) => lastPage[HISTORY_PAGE_SIZE - 1]?.sequenceNumber,
    placeholderData: keepPreviousData,
    enabled: isFocused,
  });

  const scenarioById = new Map(scenarios?.map((scenario) => [scenario.id, scenario]));
  const entries = data?.pages.flat().flatMap((attempt) => {
    const scenario = scenarioById.get(attempt.scenarioId);
    return scenario ? { attempt, scenario } : [];
  });

  function loadNextPage(): void {
    // Cancelling a refetch would keep a deleted attempt in the list.
    if (hasNextPage) void fetchNextPage({ cancelRefetch: false });
  }

  return { entries: scenarios && entries, filterOptions, scenarioId, loadNextPage };
}
