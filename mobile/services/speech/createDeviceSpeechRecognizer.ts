import type { DeviceSpeechDependencies } from './deviceSpeechDependencies';
import { canEnforceOnDeviceRecognition, findOnDeviceLocale, requestModelDownload } from './onDeviceModel';
import type { SpeechErrorCode, SpeechListener, SpeechRecognizer, SpeechSession } from './SpeechRecognizer';
import { startRecording, type Recording } from './startRecording';

/** The device has one native recognizer, so starting a session stops the previous one. */
export function createDeviceSpeechRecognizer(dependencies: DeviceSpeechDependencies): SpeechRecognizer {
  const { speechModule } = dependencies;
  let latestSession: SpeechSession | null = null;
  let latestRecording: Recording | null = null;

  function startSession(listener: SpeechListener): SpeechSession {
    let status: 'active' | 'stopping' | 'closed' = 'active';
    let recording: Recording | null = null;
    let isPromptVisible = false;

    async function ensureMicrophonePermission(): Promise<boolean> {
      if ((await speechModule.getMicrophonePermissionsAsync()).granted) return true;
      isPromptVisible = true;
      const { granted } = await speechModule.requestMicrophonePermissionsAsync();
      isPromptVisible = false;
      return granted;
    }

    async function runSession(): Promise<SpeechErrorCode | null> {
      if (!canEnforceOnDeviceRecognition(dependencies)) return 'unsupported';
      await latestRecording?.outcome;

      const locale = await findOnDeviceLocale(dependencies);
      if (status !== 'active') return null;
      if (!locale) return requestModelDownload(dependencies);

      const isGranted = await ensureMicrophonePermission();
      if (status !== 'active') return null;
      if (!isGranted) return 'permissionDenied';

      recording = startRecording(dependencies, locale, emitTranscript);
      latestRecording = recording;
      return recording.outcome;
    }

    function emitTranscript(text: string): void {
      if (status !== 'closed') listener.onTranscript(text);
    }

    function emitEnd(errorCode: SpeechErrorCode | null): void {
      if (status === 'closed') return;
      status = 'closed';
      listener.onEnd(errorCode);
    }

    function stopSession(): void {
      // Android's prompt pauses the activity, so AppState reports `background` and the caller requests a stop.
      if (status !== 'active' || isPromptVisible) return;
      status = 'stopping';
      if (recording) {
        recording.stop();
      } else {
        // runSession can be waiting on a native call, for an unbounded time.
        setTimeout(() => emitEnd(null), 0);
      }
    }

    function abortSession(): void {
      if (status === 'closed') return;
      status = 'closed';
      recording?.abort();
    }

    latestSession?.stop();
    latestSession = { stop: stopSession, abort: abortSession };
    runSession().then(emitEnd, () => emitEnd('failed'));
    return latestSession;
  }

  return { startSession };
}
