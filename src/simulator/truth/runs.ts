import type { MeasurementKind } from '@/engine/results';
import { METRES_PER_FOOT, MPS_PER_MPH } from '@/engine/units';

import { TICK_S } from '../curves';
import type { TruePath } from './TruePath';

export interface TrueMark {
  timeMs: number;
  /** Null on the speed marks. */
  trapSpeedMps: number | null;
  /** The mean slope from the start to here. */
  slopePct: number;
}

export interface TrueDragRun {
  firstMovementS: number;
  /** First movement, or 1 ft on with rollout. */
  clockStartS: number;
  /** When the speed was highest. Marks after it were passed coasting or braking. */
  topSpeedS: number;
  topSpeedMps: number;
  /** Every mark passed before the next standstill. */
  marks: Partial<Record<MeasurementKind, TrueMark>>;
  /** For splits. Null if the speed was never reached. */
  timeToSpeedMs: (speedMps: number) => number | null;
}

export interface TrueBrakeRun {
  /** The last time that the speed fell through the entry speed. */
  entryS: number;
  stopS: number;
  timeMs: number;
  distanceM: number;
  slopePct: number;
}

// The marks are stated here again, apart from the engine's, so that a slip in either shows.
const SPEED_MARKS = [
  { kind: '0_30', mph: 30 },
  { kind: '0_60', mph: 60 },
  { kind: '0_100', mph: 100 },
] as const;
const DISTANCE_MARKS = [
  { kind: '60ft', feet: 60, trapFeet: 0 },
  { kind: 'eighth', feet: 660, trapFeet: 66 },
  { kind: 'quarter', feet: 1320, trapFeet: 66 },
] as const;
const MS_PER_TICK = TICK_S * 1000;

/** From the last still tick to the next one, or to an end of the drive. */
interface Move {
  from: number;
  to: number;
}

function forwardMoves(path: TruePath): Move[] {
  const moves: Move[] = [];
  const isMoving = (tick: number): boolean => path.value('speedMps', tick) > 0;
  for (let tick = 1; tick < path.length; tick++) {
    if (!isMoving(tick)) continue;
    const from = tick - 1;
    while (tick < path.length - 1 && isMoving(tick)) tick += 1;
    moves.push({ from, to: tick });
  }
  return moves;
}

function slopePct(path: TruePath, from: number, to: number): number {
  const change = (field: 'altM' | 'odometerM'): number =>
    path.value(field, to) - path.value(field, from);
  return (100 * change('altM')) / change('odometerM');
}

function dragRunOf(path: TruePath, { from, to }: Move, rolloutFeet: number): TrueDragRun {
  const atFeet = (feet: number): number | null => {
    const levelM = path.value('odometerM', from) + (feet + rolloutFeet) * METRES_PER_FOOT;
    return path.reach('odometerM', levelM, from, to);
  };
  const atSpeed = (speedMps: number): number | null => path.reach('speedMps', speedMps, from, to);
  const clockStart = rolloutFeet === 0 ? from : (atFeet(0) ?? to);
  const markAt = (tick: number, trapSpeedMps: number | null): TrueMark => ({
    timeMs: (tick - clockStart) * MS_PER_TICK,
    trapSpeedMps,
    slopePct: slopePct(path, from, tick),
  });

  const marks: TrueDragRun['marks'] = {};
  for (const { kind, mph } of SPEED_MARKS) {
    const tick = atSpeed(mph * MPS_PER_MPH);
    if (tick !== null) marks[kind] = markAt(tick, null);
  }
  for (const { kind, feet, trapFeet } of DISTANCE_MARKS) {
    const [trapStart, tick] = [atFeet(feet - trapFeet), atFeet(feet)];
    if (trapStart === null || tick === null) continue;
    const meanMps = (trapFeet * METRES_PER_FOOT) / ((tick - trapStart) * TICK_S);
    marks[kind] = markAt(tick, trapFeet === 0 ? path.value('speedMps', tick) : meanMps);
  }

  let fastest = from;
  for (let tick = from; tick <= to; tick++) {
    if (path.value('speedMps', tick) > path.value('speedMps', fastest)) fastest = tick;
  }
  return {
    firstMovementS: path.timeAt(from),
    clockStartS: path.timeAt(clockStart),
    topSpeedS: path.timeAt(fastest),
    topSpeedMps: path.value('speedMps', fastest),
    marks,
    timeToSpeedMs: (speedMps) => {
      const tick = atSpeed(speedMps);
      return tick === null ? null : (tick - clockStart) * MS_PER_TICK;
    },
  };
}

export const trueDragRuns = (path: TruePath, rollout: boolean): TrueDragRun[] =>
  forwardMoves(path)
    .filter(({ from }) => path.value('launches', from + 1) > path.value('launches', from))
    .map((move) => dragRunOf(path, move, rollout ? 1 : 0));

export const trueBrakeRuns = (path: TruePath, entrySpeedMps: number): TrueBrakeRun[] =>
  forwardMoves(path).flatMap(({ from, to }) => {
    if (path.value('speedMps', to) > 0) return [];
    const entry = path.reach('speedMps', entrySpeedMps, to, from);
    if (entry === null) return [];
    return {
      entryS: path.timeAt(entry),
      stopS: path.timeAt(to),
      timeMs: (to - entry) * MS_PER_TICK,
      distanceM: path.value('odometerM', to) - path.value('odometerM', entry),
      slopePct: slopePct(path, entry, to),
    };
  });
