import { lerp } from '../../math/scalar';
import { median, stretchAt } from '../../math/series';
import { WINDOW } from './tuning';
import type { Waypoint } from './window';

type Point = Pick<Waypoint, 'timeS' | 'eastM' | 'northM'>;

/** The line that a run followed, which turns positions into distances along it and back. */
export interface Path {
  /** The believable fixes, each with its distance along the path. */
  marks: (Waypoint & { distanceM: number })[];
  pointAt(distanceM: number): { eastM: number; northM: number };
}

const apartM = (a: Point, b: Point): number => Math.hypot(a.eastM - b.eastM, a.northM - b.northM);

export function tracePath(waypoints: readonly Waypoint[], startS: number): Path {
  const firstKept = waypoints.findLastIndex(({ timeS }) => timeS < startS - WINDOW.restPositionsS);
  const tame = withoutWild(waypoints.slice(firstKept + 1));
  const resting = tame.filter(({ timeS }, i) => i === 0 || timeS <= startS);
  const corners: Point[] = [
    {
      timeS: startS,
      eastM: median(resting.map((point) => point.eastM)),
      northM: median(resting.map((point) => point.northM)),
    },
  ];
  for (const point of tame) {
    const isFar = apartM(point, corners[corners.length - 1]) >= WINDOW.pathLegM;
    if (point.timeS > startS && isFar) corners.push(point);
  }
  if (corners.length === 1) corners.push(tame[tame.length - 1]);
  const legsM = corners.slice(1).map((corner, i) => apartM(corner, corners[i]) || 1);
  const distancesM = [0];
  legsM.forEach((legM, i) => distancesM.push(distancesM[i] + legM));
  const cornerTimesS = corners.map((corner) => corner.timeS);

  return {
    marks: tame.map((point) => {
      const leg = stretchAt(cornerTimesS, point.timeS);
      const [from, to] = [corners[leg], corners[leg + 1]];
      const alongM2 =
        (point.eastM - from.eastM) * (to.eastM - from.eastM) +
        (point.northM - from.northM) * (to.northM - from.northM);
      return { ...point, distanceM: distancesM[leg] + alongM2 / legsM[leg] };
    }),
    pointAt(distanceM) {
      const leg = stretchAt(distancesM, distanceM);
      const share = (distanceM - distancesM[leg]) / legsM[leg];
      const [from, to] = [corners[leg], corners[leg + 1]];
      return {
        eastM: lerp(from.eastM, to.eastM, share),
        northM: lerp(from.northM, to.northM, share),
      };
    },
  };
}

/** Takes out the worst detour until none is left. Looking two fixes away catches a wild pair. */
function withoutWild(waypoints: Waypoint[]): Waypoint[] {
  const kept = [...waypoints];
  const detourM = (i: number, reach: number): number => {
    const [before, after] = [kept[i - reach], kept[i + reach]];
    if (!before || !after) return 0;
    return apartM(before, kept[i]) + apartM(kept[i], after) - apartM(before, after);
  };
  while (kept.length > 0.7 * waypoints.length) {
    const detoursM = kept.map((_, i) => detourM(i, 1) + detourM(i, 2));
    const worstM = Math.max(...detoursM);
    if (worstM < 2 * WINDOW.wildDetourM) break;
    kept.splice(detoursM.indexOf(worstM), 1);
  }
  return kept;
}
