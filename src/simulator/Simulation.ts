import { LocalPlane } from '@/engine/math/LocalPlane';
import type { Reading } from '@/engine/readings';

import { ticksOf, type Tick } from './body';
import { TICK_S } from './curves';
import { Chassis, type Pose, type Step } from './driving/Chassis';
import { sequence } from './driving/scripts';
import { Random } from './Random';
import { GpsReceiver } from './sensors/GpsReceiver';
import { MotionSensor } from './sensors/MotionSensor';
import { randomMount, type Mount, type MountSlip } from './sensors/mounts';
import { phoneOf, type PhoneModel, type PhoneName } from './sensors/phones';
import { Terrain } from './Terrain';
import { Truth } from './truth/Truth';
import { individualOf, type Vehicle, type VehicleName } from './vehicles';

export interface Place {
  lat: number;
  lon: number;
}

/** Whatever is left out is drawn from the seed, unless it has a default. */
export interface Conditions {
  seed: number;
  /** Default: sports. */
  vehicle?: VehicleName;
  /** Changes to the vehicle, such as `{ shiftS: 1 }`. */
  tuning?: Partial<Vehicle>;
  /** Default: typical. */
  phone?: PhoneName;
  /** Changes to the phone, such as `{ motionHz: 0 }`. */
  sensors?: Partial<PhoneModel>;
  mount?: Mount;
  mountSlip?: MountSlip;
  /** Uphill along the first heading. Default 0. */
  slopePct?: number;
  /** About the steepest grade of rolling hills. Default 0. */
  hillsPct?: number;
  place?: Place;
  /** The readings' clock as the drive begins. Default 0. */
  clockOriginS?: number;
}

export interface Scenario extends Conditions {
  script: readonly Step[];
  /** Relative to `place`. */
  start?: Pose;
  /** Default 0. */
  startSpeedMps?: number;
}

export const randomPlace = (random: Random): Place => ({
  lat: random.between(-55, 65),
  lon: random.within(180),
});

/** One drive. Nothing is computed until it is asked for, and asking again gives the same. */
export class Simulation {
  readonly vehicle: Vehicle;
  private readonly phone: PhoneModel;
  readonly mount: Mount;
  private readonly plane: LocalPlane;
  private allReadings?: Reading[];
  private knownTruth?: Truth;

  constructor(private readonly scenario: Scenario) {
    const { vehicle = 'sports', phone = 'typical', tuning, sensors } = scenario;
    const { lat, lon } = scenario.place ?? randomPlace(this.random('place'));
    this.plane = new LocalPlane(lat, lon);
    this.vehicle = { ...individualOf(vehicle, this.random('vehicle')), ...tuning };
    this.phone = { ...phoneOf(phone, this.random('phone')), ...sensors };
    this.mount = scenario.mount ?? randomMount(this.random('mount'));
  }

  /** In order of arrival. */
  get readings(): Reading[] {
    return (this.allReadings ??= [...this.stream()]);
  }

  get truth(): Truth {
    return (this.knownTruth ??= new Truth(this.ticks(), this.plane, this.clockOriginS));
  }

  /** The readings one at a time, in bounded memory however long the drive. */
  *stream(): Generator<Reading, void> {
    const { phone, mount, scenario, vehicle, clockOriginS } = this;
    const gps = new GpsReceiver(phone, this.plane, this.random('gps'), this.random('gps speed'));
    const noise = this.random('motion');
    const motion = new MotionSensor(phone, mount, scenario.mountSlip, vehicle.vibration, noise);
    let before: Tick | undefined;
    let count = 0;
    for (const tick of this.ticks()) {
      const nowS = count * TICK_S;
      gps.observe(tick);
      while (before && Math.min(gps.dueS, motion.dueS) <= nowS) {
        const reading =
          gps.dueS < motion.dueS
            ? gps.read()
            : motion.read(before, tick, 1 - (nowS - motion.dueS) / TICK_S);
        reading.timeS += clockOriginS;
        yield reading;
      }
      before = tick;
      count += 1;
    }
  }

  private get clockOriginS(): number {
    return this.scenario.clockOriginS ?? 0;
  }

  private ticks(): Generator<Tick, void> {
    const { script, slopePct = 0, hillsPct = 0, startSpeedMps = 0 } = this.scenario;
    const headingRad = this.random('heading').angleRad();
    const start = this.scenario.start ?? { eastM: 0, northM: 0, headingRad };
    const terrain = new Terrain(slopePct, start.headingRad, hillsPct, this.random('terrain'));
    const chassis = new Chassis(this.vehicle, this.random('driver'), terrain, start, startSpeedMps);
    return ticksOf(chassis, sequence(...script));
  }

  private random(purpose: string): Random {
    return new Random(this.scenario.seed, purpose);
  }
}

export const simulate = (scenario: Scenario): Simulation => new Simulation(scenario);
