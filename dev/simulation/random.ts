import { createHash } from 'node:crypto';

// The Park-Miller generator.
const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48271;

export class SeededRandom {
  private state: number;

  constructor(seed: number) {
    // Hashing decorrelates consecutive seeds.
    this.state =
      (createHash('sha256').update(String(seed)).digest().readUInt32BE() % (MODULUS - 1)) + 1;
  }

  /** Returns a number in the open interval (0, 1). */
  drawFraction(): number {
    this.state = (this.state * MULTIPLIER) % MODULUS;
    return this.state / MODULUS;
  }

  /** Both bounds are inclusive. */
  drawInteger(min: number, max: number): number {
    return min + Math.floor(this.drawFraction() * (max - min + 1));
  }

  drawBoolean(probability: number): boolean {
    return this.drawFraction() < probability;
  }

  drawItem<const Items extends readonly [unknown, ...unknown[]]>(items: Items): Items[number];
  drawItem<Item>(items: readonly Item[]): Item | undefined;
  drawItem<Item>(items: readonly Item[]): Item | undefined {
    return items[this.drawInteger(0, items.length - 1)];
  }
}
