import { createDeviceSpeechRecognizer } from './createDeviceSpeechRecognizer';
import { MODEL_DOWNLOAD_RESPONSE_TIMEOUT_MS } from './onDeviceModel';

const IOS = { OS: 'ios', Version: '18.0' };
const ANDROID_13 = { OS: 'android', Version: 33 };
const ANDROID_12 = { OS: 'android', Version: 32 };
const FINAL_RESULT = { isFinal: true, results: [{ transcript: 'It was late.', confidence: 0.9 }] };

/** Simulates a device that has the en-US model and the microphone permission. */
function createFixture(platform, { installedLocales = ['en-US'], iosOnDeviceLocales = installedLocales } = {}) {
  const nativeListeners = new Map();
  const speechModule = {
    supportsOnDeviceRecognition: jest.fn().mockReturnValue(true),
    getSupportedLocales: jest.fn().mockResolvedValue({ locales: ['en-US'], installedLocales }),
    androidTriggerOfflineModelDownload: jest.fn().mockResolvedValue({ status: 'opened_dialog' }),
    getMicrophonePermissionsAsync: jest.fn().mockResolvedValue({ granted: true }),
    requestMicrophonePermissionsAsync: jest.fn().mockResolvedValue({ granted: true }),
    setAudioSessionActiveIOS: jest.fn(),
    start: jest.fn(() => Promise.resolve().then(() => emitEvent('audiostart'))),
    stop: jest.fn(),
    abort: jest.fn(),
    addListener(eventName, listener) {
      nativeListeners.set(eventName, listener);
      return { remove: () => nativeListeners.delete(eventName) };
    },
  };
  const devicePrivacyModule = { supportsOnDeviceSpeech: async (locale) => iosOnDeviceLocales.includes(locale) };
  const recognizer = createDeviceSpeechRecognizer({ speechModule, devicePrivacyModule, platform });

  async function emitEvent(eventName, payload?) {
    nativeListeners.get(eventName)(payload);
    await flushTasks();
  }

  async function startSession() {
    const listener = { onTranscript: jest.fn(), onEnd: jest.fn() };
    const session = recognizer.startSession(listener);
    await flushTasks();
    return { session, ...listener };
  }

  return { recognizer, speechModule, emitEvent, startSession };
}

const flushTasks = () => jest.advanceTimersByTimeAsync(0);

async function expectEndWithoutRecording({ startSession, speechModule }, expectedCode) {
  const { onEnd } = await startSession();
  expect(onEnd.mock.calls).toEqual([[expectedCode]]);
  expect(speechModule.start).not.toHaveBeenCalled();
}

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

describe.each([IOS, ANDROID_13])('on $OS', (platform) => {
  it('requires on-device, continuous recognition with interim results', async () => {
    const { startSession, speechModule } = createFixture(platform);
    await startSession();
    expect(speechModule.start.mock.calls).toMatchObject([
      [{ requiresOnDeviceRecognition: true, continuous: true, interimResults: true }],
    ]);
  });

  it.each([
    [['en-AU', 'en-US'], 'en-US'],
    [['de-DE', 'en-GB'], 'en-GB'],
  ])('with the models %j, recognizes %s', async (installedLocales, expectedLocale) => {
    const { startSession, speechModule } = createFixture(platform, { installedLocales });
    await startSession();
    expect(speechModule.start.mock.calls).toMatchObject([[{ lang: expectedLocale }]]);
  });

  it('ends with failed when the installed models cannot be listed', async () => {
    const fixture = createFixture(platform);
    fixture.speechModule.getSupportedLocales.mockRejectedValue(new Error('error_14'));
    await expectEndWithoutRecording(fixture, 'failed');
  });

  it('does not request a permission that is already granted', async () => {
    const { startSession, speechModule } = createFixture(platform);
    await startSession();
    expect(speechModule.requestMicrophonePermissionsAsync).not.toHaveBeenCalled();
  });

  it('records after the user grants the permission', async () => {
    const { startSession, speechModule } = createFixture(platform);
    speechModule.getMicrophonePermissionsAsync.mockResolvedValue({ granted: false });
    await startSession();
    expect(speechModule.start).toHaveBeenCalledTimes(1);
  });

  it('ends with permissionDenied when the user denies the permission', async () => {
    const fixture = createFixture(platform);
    fixture.speechModule.getMicrophonePermissionsAsync.mockResolvedValue({ granted: false });
    fixture.speechModule.requestMicrophonePermissionsAsync.mockResolvedValue({ granted: false });
    await expectEndWithoutRecording(fixture, 'permissionDenied');
  });

  it.each([
    ['stop', 1],
    ['abort', 0],
  ])('after %s() during the permission prompt, starts %i recordings', async (command, expectedStartCount) => {
    const { startSession, speechModule } = createFixture(platform);
    let resolvePrompt;
    speechModule.getMicrophonePermissionsAsync.mockResolvedValue({ granted: false });
    speechModule.requestMicrophonePermissionsAsync.mockReturnValue(new Promise((resolve) => (resolvePrompt = resolve)));
    const { session } = await startSession();

    session[command]();
    resolvePrompt({ granted: true });
    await flushTasks();

    expect(speechModule.start).toHaveBeenCalledTimes(expectedStartCount);
  });

  it('delivers the final transcript and one onEnd after stop()', async () => {
    const { startSession, emitEvent } = createFixture(platform);
    const { session, onTranscript, onEnd } = await startSession();

    session.stop();
    await emitEvent('result', FINAL_RESULT);
    await emitEvent('end');

    expect(onTranscript.mock.calls).toEqual([['It was late.']]);
    expect(onEnd.mock.calls).toEqual([[null]]);
  });

  it('never calls the listener after abort()', async () => {
    const { startSession, emitEvent } = createFixture(platform);
    const { session, onTranscript, onEnd } = await startSession();

    session.abort();
    await emitEvent('result', FINAL_RESULT);
    await emitEvent('error', { error: 'aborted' });
    await emitEvent('end');

    expect(onTranscript).not.toHaveBeenCalled();
    expect(onEnd).not.toHaveBeenCalled();
  });

  it.each(['stop', 'abort'])('sends one native command when %s() is called twice', async (command) => {
    const { startSession, speechModule } = createFixture(platform);
    const { session } = await startSession();
    session[command]();
    session[command]();
    expect(speechModule[command]).toHaveBeenCalledTimes(1);
  });

  it('stops the running session when another one starts', async () => {
    const { startSession, speechModule } = createFixture(platform);
    await startSession();
    await startSession();
    expect(speechModule.stop).toHaveBeenCalledTimes(1);
  });

  it('starts the next recording only after the previous one has ended', async () => {
    const { startSession, speechModule, emitEvent } = createFixture(platform);
    await startSession();
    await startSession();
    expect(speechModule.start).toHaveBeenCalledTimes(1);
    await emitEvent('end');
    expect(speechModule.start).toHaveBeenCalledTimes(2);
  });
});

describe('on ios only', () => {
  it("ends with modelMissing when only Apple's servers recognize English", async () => {
    await expectEndWithoutRecording(createFixture(IOS, { iosOnDeviceLocales: [] }), 'modelMissing');
  });

  it('skips en-US when only another English model is on the device', async () => {
    const locales = { installedLocales: ['en-GB', 'en-US'], iosOnDeviceLocales: ['en-GB'] };
    const { startSession, speechModule } = createFixture(IOS, locales);
    await startSession();
    expect(speechModule.start.mock.calls).toMatchObject([[{ lang: 'en-GB' }]]);
  });
});

describe('on android only', () => {
  it('ends with unsupported on Android 12', async () => {
    await expectEndWithoutRecording(createFixture(ANDROID_12), 'unsupported');
  });

  it('ends with unsupported when the device has no on-device recognizer', async () => {
    const fixture = createFixture(ANDROID_13);
    fixture.speechModule.supportsOnDeviceRecognition.mockReturnValue(false);
    await expectEndWithoutRecording(fixture, 'unsupported');
  });

  it('does not report unsupported before startSession returns', () => {
    const onEnd = jest.fn();
    createFixture(ANDROID_12).recognizer.startSession({ onTranscript: jest.fn(), onEnd });
    expect(onEnd).not.toHaveBeenCalled();
  });

  it('requests the en-US model when no English model is installed', async () => {
    const fixture = createFixture(ANDROID_13, { installedLocales: ['de-DE'] });
    await expectEndWithoutRecording(fixture, 'modelDownloadRequested');
    expect(fixture.speechModule.androidTriggerOfflineModelDownload).toHaveBeenCalledWith({ locale: 'en-US' });
  });

  it('does not wait for the model download to finish', async () => {
    const { startSession, speechModule } = createFixture(ANDROID_13, { installedLocales: [] });
    speechModule.androidTriggerOfflineModelDownload.mockReturnValue(new Promise(() => undefined));
    const { onEnd } = await startSession();
    await jest.advanceTimersByTimeAsync(MODEL_DOWNLOAD_RESPONSE_TIMEOUT_MS);
    expect(onEnd.mock.calls).toEqual([['modelDownloadRequested']]);
  });

  it('ends with modelMissing when the download request fails', async () => {
    const fixture = createFixture(ANDROID_13, { installedLocales: [] });
    fixture.speechModule.androidTriggerOfflineModelDownload.mockRejectedValue(new Error('error_7'));
    await expectEndWithoutRecording(fixture, 'modelMissing');
  });
});
