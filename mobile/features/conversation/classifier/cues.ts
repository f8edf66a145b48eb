import { CUE_TABLE } from './cueTable';

export interface CueMatch {
  cueName: string;
  tokenIndex: number;
}

interface CuePhrase {
  cueName: string;
  tokens: string[];
}

function indexPhrasesByFirstToken(): Map<string, CuePhrase[]> {
  const phrasesByFirstToken = new Map<string, CuePhrase[]>();
  for (const [cueName, phrases] of Object.entries(CUE_TABLE)) {
    for (const phrase of phrases.split(',')) {
      const tokens = phrase.trim().split(' ');
      const [firstToken = ''] = tokens;
      phrasesByFirstToken.set(firstToken, [...(phrasesByFirstToken.get(firstToken) ?? []), { cueName, tokens }]);
    }
  }
  return phrasesByFirstToken;
}

const PHRASES_BY_FIRST_TOKEN = indexPhrasesByFirstToken();

/** Returns every occurrence of a CUE_TABLE phrase in tokens, in order of tokenIndex. */
export function findCues(tokens: string[]): CueMatch[] {
  const matches: CueMatch[] = [];
  tokens.forEach((token, tokenIndex) => {
    for (const phrase of PHRASES_BY_FIRST_TOKEN.get(token) ?? []) {
      if (phrase.tokens.every((phraseToken, offset) => tokens[tokenIndex + offset] === phraseToken)) {
        matches.push({ cueName: phrase.cueName, tokenIndex });
      }
    }
  });
  return matches;
}
