import type { ExpoSpeechRecognitionResultEvent } from 'expo-speech-recognition';

export interface TranscriptBuilder {
  addResult(event: ExpoSpeechRecognitionResultEvent): void;
  getText(): string;
}

/** A result covers one segment, the speech between two pauses. The builder joins the segments of a recording. */
export function createTranscriptBuilder({ isIos }: { isIos: boolean }): TranscriptBuilder {
  const earlierSegments: string[] = [];
  let lastSegment = '';
  let isLastSegmentComplete = false;

  return {
    addResult({ isFinal, results: [result] }) {
      const text = result?.transcript.trim();
      if (!result || !text) return;

      // After a pause, some iOS versions start a new segment and others repeat the last one with the new words.
      const repeatsLastSegment = isIos && startsWithSegment(text, lastSegment);
      if (isLastSegmentComplete && !repeatsLastSegment) earlierSegments.push(lastSegment);
      lastSegment = text;
      // Below iOS 18 a pause does not set isFinal, but the confidence is 0 until the segment is complete.
      isLastSegmentComplete = isFinal || (isIos && result.confidence > 0);
    },
    getText: () => [...earlierSegments, lastSegment].join(' '),
  };
}

/** A majority of the words is enough, because the recognizer can revise words when it repeats `segment`. */
function startsWithSegment(text: string, segment: string): boolean {
  const words = splitWords(text);
  const segmentWords = splitWords(segment);
  const matchCount = segmentWords.filter((word, index) => word === words[index]).length;
  return words.length >= segmentWords.length && matchCount > segmentWords.length / 2;
}

function splitWords(text: string): string[] {
  return text.toLowerCase().match(/\w+/g) ?? [];
}
