import { lerp } from '@/engine/math/scalar';

import type { PathPoint } from '../body';
import { TICK_S } from '../curves';

type Field = keyof PathPoint;

const FIELDS: Field[] = [
  'eastM',
  'northM',
  'altM',
  'odometerM',
  'speedMps',
  'headingRad',
  'longMps2',
  'latMps2',
  'rollRad',
  'launches',
];

/** Every tick of a drive, kept by column. A fractional tick lies between two. */
export class TruePath {
  readonly length: number;
  private readonly columns: Record<Field, number[]>;

  constructor(
    points: Iterable<PathPoint>,
    private readonly startS: number,
  ) {
    const columns = FIELDS.map((): number[] => []);
    for (const point of points) FIELDS.forEach((field, i) => columns[i].push(point[field]));
    this.columns = byField((_field, i) => columns[i]);
    this.length = columns[0].length;
  }

  timeAt(tick: number): number {
    return this.startS + tick * TICK_S;
  }

  value(field: Field, tick: number): number {
    const column = this.columns[field];
    const whole = Math.floor(tick);
    return whole === tick ? column[tick] : lerp(column[whole], column[whole + 1], tick - whole);
  }

  pointAt(tick: number): PathPoint {
    return byField((field) => this.columns[field][tick]);
  }

  /** Where a field first rises to a level, going from one tick to another in either direction. */
  reach(field: Field, level: number, fromTick: number, toTick: number): number | null {
    const column = this.columns[field];
    const step = Math.sign(toTick - fromTick);
    for (let tick = fromTick; tick !== toTick; tick += step) {
      const next = column[tick + step];
      if (next >= level) return tick + (step * (level - column[tick])) / (next - column[tick]);
    }
    return null;
  }
}

function byField<Value>(valueOf: (field: Field, index: number) => Value): Record<Field, Value> {
  const record = {} as Record<Field, Value>;
  FIELDS.forEach((field, i) => (record[field] = valueOf(field, i)));
  return record;
}
