import type { LiveRun } from '../frames';
import type { MeasurementKind, Split } from '../results';
import { DISTANCE_MARKS, ROLLOUT_M, SPEED_MARKS } from './marks';
import { SPLIT_RANGES } from './splits';

const STANDING_SPLITS = SPLIT_RANGES.filter(({ fromMps }) => fromMps === 0);

/** A drag run's provisional times, from the live speed. */
export class LiveMarks {
  marksMs: Partial<Record<MeasurementKind, number>> = {};
  private splits: Split[] = [];
  private clockStartS: number | null;
  private timeS: number;
  private speedMps = 0;
  private distanceM: number;

  constructor(movedOffS: number, rollout: boolean) {
    this.timeS = movedOffS;
    this.clockStartS = rollout ? null : movedOffS;
    this.distanceM = rollout ? -ROLLOUT_M : 0;
  }

  advance(timeS: number, speedMps: number): LiveRun {
    const spanS = timeS - this.timeS;
    const distanceM = this.distanceM + ((this.speedMps + speedMps) / 2) * spanS;
    const passing = (level: number, before: number, now: number): number | null =>
      now >= level && now > before ? timeS - (spanS * (now - level)) / (now - before) : null;
    this.clockStartS ??= passing(0, this.distanceM, distanceM);
    for (const mark of SPEED_MARKS) {
      this.note(mark.kind, passing(mark.speedMps, this.speedMps, speedMps));
    }
    for (const mark of DISTANCE_MARKS) {
      this.note(mark.kind, passing(mark.distanceM, this.distanceM, distanceM));
    }
    for (const { label, toMps } of STANDING_SPLITS.slice(this.splits.length)) {
      const passedS = passing(toMps, this.speedMps, speedMps);
      if (passedS === null) break;
      this.splits = [...this.splits, { label, ms: this.clockMs(passedS) }];
    }
    this.timeS = timeS;
    this.speedMps = speedMps;
    this.distanceM = distanceM;
    return {
      kind: 'drag',
      elapsedMs: this.clockMs(timeS),
      distanceM: Math.max(0, distanceM),
      marksMs: this.marksMs,
      splits: this.splits,
    };
  }

  private clockMs(timeS: number): number {
    return Math.round((timeS - (this.clockStartS ?? timeS)) * 1000);
  }

  private note(kind: MeasurementKind, timeS: number | null): void {
    if (timeS === null || kind in this.marksMs) return;
    this.marksMs = { ...this.marksMs, [kind]: this.clockMs(timeS) };
  }
}
