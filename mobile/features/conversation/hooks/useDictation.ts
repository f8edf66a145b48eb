import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';

import { useAppStateListener } from '@/hooks/useAppStateListener';
import { useServices } from '@/hooks/useServices';
import type { SpeechErrorCode, SpeechSession } from '@/services/speech/SpeechRecognizer';

import type { DraftStore } from './useDraft';

interface Dictation {
  isRecording: boolean;
  errorCode: SpeechErrorCode | null;
  startRecording(): void;
  /** Ends the session after its final words have arrived. */
  stopRecording(): void;
  /** Ends the session at once and clears errorCode. The draft keeps the words recognized so far. */
  resetDictation(): void;
}

/** Appends spoken words to the draft as they are recognized. */
export function useDictation(draftStore: DraftStore): Dictation {
  const { speechRecognizer } = useServices();
  const session = useRef<SpeechSession | null>(null);
  const [isRecording, setIsRecording] = useState(false);
  const [errorCode, setErrorCode] = useState<SpeechErrorCode | null>(null);

  const handleEnd = useCallback((endErrorCode: SpeechErrorCode | null) => {
    session.current = null;
    setIsRecording(false);
    setErrorCode(endErrorCode);
  }, []);

  const resetDictation = useCallback(() => {
    session.current?.abort();
    handleEnd(null);
  }, [handleEnd]);

  function startRecording(): void {
    if (session.current) return;
    const typedText = draftStore.getState().trim();
    session.current = speechRecognizer.startSession({
      onTranscript: (spokenText) => draftStore.setState(`${typedText} ${spokenText}`.trim()),
      onEnd: handleEnd,
    });
    setIsRecording(true);
    setErrorCode(null);
  }

  function stopRecording(): void {
    session.current?.stop();
  }

  // The returned cleanup function runs when the screen loses focus and when the composer unmounts.
  useFocusEffect(useCallback(() => resetDictation, [resetDictation]));

  // The state is "inactive" while iOS displays the permission prompt, which must not end the session.
  useAppStateListener((state) => {
    if (state === 'background') stopRecording();
  });

  return { isRecording, errorCode, startRecording, stopRecording, resetDictation };
}
