import { wrapAngle } from '../../math/scalar';
import { mean } from '../../math/series';
import type { Fix } from '../../readings';
import { RAD_PER_DEG } from '../../units';

/**
 * Averages a fast receiver's fixes a few at a time. Their errors are much alike, so the filter
 * loses little, and its cost no longer grows with the rate.
 */
export class FixPool {
  private fixes: Fix[] = [];
  private releasedS = -Infinity;

  constructor(private readonly spanS: number) {}

  /** The mean fix, when one is due. */
  add(fix: Fix): Fix | null {
    const fixes = this.fixes.filter(({ timeS }) => timeS > fix.timeS - this.spanS);
    this.fixes = [...fixes, fix];
    if (fix.timeS - this.releasedS < this.spanS) return null;
    const pooled = fixes.length === 0 ? fix : meanFix(this.fixes);
    this.releasedS = fix.timeS;
    this.fixes = [];
    return pooled;
  }
}

function meanFix(fixes: Fix[]): Fix {
  const last = fixes[fixes.length - 1];
  const meanOf = (values: (number | null)[]): number | null =>
    values.every((value) => value !== null) ? mean(values) : null;
  const turnDeg = (toDeg: number, fromDeg: number): number =>
    wrapAngle((toDeg - fromDeg) * RAD_PER_DEG) / RAD_PER_DEG;
  const { lon, headingDeg } = last;
  const headingsDeg = fixes.map((fix) =>
    fix.headingDeg === null || headingDeg === null
      ? null
      : headingDeg + turnDeg(fix.headingDeg, headingDeg),
  );
  return {
    ...last,
    timeS: mean(fixes.map((fix) => fix.timeS)),
    lat: mean(fixes.map((fix) => fix.lat)),
    lon: lon + mean(fixes.map((fix) => turnDeg(fix.lon, lon))),
    speedMps: meanOf(fixes.map((fix) => fix.speedMps)),
    headingDeg: meanOf(headingsDeg),
  };
}
