import { createHash } from 'node:crypto';
import {
  unsafeUniformIntDistribution,
  xoroshiro128plus,
  type RandomGenerator,
} from 'pure-rand';

const UINT32_RANGE = 2 ** 32;
const STATE_BYTE_OFFSETS = [0, 4, 8, 12];

/** A deterministic random sequence. */
export class Random {
  private readonly generator: RandomGenerator;

  constructor(private readonly seed: number | string) {
    // Unhashed neighbouring seeds would start with nearly equal values.
    const digest = createHash('sha256').update(String(seed)).digest();
    this.generator = xoroshiro128plus.fromState(
      STATE_BYTE_OFFSETS.map(offset => digest.readInt32LE(offset)),
    );
  }

  /** Returns an independent sequence that depends only on the seed and `label`. */
  fork(label: string): Random {
    return new Random(`${this.seed}/${label}`);
  }

  /** Returns a number in [min, max). */
  nextFloat(min = 0, max = 1): number {
    const fraction = this.generator.unsafeNext() / UINT32_RANGE + 0.5;
    return min + fraction * (max - min);
  }

  /** Returns an integer in [min, max]. */
  nextInt(min: number, max: number): number {
    return unsafeUniformIntDistribution(min, max, this.generator);
  }

  nextBoolean(probability = 0.5): boolean {
    return this.nextFloat() < probability;
  }

  pickItem<Item>(items: readonly Item[]): Item {
    if (items.length === 0) throw new RangeError('items must not be empty');
    return items[this.nextInt(0, items.length - 1)];
  }

  /** Returns a copy of `items` in random order. */
  shuffleItems<Item>(items: readonly Item[]): Item[] {
    return items
      .map(item => ({ item, sortKey: this.nextFloat() }))
      .sort((first, second) => first.sortKey - second.sortKey)
      .map(({ item }) => item);
  }
}
