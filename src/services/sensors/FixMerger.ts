import type { LocationObject, LocationObjectCoords } from 'expo-location';
import type { PlatformOSType } from 'react-native';

import { LocalPlane } from '@/engine/math/LocalPlane';
import type { Fix } from '@/engine/readings';

import { ClockLink } from './ClockLink';
import type { LocationChannel } from './types';

/** More than the longest batch that the task holds back. */
const REMEMBERED_FIXES = 600;
/** A position that moves faster than this is not a standstill's drift. */
const CLEARLY_MOVING_MPS = 3;
/** Where the task is the main channel, the watcher stands in once it has been silent this long. */
const TASK_SILENCE_S = 1.5;

interface Sighting {
  channel: LocationChannel;
  altM: number | null;
  wasTaken: boolean;
}

const known = (value: number | null): number | null =>
  value !== null && value >= 0 ? value : null;

const altitudeOf = ({ altitude, altitudeAccuracy }: LocationObjectCoords): number | null =>
  (altitudeAccuracy ?? 0) < 0 || (altitude === 0 && !altitudeAccuracy) ? null : altitude;

/** Makes one series of fixes from the two channels, which both deliver most of them. */
export class FixMerger {
  private readonly clock = new ClockLink({
    windowS: 15,
    jumpS: 10,
    longestDelayS: 40,
    warmUpReadings: 5,
  });
  private readonly seen = new Map<number, Sighting>();
  private readonly mainChannel: LocationChannel;
  private previous: LocationObject | null = null;
  private taskArrivalS = -Infinity;
  /** On iOS the task's altitude is ellipsoidal and the watcher's is above sea level. */
  private mainAboveOtherM: number | null = null;

  constructor(private readonly system: PlatformOSType) {
    // iOS may snap the watcher's fixes to roads, and only the task can be told not to.
    this.mainChannel = system === 'ios' ? 'task' : 'watcher';
  }

  add(
    locations: readonly LocationObject[],
    channel: LocationChannel,
    arrivalS: number,
    steady: boolean,
  ): Fix[] {
    if (channel === 'task') this.taskArrivalS = arrivalS;
    const isSpare =
      this.mainChannel === 'task' &&
      channel === 'watcher' &&
      Math.abs(arrivalS - this.taskArrivalS) < TASK_SILENCE_S;
    const fresh = locations
      // A negative accuracy is how iOS says that the position is not one.
      .filter(({ coords }) => (coords.accuracy ?? 0) >= 0)
      .filter((location) => this.takes(location, channel, isSpare))
      .sort((a, b) => a.timestamp - b.timestamp);
    if (fresh.length === 0) return [];
    this.clock.observe(fresh[fresh.length - 1].timestamp / 1000, arrivalS, steady);
    return fresh.map((location) => this.toFix(location, channel));
  }

  /** Each fix is taken once. Its twin from the other channel tells how their altitudes differ. */
  private takes(location: LocationObject, channel: LocationChannel, isSpare: boolean): boolean {
    const key = Math.round(location.timestamp);
    const altM = altitudeOf(location.coords);
    const twin = this.seen.get(key);
    if (twin && twin.channel !== channel && twin.altM !== null && altM !== null) {
      this.mainAboveOtherM = channel === this.mainChannel ? altM - twin.altM : twin.altM - altM;
    }
    if (twin?.wasTaken) return false;
    this.seen.set(key, { channel, altM, wasTaken: !isSpare });
    if (this.seen.size > REMEMBERED_FIXES) this.seen.delete(this.seen.keys().next().value!);
    return !isSpare;
  }

  private toFix(location: LocationObject, channel: LocationChannel): Fix {
    const { latitude, longitude, speed, heading, accuracy } = location.coords;
    // Android reports a missing speed or heading as 0.
    const lacksHeading = this.system === 'android' && heading === 0;
    const lacksSpeed = lacksHeading && speed === 0 && this.hasClearlyMoved(location);
    this.previous = location;
    return {
      kind: 'fix',
      timeS: this.clock.timeS(location.timestamp / 1000),
      lat: latitude,
      lon: longitude,
      altM: this.onMainDatum(altitudeOf(location.coords), channel),
      speedMps: lacksSpeed ? null : known(speed),
      headingDeg: lacksHeading ? null : known(heading),
      hAccM: accuracy || null,
    };
  }

  private onMainDatum(altM: number | null, channel: LocationChannel): number | null {
    if (altM === null || channel === this.mainChannel) return altM;
    return this.mainAboveOtherM === null ? null : altM + this.mainAboveOtherM;
  }

  private hasClearlyMoved({ coords, timestamp }: LocationObject): boolean {
    if (!this.previous) return false;
    const plane = new LocalPlane(this.previous.coords.latitude, this.previous.coords.longitude);
    const movedM = Math.hypot(plane.eastM(coords.longitude), plane.northM(coords.latitude));
    const elapsedS = Math.abs(timestamp - this.previous.timestamp) / 1000;
    return movedM > Math.max(coords.accuracy ?? 0, CLEARLY_MOVING_MPS * elapsedS);
  }
}
