import { LABELS, type Model } from './model';

/** The shape of weights.json. Three strings are smaller in the bundle, and faster to load, than nested arrays. */
export interface EncodedModel {
  vocabulary: string;
  features: string;
  /** One character for each feature and label. */
  weights: string;
}

const SEPARATOR = '|';

/** The character at ZERO_INDEX encodes 0, and each index step encodes WEIGHT_STEP. */
const WEIGHT_ALPHABET = '#$%&()*+,-./0123456789:;<=>?@ABCDEFGHIJKLMNOPQRSTUVWXYZ[]^_abcdefghijklmnopqrstuvwxyz{|}~';
const ZERO_INDEX = (WEIGHT_ALPHABET.length - 1) / 2;
const WEIGHT_STEP = 0.25;

function encodeWeight(weight: number): string {
  const character = WEIGHT_ALPHABET[ZERO_INDEX + Math.round(weight / WEIGHT_STEP)];
  if (character === undefined) {
    throw new RangeError(`weight ${weight} exceeds the maximum magnitude ${ZERO_INDEX * WEIGHT_STEP}`);
  }
  return character;
}

function decodeWeight(character: string): number {
  return (WEIGHT_ALPHABET.indexOf(character) - ZERO_INDEX) * WEIGHT_STEP;
}

export function encodeModel({ vocabulary, weightsByFeature }: Model): EncodedModel {
  return {
    vocabulary: [...vocabulary].join(SEPARATOR),
    features: [...weightsByFeature.keys()].join(SEPARATOR),
    weights: [...weightsByFeature.values()].flat().map(encodeWeight).join(''),
  };
}

export function decodeModel({ vocabulary, features, weights }: EncodedModel): Model {
  const decodeRow = (index: number): number[] =>
    Array.from(weights.slice(index * LABELS.length, (index + 1) * LABELS.length), decodeWeight);
  return {
    vocabulary: new Set(vocabulary.split(SEPARATOR)),
    weightsByFeature: new Map(features.split(SEPARATOR).map((feature, index) => [feature, decodeRow(index)])),
  };
}
