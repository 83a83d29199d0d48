import type { LocationObject, LocationObjectCoords } from 'expo-location';

import { LocalPlane } from '@/engine/math/LocalPlane';
import type { Fix } from '@/engine/readings';

import { ClockLink } from './ClockLink';
import type { LocationChannel } from './types';

/** More than the longest batch that the task holds back. */
const REMEMBERED_FIXES = 600;
/** A position that moves faster than this is not a standstill's drift. */
const CLEARLY_MOVING_MPS = 3;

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
  private readonly seen = new Map<number, { channel: LocationChannel; altM: number | null }>();
  private previous: LocationObject | null = null;
  /** On iOS the task's altitude is ellipsoidal and the watcher's is above sea level. */
  private taskAboveWatcherM: number | null = null;

  /** `zeroIsUnknown` is for Android, which reports a missing speed or heading as 0. */
  constructor(private readonly zeroIsUnknown: boolean) {}

  add(
    locations: readonly LocationObject[],
    channel: LocationChannel,
    arrivalS: number,
    steady: boolean,
  ): Fix[] {
    const fresh = locations
      // A negative accuracy is how iOS says that the position is not one.
      .filter((location) => (location.coords.accuracy ?? 0) >= 0 && this.isNew(location, channel))
      .sort((a, b) => a.timestamp - b.timestamp);
    if (fresh.length === 0) return [];
    this.clock.observe(fresh[fresh.length - 1].timestamp / 1000, arrivalS, steady);
    return fresh.map((location) => this.toFix(location, channel));
  }

  private isNew({ timestamp, coords }: LocationObject, channel: LocationChannel): boolean {
    const key = Math.round(timestamp);
    const altM = altitudeOf(coords);
    const twin = this.seen.get(key);
    if (twin) {
      if (twin.channel !== channel && twin.altM !== null && altM !== null) {
        this.taskAboveWatcherM = channel === 'task' ? altM - twin.altM : twin.altM - altM;
      }
      return false;
    }
    this.seen.set(key, { channel, altM });
    if (this.seen.size > REMEMBERED_FIXES) this.seen.delete(this.seen.keys().next().value!);
    return true;
  }

  private toFix(location: LocationObject, channel: LocationChannel): Fix {
    const { latitude, longitude, speed, heading, accuracy } = location.coords;
    const lacksHeading = this.zeroIsUnknown && heading === 0;
    const lacksSpeed = lacksHeading && speed === 0 && this.hasClearlyMoved(location);
    this.previous = location;
    return {
      kind: 'fix',
      timeS: this.clock.timeS(location.timestamp / 1000),
      lat: latitude,
      lon: longitude,
      altM: this.onWatcherDatum(altitudeOf(location.coords), channel),
      speedMps: lacksSpeed ? null : known(speed),
      headingDeg: lacksHeading ? null : known(heading),
      hAccM: accuracy || null,
    };
  }

  private onWatcherDatum(altM: number | null, channel: LocationChannel): number | null {
    if (altM === null || channel === 'watcher') return altM;
    return this.taskAboveWatcherM === null ? null : altM - this.taskAboveWatcherM;
  }

  private hasClearlyMoved({ coords, timestamp }: LocationObject): boolean {
    if (!this.previous) return false;
    const plane = new LocalPlane(this.previous.coords.latitude, this.previous.coords.longitude);
    const movedM = Math.hypot(plane.eastM(coords.longitude), plane.northM(coords.latitude));
    const elapsedS = Math.abs(timestamp - this.previous.timestamp) / 1000;
    return movedM > Math.max(coords.accuracy ?? 0, CLEARLY_MOVING_MPS * elapsedS);
  }
}
