import { RAD_PER_DEG } from '../units';

const EQUATOR_RADIUS_M = 6378137;
const ECCENTRICITY_SQUARED = 6.69437999014e-3;

const wrapLongitude = (lon: number): number => lon - 360 * Math.round(lon / 360);

/** East and north metres around an origin on the WGS 84 ellipsoid. Good for a few kilometres. */
export class LocalPlane {
  private readonly metresPerDegLat: number;
  private readonly metresPerDegLon: number;

  constructor(
    readonly originLat: number,
    readonly originLon: number,
  ) {
    const latRad = originLat * RAD_PER_DEG;
    const flattening = 1 - ECCENTRICITY_SQUARED * Math.sin(latRad) ** 2;
    const primeVerticalM = EQUATOR_RADIUS_M / Math.sqrt(flattening);
    this.metresPerDegLat = (primeVerticalM * (1 - ECCENTRICITY_SQUARED) * RAD_PER_DEG) / flattening;
    this.metresPerDegLon = primeVerticalM * Math.cos(latRad) * RAD_PER_DEG;
  }

  eastM(lon: number): number {
    return wrapLongitude(lon - this.originLon) * this.metresPerDegLon;
  }

  northM(lat: number): number {
    return (lat - this.originLat) * this.metresPerDegLat;
  }

  lon(eastM: number): number {
    return wrapLongitude(this.originLon + eastM / this.metresPerDegLon);
  }

  lat(northM: number): number {
    return this.originLat + northM / this.metresPerDegLat;
  }
}
