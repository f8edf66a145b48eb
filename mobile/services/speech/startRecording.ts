import type {
  ExpoSpeechRecognitionErrorCode,
  ExpoSpeechRecognitionErrorEvent,
  ExpoSpeechRecognitionOptions,
  ExpoSpeechRecognitionResultEvent,
} from 'expo-speech-recognition';

import type { DeviceSpeechDependencies, SpeechModule } from './deviceSpeechDependencies';
import type { SpeechErrorCode, SpeechSession } from './SpeechRecognizer';
import { createTranscriptBuilder } from './transcriptBuilder';

/** One run of the native recognizer. */
export interface Recording extends SpeechSession {
  /** Resolves once the native recognizer is idle, with null after a normal end. */
  outcome: Promise<SpeechErrorCode | null>;
}

/** The longest wait for the `end` event after a stop, an abort or an error. iOS omits it when setup throws. */
export const END_EVENT_TIMEOUT_MS = 3000;
/** The longest wait for the first word. In continuous mode the library has no silence timeout of its own. */
export const NO_SPEECH_TIMEOUT_MS = 15_000;

const RECOGNITION_OPTIONS: ExpoSpeechRecognitionOptions = {
  requiresOnDeviceRecognition: true,
  continuous: true,
  interimResults: true,
  addsPunctuation: true,
  maxAlternatives: 1,
  iosTaskHint: 'dictation',
};

export function startRecording(
  { speechModule, platform }: DeviceSpeechDependencies,
  locale: string,
  onTranscript: (text: string) => void,
): Recording {
  // Events are delivered asynchronously, so none is missed, and a start() that throws leaks no subscription.
  speechModule.start({ ...RECOGNITION_OPTIONS, lang: locale });

  const isIos = platform.OS === 'ios';
  const transcript = createTranscriptBuilder({ isIos });
  let hasAudioStarted = false;
  let hasReceivedError = false;
  let hasEnded = false;
  let endCommand: 'stop' | 'abort' | null = null;
  let errorCode: SpeechErrorCode | null = null;
  let endTimer: ReturnType<typeof setTimeout> | undefined;
  let resolveOutcome: (errorCode: SpeechErrorCode | null) => void;
  const outcome = new Promise<SpeechErrorCode | null>((resolve) => {
    resolveOutcome = resolve;
  });

  const noSpeechTimer = setTimeout(() => requestEnd('stop'), NO_SPEECH_TIMEOUT_MS);
  const subscriptions = [
    speechModule.addListener('audiostart', handleAudioStart),
    speechModule.addListener('result', handleResult),
    speechModule.addListener('error', handleError),
    speechModule.addListener('end', handleEnd),
  ];

  function handleAudioStart(): void {
    hasAudioStarted = true;
    if (endCommand) speechModule[endCommand]();
  }

  function handleResult(event: ExpoSpeechRecognitionResultEvent): void {
    if (!hasAudioStarted) return;
    const previousText = transcript.getText();
    transcript.addResult(event);
    if (transcript.getText() === previousText) return;
    clearTimeout(noSpeechTimer);
    onTranscript(transcript.getText());
  }

  function handleError({ error }: ExpoSpeechRecognitionErrorEvent): void {
    // `aborted` only echoes an abort() call, possibly that of the previous recording.
    if (error === 'aborted') return;
    hasReceivedError = true;
    // Android answers stop() in the middle of a segment with a `client` error instead of a final result.
    if (!endCommand) errorCode ??= mapErrorCode(error, isIos);
    startEndTimer();
  }

  function handleEnd(): void {
    // Events carry no recording id, and the previous recording can emit `end` twice.
    if (hasAudioStarted || hasReceivedError) finishRecording();
  }

  function requestEnd(command: 'stop' | 'abort'): void {
    if (hasEnded) return;
    clearTimeout(noSpeechTimer);
    endCommand = command;
    // On iOS a command sent before `audiostart` can overtake start(), which would leave the microphone on.
    if (hasAudioStarted) speechModule[command]();
    startEndTimer();
  }

  function startEndTimer(): void {
    endTimer ??= setTimeout(() => {
      speechModule.abort();
      finishRecording();
    }, END_EVENT_TIMEOUT_MS);
  }

  function finishRecording(): void {
    hasEnded = true;
    clearTimeout(noSpeechTimer);
    clearTimeout(endTimer);
    subscriptions.forEach((subscription) => subscription.remove());
    if (isIos) deactivateAudioSession(speechModule);
    resolveOutcome(errorCode ?? (transcript.getText() ? null : 'noSpeech'));
  }

  return { outcome, stop: () => requestEnd('stop'), abort: () => requestEnd('abort') };
}

function mapErrorCode(error: ExpoSpeechRecognitionErrorCode, isIos: boolean): SpeechErrorCode | null {
  switch (error) {
    case 'no-speech':
    case 'speech-timeout':
      // Also emitted for silence after recognized speech, so the transcript decides the outcome.
      return null;
    case 'not-allowed':
      return 'permissionDenied';
    case 'language-not-supported':
      return 'modelMissing';
    case 'service-not-allowed':
      // iOS: the model is absent or Dictation is off. Android: ERROR_INSUFFICIENT_PERMISSIONS.
      return isIos ? 'modelMissing' : 'permissionDenied';
    default:
      return 'failed';
  }
}

/** The library leaves the audio session active, which keeps other apps' audio paused. */
function deactivateAudioSession(speechModule: SpeechModule): void {
  try {
    speechModule.setAudioSessionActiveIOS(false, { notifyOthersOnDeactivation: true });
  } catch {
    // AVAudioSession throws while it is busy. The transcript is unaffected.
  }
}
