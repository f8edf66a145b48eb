import { classifyText } from '@/features/conversation/classifier/model';
import { decodeModel } from '@/features/conversation/classifier/modelEncoding';

import { parseTrainingLines } from './examples';
import { trainModel } from './trainModel';

const EXAMPLES = [
  ...parseTrainingLines('a.txt', '[soft facts]\nalpha\n[blaming facts]\nbeta\ngamma'),
  ...parseTrainingLines('b.txt', '[soft facts]\nalpha\n[blaming facts]\nbeta'),
];

describe('trainModel', () => {
  it('learns the label of each word', () => {
    const model = decodeModel(trainModel(EXAMPLES));

    expect(['alpha', 'beta'].map((text) => classifyText(model, text, 'facts').rankedTags[0])).toEqual([
      'soft',
      'blaming',
    ]);
  });

  it('keeps only the features that occur in 2 files', () => {
    const { getWeights } = decodeModel(trainModel(EXAMPLES));

    expect(['prefix:beta', 'prefix:gamm'].filter(getWeights)).toEqual(['prefix:beta']);
  });

  it('returns the same model for the same examples', () => {
    expect(trainModel(EXAMPLES)).toEqual(trainModel(EXAMPLES));
  });
});
