import type { Motion } from '@/engine/readings';
import { GRAVITY_MPS2 } from '@/engine/units';

import { ClockLink } from './ClockLink';
import type { AxisReading } from './types';

/** Averaging to about 50 Hz keeps engine vibration from aliasing, and halves what is stored. */
const MIN_INTERVAL_S = 0.015;
/** Readings further apart than this say nothing of each other. */
const STALE_S = 0.25;

class RunningMean {
  private sum: AxisReading = { x: 0, y: 0, z: 0, timestamp: 0 };
  private count = 0;
  private lastS = 0;

  add({ x, y, z, timestamp }: AxisReading): void {
    if (Math.abs(timestamp - this.lastS) > STALE_S) this.take();
    this.lastS = timestamp;
    this.sum.x += x;
    this.sum.y += y;
    this.sum.z += z;
    this.sum.timestamp += timestamp;
    this.count++;
  }

  take(): AxisReading | null {
    const { sum, count } = this;
    if (count === 0) return null;
    this.sum = { x: 0, y: 0, z: 0, timestamp: 0 };
    this.count = 0;
    return {
      x: sum.x / count,
      y: sum.y / count,
      z: sum.z / count,
      timestamp: sum.timestamp / count,
    };
  }
}

/** Joins the accelerometer's and the gyroscope's separate events into the engine's readings. */
export class MotionMerger {
  private readonly clock = new ClockLink({
    windowS: 3,
    jumpS: 1,
    longestDelayS: 10,
    warmUpReadings: 200,
  });
  private readonly acceleration = new RunningMean();
  private readonly rotation = new RunningMean();
  private lastRotation: AxisReading | null = null;
  private lastStampS = -Infinity;
  private lastTimeS = -Infinity;

  /** `upwardSign` is what the accelerometer's z reads with the phone face up. */
  constructor(private readonly upwardSign: 1 | -1) {}

  addRotation(reading: AxisReading): void {
    this.rotation.add(reading);
  }

  addAcceleration(reading: AxisReading, arrivalS: number, steady: boolean): Motion | null {
    this.clock.observe(reading.timestamp, arrivalS, steady);
    this.acceleration.add(reading);
    if (Math.abs(reading.timestamp - this.lastStampS) < MIN_INTERVAL_S) return null;
    this.lastStampS = reading.timestamp;

    const { x, y, z, timestamp } = this.acceleration.take() ?? reading;
    const timeS = this.clock.timeS(timestamp);
    // A corrected offset must not turn the clock back. A real jump is for the engine to see.
    if (timeS <= this.lastTimeS && timeS > this.lastTimeS - STALE_S) return null;
    this.lastTimeS = timeS;

    this.lastRotation = this.rotation.take() ?? this.lastRotation;
    const turn =
      this.lastRotation && Math.abs(this.lastRotation.timestamp - timestamp) < STALE_S
        ? this.lastRotation
        : null;
    const toMps2 = this.upwardSign * GRAVITY_MPS2;
    return {
      kind: 'motion',
      timeS,
      ax: x * toMps2,
      ay: y * toMps2,
      az: z * toMps2,
      gx: turn && turn.x,
      gy: turn && turn.y,
      gz: turn && turn.z,
    };
  }
}
