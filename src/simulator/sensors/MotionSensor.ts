import { lerp } from '@/engine/math/scalar';
import type { Motion } from '@/engine/readings';
import { RAD_PER_DEG } from '@/engine/units';

import type { Tick } from '../body';
import { TICK_S, ease } from '../curves';
import type { Random } from '../Random';
import { transform, turnAbout, type Matrix, type Vector } from '../rotation';
import { phoneFromVehicle, type Mount, type MountSlip } from './mounts';
import type { MotionModel } from './phones';

const REFERENCE_SPEED_MPS = 30;
const FULL_SHAKE_SPEED_MPS = 10;
const HOLDER_ARM_M = 0.1;
const POTHOLE_S = 0.16;
const SLIP_AXES: Record<NonNullable<MountSlip['about']>, Vector> = {
  roll: [1, 0, 0],
  pitch: [0, 1, 0],
  yaw: [0, 0, 1],
};

const lerpVector = (from: Vector, to: Vector, share: number): Vector => [
  lerp(from[0], to[0], share),
  lerp(from[1], to[1], share),
  lerp(from[2], to[2], share),
];

/** The accelerometer and gyroscope. Errors are drawn before the mount, so any mount gets the same. */
export class MotionSensor {
  /** When the next reading is taken, since the drive began. */
  dueS: number;

  private count = 0;
  private readonly firstS: number;
  private readonly phoneFromVehicle: Matrix;
  private readonly accelGain: Matrix;
  private readonly accelBias: Vector;
  private readonly gyroBias: Vector;
  private readonly shakeRadPerS: number;
  private pothole = { atM: 0, startS: -Infinity, peakMps2: 0 };

  constructor(
    private readonly model: MotionModel,
    mount: Mount,
    private readonly slip: MountSlip | undefined,
    private readonly vibration: number,
    private readonly random: Random,
  ) {
    const gain = (): number => 1 + random.within(model.accelScaleError);
    const [xy, xz, yz] = this.noise(model.accelScaleError / 5);
    this.accelGain = [
      [gain(), xy, xz],
      [xy, gain(), yz],
      [xz, yz, gain()],
    ];
    this.accelBias = this.noise(model.accelBiasMps2);
    this.gyroBias = this.noise(model.gyroBiasRadPerS);
    this.shakeRadPerS = 2 * Math.PI * random.between(6, 13);
    this.phoneFromVehicle = phoneFromVehicle(mount);
    this.pothole.atM = this.gapToPotholeM();
    this.firstS = model.motionHz > 0 ? random.between(0.1, 1) / model.motionHz : Infinity;
    this.dueS = this.firstS;
  }

  /** The reading that is due, which lies this share of the way between two ticks. */
  read(from: Tick, to: Tick, share: number): Motion {
    const { model, random, dueS: timeS } = this;
    let force = lerpVector(from.forceMps2, to.forceMps2, share);
    let rate = lerpVector(from.rateRadPerS, to.rateRadPerS, share);
    const speedMps = Math.abs(to.speedMps);
    this.addHolderShake(force, rate, speedMps);
    this.addPothole(force, to.odometerM);
    if (this.slip && timeS > this.slip.atS) [force, rate] = this.slipped(this.slip, force, rate);

    const pace = speedMps / REFERENCE_SPEED_MPS;
    const accelNoise = (model.idleVibrationMps2 + model.roadVibrationMps2 * pace) * this.vibration;
    const gyroNoise = (model.gyroNoiseRadPerS * (1 + 2 * Math.min(1, pace))) / 3;
    force = transform(this.accelGain, force);
    for (let axis = 0; axis < 3; axis++) {
      force[axis] += this.accelBias[axis] + random.normal(accelNoise);
      rate[axis] += this.gyroBias[axis] + random.normal(gyroNoise);
    }

    this.count += 1;
    const jitterS = random.within(
      Math.min(model.motionJitterS * Math.sqrt(3), 0.4 / model.motionHz),
    );
    this.dueS = this.firstS + this.count / model.motionHz + jitterS;
    const [ax, ay, az] = transform(this.phoneFromVehicle, force);
    const [gx, gy, gz] = model.hasGyro
      ? transform(this.phoneFromVehicle, rate)
      : [null, null, null];
    return { kind: 'motion', timeS, ax, ay, az, gx, gy, gz };
  }

  /** The phone nods on the end of its arm. */
  private addHolderShake(force: Vector, rate: Vector, speedMps: number): void {
    if (this.model.holderShakeDeg === 0) return;
    const omega = this.shakeRadPerS;
    const swingRad =
      this.model.holderShakeDeg * RAD_PER_DEG * Math.min(1, speedMps / FULL_SHAKE_SPEED_MPS);
    rate[1] += swingRad * omega * Math.cos(omega * this.dueS);
    force[0] += swingRad * omega * omega * HOLDER_ARM_M * Math.sin(omega * this.dueS);
  }

  /** One hard swing each way, which leaves the speed as it was. */
  private addPothole(force: Vector, odometerM: number): void {
    if (odometerM > this.pothole.atM) {
      const peakMps2 = this.random.between(12, 25);
      this.pothole = {
        atM: odometerM + this.gapToPotholeM(),
        startS: this.dueS - TICK_S,
        peakMps2,
      };
    }
    const share = (this.dueS - this.pothole.startS) / POTHOLE_S;
    if (share >= 1) return;
    const joltMps2 = this.pothole.peakMps2 * Math.sin(2 * Math.PI * share);
    force[0] -= 0.5 * joltMps2;
    force[1] += 0.35 * joltMps2;
    force[2] -= joltMps2;
  }

  private gapToPotholeM(): number {
    return (this.random.between(0.3, 1.7) * 1000) / this.model.potholesPerKm;
  }

  private slipped(slip: MountSlip, force: Vector, rate: Vector): [Vector, Vector] {
    const { atS, angleDeg, overS = 0.4, about = 'pitch' } = slip;
    const axis = SLIP_AXES[about];
    const angleAt = (timeS: number): number => angleDeg * RAD_PER_DEG * ease((timeS - atS) / overS);
    const slipRate = (angleAt(this.dueS + TICK_S / 2) - angleAt(this.dueS - TICK_S / 2)) / TICK_S;
    const turn = turnAbout(axis, -angleAt(this.dueS));
    const turnedRate = transform(turn, rate);
    turnedRate[axis.indexOf(1)] += slipRate;
    return [transform(turn, force), turnedRate];
  }

  private noise(deviation: number): Vector {
    const { random } = this;
    return [random.normal(deviation), random.normal(deviation), random.normal(deviation)];
  }
}
