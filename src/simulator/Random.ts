/** A seeded generator (Mulberry32), so that a seed gives the same drive everywhere. */
export class Random {
  private state: number;
  private spareNormal: number | null = null;

  /** Each `purpose` has its own sequence, so changing one part of a drive leaves the others alone. */
  constructor(seed: number, purpose: string) {
    this.state = seed | 0;
    for (let i = 0; i < purpose.length; i++) {
      this.state = (this.next() * 2 ** 32) ^ purpose.charCodeAt(i);
    }
  }

  /** From 0 up to 1. */
  next(): number {
    this.state = (this.state + 0x6d2b79f5) | 0;
    let bits = Math.imul(this.state ^ (this.state >>> 15), this.state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return ((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32;
  }

  between(low: number, high: number): number {
    return low + (high - low) * this.next();
  }

  /** From −`size` to `size`. */
  within(size: number): number {
    return this.between(-size, size);
  }

  angleRad(): number {
    return this.within(Math.PI);
  }

  chance(probability: number): boolean {
    return this.next() < probability;
  }

  pick<Item>(items: readonly Item[]): Item {
    return items[Math.floor(this.next() * items.length)];
  }

  normal(deviation: number): number {
    if (this.spareNormal !== null) {
      const spare = this.spareNormal;
      this.spareNormal = null;
      return spare * deviation;
    }
    const radius = Math.sqrt(-2 * Math.log(1 - this.next()));
    const angleRad = this.angleRad();
    this.spareNormal = radius * Math.sin(angleRad);
    return radius * Math.cos(angleRad) * deviation;
  }
}
