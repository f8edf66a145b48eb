import { LABELS, type Model } from './model';

/** The shape of weights.json. Three strings are smaller in the bundle, and faster to load, than nested arrays. */
export interface EncodedModel {
  vocabulary: string;
  /** Front-coded: an entry is the length of the prefix shared with the previous feature, then the remaining text. */
  features: string;
  /** One digit for each feature and label. */
  weights: string;
}

const SEPARATOR = '|';
const DIGITS = "#$%&'()*+,-./0123456789:;<=>?@ABCDEFGHIJKLMNOPQRSTUVWXYZ[]^_abcdefghijklmnopqrstuvwxyz{}~";
const WEIGHT_OFFSET = (DIGITS.length - 1) / 2;
const WEIGHT_STEP = 0.25;

function encodeDigit(value: number): string {
  const digit = DIGITS[value];
  if (digit === undefined) throw new RangeError(`digit value ${value} is outside the range 0 to ${DIGITS.length - 1}`);
  return digit;
}

function encodeWeight(weight: number): string {
  return encodeDigit(WEIGHT_OFFSET + Math.round(weight / WEIGHT_STEP));
}

function decodeWeight(digit: string): number {
  return (DIGITS.indexOf(digit) - WEIGHT_OFFSET) * WEIGHT_STEP;
}

function encodeFeature(feature: string, previousFeature = ''): string {
  let prefixLength = 0;
  while (prefixLength < feature.length && feature[prefixLength] === previousFeature[prefixLength]) prefixLength++;
  return encodeDigit(prefixLength) + feature.slice(prefixLength);
}

/** Rounds each weight to a multiple of WEIGHT_STEP. The result is smallest when the features are sorted. */
export function encodeModel(vocabulary: Set<string>, weightsByFeature: Map<string, number[]>): EncodedModel {
  const features = [...weightsByFeature.keys()];
  return {
    vocabulary: [...vocabulary].join(SEPARATOR),
    features: features.map((feature, index) => encodeFeature(feature, features[index - 1])).join(SEPARATOR),
    weights: [...weightsByFeature.values()].flat().map(encodeWeight).join(''),
  };
}

export function decodeModel({ vocabulary, features, weights }: EncodedModel): Model {
  const offsetsByFeature = new Map<string, number>();
  let decodedFeature = '';
  features.split(SEPARATOR).forEach((entry, index) => {
    decodedFeature = decodedFeature.slice(0, DIGITS.indexOf(entry.charAt(0))) + entry.slice(1);
    offsetsByFeature.set(decodedFeature, index * LABELS.length);
  });

  function getWeights(feature: string): number[] | undefined {
    const offset = offsetsByFeature.get(feature);
    return offset === undefined ? undefined : LABELS.map((_, index) => decodeWeight(weights.charAt(offset + index)));
  }

  return { vocabulary: new Set(vocabulary.split(SEPARATOR)), getWeights };
}
