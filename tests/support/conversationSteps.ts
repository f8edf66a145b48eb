import type { ChoiceTag } from '@forthright/core';
import { screen, within } from '@testing-library/react-native';

import { getNode } from '@/features/conversation/scripted/scriptGraph';
import { loadScript } from '@/features/scenarios/scriptCatalog';
import type { ScriptChoice } from '@/types/script';

import { startAttempt } from './databaseBuilders';
import { CUSTOM_SCENARIO_FIELDS, FREE_SCENARIO } from './databaseRecords';
import { fillField, getLabel, pressButton, pressElement } from './interactions';
import { renderApp, renderProApp, type AppOptions } from './renderApp';
import { waitUntilIdle } from './timers';

const SCRIPT = loadScript(FREE_SCENARIO.scriptId);
const BUBBLE_LABEL_PATTERN = new RegExp(`^(You|${FREE_SCENARIO.personaName}|${CUSTOM_SCENARIO_FIELDS.personaName}): `);

export const START_NODE = getNode(SCRIPT, SCRIPT.startNodeId);
export const CLEAR_LINE = 'The last three reports had errors, and I need you to check the next one before Friday.';

type ChoiceListLabel = 'Suggested replies' | 'Closest replies';

/** Starts on Home. */
export async function startRun(scenarioTitle = FREE_SCENARIO.title) {
  await pressButton(scenarioTitle);
  await pressButton('Start');
}

/** Starts on Home. */
export function resumeSavedRun() {
  return pressButton(/^Continue with /);
}

/** Launches the app and opens a scripted attempt that has no user turn. */
export async function renderScriptedConversation() {
  const app = await renderApp({ beforeLaunch: ({ database }) => startAttempt(database) });
  await resumeSavedRun();
  return app;
}

/** Launches the app and opens a live attempt that has no user turn. */
export async function renderLiveConversation(options: AppOptions = {}) {
  const app = await renderProApp({
    beforeLaunch: ({ database }) => startAttempt(database, { mode: 'live' }),
    ...options,
  });
  await resumeSavedRun();
  return app;
}

export async function leaveConversation(decision: 'Save and leave' | 'Discard') {
  await pressButton('Back');
  await pressButton(decision);
}

export function getComposer() {
  return screen.getByLabelText('Your line');
}

export function typeLine(text: string) {
  fillField('Your line', text);
}

export async function sendLine(text = CLEAR_LINE) {
  typeLine(text);
  await waitUntilIdle();
  await pressButton('Send');
}

export function getBubbles() {
  return screen.queryAllByLabelText(BUBBLE_LABEL_PATTERN);
}

export function getBubbleTexts() {
  return getBubbles().map((bubble) => getLabel(bubble).replace(BUBBLE_LABEL_PATTERN, ''));
}

export function getChoiceTexts(listLabel: ChoiceListLabel = 'Suggested replies') {
  return within(screen.getByLabelText(listLabel)).getAllByRole('button').map(getLabel);
}

/** Presses the displayed choice that has `tag` in FREE_SCENARIO's script, and returns that choice. */
export async function selectChoice(tag: ChoiceTag, listLabel: ChoiceListLabel = 'Suggested replies') {
  const displayedTexts = getChoiceTexts(listLabel);
  const choice = SCRIPT.nodes
    .flatMap((node) => node.choices)
    .find((candidate) => candidate.tag === tag && displayedTexts.includes(candidate.text));
  if (!choice) throw new Error(`list "${listLabel}" has no choice with tag "${tag}"`);
  await pressElement(within(screen.getByLabelText(listLabel)).getByRole('button', { name: choice.text }));
  return choice;
}

export async function selectChoicesUntilEnd(tag: ChoiceTag) {
  while (screen.queryByLabelText('Suggested replies')) await selectChoice(tag);
}

export function getScriptedReply(choice: ScriptChoice) {
  return getNode(SCRIPT, choice.next).counterpartLine;
}
