function mixBits(value: number): number {
  const first = Math.imul(value ^ (value >>> 16), 0x85ebca6b);
  const second = Math.imul(first ^ (first >>> 13), 0xc2b2ae35);
  return second ^ (second >>> 16);
}

/** The value in [0, 1) at `index` of the sequence for `seed`. Random access lets each chunk be built on its own. */
export function getRandom(seed: number, index: number): number {
  return (mixBits(Math.imul(seed, 0x2c1b3c6d) + Math.imul(index + 1, 0x9e3779b9)) >>> 0) / 2 ** 32;
}

/** Smooth noise in [-1, 1] that takes a new random value at each whole `position`. */
export function getNoise(seed: number, position: number): number {
  const index = Math.floor(position);
  const t = position - index;
  const start = getRandom(seed, index);
  return 2 * (start + (getRandom(seed, index + 1) - start) * t * t * (3 - 2 * t)) - 1;
}
