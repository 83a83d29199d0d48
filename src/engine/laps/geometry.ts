/** A place in the drive's flat plane. */
export interface Position {
  eastM: number;
  northM: number;
}

export interface TimedPosition extends Position {
  timeS: number;
}

/** A place and a direction of travel, as a unit vector. A timing line is the pose at its middle. */
export interface Pose extends Position {
  towardEast: number;
  towardNorth: number;
}

export const distanceBetween = (a: Position, b: Position): number =>
  Math.sqrt((a.eastM - b.eastM) ** 2 + (a.northM - b.northM) ** 2);

export const speedBetween = (from: TimedPosition, to: TimedPosition): number =>
  distanceBetween(from, to) / (to.timeS - from.timeS);

export const aheadOf = (pose: Pose, point: Position): number =>
  (point.eastM - pose.eastM) * pose.towardEast + (point.northM - pose.northM) * pose.towardNorth;

export const rightOf = (pose: Pose, point: Position): number =>
  (point.eastM - pose.eastM) * pose.towardNorth - (point.northM - pose.northM) * pose.towardEast;

/** The cosine of the angle between two directions. */
export const alignment = (a: Pose, b: Pose): number =>
  a.towardEast * b.towardEast + a.towardNorth * b.towardNorth;

/** At `point`, facing along a vector of any length. */
export function poseAlong(point: Position, east: number, north: number): Pose {
  const length = Math.sqrt(east * east + north * north);
  return {
    eastM: point.eastM,
    northM: point.northM,
    towardEast: length > 0 ? east / length : 0,
    towardNorth: length > 0 ? north / length : 1,
  };
}

export const movedRight = (pose: Pose, byM: number): Pose => ({
  eastM: pose.eastM + byM * pose.towardNorth,
  northM: pose.northM - byM * pose.towardEast,
  towardEast: pose.towardEast,
  towardNorth: pose.towardNorth,
});

/** The share of a step at which it crosses `line` forwards within `reachM` of its middle. */
export function crossingShare(
  line: Pose,
  from: Position,
  to: Position,
  reachM: number,
): number | null {
  const beforeM = aheadOf(line, from);
  const afterM = aheadOf(line, to);
  if (beforeM >= 0 || afterM < 0) return null;
  const share = beforeM / (beforeM - afterM);
  const offsetM = rightOf(line, from) * (1 - share) + rightOf(line, to) * share;
  return Math.abs(offsetM) <= reachM ? share : null;
}
