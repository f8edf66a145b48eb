import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import {
  CLEAR_LINE,
  getBubbleTexts,
  getComposer,
  leaveConversation,
  renderLiveConversation,
  renderScriptedConversation,
  typeLine,
} from '../support/conversationSteps';
import { pressButton } from '../support/interactions';
import { emitAppState } from '../support/phoneEvents';
import { waitUntilIdle } from '../support/timers';

async function renderRecordingConversation() {
  const { speechRecognizer } = await renderScriptedConversation();
  speechRecognizer.setUtterance(CLEAR_LINE);
  await pressButton('Say it out loud');
  expect(speechRecognizer.isRecording()).toBe(true);
  return speechRecognizer;
}

describe('a dictated line', () => {
  it.each([
    ['scripted', renderScriptedConversation],
    ['live', renderLiveConversation],
  ])('is sent in %s mode', async (_mode, renderConversation) => {
    const { speechRecognizer } = await renderConversation();
    speechRecognizer.setUtterance(CLEAR_LINE);

    await pressButton('Say it out loud');
    await pressButton('Stop recording');
    await pressButton('Send');

    expect(getBubbleTexts().slice(1)).toEqual([CLEAR_LINE, expect.any(String)]);
  });

  it('joins the typed text while the microphone is on', async () => {
    const { speechRecognizer } = await renderScriptedConversation();
    speechRecognizer.setUtterance('by Friday.');
    typeLine('I need it');

    await pressButton('Add by voice');

    expect(screen.getByLabelText('Microphone is on')).toBeOnTheScreen();
    expect(getComposer()).toHaveDisplayValue('I need it by Friday.');
  });
});

describe('a dictation error', () => {
  it.each([
    ['permissionDenied', /^Allow the microphone/],
    ['modelMissing', /^Add offline English/],
    ['noSpeech', /^Didn't hear anything/],
  ] as const)('says what to do for %s', async (mode, message) => {
    const { speechRecognizer } = await renderScriptedConversation();
    speechRecognizer.setMode(mode);

    await pressButton('Say it out loud');

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Microphone is on')).not.toBeOnTheScreen();
  });

  it("links to the phone's settings after a denied permission", async () => {
    const { speechRecognizer } = await renderScriptedConversation();
    speechRecognizer.setMode('permissionDenied');
    await pressButton('Say it out loud');

    await pressButton('Open phone settings');

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});

describe('the microphone', () => {
  it('stops when the user leaves the screen', async () => {
    const speechRecognizer = await renderRecordingConversation();

    await leaveConversation('Save and leave');

    expect(speechRecognizer.isRecording()).toBe(false);
  });

  it('stops when the app enters the background, and the words stay', async () => {
    const speechRecognizer = await renderRecordingConversation();

    await emitAppState('background');
    await waitUntilIdle();

    expect(speechRecognizer.isRecording()).toBe(false);
    expect(getComposer()).toHaveDisplayValue(CLEAR_LINE);
  });

  it('stops when the user edits the text', async () => {
    const speechRecognizer = await renderRecordingConversation();

    typeLine('An edited line.');

    expect(speechRecognizer.isRecording()).toBe(false);
    expect(getComposer()).toHaveDisplayValue('An edited line.');
  });
});
