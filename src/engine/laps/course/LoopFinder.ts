import { alignment, distanceBetween } from '../geometry';
import { COURSE } from '../tuning';
import { PointGrid } from './PointGrid';
import type { TrailPoint } from './Trail';

/** Trail indexes of two passes of one place. */
export interface Loop {
  first: number;
  last: number;
}

const MIN_ALIGNMENT = Math.cos(COURSE.closeRad);
const NONE = -1;

/** Watches for the trail to run along its own earlier self. */
export class LoopFinder {
  private readonly grid = new PointGrid();
  /** For each point, the point of the pass before on the very same road. */
  private readonly repeated: number[] = [];
  private overlap: Loop[] = [];
  private gridded = 0;

  constructor(private readonly points: readonly TrailPoint[]) {}

  /** Takes the trail's newest point. Returns a loop each time that enough overlap has built up. */
  advance(): Loop | null {
    const { points } = this;
    const last = points.length - 1;
    const point = points[last];
    for (; point.distanceM - points[this.gridded].distanceM >= COURSE.minLengthM; this.gridded++) {
      if (!points[this.gridded].isBlind) this.grid.add(points[this.gridded], this.gridded);
    }
    const first = point.isBlind ? NONE : this.previousPass(point);
    const isSameRoad = first !== NONE && distanceBetween(points[first], point) < COURSE.sameRoadM;
    this.repeated.push(isSameRoad ? first : NONE);
    // A dropout, or a forgotten stretch, can't begin a lap.
    if (first === NONE || points[this.overlap[0]?.first]?.isBlind) {
      this.overlap.length = 0;
      return null;
    }
    this.overlap.push({ first, last });
    if (point.distanceM - points[this.overlap[0].last].distanceM < COURSE.overlapM) return null;
    // Position error costs the least time where the vehicle is fastest.
    const fastest = this.overlap.reduce((a, b) =>
      points[b.last].speedMps > points[a.last].speedMps ? b : a,
    );
    this.overlap = [];
    return fastest;
  }

  isSingleLap({ first, last }: Loop): boolean {
    let repeats = 0;
    for (let i = first; i <= last; i++) if (this.repeated[i] >= first) repeats++;
    return repeats <= COURSE.maxRepeatShare * (last - first);
  }

  /** The nearest point of the latest pass that `point` closes a loop with. */
  private previousPass(point: TrailPoint): number {
    const { points } = this;
    let found = NONE;
    for (const cell of this.grid.around(point, COURSE.closeM)) {
      for (let i = cell.length - 1; i >= 0 && cell[i] > found; i--) {
        const earlier = points[cell[i]];
        if (
          alignment(earlier, point) >= MIN_ALIGNMENT &&
          distanceBetween(earlier, point) <= COURSE.closeM
        ) {
          found = cell[i];
        }
      }
    }
    while (
      found > 0 &&
      distanceBetween(points[found - 1], point) < distanceBetween(points[found], point)
    ) {
      found--;
    }
    return found;
  }
}
