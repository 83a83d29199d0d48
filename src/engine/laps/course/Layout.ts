import type { LocalPlane } from '../../math/LocalPlane';
import { movedRight, poseAlong, rightOf, type Pose, type Position } from '../geometry';
import { COURSE, LAPS } from '../tuning';
import type { Course, GeoLine } from '../types';
import { Outline } from './Outline';

export const SECTOR_COUNT = 3;

/** A course in the drive's flat plane. */
export interface Layout {
  outline: Outline;
  /** The start line, then the lines that end the first and second sectors. */
  lines: Pose[];
  /** How far round the outline each line is. */
  lineProgressM: number[];
}

/** A centimetre, which keeps a stored outline small. */
const DEGREE_STEPS = 1e7;

function layoutOf(outline: Outline, lines: Pose[]): Layout {
  const lineProgressM = lines.map((line, n) => {
    const index = n === 0 ? 0 : outline.nearest(line);
    return index === null ? (n * outline.lengthM) / SECTOR_COUNT : outline.progressAt(index, line);
  });
  return { outline, lines, lineProgressM };
}

/** Whether a lap began beside the track that it ended on. */
export const beginsInPits = (points: readonly Pose[]): boolean =>
  Math.abs(rightOf(points[points.length - 1], points[0])) > LAPS.besideM;

/** `points` run from the start line round to it again. */
export function layoutAlong(points: readonly Pose[], startLine: Pose): Layout {
  const outline = new Outline(points);
  const sectorLines = [1, 2].map((n) => outline.poseAt((n * outline.lengthM) / SECTOR_COUNT));
  return layoutOf(outline, [startLine, ...sectorLines]);
}

/** The same lines on a new outline. One that lay beside the track slides across onto it. */
export function redrawn({ lines }: Layout, points: readonly Pose[]): Layout {
  const outline = new Outline(points);
  const centred = lines.map((line) => {
    const index = outline.nearest(line);
    const offsetM = index === null ? 0 : rightOf(line, points[index]);
    return Math.abs(offsetM) > LAPS.besideM ? movedRight(line, offsetM) : line;
  });
  return layoutOf(outline, centred);
}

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
