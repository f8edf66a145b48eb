import { fireEvent, screen } from '@testing-library/react-native';
import type { ReactTestInstance } from 'react-test-renderer';

import type { Database } from '@/services/database/Database';

import { storeDebriefedAttempt } from './databaseBuilders';
import { pressButton, pressElement, selectTab } from './interactions';
import { waitUntilIdle } from './timers';

/** Stores one debriefed attempt per string of tag initials, oldest first. */
export async function storeHistory(database: Database, tagInitialsList: string[]) {
  for (const tagInitials of tagInitialsList) await storeDebriefedAttempt(database, tagInitials);
}

export function exhaustQuota(database: Database) {
  return storeHistory(database, ['c', 'c', 'c', 'c', 'c']);
}

export function getHistoryRows() {
  return screen.queryAllByLabelText(/, (Scripted|Live) (run|retry), /);
}

/** Starts on any tab. */
export async function openLatestTranscript() {
  await selectTab('History');
  await pressElement(getHistoryRows()[0]);
}

/** Starts on any tab. */
export async function openLatestDebrief() {
  await openLatestTranscript();
  await pressButton('See the full debrief');
}

/** Swipeable measures its row natively, so this emits the event of a completed swipe instead of a pan gesture. */
export async function swipeRow(row: ReactTestInstance) {
  fireEvent(row, 'swipeableWillOpen', 'left');
  await waitUntilIdle();
}

export async function deleteRow(row: ReactTestInstance) {
  await swipeRow(row);
  await pressButton('Delete');
}
