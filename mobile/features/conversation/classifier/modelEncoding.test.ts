import { decodeModel, encodeModel } from './modelEncoding';

function encodeAndDecode(weightsByFeature: Record<string, number[]>, vocabulary: string[] = []) {
  return decodeModel(encodeModel(new Set(vocabulary), new Map(Object.entries(weightsByFeature))));
}

describe('model encoding', () => {
  it('restores the vocabulary', () => {
    expect(encodeAndDecode({}, ['late', 'report']).vocabulary).toEqual(new Set(['late', 'report']));
  });

  it('restores features that share a prefix', () => {
    const weightsByFeature = {
      'ngram:i': [1, 0, 0, 0, -1],
      'ngram:i need': [0, 2, 0, -2, 0],
      'ngram:it': [0, 0, 3, 0, 0],
    };

    const { getWeights } = encodeAndDecode(weightsByFeature);

    expect(Object.keys(weightsByFeature).map(getWeights)).toEqual(Object.values(weightsByFeature));
  });

  it('rounds weights to multiples of 0.25', () => {
    expect(encodeAndDecode({ bias: [0.1, 0.2, -0.7, 11, -11] }).getWeights('bias')).toEqual([0, 0.25, -0.75, 11, -11]);
  });

  it('throws for a weight outside the encodable range', () => {
    expect(() => encodeAndDecode({ bias: [12, 0, 0, 0, 0] })).toThrow(RangeError);
  });

  it.each(['ngram:absent', 'constructor', '__proto__'])('has no weights for the absent feature %s', (feature) => {
    expect(encodeAndDecode({ bias: [1, 0, 0, 0, 0] }).getWeights(feature)).toBeUndefined();
  });
});
