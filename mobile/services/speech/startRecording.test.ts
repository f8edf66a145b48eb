// The event sequences follow the README and the native source of expo-speech-recognition.

import { EventEmitter } from 'node:events';

import { END_EVENT_TIMEOUT_MS, NO_SPEECH_TIMEOUT_MS, startRecording } from './startRecording';

const START_EVENTS = { ios: [['start'], ['audiostart']], android: [['audiostart'], ['start']] };
const END_EVENTS = [['audioend'], ['end']];

const createResult = (transcript, isFinal) => ['result', { isFinal, results: [{ transcript, confidence: 0 }] }];
const createInterim = (transcript) => createResult(transcript, false);
const createFinal = (transcript) => createResult(transcript, true);
const createError = (error) => ['error', { error, message: '' }];

/** Returns a recording that has received no event yet. */
function createStartingRecording(platformName) {
  const emitter = new EventEmitter();
  const speechModule = {
    start: jest.fn(),
    stop: jest.fn(),
    abort: jest.fn(),
    setAudioSessionActiveIOS: jest.fn(),
    addListener(eventName, listener) {
      emitter.on(eventName, listener);
      return { remove: () => emitter.off(eventName, listener) };
    },
  };
  const transcripts = [];
  const dependencies = { speechModule, platform: { OS: platformName } };
  const recording = startRecording(dependencies, 'en-US', (text) => transcripts.push(text));
  const emitEvents = (...events) => events.forEach(([eventName, payload]) => emitter.emit(eventName, payload));
  return { recording, speechModule, emitter, transcripts, emitEvents };
}

function createActiveRecording(platformName) {
  const fixture = createStartingRecording(platformName);
  fixture.emitEvents(...START_EVENTS[platformName]);
  return fixture;
}

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

describe.each(['ios', 'android'])('on %s', (platformName) => {
  it('reports the whole transcript after each result, across a pause', () => {
    const { emitEvents, transcripts } = createActiveRecording(platformName);
    emitEvents(['speechstart'], createInterim('It was'), createFinal('It was late.'), createInterim(' Why'));
    expect(transcripts).toEqual(['It was', 'It was late.', 'It was late. Why']);
  });

  it('does not report a result that leaves the transcript unchanged', () => {
    const { emitEvents, transcripts } = createActiveRecording(platformName);
    emitEvents(createInterim('It was'), createInterim('It was'));
    expect(transcripts).toEqual(['It was']);
  });

  it.each(['stop', 'abort'])('forwards %s() to the native recognizer', (command) => {
    const { recording, speechModule } = createActiveRecording(platformName);
    recording[command]();
    expect(speechModule[command]).toHaveBeenCalledTimes(1);
  });

  it.each(['stop', 'abort'])('defers %s() until the audio has started', (command) => {
    const { recording, speechModule, emitEvents } = createStartingRecording(platformName);
    recording[command]();
    expect(speechModule[command]).not.toHaveBeenCalled();
    emitEvents(...START_EVENTS[platformName]);
    expect(speechModule[command]).toHaveBeenCalledTimes(1);
  });

  it('ends normally with the final result that follows stop()', async () => {
    const { recording, emitEvents, transcripts } = createActiveRecording(platformName);
    emitEvents(createInterim('it was'));
    recording.stop();
    emitEvents(createFinal('It was late.'), ...END_EVENTS);
    expect(await recording.outcome).toBeNull();
    expect(transcripts.at(-1)).toBe('It was late.');
  });

  it.each([
    ['nomatch', ['nomatch']],
    ['a no-speech error', createError('no-speech')],
    ['a client error', createError('client')],
  ])('ends normally with the interim text when stop() is answered with %s', async (_description, event) => {
    const { recording, emitEvents, transcripts } = createActiveRecording(platformName);
    emitEvents(createInterim('It was late'));
    recording.stop();
    emitEvents(event, ...END_EVENTS);
    expect(await recording.outcome).toBeNull();
    expect(transcripts).toEqual(['It was late']);
  });

  it('ends normally when silence follows speech', async () => {
    const { recording, emitEvents } = createActiveRecording(platformName);
    emitEvents(createFinal('It was late.'), createError('no-speech'), ...END_EVENTS);
    expect(await recording.outcome).toBeNull();
  });

  it('stops with noSpeech when no word arrives within the timeout', async () => {
    const { recording, speechModule, emitEvents } = createActiveRecording(platformName);
    jest.advanceTimersByTime(NO_SPEECH_TIMEOUT_MS);
    expect(speechModule.stop).toHaveBeenCalledTimes(1);
    emitEvents(['nomatch'], ...END_EVENTS);
    expect(await recording.outcome).toBe('noSpeech');
  });

  it('keeps recording through a long pause after the first word', () => {
    const { speechModule, emitEvents } = createActiveRecording(platformName);
    emitEvents(createFinal('It was late.'));
    jest.runAllTimers();
    expect(speechModule.stop).not.toHaveBeenCalled();
  });

  it.each([
    ['no-speech', 'noSpeech'],
    ['speech-timeout', 'noSpeech'],
    ['language-not-supported', 'modelMissing'],
    ['service-not-allowed', platformName === 'ios' ? 'modelMissing' : 'permissionDenied'],
    ['audio-capture', 'failed'],
    ['interrupted', 'failed'],
    ['network', 'failed'],
    ['busy', 'failed'],
  ])('maps the error %s to %s, without a second start()', async (error, expectedCode) => {
    const { recording, speechModule, emitEvents } = createActiveRecording(platformName);
    emitEvents(createError(error), ...END_EVENTS);
    expect(await recording.outcome).toBe(expectedCode);
    expect(speechModule.start).toHaveBeenCalledTimes(1);
  });

  it('ends with permissionDenied when not-allowed precedes the audio', async () => {
    const { recording, emitEvents } = createStartingRecording(platformName);
    emitEvents(createError('not-allowed'), ['end']);
    expect(await recording.outcome).toBe('permissionDenied');
  });

  it('ignores late events of the previous recording', () => {
    const { emitEvents, transcripts } = createStartingRecording(platformName);
    emitEvents(createFinal('Previous line.'), createError('aborted'), ...END_EVENTS);
    emitEvents(...START_EVENTS[platformName], createInterim('Next line'));
    expect(transcripts).toEqual(['Next line']);
  });

  it('aborts the native recognizer when no end event follows stop()', async () => {
    const { recording, speechModule, emitEvents } = createActiveRecording(platformName);
    emitEvents(createInterim('It was late'));
    recording.stop();
    jest.advanceTimersByTime(END_EVENT_TIMEOUT_MS);
    expect(speechModule.abort).toHaveBeenCalledTimes(1);
    expect(await recording.outcome).toBeNull();
  });

  it('ends when no end event follows an error', async () => {
    const { recording, emitEvents } = createStartingRecording(platformName);
    emitEvents(createError('not-allowed'));
    jest.advanceTimersByTime(END_EVENT_TIMEOUT_MS);
    expect(await recording.outcome).toBe('permissionDenied');
  });

  it('leaves no listener or timer after the end', () => {
    const { recording, emitter, emitEvents } = createActiveRecording(platformName);
    recording.abort();
    emitEvents(createError('aborted'), ...END_EVENTS);
    expect(emitter.eventNames()).toEqual([]);
    expect(jest.getTimerCount()).toBe(0);
  });

  it('sends no command after the end, when another recording can be running', () => {
    const { recording, speechModule, emitEvents } = createActiveRecording(platformName);
    emitEvents(...END_EVENTS);
    recording.abort();
    expect(speechModule.abort).not.toHaveBeenCalled();
  });
});

describe('the audio session', () => {
  it('is deactivated at the end on ios', () => {
    const { speechModule, emitEvents } = createActiveRecording('ios');
    emitEvents(...END_EVENTS);
    expect(speechModule.setAudioSessionActiveIOS).toHaveBeenCalledWith(false, { notifyOthersOnDeactivation: true });
  });

  it('is not accessed on android', () => {
    const { speechModule, emitEvents } = createActiveRecording('android');
    emitEvents(...END_EVENTS);
    expect(speechModule.setAudioSessionActiveIOS).not.toHaveBeenCalled();
  });

  it('does not fail the recording when its deactivation throws', async () => {
    const { recording, speechModule, emitEvents } = createActiveRecording('ios');
    speechModule.setAudioSessionActiveIOS.mockImplementation(() => {
      throw new Error('AVAudioSession is busy');
    });
    emitEvents(createFinal('It was late.'), ...END_EVENTS);
    expect(await recording.outcome).toBeNull();
  });
});
