import { movedRight, rightOf, type Pose } from '../geometry';
import { LAPS } from '../tuning';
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

export function layoutOf(outline: Outline, lines: Pose[]): Layout {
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
