import type { Example } from './examples';
import { buildVocabulary } from './vocabulary';

function createExampleFiles(texts: string[], overrides: Partial<Example> = {}): Example[] {
  return texts.map((text, index) => ({
    text,
    phase: 'facts',
    label: 'clear',
    fileName: `file${index}`,
    isScriptLine: false,
    ...overrides,
  }));
}

describe('buildVocabulary', () => {
  it('contains the stems that occur in 2 files', () => {
    expect(buildVocabulary(createExampleFiles(['late reports', 'one report']))).toEqual(new Set(['report']));
  });

  it('excludes words that occur only in scripts', () => {
    expect(buildVocabulary(createExampleFiles(['reorg', 'reorg'], { isScriptLine: true })).size).toBe(0);
  });

  it('excludes words that occur only in outOfDomain lines', () => {
    expect(buildVocabulary(createExampleFiles(['pizza', 'pizza'], { label: 'outOfDomain' })).size).toBe(0);
  });

  it('excludes proper nouns', () => {
    expect(buildVocabulary(createExampleFiles(['Ask Owen.', 'Owen, ask.']))).toEqual(new Set(['ask']));
  });
});
