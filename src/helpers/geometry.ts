export interface Size {
  width: number;
  height: number;
}

export interface Box extends Size {
  left: number;
  top: number;
}

export interface Point {
  x: number;
  y: number;
}

/** An empty `d` leaves the old shape on screen on a phone, so nothing is drawn as a bare move. */
const NO_PATH = 'M0 0';

/** Angles run clockwise from straight up. */
export function polar(centre: Point, radius: number, angleDeg: number): Point {
  'worklet';
  const angleRad = (angleDeg * Math.PI) / 180;
  return { x: centre.x + radius * Math.sin(angleRad), y: centre.y - radius * Math.cos(angleRad) };
}

export function arcPath(centre: Point, radius: number, fromDeg: number, toDeg: number): string {
  'worklet';
  const from = polar(centre, radius, fromDeg);
  const to = polar(centre, radius, toDeg);
  const flags = `${Math.abs(toDeg - fromDeg) > 180 ? 1 : 0} ${toDeg > fromDeg ? 1 : 0}`;
  const end = `${to.x.toFixed(2)} ${to.y.toFixed(2)}`;
  return `M${from.x.toFixed(2)} ${from.y.toFixed(2)}A${radius} ${radius} 0 ${flags} ${end}`;
}

export function linePath(points: readonly Point[]): string {
  if (points.length === 0) return NO_PATH;
  const tenths = (value: number): number => Math.round(value * 10) / 10;
  return `M${points.map(({ x, y }) => `${tenths(x)},${tenths(y)}`).join('L')}`;
}

/** Radial strokes, such as a dial's ticks. */
export function spokesPath(
  centre: Point,
  innerRadius: number,
  outerRadius: number,
  anglesDeg: readonly number[],
): string {
  const spoke = (angleDeg: number): string =>
    linePath([polar(centre, innerRadius, angleDeg), polar(centre, outerRadius, angleDeg)]);
  return NO_PATH + anglesDeg.map(spoke).join('');
}

export const boxAround = ({ x, y }: Point, width: number, height: number): Box => ({
  left: x - width / 2,
  top: y - height / 2,
  width,
  height,
});
