/** Returns a pseudo-random number in [0, 1). */
export type RandomSource = () => number;

/** Linear congruential generator: the same `seed` gives the same sequence on every engine. */
export function createRandomSource(seed: number): RandomSource {
  let state = seed;
  return () => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return state / 2 ** 32;
  };
}

export function pickRandom<Item>(items: readonly Item[], random: RandomSource): Item {
  return items[Math.floor(random() * items.length)];
}
