import { mean } from 'd3-array';
import { scaleQuantize } from 'd3-scale';

import type { RoutePoint } from '@/lib/model';
import { SPEED_COLOURS } from '@/theme/results';

export interface ColouredRoute<Point extends RoutePoint = RoutePoint> {
  /** Few enough to draw. Never empty. */
  points: Point[];
  slowestMps: number;
  fastestMps: number;
}

interface RouteRun {
  /** An index into `SPEED_COLOURS`. */
  band: number;
  /** Shares its last point with the next run, so that the line has no gaps. */
  points: RoutePoint[];
}

const MAX_POINTS = 6000;

export function colouredRoute<Point extends RoutePoint>(route: Point[]): ColouredRoute<Point> {
  const stride = Math.ceil(route.length / MAX_POINTS);
  const points: Point[] = [];
  let slowestMps = Infinity;
  let fastestMps = 0;
  for (let i = 0; i < route.length; i++) {
    const point = route[i];
    if (point.speedMps < slowestMps) slowestMps = point.speedMps;
    if (point.speedMps > fastestMps) fastestMps = point.speedMps;
    if (i % stride === 0 || i === route.length - 1) points.push(point);
  }
  return { points, slowestMps, fastestMps };
}

/** Cuts the route wherever its colour changes, slowest runs first so that the fastest lie on top. */
export function routeRuns(route: ColouredRoute, maxRuns = Infinity): RouteRun[] {
  const { points } = route;
  const bandOf = scaleQuantize([route.slowestMps, route.fastestMps], [...SPEED_COLOURS.keys()]);
  const minPoints = points.length / maxRuns;
  const runs: RouteRun[] = [];
  let start = 0;
  for (let end = 1; end < points.length; end++) {
    const changed = bandOf(points[end].speedMps) !== bandOf(points[start].speedMps);
    if ((changed && end - start >= minPoints) || end === points.length - 1) {
      const band = bandOf(mean(points.slice(start, end), (point) => point.speedMps) ?? 0);
      runs.push({ band, points: points.slice(start, end + 1) });
      start = end;
    }
  }
  return runs.sort((a, b) => a.band - b.band);
}
