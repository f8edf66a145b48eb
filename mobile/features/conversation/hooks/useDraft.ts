import { useCallback, useEffect, useState } from 'react';
import { createStore, type StoreApi } from 'zustand';

import { reportFailure } from '@/hooks/useAction';
import { useAppStateListener } from '@/hooks/useAppStateListener';
import { useDatabase } from '@/hooks/useDatabase';
import { updateDraft } from '@/services/database/attemptRepository';
import type { Attempt } from '@/types/attempt';

const DRAFT_DEBOUNCE_MS = 400;

export type DraftStore = StoreApi<string>;

/** Holds the composer's text outside React state, so that a keystroke renders only the composer, and persists it. */
export function useDraft({ id, draft }: Attempt): DraftStore {
  const database = useDatabase();
  const [draftStore] = useState(() => createStore(() => draft));

  const saveDraft = useCallback(() => {
    database.write((connection) => updateDraft(connection, id, draftStore.getState())).catch(reportFailure);
  }, [database, draftStore, id]);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = draftStore.subscribe(() => {
      clearTimeout(timer);
      timer = setTimeout(saveDraft, DRAFT_DEBOUNCE_MS);
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [draftStore, saveDraft]);

  useAppStateListener((state) => {
    if (state !== 'active') saveDraft();
  });

  return draftStore;
}
