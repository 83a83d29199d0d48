import { hasBadGps } from '../path/hasBadGps';
import type { Path, Span } from '../path/Path';
import { LAPS, PATH } from '../tuning';
import type { Lap } from '../types';
import type { CountedLap } from './LapCounter';
import { SECTOR_COUNT } from './Layout';

const toMs = (timeS: number): number => Math.round(timeS * 1000);

function durationsMs(marksS: number[]): number[] {
  return marksS.slice(1).map((markS, i) => toMs(markS) - toMs(marksS[i]));
}

/** One course's lap list, kept in step with its counter and with revisions of the path. */
export class LapSheet {
  /** A new array whenever something in it changes. */
  laps: Lap[] = [];
  best: (Span & { timeMs: number }) | null = null;
  /** The latest time through each sector. */
  lastSectorMs: (number | null)[] = new Array<null>(SECTOR_COUNT).fill(null);
  /** Laps before this one are final. */
  private firstOpen = 0;
  private bestPosition: number | null = null;
  private listedS = -Infinity;

  constructor(
    private readonly counted: readonly CountedLap[],
    private readonly path: Path,
    private readonly firstIndex: number,
  ) {}

  /** The number of the lap in progress. */
  get currentIndex(): number {
    return this.indexOf(this.laps.length);
  }

  get currentStartS(): number {
    return this.startOf(this.laps.length);
  }

  /** The laps that the gap may be measured to. A correction can hand the best back to the second. */
  get quickestSpans(): Span[] {
    return this.laps
      .filter((lap) => lap.valid)
      .sort((a, b) => a.timeMs - b.timeMs)
      .slice(0, 2)
      .map(({ startS, timeMs }) => ({ startS, endS: startS + timeMs / 1000 }));
  }

  update(isFinal: boolean): void {
    const { counted, path } = this;
    if (counted.length === 0) return;
    const open = counted.slice(this.firstOpen);
    for (const { crossings } of open) {
      for (const crossing of crossings) {
        const isOpen = this.listedS === -Infinity || crossing.timeS > path.endS - PATH.smoothingS;
        if (isOpen) crossing.timeS = path.crossingNear(crossing.line, crossing.timeS);
      }
    }
    const hasNewLap = counted.length - 1 > this.laps.length;
    const isDue = isFinal || hasNewLap || path.endS - this.listedS >= LAPS.correctionEveryS;
    if (isDue) this.list();
    this.noteBest();
    this.noteSectors();
  }

  /** A lap's start as now known, which can be newer than the list. */
  private startOf(position: number): number {
    return this.counted[position].crossings[0].timeS;
  }

  private indexOf(position: number): number {
    return this.counted[position].number + this.firstIndex;
  }

  private list(): void {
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
    if (fresh.every(isListed)) return;
    const laps = [...this.laps.slice(0, firstOpen), ...fresh];
    let best: Lap | null = null;
    for (const lap of laps) if (lap.valid && (!best || lap.timeMs < best.timeMs)) best = lap;
    this.laps = laps.map((lap) =>
      lap.isBest === (lap === best) ? lap : { ...lap, isBest: lap === best },
    );
    this.bestPosition = best && laps.indexOf(best);
  }

  private timed(position: number): Lap {
    const { crossings, flaw: routeFlaw } = this.counted[position];
    const [startS, endS] = [this.startOf(position), this.startOf(position + 1)];
    // Bad GPS can fake a route but not a stop. A long way round is most often the pit lane.
    const isGuessed = crossings[0].isGuessed || this.counted[position + 1].crossings[0].isGuessed;
    const isBadGps = routeFlaw !== 'pit_stop' && (isGuessed || hasBadGps(this.path, startS, endS));
    const flaw = isBadGps ? 'bad_gps' : routeFlaw === 'detour' ? 'pit_stop' : routeFlaw;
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

  private noteBest(): void {
    const position = this.bestPosition;
    this.best =
      position === null
        ? null
        : {
            startS: this.startOf(position),
            endS: this.startOf(position + 1),
            timeMs: this.laps[position].timeMs,
          };
  }

  private noteSectors(): void {
    const current = durationsMs(this.counted[this.laps.length].crossings.map(({ timeS }) => timeS));
    const previous = this.laps[this.laps.length - 1]?.sectorMs;
    this.lastSectorMs = this.lastSectorMs.map((_, n) => current[n] ?? previous?.[n] ?? null);
  }
}
