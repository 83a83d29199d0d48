import { GPS_AIDING } from '../tuning';
import { NoiseLevel } from './NoiseLevel';

/** What has been learned of this phone's GPS. It outlives any one filter. */
export class Receiver {
  speedLag = { meanS: GPS_AIDING.speedLagS, variance: GPS_AIDING.speedLagSigmaS ** 2 };
  /** It repeats its speeds or admits to poor accuracy, so it may well filter everything. */
  isRough = false;
  readonly speed = new NoiseLevel(GPS_AIDING.speedMps);
  readonly sideways = new NoiseLevel(GPS_AIDING.sidewaysMps);
  readonly position = new NoiseLevel(GPS_AIDING.positionM);
  readonly drift = new NoiseLevel(GPS_AIDING.driftMPerRootS);

  /** Leaves room for the lag to have been found wrongly. */
  expectLag(meanS: number): void {
    this.speedLag = { meanS, variance: GPS_AIDING.foundLagSigmaS ** 2 };
  }

  expectRoughness(): void {
    if (this.isRough) return;
    this.isRough = true;
    this.speed.variance = Math.max(this.speed.variance, GPS_AIDING.roughSpeedMps ** 2);
  }

  /** A filter that lost track will have blamed GPS for its own errors. */
  forgetNoise(): void {
    [this.speed, this.sideways, this.position, this.drift].forEach((level) => level.forget());
    if (this.isRough) this.speed.variance = GPS_AIDING.roughSpeedMps ** 2;
  }
}
