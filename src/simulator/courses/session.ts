import { ease } from '../curves';
import type { Chassis, Pose, Step } from '../driving/Chassis';
import { wait } from '../driving/parked';
import { sequence } from '../driving/scripts';
import type { Random } from '../Random';
import { Simulation, type Conditions } from '../Simulation';
import type { RaceCourse } from './course';
import { LAYOUTS } from './layouts';
import { Loop } from './Loop';
import { LoopDriver, slowingTo, type Intent } from './LoopDriver';

/** Places are in laps from the middle of the main straight: 2.5 is halfway round the third lap. */
export type Incident =
  /** Leaves off following the course for these steps, such as `[spin(), wait(5)]`. */
  | { kind: 'steps'; atLap: number; steps: Step[] }
  /** Stops exactly here for these steps, such as `[wait(20), reverse(10)]`. */
  | { kind: 'stop'; atLap: number; steps: Step[] }
  /** Takes the pit lane after this many whole laps, and stands there. 0 s drives through. */
  | { kind: 'pitStop'; atLap: number; forS: number }
  /** Swings this far off the centre line, positive to the right. */
  | { kind: 'wide'; atLap: number; rightM: number }
  | { kind: 'shortCut'; atLap: number; toLap: number };

export interface Session extends Conditions {
  course: RaceCourse;
  /** Where the drive ends, in laps from the middle of the main straight. */
  laps: number;
  /** `paddock` goes twice round a 260 m loop beside the pit lane first. Default: grid. */
  start?: 'grid' | 'pitLane' | 'paddock' | 'flying';
  /** Where a grid or flying start is, in laps. Default 0. */
  startLap?: number;
  /** What happens before a standing start. Default: a wait of 5 s. */
  before?: Step[];
  /** Default: stops there and waits 3 s. */
  finish?: 'stop' | 'flying';
  after?: Step[];
  /** How much the effort varies, as a share. Default 0.05. */
  paceVariation?: number;
  /** How far the line wanders from the centre. Default 1.5 m, or 0.7 m on a kart track. */
  lineVariationM?: number;
  incidents?: Incident[];
}

const MEAN_EFFORT = 0.88;
const FLYING_START_MPS = 12;
const PADDOCK_SPEED_MPS = 6;
const PADDOCK_LAPS = 2;
const SHORT_CUT_MPS = 9;
const SWERVE_S = 4;

/** A smooth wander within ±1 that doesn't repeat from lap to lap. */
function wander(wavelengthM: number, random: Random): (distanceM: number) => number {
  const [slowPerM, fastPerM] = [1, 2.3].map(
    (harmonic) => (2 * Math.PI * harmonic * random.between(0.8, 1.2)) / wavelengthM,
  );
  const [slowRad, fastRad] = [random.angleRad(), random.angleRad()];
  return (distanceM) =>
    0.65 * Math.sin(slowPerM * distanceM + slowRad) +
    0.35 * Math.sin(fastPerM * distanceM + fastRad);
}

function intentOf(session: Session, random: Random): Intent {
  const { course, start, incidents = [], paceVariation = 0.05 } = session;
  const { lengthM, mainStraightM } = course.centreLine;
  const { pitMps, swerveM } = LAYOUTS[course.kind];
  const isKart = course.kind === 'kart';
  const { lineVariationM = isKart ? 0.7 : 1.5 } = session;
  const line = wander(isKart ? 170 : 520, random);
  const pace = wander(lengthM * 2.7, random);
  const swerves = incidents.filter((incident) => incident.kind === 'wide');
  const pitLaps = incidents.filter(({ kind }) => kind === 'pitStop').map(({ atLap }) => atLap);
  if (start === 'pitLane' || start === 'paddock') pitLaps.push(0);
  const pitHalfM = Math.min(mainStraightM / 2, 200);
  const pitRampM = Math.min(pitHalfM * 0.6, 60);
  const pastPitBoxM = (distanceM: number): number => {
    const lap = Math.round(distanceM / lengthM);
    return pitLaps.includes(lap) ? distanceM - lap * lengthM : Infinity;
  };

  return {
    rightM: (distanceM) => {
      const inPit = ease((pitHalfM - Math.abs(pastPitBoxM(distanceM))) / pitRampM);
      let rightM = line(distanceM) * lineVariationM * (1 - inPit) + course.pitLaneRightM * inPit;
      for (const swerve of swerves) {
        const awayM = Math.abs(distanceM - swerve.atLap * lengthM);
        rightM += (swerve.rightM - rightM) * ease(1.15 - awayM / swerveM);
      }
      return rightM;
    },
    effort: (distanceM) => MEAN_EFFORT * (1 + paceVariation * pace(distanceM)),
    speedLimitMps: (distanceM) => {
      const pastM = pastPitBoxM(distanceM);
      let limitMps = pastM > pitHalfM ? Infinity : slowingTo(pitMps, -pastM - pitHalfM);
      for (const swerve of swerves) {
        const aheadM = swerve.atLap * lengthM - distanceM;
        if (aheadM > -swerveM)
          limitMps = Math.min(limitMps, slowingTo(swerveM / SWERVE_S, aheadM - swerveM));
      }
      return limitMps;
    },
  };
}

/** An oval that leaves from the pit box, on the side away from the track. */
function paddockLoop(box: Pose, side: number): Loop {
  const [sin, cos] = [Math.sin(box.headingRad), Math.cos(box.headingRad)];
  const outline = [
    [-45, 0],
    [45, 0],
    [45, 50],
    [-45, 50],
  ];
  return new Loop(
    outline.map(([aheadM, outM]) => ({
      eastM: box.eastM + aheadM * sin + side * outM * cos,
      northM: box.northM + aheadM * cos - side * outM * sin,
      radiusM: 12,
    })),
  );
}

function* drivePaddock(chassis: Chassis, course: RaceCourse): Generator<void, void> {
  const loop = paddockLoop(chassis, Math.sign(course.pitLaneRightM));
  const intent = { rightM: () => 0, effort: () => 0.6, speedLimitMps: () => PADDOCK_SPEED_MPS };
  yield* new LoopDriver(chassis, loop, intent, 0).driveTo(PADDOCK_LAPS * loop.lengthM);
}

const driveCourse = (session: Session, startM: number): Step =>
  function* (chassis) {
    const { course, incidents = [] } = session;
    const { lengthM } = course.centreLine;
    if (session.start === 'paddock') yield* drivePaddock(chassis, course);
    const intent = intentOf(session, chassis.random);
    const driver = new LoopDriver(chassis, course.centreLine, intent, startM);
    for (const incident of [...incidents].sort((a, b) => a.atLap - b.atLap)) {
      const atM = incident.atLap * lengthM;
      if (incident.kind === 'steps' || incident.kind === 'stop') {
        yield* incident.kind === 'stop' ? driver.stopAt(atM) : driver.driveTo(atM);
        yield* driver.breakOffFor(sequence(...incident.steps));
      } else if (incident.kind === 'shortCut') {
        yield* driver.driveTo(atM);
        yield* driver.cutTo(incident.toLap * lengthM, SHORT_CUT_MPS);
      } else if (incident.kind === 'pitStop' && incident.forS > 0) {
        yield* driver.stopAt(atM);
        yield* wait(incident.forS)(chassis);
      }
    }
    const endM = session.laps * lengthM;
    if (session.finish === 'flying') return yield* driver.driveTo(endM);
    yield* driver.stopAt(endM);
    yield* wait(3)(chassis);
  };

export function simulateLaps(session: Session): Simulation {
  const { course, start = 'grid', startLap = 0, before = [wait(5)] } = session;
  const fromPits = start === 'pitLane' || start === 'paddock';
  const startM = fromPits ? 0 : startLap * course.centreLine.lengthM;
  return new Simulation({
    vehicle: course.kind === 'kart' ? 'kart' : 'sports',
    ...session,
    place: course.place,
    start: course.centreLine.pointAt(startM, fromPits ? course.pitLaneRightM : 0),
    startSpeedMps: start === 'flying' ? FLYING_START_MPS : 0,
    script: [
      ...(start === 'flying' ? [] : before),
      driveCourse(session, startM),
      ...(session.after ?? []),
    ],
  });
}
