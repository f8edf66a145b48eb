const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;

/** Returns a Park-Miller generator of numbers between 0 and 1. Its integer products are exact in a double. */
export function createRandomGenerator(seed: number): () => number {
  let state = seed;
  return () => {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  };
}

export function shuffleItems<Item>(items: readonly Item[], getRandom: () => number): Item[] {
  return items
    .map((item) => ({ item, sortKey: getRandom() }))
    .sort((left, right) => left.sortKey - right.sortKey)
    .map(({ item }) => item);
}
