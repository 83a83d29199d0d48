import type { Candidate } from './course/CourseSearch';
import type { CountedLap } from './course/LapCounter';
import { SECTOR_COUNT } from './course/Layout';
import type { Path } from './path/Path';
import { LAPS, PATH } from './tuning';
import type { Lap, LapFlaw } from './types';

const toMs = (timeS: number): number => Math.round(timeS * 1000);

function durationsMs(marksS: number[]): number[] {
  return marksS.slice(1).map((markS, i) => toMs(markS) - toMs(marksS[i]));
}

/** One course's lap list, kept in step with its counter and with revisions of the path. */
export class LapSheet {
  laps: Lap[] = [];
  /** The latest time through each sector. */
  lastSectorMs: (number | null)[] = new Array<null>(SECTOR_COUNT).fill(null);
  /** Laps before this one are final. */
  private firstOpen = 0;
  private listedS = -Infinity;

  constructor(
    readonly candidate: Candidate,
    private readonly path: Path,
  ) {}

  /** The number of the lap in progress. A new course's lap 1 went on finding it. */
  get currentIndex(): number {
    return this.indexOf(this.laps.length);
  }

  get currentStartS(): number {
    return this.startOf(this.laps.length);
  }

  /** A lap's start as now known, which can be newer than the list. */
  startOf(position: number): number {
    return this.counted[position].crossings[0].timeS;
  }

  /** Returns whether the list changed. */
  update(isFinal: boolean): boolean {
    const { counted, path } = this;
    const open = counted.slice(this.firstOpen);
    for (const { crossings } of open) {
      for (const crossing of crossings) {
        const isOpen = this.listedS === -Infinity || crossing.timeS > path.endS - PATH.smoothingS;
        if (isOpen) crossing.timeS = path.crossingNear(crossing.line, crossing.timeS);
      }
    }
    const hasNewLap = counted.length - 1 > this.laps.length;
    const isDue = isFinal || hasNewLap || path.endS - this.listedS >= LAPS.correctionEveryS;
    const hasChanged = isDue && this.list();
    this.noteSectors();
    return hasChanged;
  }

  private get counted(): readonly CountedLap[] {
    return this.candidate.counter.laps;
  }

  private indexOf(position: number): number {
    return this.counted[position].number + (this.candidate.known ? 1 : 2);
  }

  private list(): boolean {
    const { counted, firstOpen, path } = this;
    this.listedS = path.endS;
    const fresh = counted.slice(firstOpen, -1).map((_, i) => this.timed(firstOpen + i));
    while (
      this.firstOpen < counted.length - 1 &&
      this.startOf(this.firstOpen + 1) < path.endS - PATH.smoothingS
    ) {
      this.firstOpen++;
    }
    const isListed = (lap: Lap, i: number): boolean => {
      const listed = this.laps[firstOpen + i];
      return listed?.flaw === lap.flaw && lap.sectorMs.every((ms, n) => ms === listed.sectorMs[n]);
    };
    if (fresh.every(isListed)) return false;
    const laps = [...this.laps.slice(0, firstOpen), ...fresh];
    let best: Lap | null = null;
    for (const lap of laps) if (lap.valid && (!best || lap.timeMs < best.timeMs)) best = lap;
    this.laps = laps.map((lap) =>
      lap.isBest === (lap === best) ? lap : { ...lap, isBest: lap === best },
    );
    return true;
  }

  private timed(position: number): Lap {
    const { crossings, flaw: routeFlaw } = this.counted[position];
    const [startS, endS] = [this.startOf(position), this.startOf(position + 1)];
    // Bad GPS can fake a route but not a stop. A long way round is most often the pit lane.
    const gpsFlaw = routeFlaw === 'pit_stop' ? null : this.gpsFlaw(startS, endS);
    const flaw = gpsFlaw ?? (routeFlaw === 'detour' ? 'pit_stop' : routeFlaw);
    return {
      index: this.indexOf(position),
      startS: toMs(startS) / 1000,
      timeMs: toMs(endS) - toMs(startS),
      sectorMs: durationsMs([...crossings.map(({ timeS }) => timeS), endS]),
      isBest: false,
      valid: flaw === null,
      flaw,
    };
  }

  private gpsFlaw(startS: number, endS: number): LapFlaw | null {
    const { path } = this;
    const atLineS = Math.max(path.longestGapS(startS, startS), path.longestGapS(endS, endS));
    const isBad = atLineS > LAPS.maxLineGapS || path.longestGapS(startS, endS) > PATH.blindGapS;
    return isBad ? 'bad_gps' : null;
  }

  private noteSectors(): void {
    const current = durationsMs(this.counted[this.laps.length].crossings.map(({ timeS }) => timeS));
    const previous = this.laps[this.laps.length - 1]?.sectorMs;
    this.lastSectorMs = this.lastSectorMs.map((_, n) => current[n] ?? previous?.[n] ?? null);
  }
}
