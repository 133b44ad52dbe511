/** A repeatable random source for seed data and benchmarks: the Park–Miller generator. */
const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;

export class SeededRandom {
  private state: number;

  /** `seed` is a positive integer. */
  constructor(seed: number) {
    this.state = (seed * MULTIPLIER) % MODULUS;
  }

  /** Returns a number from 0 up to, but excluding, 1. */
  nextFraction(): number {
    this.state = (this.state * MULTIPLIER) % MODULUS;
    return this.state / MODULUS;
  }

  /** Both bounds are inclusive. */
  nextInteger(min: number, max: number): number {
    return min + Math.floor(this.nextFraction() * (max - min + 1));
  }

  pickItem<Item>(items: readonly Item[]): Item {
    const item = items[this.nextInteger(0, items.length - 1)];
    if (item === undefined) throw new RangeError('items is empty');
    return item;
  }
}
