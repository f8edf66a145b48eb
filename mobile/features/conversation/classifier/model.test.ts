import { extractFeatures } from './features';
import { classifyText, getFeatureValue, LABELS, type Label } from './model';

/** Classifies an empty line with a model whose bias weights produce the given probabilities. */
function classifyWithProbabilities(probabilities: Record<Label, number>) {
  const featureValue = getFeatureValue(extractFeatures([], 'facts', new Set()));
  const biasWeights = LABELS.map((label) => Math.log(probabilities[label]) / featureValue);
  const getWeights = (feature: string) => (feature === 'bias' ? biasWeights : undefined);
  return classifyText({ vocabulary: new Set(), getWeights }, '', 'facts');
}

describe('classifyText', () => {
  it('ranks the tags by descending probability', () => {
    const result = classifyWithProbabilities({ clear: 0.05, soft: 0.2, vague: 0.1, blaming: 0.25, outOfDomain: 0.4 });

    expect(result.rankedTags).toEqual(['blaming', 'soft', 'vague', 'clear']);
  });

  it('is confident about soft at probability 0.65', () => {
    const result = classifyWithProbabilities({ clear: 0.14, soft: 0.65, vague: 0.1, blaming: 0.1, outOfDomain: 0.01 });

    expect(result.isConfident).toBe(true);
  });

  it('is not confident about clear at probability 0.65', () => {
    const result = classifyWithProbabilities({ clear: 0.65, soft: 0.14, vague: 0.1, blaming: 0.1, outOfDomain: 0.01 });

    expect(result.isConfident).toBe(false);
  });

  it('is not confident when outOfDomain has probability 0.1', () => {
    const result = classifyWithProbabilities({ clear: 0.87, soft: 0.01, vague: 0.01, blaming: 0.01, outOfDomain: 0.1 });

    expect(result.isConfident).toBe(false);
  });
});
