/** Returns a number in [0, 1). */
export type RandomSource = () => number;

/** Returns an integer from `min` to `max`, both inclusive. */
export function drawInteger(min: number, max: number, getRandomNumber: RandomSource): number {
  return min + Math.floor(getRandomNumber() * (max - min + 1));
}

export function drawItem<Item>(items: readonly Item[], getRandomNumber: RandomSource): Item {
  const item = items[drawInteger(0, items.length - 1, getRandomNumber)];
  if (item === undefined) throw new RangeError('items must not be empty');
  return item;
}
