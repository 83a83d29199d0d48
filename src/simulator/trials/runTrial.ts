import type { LiveFrame } from '@/engine/frames';
import { DEFAULT_ENGINE_OPTIONS } from '@/engine/options';
import type { Reading } from '@/engine/readings';
import { replay } from '@/engine/replay';
import type { DriveResult, MeasurementKind } from '@/engine/results';

import type { Simulation } from '../Simulation';

/** One measurement against the truth: seconds, or metres for a stop. */
export interface Miss {
  kind: MeasurementKind;
  error: number;
  band: number;
  valid: boolean;
  trapErrorMps: number | null;
}

export interface RunTrial {
  drives: DriveResult[];
  live: LiveFrame[];
  misses: Miss[];
  /** Results that should be there and are not, or the other way round. */
  faults: string[];
}

interface TrialOptions {
  mode: 'drag' | 'brake';
  rollout?: boolean;
  /** Default: the simulation's own. */
  readings?: Reading[];
}

/** Puts simulated runs through the engine and holds each result against its truth. */
export function runTrial(simulation: Simulation, options: TrialOptions): RunTrial {
  const { mode, rollout = false, readings = simulation.readings } = options;
  const { drives, live } = replay(readings, { mode, rollout });
  const trial: RunTrial = { drives, live, misses: [], faults: [] };
  const { truth } = simulation;
  const stops = truth.brakeRuns(DEFAULT_ENGINE_OPTIONS.entrySpeedMps);
  const launches = truth.dragRuns({ rollout });
  const dueCount = mode === 'drag' ? launches.length : stops.length;
  if (drives.length !== dueCount) {
    return { ...trial, faults: [`${drives.length} drives instead of ${dueCount}`] };
  }
  drives.forEach(({ measurements, invalidReason }, i) => {
    for (const { kind, valid, ...found } of measurements) {
      const mark = launches[i]?.marks[kind];
      if (kind === 'brake') {
        const error = (found.distanceM ?? NaN) - stops[i].distanceM;
        trial.misses.push({
          kind,
          valid,
          error,
          band: found.distanceBandM ?? 0,
          trapErrorMps: null,
        });
      } else if (mark) {
        trial.misses.push({
          kind,
          valid,
          error: ((found.timeMs ?? NaN) - mark.timeMs) / 1000,
          band: (found.timeBandMs ?? 0) / 1000,
          trapErrorMps: mark.trapSpeedMps && (found.trapSpeedMps ?? NaN) - mark.trapSpeedMps,
        });
      } else {
        trial.faults.push(`a ${kind} that never happened`);
      }
    }
    if (mode === 'brake' || invalidReason) return;
    const { marks, clockStartS, topSpeedS } = launches[i];
    for (const [kind, { timeMs }] of Object.entries(marks)) {
      // A mark passed at the very moment of lifting may fall either way.
      const isDue = clockStartS + timeMs / 1000 < topSpeedS - 0.3;
      if (isDue && !measurements.some((found) => found.kind === kind))
        trial.faults.push(`no ${kind}`);
    }
  });
  return trial;
}
