import { LocalPlane } from '@/engine/math/LocalPlane';
import type { Fix } from '@/engine/readings';
import { replay } from '@/engine/replay';
import {
  brake,
  cruise,
  launch,
  missingFixes,
  openRoad,
  repeat,
  simulate,
  simulateLaps,
  turn,
  wait,
} from '@/simulator';
import { Loop } from '@/simulator/courses/Loop';

import { LapTimer } from '../LapTimer';
import { CLEAN, courseOf, drive, expectLaps, GPS_ONLY, placeOf, SEED } from './drives';

describe('finding the start line', () => {
  it('acceptance 5: finds it on lap 1 of 3, and lists laps 2 and 3 with sectors and a best', () => {
    const result = drive({ laps: 3.3, sensors: {} });
    expectLaps(result, [null, null]);
    expect(result.laps.map((lap) => lap.index)).toEqual([2, 3]);
    for (const { startS, timeMs, sectorMs } of result.laps) {
      expect(sectorMs[0] + sectorMs[1] + sectorMs[2]).toBe(timeMs);
      const distanceAt = (ms: number) => result.truth.stateAt(startS + ms / 1000).distanceM;
      const shareAt = (ms: number) =>
        (distanceAt(ms) - distanceAt(0)) / (distanceAt(timeMs) - distanceAt(0));
      expect(shareAt(sectorMs[0])).toBeCloseTo(1 / 3, 1);
      expect(shareAt(timeMs - sectorMs[2])).toBeCloseTo(2 / 3, 1);
    }
  });

  it('draws it 20 m wide and square to the direction of travel', () => {
    const { course, laps, truth } = drive({ laps: 2.3 });
    const plane = new LocalPlane(course.sfLine.lat1, course.sfLine.lon1);
    const [eastM, northM] = [plane.eastM(course.sfLine.lon2), plane.northM(course.sfLine.lat2)];
    const headingRad = (truth.stateAt(laps[0].startS).headingDeg * Math.PI) / 180;
    expect(Math.hypot(eastM, northM)).toBeCloseTo(20, 1);
    expect(Math.abs(eastM * Math.sin(headingRad) + northM * Math.cos(headingRad))).toBeLessThan(2);
  });

  describe.each(['circuit', 'kart', 'figureEight'] as const)('on a %s', (kind) => {
    it.each(['grid', 'pitLane', 'paddock', 'flying'] as const)(
      'puts it on the track after a %s start',
      (start) => {
        const course = courseOf(kind);
        const result = drive({ course, start });
        expectLaps(result, CLEAN);
        expect(placeOf(result.course.sfLine, course).offM).toBeLessThan(6);
        expect(result.course.lengthM / course.centreLine.lengthM).toBeCloseTo(1, 1);
      },
    );
  });

  it('is not fooled by a leg that runs the same way 12 m from an earlier one', () => {
    const spiral = [
      [0, 0],
      [160, 0],
      [160, -90],
      [30, -90],
      [30, -12],
      [140, -12],
      [140, -65],
      [-30, -45],
      [-30, 0],
    ];
    const centreLine = new Loop(spiral.map(([eastM, northM]) => ({ eastM, northM, radiusM: 10 })));
    const result = drive({
      course: { ...courseOf('kart'), centreLine },
      startLap: 0.85,
      laps: 5.1,
    });
    expect(result.flaws).toEqual(CLEAN);
    expect(result.course.lengthM / centreLine.lengthM).toBeCloseTo(1, 1);
  });

  it('moves it out of the pit lane when the first lap ends there', () => {
    const course = courseOf('circuit');
    const result = drive({
      start: 'pitLane',
      incidents: [{ kind: 'pitStop', atLap: 1, forS: 10 }],
    });
    expect(result.flaws.slice(-2)).toEqual([null, null]);
    expect(placeOf(result.course.sfLine, course).offM).toBeLessThan(6);
  });

  it('loses no lap or gap to a pit exit that swings away from the track', () => {
    const result = drive({
      start: 'pitLane',
      incidents: [{ kind: 'wide', atLap: 0.15, rightM: 3 * courseOf('circuit').pitLaneRightM }],
    });
    expectLaps(result, CLEAN);
    expect(result.gaplessFrames).toBeLessThanOrEqual(1);
  });

  it('shows the first timed lap after a wait at the pit exit', () => {
    const { laps, live } = drive({
      start: 'pitLane',
      incidents: [{ kind: 'stop', atLap: 0.06, steps: [wait(10)] }],
    });
    expect(live.find((frame) => frame.timeS > laps[0].startS + 10)?.lap?.index).toBe(2);
  });

  it('labels a short cut on the first timed lap', () => {
    expectLaps(drive({ incidents: [{ kind: 'shortCut', atLap: 1.3, toLap: 1.55 }] }), [
      'short_cut',
      null,
      null,
    ]);
  });

  it('learns the full course when the lap that found it took a short cut', () => {
    expectLaps(drive({ incidents: [{ kind: 'shortCut', atLap: 0.3, toLap: 0.55 }] }), CLEAN);
  });

  it('finds a course at the end of a long drive to it', () => {
    const { readings } = simulateLaps({
      seed: SEED,
      course: courseOf('kart'),
      laps: 3.4,
      sensors: GPS_ONLY,
    });
    const timer = new LapTimer([], () => {});
    timer.addFix({ ...(readings[0] as Fix), timeS: -3600, lat: (readings[0] as Fix).lat - 2 });
    for (const fix of readings as Fix[]) timer.addFix(fix);
    expect(timer.finish().laps.map((lap) => lap.valid)).toEqual([true, true]);
  });

  it('loses no lap to a dropout in the lap that finds it', () => {
    expectLaps(drive({}, [missingFixes({ fromS: 25, toS: 40 })]), CLEAN);
  });

  it('keeps the course when the paddock is circled afterwards', () => {
    expectLaps(drive({ after: [turn(3 * 360, 40, 6), brake()] }), CLEAN);
  });

  it.each([
    [
      'a drag strip and its return road',
      [
        repeat(
          4,
          wait(5),
          launch({ forM: 402 }),
          brake({ g: 0.5, toMps: 4 }),
          turn(180, 6, 4),
          cruise(15, 32),
          brake({ g: 0.3, toMps: 4 }),
          turn(180, 6, 4),
          brake(),
        ),
      ],
    ],
    ['an open road', [wait(3), openRoad(300)]],
  ])('finds none on %s', (_, script) => {
    const { drives } = replay(simulate({ seed: SEED, sensors: GPS_ONLY, script }).stream(), {
      mode: 'lap',
    });
    expect(drives).toMatchObject([{ course: null, laps: [] }]);
  });
});
