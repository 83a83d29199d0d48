import type { VehicleState } from '../frames';
import { LocalPlane } from '../math/LocalPlane';
import { lerp, wrapAngle } from '../math/scalar';
import type { Fix } from '../readings';
import type { Course, GeoLine, Lap, LapResults, LiveLap } from './types';

interface Point {
  timeS: number;
  x: number;
  y: number;
  distanceM: number;
  courseRad: number;
}

/** Finds the course in a drive and times its laps. */
export class LapTimer {
  private plane: LocalPlane | null = null;
  private readonly points: Point[] = [];
  private gates: Point[] = [];
  private crossingsS: number[] = [];
  private results: LapResults = { course: null, laps: [] };
  private state: VehicleState | null = null;

  constructor(
    readonly knownCourses: readonly Course[],
    private readonly onChange: (results: LapResults) => void,
  ) {}

  addFix(fix: Fix): void {
    const plane = (this.plane ??= new LocalPlane(fix.lat, fix.lon));
    const [x, y] = [plane.eastM(fix.lon), plane.northM(fix.lat)];
    const last = this.points.at(-1);
    const stepM = last ? Math.hypot(x - last.x, y - last.y) : 0;
    if (last && stepM < 3) return;
    const courseRad = last ? Math.atan2(x - last.x, y - last.y) : 0;
    const point = { timeS: fix.timeS, x, y, distanceM: (last?.distanceM ?? 0) + stepM, courseRad };
    this.points.push(point);
    if (!last) return;
    if (this.gates.length === 0) return this.search(point, plane);
    const gate = this.gates[this.crossingsS.length % 3];
    const ahead = (p: Point): number =>
      (p.x - gate.x) * Math.sin(gate.courseRad) + (p.y - gate.y) * Math.cos(gate.courseRad);
    if (ahead(last) >= 0 || ahead(point) < 0) return;
    const share = ahead(last) / (ahead(last) - ahead(point));
    if (Math.hypot(lerp(last.x, x, share) - gate.x, lerp(last.y, y, share) - gate.y) > 15) return;
    this.crossingsS.push(lerp(last.timeS, point.timeS, share));
    if (this.crossingsS.length % 3 === 1) this.addLap();
  }

  addState(state: VehicleState): void {
    this.state = state;
  }

  live(timeS: number): LiveLap | null {
    if (this.crossingsS.length === 0 || !this.plane || !this.state) return null;
    const { laps } = this.results;
    const elapsedMs = Math.round(1000 * (timeS - this.crossingsS[3 * laps.length]));
    const best = laps.find((lap) => lap.isBest);
    let gapMs: number | null = null;
    if (best) {
      const [x, y] = [this.plane.eastM(this.state.lon), this.plane.northM(this.state.lat)];
      const away = (p: Point): number => Math.hypot(p.x - x, p.y - y);
      const i = this.points.findIndex((p) => p.timeS > best.startS + elapsedMs / 1000 - 3);
      const near = this.points.slice(i, i + 6).sort((a, b) => away(a) - away(b))[0];
      const aheadM =
        (x - near.x) * Math.sin(near.courseRad) + (y - near.y) * Math.cos(near.courseRad);
      const passedS = near.timeS + aheadM / Math.max(5, this.state.speedMps);
      gapMs = Math.round(elapsedMs - 1000 * (passedS - best.startS));
    }
    return {
      index: laps.length + 2,
      elapsedMs,
      gapMs,
      predictedMs: best && gapMs !== null ? best.timeMs + gapMs : null,
      lastSectorMs: laps.at(-1)?.sectorMs ?? [null, null, null],
    };
  }

  finish(): LapResults {
    return this.results;
  }

  private search(point: Point, plane: LocalPlane): void {
    const earlier = this.points.find(
      (p) =>
        point.distanceM - p.distanceM > 200 &&
        Math.hypot(p.x - point.x, p.y - point.y) < 15 &&
        Math.abs(wrapAngle(p.courseRad - point.courseRad)) < Math.PI / 6,
    );
    if (!earlier) return;
    const lengthM = point.distanceM - earlier.distanceM;
    const loop = this.points.slice(this.points.indexOf(earlier));
    const third = (n: number): Point =>
      loop.find((p) => p.distanceM >= earlier.distanceM + (n * lengthM) / 3) ?? point;
    this.gates = [point, third(1), third(2)];
    this.crossingsS = [point.timeS];
    const [sfLine, ...sectors] = this.gates.map((gate): GeoLine => {
      const [dx, dy] = [10 * Math.cos(gate.courseRad), -10 * Math.sin(gate.courseRad)];
      return {
        lat1: plane.lat(gate.y - dy),
        lon1: plane.lon(gate.x - dx),
        lat2: plane.lat(gate.y + dy),
        lon2: plane.lon(gate.x + dx),
      };
    });
    const outline = loop.map((p): [number, number] => [plane.lat(p.y), plane.lon(p.x)]);
    this.results = { course: { id: null, sfLine, sectors, lengthM, outline }, laps: [] };
    this.onChange(this.results);
  }

  private addLap(): void {
    const marksMs = this.crossingsS.slice(-4).map((timeS) => Math.round(timeS * 1000));
    const lap: Lap = {
      index: this.results.laps.length + 2,
      startS: marksMs[0] / 1000,
      timeMs: marksMs[3] - marksMs[0],
      sectorMs: [0, 1, 2].map((i) => marksMs[i + 1] - marksMs[i]),
      isBest: false,
      valid: true,
      flaw: null,
    };
    const laps = [...this.results.laps, lap];
    const best = laps.reduce((a, b) => (b.timeMs < a.timeMs ? b : a));
    this.results = { ...this.results, laps: laps.map((l) => ({ ...l, isBest: l === best })) };
    this.onChange(this.results);
  }
}
