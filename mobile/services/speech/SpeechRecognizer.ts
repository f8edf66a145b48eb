export type SpeechErrorCode =
  /** The microphone permission is denied; only the system settings can grant it. */
  | 'permissionDenied'
  /** The on-device English model is absent, and the user has to install it in the system settings. */
  | 'modelMissing'
  /** The on-device English model is absent, and the system has been asked to download it. */
  | 'modelDownloadRequested'
  /** The operating system cannot guarantee on-device recognition. */
  | 'unsupported'
  | 'noSpeech'
  | 'failed';

export interface SpeechListener {
  /** Receives all the text recognized in this session so far, the interim segment included. */
  onTranscript(text: string): void;
  /** Called once, last. `errorCode` is null when the session ended normally. */
  onEnd(errorCode: SpeechErrorCode | null): void;
}

export interface SpeechSession {
  /** Stops the microphone. The listener still receives the final transcript, then onEnd. Ignored during the permission prompt. */
  stop(): void;
  /** Stops the microphone. The listener receives no further call. */
  abort(): void;
}

export interface SpeechRecognizer {
  /** Starts on-device recognition. The listener is never called before this function returns. */
  startSession(listener: SpeechListener): SpeechSession;
}
