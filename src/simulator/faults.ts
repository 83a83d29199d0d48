import { LocalPlane } from '@/engine/math/LocalPlane';
import type { Fix, Motion, Reading } from '@/engine/readings';
import { RAD_PER_DEG } from '@/engine/units';

import { Random } from './Random';

/** Returns a damaged copy of the readings. */
export type Fault = (readings: readonly Reading[]) => Reading[];

/** Which readings a fault strikes, by their own clock. Default: all of them. */
export interface Span {
  fromS?: number;
  toS?: number;
  /** Only every nth of those. */
  every?: number;
}

export const withFaults = (readings: readonly Reading[], ...faults: Fault[]): Reading[] =>
  faults.reduce((damaged, fault) => fault(damaged), [...readings]);

function striker<Kind extends Reading['kind']>(
  kind: Kind,
  { fromS = -Infinity, toS = Infinity, every = 1 }: Span,
): (reading: Reading) => reading is Extract<Reading, { kind: Kind }> {
  let count = 0;
  return (reading): reading is Extract<Reading, { kind: Kind }> =>
    reading.kind === kind && reading.timeS >= fromS && reading.timeS < toS && ++count % every === 0;
}

const replacing =
  <Kind extends Reading['kind']>(
    kind: Kind,
    span: Span,
    replace: (reading: Extract<Reading, { kind: Kind }>) => Reading | Reading[],
  ): Fault =>
  (readings) => {
    const strikes = striker(kind, span);
    return readings.flatMap((reading) => (strikes(reading) ? replace(reading) : reading));
  };

/** Holds each struck fix back until a reading from `releaseS` or later has arrived. */
const delaying =
  (span: Span, releaseS: (fix: Fix) => number): Fault =>
  (readings) => {
    const strikes = striker('fix', span);
    let nowS = -Infinity;
    return readings
      .map((reading) => {
        nowS = Math.max(nowS, reading.timeS);
        return { reading, arrivalS: strikes(reading) ? Math.max(nowS, releaseS(reading)) : nowS };
      })
      .sort((a, b) => a.arrivalS - b.arrivalS)
      .map(({ reading }) => reading);
  };

function moved(fix: Fix, distanceM: number): Fix {
  const plane = new LocalPlane(fix.lat, fix.lon);
  const bearingRad = new Random(Math.round(fix.timeS * 1000), 'bearing').angleRad();
  return {
    ...fix,
    lat: plane.lat(distanceM * Math.cos(bearingRad)),
    lon: plane.lon(distanceM * Math.sin(bearingRad)),
  };
}

export const repeatedFixes = (span: Span = {}): Fault =>
  replacing('fix', span, (fix) => [fix, { ...fix }]);

/** The last fix is written again with each motion reading's time. */
export const restampedFixes: Fault = (readings) => {
  let last: Fix | null = null;
  return readings.flatMap((reading): Reading[] => {
    if (reading.kind === 'motion')
      return last ? [reading, { ...last, timeS: reading.timeS }] : [reading];
    last = reading;
    return [];
  });
};

/** One reading of this kind comes twice, the second time dated `byS` ahead. */
export const strayTimestamp =
  (kind: Reading['kind'], atS: number, byS: number): Fault =>
  (readings) => {
    const stray = readings.find((reading) => reading.kind === kind && reading.timeS >= atS);
    return readings.flatMap((reading) =>
      reading === stray ? [reading, { ...reading, timeS: reading.timeS + byS }] : reading,
    );
  };

/** Something strikes the phone, for one reading at 20 Hz. */
export const knock = (atS: number, mps2 = 12): Fault =>
  replacing('motion', { fromS: atS, toS: atS + 0.045 }, (motion) => ({
    ...motion,
    ax: motion.ax + mps2,
  }));

/** The motion sensors keep giving the span's first values. */
export const frozenMotion =
  (span: Span): Fault =>
  (readings) => {
    let first: Motion | undefined;
    return replacing('motion', span, (motion) => ({ ...(first ??= motion), timeS: motion.timeS }))(
      readings,
    );
  };

export const lateFixes = (byS: number, span: Span = {}): Fault =>
  delaying(span, (fix) => fix.timeS + byS);

export const batchedFixes = (periodS: number, span: Span = {}): Fault =>
  delaying(span, (fix) => Math.ceil(fix.timeS / periodS) * periodS);

/** Each struck fix arrives after the next second's. */
export const outOfOrderFixes = (span: Span = { every: 4 }): Fault => lateFixes(1.5, span);

/** Far from the truth, while claiming the usual accuracy. */
export const wildFixes = (span: Span, offM = 80, speedOffMps = 0): Fault =>
  replacing('fix', span, (fix) => ({
    ...moved(fix, offM),
    speedMps: fix.speedMps === null ? null : Math.max(0, fix.speedMps + speedOffMps),
  }));

/** Android says 0 for a speed and heading that it doesn't know. */
export const speedlessFixes = (span: Span = {}, saying: 0 | null = null): Fault =>
  replacing('fix', span, (fix) => ({ ...fix, speedMps: saying, headingDeg: saying }));

export const zeroZeroFixes = (span: Span): Fault =>
  replacing('fix', span, (fix) => ({ ...fix, lat: 0, lon: 0 }));

export const missingFixes = (span: Span): Fault => replacing('fix', span, () => []);

/** The fixes scatter, and say so. */
export const poorAccuracy = (span: Span, hAccM = 12): Fault =>
  replacing('fix', span, (fix) => ({ ...moved(fix, hAccM / 3), hAccM }));

/** For one second a parked phone seems to move. */
export const gpsBlip = (atS: number, speedMps = 1.5): Fault =>
  wildFixes({ fromS: atS, toS: atS + 1 }, 3, speedMps);

/** `{ fromS }` alone stops the motion sensors for good. */
export const missingMotion = (span: Span): Fault => replacing('motion', span, () => []);

/** One axis reads this much too high. */
export const faultyGyro = (offDegPerS = 60, span: Span = {}): Fault =>
  replacing('motion', span, (motion) => ({
    ...motion,
    gz: motion.gz === null ? null : motion.gz + offDegPerS * RAD_PER_DEG,
  }));

/** From `atS` on, the clock is out by `byS`: for all readings, or for one kind. */
export const clockJump =
  (atS: number, byS: number, only?: Reading['kind']): Fault =>
  (readings) =>
    readings.map((reading) =>
      reading.timeS >= atS && (only ?? reading.kind) === reading.kind
        ? { ...reading, timeS: reading.timeS + byS }
        : reading,
    );
