import { LocalPlane } from '@/engine/math/LocalPlane';
import type { Fix } from '@/engine/readings';

import { LapTimer } from '../LapTimer';

const RADIUS_M = 400;
const LAP_M = 2 * Math.PI * RADIUS_M;
const plane = new LocalPlane(48, 11);

/** Exact fixes round a circle, one a second. A negative speed goes the other way. */
function driveCircle(seconds: number, speedAt: (timeS: number) => number) {
  const timer = new LapTimer([], () => {});
  let angleRad = 0;
  for (let timeS = 0; timeS <= seconds; timeS++) {
    const speedMps = speedAt(timeS);
    angleRad += (speedAt(timeS - 1) + speedMps) / 2 / RADIUS_M;
    const fix: Fix = {
      kind: 'fix',
      timeS,
      lat: plane.lat(RADIUS_M * Math.cos(angleRad)),
      lon: plane.lon(RADIUS_M * Math.sin(angleRad)),
      altM: null,
      speedMps: Math.abs(speedMps),
      headingDeg: ((angleRad * 180) / Math.PI + 90 * Math.sign(speedMps) + 36_000) % 360,
      hAccM: 3,
    };
    timer.addFix(fix);
  }
  return { live: timer.live(seconds)!, ...timer.finish() };
}

describe('a long drive', () => {
  it('keeps every lap, and the gap to a best lap 150 km ago', () => {
    const { laps, live } = driveCircle(3300, (timeS) => (timeS < 110 ? 50 : 49));
    expect(laps.map((lap) => lap.valid)).toEqual(Array(63).fill(true));
    expect(laps[0].isBest).toBe(true);
    expect(Math.abs(laps[62].timeMs - (1000 * LAP_M) / 49)).toBeLessThan(3);
    expect(Math.abs(live.gapMs! - live.elapsedMs / 50)).toBeLessThan(10);
  });

  it('counts no lap while the course is driven backwards', () => {
    const turningBack = (timeS: number) => Math.max(-40, Math.min(40, 5 * (400 - timeS)));
    const { laps } = driveCircle(560, turningBack);
    expect(laps.map((lap) => [lap.index, lap.valid])).toEqual(
      [2, 3, 4, 5, 6].map((n) => [n, true]),
    );
  });

  it('gives a course that takes over late all of its laps', () => {
    const turningBack = (timeS: number) => Math.max(-40, Math.min(40, 5 * (2000 - timeS)));
    const { laps } = driveCircle(4400, turningBack);
    expect(laps).toHaveLength(37);
    expect(laps[0].startS).toBeGreaterThan(2000);
    for (const { timeMs, valid } of laps) {
      expect(valid).toBe(true);
      expect(Math.abs(timeMs - (1000 * LAP_M) / 40)).toBeLessThan(3);
    }
  });
});
