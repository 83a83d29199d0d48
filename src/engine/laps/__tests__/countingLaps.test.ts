import {
  batchedFixes,
  brake,
  clockJump,
  faultyGyro,
  lateFixes,
  missingFixes,
  missingMotion,
  poorAccuracy,
  reverse,
  speedlessFixes,
  spin,
  turn,
  wait,
  wildFixes,
  type Fault,
  type Incident,
} from '@/simulator';
import { LocalPlane } from '@/engine/math/LocalPlane';
import { mean } from '@/engine/math/series';
import type { Fix } from '@/engine/readings';
import { RAD_PER_DEG } from '@/engine/units';

import { CLEAN, courseOf, drive, expectLaps, GPS_ONLY, placeOf, worst } from './drives';

describe.each(['circuit', 'kart'] as const)('counting laps of a %s', (kind) => {
  const course = courseOf(kind);
  const clean = drive({ course });
  const metre = 1 / course.centreLine.lengthM;
  /** The crossing between the first and second timed laps. */
  const lineLap = 2 + placeOf(clean.course.sfLine, course).lapShare;
  const lineS = clean.laps[1].startS;
  const driveWith = (...incidents: Incident[]) => drive({ course, incidents });

  it('counts parking on the line once', () => {
    const { flaws, laps } = driveWith({ kind: 'stop', atLap: lineLap, steps: [wait(45)] });
    expect(flaws.slice(1)).toEqual(['pit_stop', null]);
    expect(laps[2].isBest).toBe(true);
  });

  it('counts reversing over the line once', () => {
    const { flaws } = driveWith({
      kind: 'stop',
      atLap: lineLap + 12 * metre,
      steps: [reverse(30), wait(2)],
    });
    expect(flaws).toEqual([null, 'pit_stop', null]);
  });

  it('counts a spin across the line once', () => {
    const { flaws } = driveWith({
      kind: 'steps',
      atLap: lineLap - 10 * metre,
      steps: [spin(), wait(2)],
    });
    expect(flaws.slice(1)).toEqual(['pit_stop', null]);
  });

  it('counts circling back over the line once', () => {
    const steps = [brake({ toMps: 5 }), turn(-720, 8, 5)];
    const { laps } = driveWith({ kind: 'steps', atLap: lineLap - 15 * metre, steps });
    expect(laps.map((lap) => lap.index)).toEqual([2, 3, 4]);
  });

  it('counts a pass a few metres outside the end of the line', () => {
    expectLaps(driveWith({ kind: 'wide', atLap: lineLap, rightM: -13 }), CLEAN, 0.3);
  });

  it('makes one labelled lap of a pit stop that bypasses the line, and keeps the numbers true', () => {
    const incidents: Incident[] = [{ kind: 'pitStop', atLap: 2, forS: 20 }];
    const pitLaneRightM = 3 * course.pitLaneRightM;
    const { laps, live } = drive({
      course: { ...course, pitLaneRightM },
      incidents,
      startLap: -45 * metre,
    });
    expect(laps).toMatchObject([
      { index: 2, flaw: 'pit_stop', valid: false, isBest: false },
      { index: 4, flaw: null, isBest: true },
    ]);
    expect(live.find((frame) => frame.timeS > laps[1].startS + 5)?.lap?.index).toBe(4);
  });

  it('labels only the lap with the pit stop when the line is elsewhere', () => {
    const incidents: Incident[] = [{ kind: 'pitStop', atLap: 3, forS: 20 }];
    expectLaps(drive({ course, incidents, startLap: 0.5, laps: 4.9 }), [null, 'pit_stop', null]);
  });

  it('labels a short cut, which is never best however quick', () => {
    const result = driveWith({ kind: 'shortCut', atLap: 2.25, toLap: 2.75 });
    expectLaps(result, [null, 'short_cut', null]);
  });

  it('keeps the laps on both sides of a dropout at the line, and labels them', () => {
    const result = drive({ course }, [missingFixes({ fromS: lineS - 4, toS: lineS + 4 })]);
    expectLaps(result, ['bad_gps', 'bad_gps', null]);
  });

  it.each([18, 23, 28, 33])(
    'keeps and labels both laps when %d s are lost at the line',
    (lostS) => {
      const lost = missingFixes({ fromS: lineS - 0.6 * lostS, toS: lineS + 0.4 * lostS });
      expect(drive({ course }, [lost]).flaws).toEqual(['bad_gps', 'bad_gps', null]);
    },
  );

  it('labels poor accuracy at the line', () => {
    const result = drive({ course }, [poorAccuracy({ fromS: lineS - 5, toS: lineS + 5 }, 25)]);
    expectLaps(result, ['bad_gps', 'bad_gps', null]);
  });

  it('labels a long dropout in the middle of a lap', () => {
    const result = drive({ course }, [missingFixes({ fromS: lineS + 10, toS: lineS + 30 })]);
    expectLaps(result, [null, 'bad_gps', null]);
  });

  const atLine = { fromS: lineS - 0.5, toS: lineS + 0.5 };
  const changing =
    (change: (fix: Fix, before: Fix, i: number) => Partial<Fix>): Fault =>
    (readings) =>
      (readings as Fix[]).map((fix, i, fixes) => ({
        ...fix,
        ...change(fix, fixes[i - 1] ?? fix, i),
      }));
  it.each([
    ['one missing fix at the line', missingFixes(atLine)],
    ['two missing fixes at the line', missingFixes({ fromS: lineS - 1, toS: lineS + 1 })],
    ['a speed 12 m/s out every 13 s', wildFixes({ every: 13 }, 0, 12)],
    ['a fix 25 m and 12 m/s out every 13 s', wildFixes({ every: 13 }, 25, 12)],
    ['a fix 12 m out at the line', wildFixes(atLine, 12)],
    ['a fix 80 m and 15 m/s out at the line', wildFixes(atLine, 80, 15)],
    ['a fix 500 km out at the line', wildFixes(atLine, 500_000)],
    ['a wild fix every 17 s', wildFixes({ every: 17 }, 40)],
    [
      'every seventh position repeated',
      changing((_, { lat, lon }, i) => (i % 7 ? {} : { lat, lon })),
    ],
    ['no heading', changing(() => ({ headingDeg: null }))],
    ['no speed or heading', speedlessFixes()],
    ['zeros for speed and heading', speedlessFixes({ fromS: lineS - 10, toS: lineS + 10 }, 0)],
  ])('times every lap through %s', (_, fault) => {
    expectLaps(drive({ course }, [fault]), CLEAN, 0.3);
  });

  it('times every lap with a receiver that smooths its speed and heading', () => {
    const result = drive({ course, sensors: { ...GPS_ONLY, lagKind: 'filter', speedLagS: 1.6 } });
    expectLaps(result, CLEAN, 0.08);
    expect(mean(result.gapErrorsS.map(Math.abs))).toBeLessThan(0.06);
  });

  it('labels positions that jump ahead for some seconds at the line', () => {
    const headingRad = clean.truth.stateAt(lineS).headingDeg * RAD_PER_DEG;
    const jump = changing(({ timeS, lat, lon }) => {
      const plane = new LocalPlane(lat, lon);
      const aheadM = Math.abs(timeS - lineS) < 4 ? 12 : 0;
      return {
        lat: plane.lat(aheadM * Math.cos(headingRad)),
        lon: plane.lon(aheadM * Math.sin(headingRad)),
      };
    });
    expectLaps(drive({ course }, [jump]), ['bad_gps', 'bad_gps', null]);
  });

  it('labels the lap in which the clock is set forward by two seconds', () => {
    const { laps } = drive({ course }, [clockJump(lineS + 25, 2)]);
    expect(laps.map((lap) => lap.valid)).toEqual([true, false, true]);
  });

  it.each([
    ['in late batches', batchedFixes(5)],
    ['3 s late', lateFixes(3)],
  ])('times every lap with fixes %s', (_, fault) => {
    expectLaps(drive({ course, sensors: {} }, [fault]), CLEAN);
  });

  it.each([
    ['midnight', 86_400 - lineS],
    ['a clock in epoch seconds', 1.8e9],
  ])('gives the same laps across %s', (_, clockOriginS) => {
    const { laps } = drive({ course, clockOriginS });
    expect(worst(laps.map((lap, i) => lap.timeMs - clean.laps[i].timeMs))).toBeLessThanOrEqual(5);
  });

  it.each([
    ['a gyro 60°/s out', faultyGyro()],
    ['a gyro that fails midway', faultyGyro(20, { fromS: lineS - 10 })],
    ['motion readings that stop', missingMotion({ fromS: lineS - 3 })],
  ])('does as well with %s as with GPS alone', (_, fault) => {
    const meanError = ({ lapErrorsS }: typeof clean) => mean(lapErrorsS.map(Math.abs));
    const result = drive({ course, sensors: {} }, [fault]);
    expectLaps(result, CLEAN);
    expect(meanError(result)).toBeLessThan(meanError(drive({ course, sensors: GPS_ONLY })) + 0.015);
  });
});
