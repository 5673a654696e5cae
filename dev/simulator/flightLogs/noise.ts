/** A repeatable pseudo-random number from -1 to 1 for each pair of integers. */
export function getNoise(index: number, seed: number): number {
  let hash = Math.imul(index + 1, 0x9e3779b1) ^ Math.imul(seed + 1, 0x85ebca6b);
  hash = Math.imul(hash ^ (hash >>> 15), 0x2c1b3c6d);
  hash = Math.imul(hash ^ (hash >>> 12), 0x297a2d39);
  return (hash ^ (hash >>> 15)) / 2 ** 31;
}

/** Noise that moves smoothly between one value per unit of `position`. */
export function getSmoothNoise(position: number, seed: number): number {
  const index = Math.floor(position);
  const weight = (1 - Math.cos(Math.PI * (position - index))) / 2;
  return getNoise(index, seed) * (1 - weight) + getNoise(index + 1, seed) * weight;
}
