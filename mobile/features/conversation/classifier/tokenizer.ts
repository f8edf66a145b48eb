export const SENTENCE_BOUNDARY = '.';
const CLAUSE_BOUNDARY = ',';
export const QUESTION_MARK = '?';

/** Canonical tokens, and the spellings that they replace. Apostrophes are removed before the lookup. */
const SPELLINGS: Record<string, string> = {
  [SENTENCE_BOUNDARY]: '! ;',
  '#day': 'monday tuesday wednesday thursday friday saturday sunday mon tue tues wed thu thur thurs fri',
  '#month':
    'january february march april june july august september october november december feb aug sept oct nov dec',
  '#number': 'two three four five six seven eight nine ten eleven twelve fourteen fifteen twenty thirty forty fifty',
  'i am': 'im',
  'i have': 'ive',
  'i will': 'ill',
  'i would': 'id',
  'you are': 'youre',
  'you have': 'youve',
  'you will': 'youll',
  'you would': 'youd',
  'we have': 'weve',
  'they are': 'theyre',
  'it is': 'its',
  'it will': 'itll',
  'it would': 'itd',
  'that is': 'thats',
  'that will': 'thatll',
  'that would': 'thatd',
  'there is': 'theres',
  'here is': 'heres',
  'what is': 'whats',
  'how is': 'hows',
  'everyone is': 'everyones everybodys',
  'everything is': 'everythings',
  'do not': 'dont dnt',
  'does not': 'doesnt',
  'did not': 'didnt',
  'is not': 'isnt aint',
  'are not': 'arent',
  'was not': 'wasnt',
  'were not': 'werent',
  'have not': 'havent',
  'has not': 'hasnt',
  'had not': 'hadnt',
  'can not': 'cant cannot',
  'could not': 'couldnt',
  'will not': 'wont',
  'would not': 'wouldnt',
  'should not': 'shouldnt',
  'should have': 'shouldve',
  'going to': 'gonna',
  'want to': 'wanna',
  'got to': 'gotta',
  'kind of': 'kinda',
  'sort of': 'sorta',
  'never mind': 'nevermind nvm',
  'i do not know': 'idk dunno',
  about: 'abt',
  are: 'r',
  because: 'bc cuz coz',
  everyone: 'everybody',
  okay: 'ok k alright',
  people: 'ppl folks',
  please: 'pls plz',
  probably: 'prob probs prolly',
  really: 'rly',
  someone: 'somebody',
  sorry: 'sry srry soz',
  thanks: 'thx',
  though: 'tho',
  tomorrow: 'tmrw tmr',
  yes: 'yeah yep yea yup',
  you: 'u ya',
  your: 'ur',
};

const CANONICAL_TOKENS = new Map(
  Object.entries(SPELLINGS).flatMap(([canonical, spellings]) =>
    spellings.split(' ').map((spelling) => [spelling, canonical.split(' ')] as const),
  ),
);

const APOSTROPHE_PATTERN = /['`\u00B4\u02B9\u02BB\u02BC\u2018\u2019\u201B\u2032\uFF07]/g;
const DIACRITIC_PATTERN = /[\u0300-\u036F]/g;
const TOKEN_PATTERN = /\d+(?:\s*[.,:]\s*\d+)*(?:st|nd|rd|th)?|\p{L}+|[.,;!?]/gu;
const SUFFIX_PATTERN = /^([a-z]{3,}?)(?:ing|ed|es|ly|s|e)$/;
const MIN_STEMMED_WORD_LENGTH = 5;

function normalizeText(text: string): string {
  // Uppercasing first gives one form to letters such as ß, whose uppercase is two letters.
  return text
    .replace(APOSTROPHE_PATTERN, '')
    .normalize('NFKD')
    .toUpperCase()
    .toLowerCase()
    .replace(DIACRITIC_PATTERN, '');
}

export function isPunctuation(token: string): boolean {
  return token === SENTENCE_BOUNDARY || token === CLAUSE_BOUNDARY || token === QUESTION_MARK;
}

/** Splits text into words and punctuation. The result is independent of letter case, spacing and apostrophes. */
export function tokenizeText(text: string): string[] {
  const matches = normalizeText(text).match(TOKEN_PATTERN) ?? [];
  return matches.flatMap((match) => (/^\d/.test(match) ? '#number' : (CANONICAL_TOKENS.get(match) ?? match)));
}

/** Removes an inflection suffix, so that "excuse", "excuses" and "excused" share their weights. */
export function stemToken(token: string): string {
  return token.length < MIN_STEMMED_WORD_LENGTH ? token : token.replace(SUFFIX_PATTERN, '$1');
}
