import { START } from './tuning';

/** Armed after a second at a standstill, and for the moment that it takes to move off. */
export class Arming {
  private stillSinceS: number | null = null;
  private armedS = -Infinity;

  update(timeS: number, still: boolean): boolean {
    this.stillSinceS = still ? (this.stillSinceS ?? timeS) : null;
    if (timeS - (this.stillSinceS ?? timeS) >= START.armAfterS) this.armedS = timeS;
    return timeS - this.armedS < START.disarmAfterS;
  }
}
