import { poseAlong, type Pose, type Position } from '../geometry';
import { PATH } from '../tuning';
import type { Travel } from './Odometry';

/** The state: the true position, the GPS drift, and how far right of the outline the driver is. */
export const [EAST, NORTH, DRIFT_EAST, DRIFT_NORTH, STRAY] = [0, 1, 2, 3, 4];
export const STATE_SIZE = 5;

const UNKNOWN_M = 1000;

/** A fix's position along one direction. */
export interface Observation {
  towardEast: number;
  towardNorth: number;
  valueM: number;
  noiseM: number;
}

const rowOf = ({ towardEast, towardNorth }: Observation): number[] => [
  towardEast,
  towardNorth,
  towardEast,
  towardNorth,
  0,
];

/** One scalar measurement, as the smoother needs it. */
interface Update {
  row: readonly number[];
  gain: number[];
  /** The innovation over its variance. */
  pull: number;
}

function dot(a: readonly number[], offset: number, b: readonly number[]): number {
  return (
    a[offset] * b[0] +
    a[offset + 1] * b[1] +
    a[offset + 2] * b[2] +
    a[offset + 3] * b[3] +
    a[offset + 4] * b[4]
  );
}

/** One step of a Kalman filter, which keeps what a Bryson–Frazier smoother needs to revise it. */
export class DriftEstimate {
  private readonly updates: Update[] = [];

  private constructor(
    readonly state: number[],
    private readonly covariance: number[],
    private readonly decay: readonly number[],
  ) {}

  /** Knows nothing but that the vehicle is somewhere around `position`. */
  static around(position: Position): DriftEstimate {
    const covariance = new Array<number>(STATE_SIZE ** 2).fill(0);
    [UNKNOWN_M, UNKNOWN_M, PATH.driftM, PATH.driftM, PATH.strayM].forEach((errorM, i) => {
      covariance[i * (STATE_SIZE + 1)] = errorM ** 2;
    });
    return new DriftEstimate(
      [position.eastM, position.northM, 0, 0, 0],
      covariance,
      [0, 0, 0, 0, 0],
    );
  }

  after(travel: Travel, spanS: number, extraErrorM: number): DriftEstimate {
    const lengthM = Math.hypot(travel.eastM, travel.northM);
    const driftDecay = Math.exp(-spanS / PATH.driftS);
    const strayDecay = Math.exp(-lengthM / PATH.strayLengthM);
    const decay = [1, 1, driftDecay, driftDecay, strayDecay];
    const state = this.state.slice();
    const covariance = this.covariance.slice();
    for (let i = 0; i < STATE_SIZE; i++) {
      state[i] *= decay[i];
      for (let j = 0; j < STATE_SIZE; j++) covariance[i * STATE_SIZE + j] *= decay[i] * decay[j];
    }
    state[EAST] += travel.eastM;
    state[NORTH] += travel.northM;

    const { towardEast, towardNorth } = poseAlong(travel, travel.eastM, travel.northM);
    const extra = extraErrorM ** 2 * spanS;
    const along = travel.alongErrorM ** 2 + extra;
    const across = travel.acrossErrorM ** 2 + extra;
    const drift = PATH.driftM ** 2 * (1 - driftDecay ** 2);
    const add = (i: number, j: number, variance: number): void => {
      covariance[i * STATE_SIZE + j] = covariance[j * STATE_SIZE + i] += variance;
    };
    add(EAST, EAST, along * towardEast ** 2 + across * towardNorth ** 2);
    add(NORTH, NORTH, along * towardNorth ** 2 + across * towardEast ** 2);
    add(EAST, NORTH, (along - across) * towardEast * towardNorth);
    add(DRIFT_EAST, DRIFT_EAST, drift);
    add(DRIFT_NORTH, DRIFT_NORTH, drift);
    add(STRAY, STRAY, PATH.strayM ** 2 * (1 - strayDecay ** 2));
    return new DriftEstimate(state, covariance, decay);
  }

  isWild(observation: Observation): boolean {
    const row = rowOf(observation);
    const missM = Math.abs(observation.valueM - dot(this.state, 0, row));
    if (missM < PATH.wildM) return false;
    return (
      missM ** 2 >
      PATH.wildSigmas ** 2 * (dot(this.spreadAlong(row), 0, row) + observation.noiseM ** 2)
    );
  }

  observeFix(observation: Observation): void {
    this.observe(rowOf(observation), observation.valueM, observation.noiseM, Infinity);
  }

  /** Takes it that the vehicle is on the road through `road`, give or take the driver's line. */
  observeRoad(road: Pose): void {
    const row = [road.towardNorth, -road.towardEast, 0, 0, -1];
    this.observe(
      row,
      road.eastM * row[EAST] + road.northM * row[NORTH],
      PATH.outlineNoiseM,
      PATH.straySigmas,
    );
  }

  /** One element of the state, revised by the `adjoint` of all later steps. */
  smoothed(element: number, adjoint: readonly number[]): number {
    return this.state[element] + dot(this.covariance, element * STATE_SIZE, adjoint);
  }

  /** Carries `adjoint` back through this step, in place. */
  carryBack(adjoint: number[]): void {
    for (let u = this.updates.length - 1; u >= 0; u--) {
      const { row, gain, pull } = this.updates[u];
      const weight = pull - dot(gain, 0, adjoint);
      for (let i = 0; i < STATE_SIZE; i++) adjoint[i] += weight * row[i];
    }
    for (let i = 0; i < STATE_SIZE; i++) adjoint[i] *= this.decay[i];
  }

  private spreadAlong(row: readonly number[]): number[] {
    const spread: number[] = [];
    for (let i = 0; i < STATE_SIZE; i++) spread.push(dot(this.covariance, i * STATE_SIZE, row));
    return spread;
  }

  /** A measurement more than `maxSigmas` out is taken as noisy enough to be just that far out. */
  private observe(row: readonly number[], value: number, noiseM: number, maxSigmas: number): void {
    const { state, covariance } = this;
    const spread = this.spreadAlong(row);
    const innovation = value - dot(state, 0, row);
    const variance = Math.max(dot(spread, 0, row) + noiseM ** 2, (innovation / maxSigmas) ** 2);
    const gain: number[] = [];
    for (let i = 0; i < STATE_SIZE; i++) {
      gain.push(spread[i] / variance);
      state[i] += gain[i] * innovation;
      for (let j = 0; j < STATE_SIZE; j++) covariance[i * STATE_SIZE + j] -= gain[i] * spread[j];
    }
    this.updates.push({ row, gain, pull: innovation / variance });
  }
}
