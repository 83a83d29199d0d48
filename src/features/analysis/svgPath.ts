import { line } from 'd3-shape';

export interface Point {
  x: number;
  y: number;
}

const throughPoints = line<Point>(
  (point) => point.x,
  (point) => point.y,
).digits(1);

export const svgPath = (points: Point[]): string => throughPoints(points) ?? '';
