import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { useStore } from 'zustand';

import { TurnComposer } from '@/components/conversation/TurnComposer';
import { InlineMessage } from '@/components/ui/InlineMessage';
import { TextButton } from '@/components/ui/TextButton';
import { useAction } from '@/hooks/useAction';
import type { SpeechErrorCode } from '@/services/speech/SpeechRecognizer';

import { useDictation } from '../hooks/useDictation';
import type { DraftStore } from '../hooks/useDraft';
import { validateUserText } from '../turnRules';

const SPEECH_ERROR_MESSAGES: Record<SpeechErrorCode, string> = {
  permissionDenied: "Allow the microphone in your phone's settings, or type your line.",
  modelMissing: "Add offline English (US) dictation in your phone's keyboard settings, or type your line.",
  modelDownloadRequested: 'Your phone needs to download offline English first. Type your line for now.',
  unsupported: "This phone can't turn speech into text privately. Type your line instead.",
  noSpeech: "Didn't hear anything. Tap the microphone and speak close to the phone.",
  failed: 'Dictation stopped. Tap the microphone to try again.',
};

interface DraftComposerProps {
  draftStore: DraftStore;
  isUserTurn: boolean;
  onSend(): void;
}

export function DraftComposer({ draftStore, isUserTurn, onSend }: DraftComposerProps): ReactElement {
  const text = useStore(draftStore);
  const dictation = useDictation(draftStore);
  const settingsAction = useAction(() => Linking.openSettings(), "Couldn't open your phone's settings.");
  const validationMessage = validateUserText(text);

  function handleChangeText(editedText: string): void {
    // A later transcript would overwrite the edit.
    dictation.resetDictation();
    draftStore.setState(editedText);
  }

  return (
    <>
      {dictation.errorCode && <InlineMessage tone="warning" message={SPEECH_ERROR_MESSAGES[dictation.errorCode]} />}
      {dictation.errorCode === 'permissionDenied' && (
        <TextButton label="Open phone settings" onPress={settingsAction.run} />
      )}
      {text !== '' && validationMessage !== null && (
        <InlineMessage
          tone="danger"
          message={validationMessage}
          announcement={text.trim() === '' ? validationMessage : 'Too long to send.'}
        />
      )}
      <TurnComposer
        text={text}
        placeholder="Your own words…"
        canSend={isUserTurn && validationMessage === null}
        isRecording={dictation.isRecording}
        onChangeText={handleChangeText}
        onSend={onSend}
        onStartRecording={dictation.startRecording}
        onStopRecording={dictation.stopRecording}
      />
    </>
  );
}
