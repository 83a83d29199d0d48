import type { Estimate } from '../fusion/estimate';
import { START } from './tuning';

/** Armed after a second at a standstill, and for the moment that it takes to move off. */
export class Arming {
  private stillSinceS = Infinity;
  private lastStillS = -Infinity;
  private armedS = -Infinity;

  update(timeS: number, estimate: Estimate | null): boolean {
    if (timeS - this.lastStillS > START.stillLapseS) this.stillSinceS = timeS;
    if (estimate?.still) {
      this.stillSinceS = Math.min(this.stillSinceS, estimate.stoodSinceS ?? timeS);
      this.lastStillS = timeS;
      if (timeS - this.stillSinceS >= START.armAfterS) this.armedS = timeS;
    }
    return timeS - this.armedS < START.disarmAfterS;
  }
}
