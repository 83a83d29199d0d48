import { mean } from '../math/series';
import type { DriveResult } from '../results';
import type { RunFit } from './smoothing/RunFit';
import { BAND_SIGMAS, VALIDITY } from './tuning';

/**
 * The climb from the standstill to `lengthM` along the path, as driven. Over a short run altitude
 * noise alone passes the limit, so a warning needs a slope that stands out from it.
 */
export function slopeOf(
  fit: RunFit,
  lengthM: number,
  direction: 1 | -1,
): Pick<DriveResult, 'slopePct' | 'slopeWarning'> {
  const beyond = fit.path.marks.findIndex(({ distanceM }) => distanceM > lengthM);
  const points = fit.path.marks
    .slice(0, beyond < 0 ? undefined : beyond + 1)
    .flatMap(({ timeS, distanceM, altM }) => (altM === null ? [] : [{ timeS, distanceM, altM }]));
  if (points.length < 3) return { slopePct: null, slopeWarning: false };
  const [middleM, levelM] = [mean(points.map((p) => p.distanceM)), mean(points.map((p) => p.altM))];
  const spreadM2 = mean(points.map((p) => (p.distanceM - middleM) ** 2)) || Infinity;
  const slope = mean(points.map((p) => (p.distanceM - middleM) * (p.altM - levelM))) / spreadM2;
  const scatterM2 = mean(
    points.map((p) => (p.altM - levelM - slope * (p.distanceM - middleM)) ** 2),
  );
  const spanS = points[points.length - 1].timeS - points[0].timeS;
  const noiseM = Math.sqrt(
    VALIDITY.altitudeDriftM ** 2 * spanS + 2 * Math.max(scatterM2, VALIDITY.altitudeScatterM ** 2),
  );
  const slopePct = 100 * direction * slope;
  const limitPct = Math.max(VALIDITY.slopeLimitPct, (100 * BAND_SIGMAS * noiseM) / lengthM);
  return { slopePct, slopeWarning: Math.abs(slopePct) > limitPct };
}
