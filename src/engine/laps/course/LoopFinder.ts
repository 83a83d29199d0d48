import { cheapest } from '../../math/series';
import { alignment, distanceBetween } from '../geometry';
import { COURSE } from '../tuning';
import { PointGrid } from './PointGrid';
import type { Trail, TrailPoint } from './Trail';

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
  private overlap: Loop[] = [];
  private gridded = 0;

  constructor(private readonly trail: Trail) {}

  /** Takes the trail's newest point. Returns a loop each time that enough overlap has built up. */
  advance(): Loop | null {
    const { trail } = this;
    const last = trail.lastIndex;
    const point = trail.at(last);
    for (
      ;
      point.distanceM - trail.at(this.gridded).distanceM >= COURSE.minLengthM;
      this.gridded++
    ) {
      if (!trail.at(this.gridded).isBlind) this.grid.add(trail.at(this.gridded), this.gridded);
    }
    const first = point.isBlind ? NONE : this.previousPass(point);
    if (first !== NONE && distanceBetween(trail.at(first), point) < COURSE.sameRoadM)
      point.earlierPass = first;
    // A dropout, or a forgotten stretch, can't begin a lap.
    if (first === NONE || (this.overlap.length > 0 && trail.at(this.overlap[0].first).isBlind)) {
      this.overlap.length = 0;
      return null;
    }
    this.overlap.push({ first, last });
    if (point.distanceM - trail.at(this.overlap[0].last).distanceM < COURSE.overlapM) return null;
    // Position error costs the least time where the vehicle is fastest.
    const fastest = cheapest(this.overlap, (loop) => -trail.at(loop.last).speedMps);
    this.overlap = [];
    return fastest;
  }

  forget(): void {
    this.grid.forgetBefore(this.trail.firstIndex);
    this.gridded = Math.max(this.gridded, this.trail.firstIndex);
  }

  isSingleLap({ first, last }: Loop): boolean {
    const repeats = this.trail
      .between(first, last)
      .filter(({ earlierPass }) => (earlierPass ?? NONE) >= first).length;
    return repeats <= COURSE.maxRepeatShare * (last - first);
  }

  /** The nearest point of the latest pass that `point` closes a loop with. */
  private previousPass(point: TrailPoint): number {
    const { trail } = this;
    let found = NONE;
    for (const cell of this.grid.around(point, COURSE.closeM)) {
      for (let i = cell.length - 1; i >= 0 && cell[i] > found; i--) {
        const earlier = trail.at(cell[i]);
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
      distanceBetween(trail.at(found - 1), point) < distanceBetween(trail.at(found), point)
    ) {
      found--;
    }
    return found;
  }
}
