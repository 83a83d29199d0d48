import { makeCourse, reverse, simulateLaps, spin, wait, type CourseKind, type Session } from '..';
import { metresBetween, timesFrom } from './support';

const KINDS: CourseKind[] = ['circuit', 'kart', 'figureEight'];

function closestLegsM(kind: CourseKind, seed: number) {
  const { centreLine } = makeCourse({ seed, kind });
  const points = timesFrom(0, centreLine.lengthM, 3).map((atM) => centreLine.pointAt(atM));
  let closestM = Infinity;
  points.forEach((a, i) => {
    for (const b of points.slice(i + 20, points.length - 20 + i)) {
      closestM = Math.min(closestM, Math.hypot(a.eastM - b.eastM, a.northM - b.northM));
    }
  });
  return closestM;
}

describe('a course', () => {
  test.each(KINDS)('of kind %s closes on itself', (kind) => {
    for (let seed = 0; seed < 50; seed++) {
      const { centreLine } = makeCourse({ seed, kind, reversed: seed % 2 === 0 });
      const [start, end] = [0, centreLine.lengthM - 1e-6].map((atM) => centreLine.pointAt(atM));
      expect(Math.hypot(start.eastM - end.eastM, start.northM - end.northM)).toBeLessThan(1e-4);
    }
  });

  test('keeps its legs apart, but for the crossover of a figure of eight', () => {
    for (let seed = 0; seed < 8; seed++) {
      expect(closestLegsM('circuit', seed)).toBeGreaterThan(20);
      expect(closestLegsM('kart', seed)).toBeCloseTo(12, 0);
      expect(closestLegsM('figureEight', seed)).toBeLessThan(3);
    }
  });

  test('can be 21 km long', () => {
    expect(makeCourse({ seed: 1, lengthM: 21_000 }).centreLine.lengthM).toBeCloseTo(21_000, 0);
  });
});

describe('a session', () => {
  const course = makeCourse({ seed: 2, lengthM: 1500 });
  const truthOf = (session: Partial<Session>) =>
    simulateLaps({ seed: 1, course, laps: 2.2, startLap: 0.5, ...session }).truth;

  test.each(KINDS)('on a %s laps at a varying pace, within the grip', (kind) => {
    const track = makeCourse({ seed: 3, kind });
    const { truth, vehicle } = simulateLaps({ seed: 1, course: track, laps: 4.3, start: 'flying' });
    const times = truth.crossings(track.lineAt(0.02)).filter((pass) => pass.firstEndOnLeft);
    const laps = times.slice(2).map(({ timeS }, i) => timeS - times[i + 1].timeS);
    const grip = timesFrom(0, truth.endS, 0.1).map((timeS) => Math.abs(truth.stateAt(timeS).latG));
    expect(times).toHaveLength(5);
    expect(Math.max(...laps) / Math.min(...laps)).toBeGreaterThan(1.002);
    expect(Math.max(...laps) / Math.min(...laps)).toBeLessThan(1.08);
    expect(Math.max(...grip) / vehicle.cornerG).toBeCloseTo(1, 0);
  });

  test('passes the line the other way on the reversed course', () => {
    const reversed = makeCourse({ seed: 2, lengthM: 1500, reversed: true });
    const passes = truthOf({ course: reversed }).crossings(course.lineAt(0));
    expect(passes.map((pass) => pass.firstEndOnLeft)).toEqual([false, false]);
  });

  test.each<[string, Session['incidents']]>([
    ['a pit stop', [{ kind: 'pitStop', atLap: 1, forS: 10 }]],
    ['a wide pass', [{ kind: 'wide', atLap: 1, rightM: 14 }]],
  ])('misses the line’s end by a few metres in %s', (_name, incidents) => {
    const truth = truthOf({ incidents });
    expect(truth.crossings(course.lineAt(0))).toHaveLength(1);
    expect(truth.crossings(course.lineAt(0), 6)).toHaveLength(2);
  });

  test('can park past the line and reverse over it', () => {
    const truth = truthOf({
      incidents: [{ kind: 'stop', atLap: 1.003, steps: [wait(5), reverse(12)] }],
    });
    const passes = truth.crossings(course.lineAt(0));
    expect(passes.map((pass) => pass.firstEndOnLeft)).toEqual([true, false, true, true]);
  });

  test('goes on after a spin, and is shortened by a short cut', () => {
    const spun = truthOf({ incidents: [{ kind: 'steps', atLap: 1.4, steps: [spin(), wait(2)] }] });
    const cut = truthOf({ incidents: [{ kind: 'shortCut', atLap: 1.25, toLap: 1.7 }] });
    expect(spun.crossings(course.lineAt(0))).toHaveLength(2);
    expect(cut.stateAt(cut.endS).distanceM).toBeLessThan(spun.stateAt(spun.endS).distanceM - 100);
  });

  test('from the paddock passes its own start twice before the first lap', () => {
    const truth = truthOf({ start: 'paddock', laps: 0.5 });
    const near = timesFrom(0, truth.endS, 0.2).map(
      (timeS) => metresBetween(truth.stateAt(0), truth.stateAt(timeS)) < 3,
    );
    expect(near.filter((isNear, i) => isNear && near[i - 1] === false)).toHaveLength(2);
  });
});
