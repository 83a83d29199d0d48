import { makeCourse } from '@/simulator';

import type { Course } from '../types';
import { CLEAN, courseOf, drive, expectLaps, SEED } from './drives';

const saved = (course: Course, id: string): Course => JSON.parse(JSON.stringify({ ...course, id }));

describe.each(['circuit', 'kart'] as const)('coming back to a %s', (kind) => {
  const course = courseOf(kind);
  const home = saved(drive({ course, laps: 2.4 }).course, 'home');
  const anotherDay = { course, seed: SEED + 1000 };
  const shortLayout = [0, 1, 2, 3].map((lap) => ({
    kind: 'shortCut' as const,
    atLap: lap + 0.3,
    toLap: lap + 0.7,
  }));

  it('keeps its line and sectors, and times the first flying lap', () => {
    const result = drive({ ...anotherDay, startLap: 0.5 }, [], { knownCourses: [home] });
    expect(result.course).toBe(home);
    expectLaps(result, CLEAN);
    expect(result.laps.map((lap) => lap.index)).toEqual([1, 2, 3]);
  });

  it('does not time the lap out of the pits', () => {
    const result = drive({ ...anotherDay, start: 'pitLane' }, [], { knownCourses: [home] });
    expect(result.course).toBe(home);
    expectLaps(result, CLEAN);
  });

  it('picks it from among other tracks', () => {
    const far = saved(
      drive({ course: makeCourse({ seed: SEED + 1, kind: 'kart' }), laps: 1.4 }).course,
      'far',
    );
    const backwards = saved(drive({ course: courseOf(kind, true), laps: 1.4 }).course, 'backwards');
    const result = drive({ ...anotherDay, laps: 2.4 }, [], {
      knownCourses: [far, backwards, home],
    });
    expect(result.course).toBe(home);
  });

  it('takes the other direction for another track', () => {
    const result = drive({ ...anotherDay, course: courseOf(kind, true) }, [], {
      knownCourses: [home],
    });
    expect(result.course.id).toBeNull();
    expectLaps(result, CLEAN);
  });

  it('takes another layout for another track, and then tells the two apart', () => {
    const short = drive({ ...anotherDay, incidents: shortLayout, laps: 4.25 }, [], {
      knownCourses: [home],
    });
    expect(short.course.id).toBeNull();
    expect(short.flaws).toEqual(CLEAN);

    const knownCourses = [saved(short.course, 'short'), home];
    const again = { course, seed: SEED + 2000, laps: 3.25 };
    expect(
      drive({ ...again, incidents: shortLayout.slice(0, 3) }, [], { knownCourses }).course.id,
    ).toBe('short');
    expect(drive(again, [], { knownCourses }).course.id).toBe('home');
  });

  it('is not put off by a short cut on the way out', () => {
    const result = drive({ ...anotherDay, incidents: shortLayout.slice(0, 1) }, [], {
      knownCourses: [home],
    });
    expect(result.course).toBe(home);
    expectLaps(result, CLEAN);
  });
});
