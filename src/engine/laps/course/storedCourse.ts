import type { LocalPlane } from '../../math/LocalPlane';
import { movedRight, poseAlong, type Position } from '../geometry';
import { COURSE } from '../tuning';
import type { Course, GeoLine } from '../types';
import { layoutOf, type Layout } from './Layout';
import { Outline } from './Outline';

/** A centimetre, which keeps a stored outline small. */
const DEGREE_STEPS = 1e7;

export function courseFrom({ outline, lines }: Layout, plane: LocalPlane): Course {
  const [sfLine, ...sectors] = lines.map((line): GeoLine => {
    const left = movedRight(line, -COURSE.lineWidthM / 2);
    const right = movedRight(line, COURSE.lineWidthM / 2);
    return {
      lat1: plane.lat(left.northM),
      lon1: plane.lon(left.eastM),
      lat2: plane.lat(right.northM),
      lon2: plane.lon(right.eastM),
    };
  });
  const rounded = (degrees: number): number => Math.round(degrees * DEGREE_STEPS) / DEGREE_STEPS;
  return {
    id: null,
    sfLine,
    sectors,
    lengthM: outline.lengthM,
    outline: outline.points.map(({ eastM, northM }) => [
      rounded(plane.lat(northM)),
      rounded(plane.lon(eastM)),
    ]),
  };
}

export const positionOf = (lat: number, lon: number, plane: LocalPlane): Position => ({
  eastM: plane.eastM(lon),
  northM: plane.northM(lat),
});

export function layoutFrom(course: Course, plane: LocalPlane): Layout {
  const positions = course.outline.map(([lat, lon]) => positionOf(lat, lon, plane));
  const points = positions.map((position, i) => {
    const before = positions[i - 1] ?? position;
    const after = positions[i + 1] ?? position;
    return poseAlong(position, after.eastM - before.eastM, after.northM - before.northM);
  });
  const lines = [course.sfLine, ...course.sectors].map(({ lat1, lon1, lat2, lon2 }) => {
    const left = positionOf(lat1, lon1, plane);
    const right = positionOf(lat2, lon2, plane);
    const middle = {
      eastM: (left.eastM + right.eastM) / 2,
      northM: (left.northM + right.northM) / 2,
    };
    return poseAlong(middle, left.northM - right.northM, right.eastM - left.eastM);
  });
  return layoutOf(new Outline(points), lines);
}
