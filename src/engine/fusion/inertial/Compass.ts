import { LocalPlane } from '../../math/LocalPlane';
import { wrapAngle } from '../../math/scalar';
import type { Vector } from '../../math/vector';

/** Ties the navigator's level frame, whose heading is arbitrary, to the map. */
export class Compass {
  private readonly cos: number;
  private readonly sin: number;

  /** `yawRad` turns the level frame's x axis away from east, anticlockwise. */
  constructor(
    readonly plane: LocalPlane,
    readonly yawRad: number,
  ) {
    this.cos = Math.cos(yawRad);
    this.sin = Math.sin(yawRad);
  }

  /** The compass under which `travel`, in the level frame, has this course. */
  static fromCourse(plane: LocalPlane, travel: Vector, courseRad: number): Compass {
    return new Compass(plane, Math.PI / 2 - courseRad - Math.atan2(travel[1], travel[0]));
  }

  toLevel(lat: number, lon: number): Vector {
    const [eastM, northM] = [this.plane.eastM(lon), this.plane.northM(lat)];
    return [this.cos * eastM + this.sin * northM, this.cos * northM - this.sin * eastM, 0];
  }

  toMap([x, y]: Vector): { lat: number; lon: number } {
    return {
      lat: this.plane.lat(this.sin * x + this.cos * y),
      lon: this.plane.lon(this.cos * x - this.sin * y),
    };
  }

  /** Clockwise from north. */
  courseOf(travel: Vector): number {
    return wrapAngle(Math.PI / 2 - this.yawRad - Math.atan2(travel[1], travel[0]));
  }

  /** The same compass with its origin at a point of the level frame. */
  movedTo(point: Vector): Compass {
    const { lat, lon } = this.toMap(point);
    return new Compass(new LocalPlane(lat, lon), this.yawRad);
  }
}
