import { clamp } from '@/engine/math/scalar';

import type { Random } from '../Random';

interface Point {
  eastM: number;
  northM: number;
}

const MOST_TRIES = 3000;

const apartM = (a: Point, b: Point): number => Math.hypot(a.eastM - b.eastM, a.northM - b.northM);

/** Positive when the point is left of the line. */
const sideOf = (point: Point, from: Point, to: Point): number =>
  (to.eastM - from.eastM) * (point.northM - from.northM) -
  (to.northM - from.northM) * (point.eastM - from.eastM);

const cross = (a: Point, b: Point, c: Point, d: Point): boolean =>
  sideOf(a, c, d) * sideOf(b, c, d) < 0 && sideOf(c, a, b) * sideOf(d, a, b) < 0;

function fromEdgeM(point: Point, from: Point, to: Point): number {
  const [eastM, northM] = [to.eastM - from.eastM, to.northM - from.northM];
  const dot = (point.eastM - from.eastM) * eastM + (point.northM - from.northM) * northM;
  const share = clamp(dot / (eastM * eastM + northM * northM), 0, 1);
  return apartM(point, { eastM: from.eastM + share * eastM, northM: from.northM + share * northM });
}

/** Whether the edge after `index` can be bent out to `point` and stay clear of all the rest. */
function hasRoom(outline: Point[], index: number, point: Point, clearanceM: number): boolean {
  const ends = [outline[index], outline[(index + 1) % outline.length]];
  return outline.every((from, i) => {
    const to = outline[(i + 1) % outline.length];
    if (i !== index && fromEdgeM(point, from, to) < clearanceM) return false;
    return ends.every(
      (end) =>
        !cross(end, point, from, to) && (from === end || fromEdgeM(from, end, point) >= clearanceM),
    );
  });
}

/**
 * Grows a polygon by bending its edges, the long ones first, until it has this many corners. It
 * never crosses itself. The first edge runs east, and the rest stays south of it.
 */
export function windingOutline(corners: number, lengthM: number, random: Random): Point[] {
  const clearanceM = Math.min(70, lengthM / 28);
  const straightM = Math.min(900, lengthM * random.between(0.17, 0.24));
  const [widthM, depthM] = [random.between(0.12, 0.25), random.between(0.1, 0.2)].map(
    (share) => share * lengthM,
  );
  const westM = (straightM - widthM) / 2 + random.within(lengthM * 0.06);
  const outline: Point[] = [
    { eastM: 0, northM: 0 },
    { eastM: straightM, northM: 0 },
    { eastM: westM + widthM, northM: -depthM * random.between(0.7, 1.2) },
    { eastM: westM, northM: -depthM * random.between(0.7, 1.2) },
  ];
  const edgeM = (i: number): number => apartM(outline[i], outline[(i + 1) % outline.length]);
  const anyEdge = (): number => Math.floor(random.between(1, outline.length));

  for (let tries = 0; tries < MOST_TRIES && outline.length < corners; tries++) {
    const index = [anyEdge(), anyEdge(), anyEdge()].reduce((a, b) => (edgeM(b) > edgeM(a) ? b : a));
    const [from, to] = [outline[index], outline[(index + 1) % outline.length]];
    const [eastM, northM] = [to.eastM - from.eastM, to.northM - from.northM];
    const [along, aside] = [random.between(0.1, 0.9), random.within(0.6)];
    const point = {
      eastM: from.eastM + along * eastM + aside * northM,
      northM: from.northM + along * northM - aside * eastM,
    };
    if (point.northM < -clearanceM && hasRoom(outline, index, point, clearanceM)) {
      outline.splice(index + 1, 0, point);
    }
  }
  return outline;
}
