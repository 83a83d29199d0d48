import { START } from './tuning';

/** Armed after a second at a standstill, and for the moment that it takes to move off. */
export class Arming {
  private stillSinceS = Infinity;
  private lastStillS = -Infinity;
  private armedS = -Infinity;

  update(timeS: number, still: boolean): boolean {
    if (timeS - this.lastStillS > START.stillLapseS) this.stillSinceS = timeS;
    if (still) {
      this.lastStillS = timeS;
      if (timeS - this.stillSinceS >= START.armAfterS) this.armedS = timeS;
    }
    return timeS - this.armedS < START.disarmAfterS;
  }
}
