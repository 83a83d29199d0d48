import { aheadOf, alignment, distanceBetween, poseAlong, type Pose } from '../geometry';
import type { Road } from '../path/DriftFilter';
import { COURSE, LAPS, PATH } from '../tuning';
import { PointGrid } from './PointGrid';

const MIN_ALIGNMENT = Math.cos(LAPS.corridorRad);
const WINDOW = Array.from(
  { length: (LAPS.lookBackM + LAPS.lookAheadM) / COURSE.spacingM + 1 },
  (_, i) => i - LAPS.lookBackM / COURSE.spacingM,
);

/** One lap's shape, from the start line round to the start line. */
export class Outline implements Road {
  readonly lengthM: number;
  private readonly distancesM: number[] = [];
  private readonly grid = new PointGrid();

  constructor(readonly points: readonly Pose[]) {
    let lengthM = 0;
    points.forEach((point, i) => {
      if (i > 0) lengthM += distanceBetween(points[i - 1], point);
      this.distancesM.push(lengthM);
      this.grid.add(point, i);
    });
    this.lengthM = lengthM;
  }

  poseAt(progressM: number): Pose {
    return this.points[this.distancesM.findIndex((distanceM) => distanceM >= progressM)];
  }

  /** How far round the lap `pose` is, given the point that it is nearest to. */
  progressAt(index: number, pose: Pose): number {
    return this.distancesM[index] + aheadOf(this.points[index], pose);
  }

  /** The nearest point that runs the same way as `pose`, anywhere on the lap. */
  nearest(pose: Pose, radiusM: number = LAPS.corridorM): number | null {
    return this.nearestOf(this.grid.around(pose, radiusM), pose, radiusM);
  }

  /** As `nearest`, but only on the stretch around the point `index`. */
  nearestFrom(index: number, pose: Pose): number | null {
    const count = this.points.length;
    return this.nearestOf(
      [WINDOW.map((offset) => (index + offset + count) % count)],
      pose,
      LAPS.corridorM,
    );
  }

  beside(pose: Pose): Pose | null {
    const index = this.nearest(pose, PATH.outlineReachM);
    if (index === null) return null;
    const point = this.points[index];
    // A bend's chord runs midway between the directions at its ends.
    return poseAlong(
      point,
      point.towardEast + pose.towardEast,
      point.towardNorth + pose.towardNorth,
    );
  }

  private nearestOf(groups: number[][], pose: Pose, radiusM: number): number | null {
    let nearest: number | null = null;
    let nearestSquare = radiusM * radiusM;
    for (const group of groups) {
      for (let i = 0; i < group.length; i++) {
        const point = this.points[group[i]];
        const eastM = point.eastM - pose.eastM;
        const northM = point.northM - pose.northM;
        const square = eastM * eastM + northM * northM;
        if (square < nearestSquare && alignment(point, pose) >= MIN_ALIGNMENT) {
          nearest = group[i];
          nearestSquare = square;
        }
      }
    }
    return nearest;
  }
}
