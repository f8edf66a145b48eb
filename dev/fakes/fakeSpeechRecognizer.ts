import type {
  SpeechErrorCode,
  SpeechListener,
  SpeechRecognizer,
  SpeechSession,
} from '@/services/speech/SpeechRecognizer';

export const FAKE_SPEECH_MODES = [
  'working',
  'permissionDenied',
  'modelMissing',
  'modelDownloadRequested',
  'unsupported',
  'noSpeech',
  'failed',
] as const satisfies readonly ('working' | SpeechErrorCode)[];
export type FakeSpeechMode = (typeof FAKE_SPEECH_MODES)[number];

export type FakeSpeechRecognizer = SpeechRecognizer & {
  getMode(): FakeSpeechMode;
  /** Applies from the next session. */
  setMode(mode: FakeSpeechMode): void;
  /** Applies from the next session. */
  setUtterance(text: string): void;
  isRecording(): boolean;
};

const DEFAULT_UTTERANCE = 'The last three reports were late, and I need the next one by Friday.';

export function createFakeSpeechRecognizer({ wordIntervalMs }: { wordIntervalMs: number }): FakeSpeechRecognizer {
  const recordingSessions = new Set<SpeechSession>();
  let mode: FakeSpeechMode = 'working';
  let utterance = DEFAULT_UTTERANCE;

  function startWorkingSession(listener: SpeechListener): SpeechSession {
    const words = utterance.match(/\S+/g) ?? [];
    let emittedWordCount = 0;
    let timer: ReturnType<typeof setTimeout> | undefined;

    function scheduleNextWord(): void {
      if (emittedWordCount === words.length) return;
      timer = setTimeout(() => {
        emittedWordCount += 1;
        scheduleNextWord();
        listener.onTranscript(words.slice(0, emittedWordCount).join(' '));
      }, wordIntervalMs);
    }

    const session: SpeechSession = {
      stop() {
        if (!recordingSessions.has(session)) return;
        session.abort();
        timer = setTimeout(() => listener.onEnd(null), 0);
      },
      abort() {
        clearTimeout(timer);
        recordingSessions.delete(session);
      },
    };
    recordingSessions.add(session);
    scheduleNextWord();
    return session;
  }

  return {
    startSession: (listener) =>
      mode === 'working' ? startWorkingSession(listener) : startFailingSession(listener, mode),
    getMode: () => mode,
    setMode(nextMode) {
      mode = nextMode;
    },
    setUtterance(text) {
      utterance = text;
    },
    isRecording: () => recordingSessions.size > 0,
  };
}

function startFailingSession(listener: SpeechListener, errorCode: SpeechErrorCode): SpeechSession {
  const timer = setTimeout(() => listener.onEnd(errorCode), 0);
  return {
    stop() {
      // onEnd is already scheduled.
    },
    abort: () => clearTimeout(timer),
  };
}
