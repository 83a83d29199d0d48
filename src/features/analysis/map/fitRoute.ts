import { extent } from 'd3-array';

import { LocalPlane } from '@/engine/math/LocalPlane';
import type { RoutePoint } from '@/lib/model';

/** A drive that barely moved is shown this wide, so that GPS noise doesn't fill the map. */
const MIN_SPAN_M = 40;

export type Position = Pick<RoutePoint, 'lat' | 'lon'>;

interface RouteBounds {
  /** Has its origin at the middle of the route. */
  plane: LocalPlane;
  widthM: number;
  heightM: number;
}

export function routeBounds(points: Position[]): RouteBounds {
  const fromStart = new LocalPlane(points[0].lat, points[0].lon);
  const [west = 0, east = 0] = extent(points, (point) => fromStart.eastM(point.lon));
  const [south = 0, north = 0] = extent(points, (point) => fromStart.northM(point.lat));
  return {
    plane: new LocalPlane(fromStart.lat((south + north) / 2), fromStart.lon((west + east) / 2)),
    widthM: Math.max(east - west, MIN_SPAN_M),
    heightM: Math.max(north - south, MIN_SPAN_M),
  };
}

interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

type Projection = (position: Position) => { x: number; y: number };

/** Fits the route into the box, north up and undistorted. */
export function fitRoute(points: Position[], box: Box): Projection {
  const { plane, widthM, heightM } = routeBounds(points);
  const scale = Math.min(box.width / widthM, box.height / heightM);
  return ({ lat, lon }) => ({
    x: box.x + box.width / 2 + plane.eastM(lon) * scale,
    y: box.y + box.height / 2 - plane.northM(lat) * scale,
  });
}
