import type { Reading } from '../readings';
import type { CleanReading } from './ReadingGate';
import { LEAD_IN_S } from './tuning';

/** The recent readings, as they arrived and as they were admitted. */
export class ReadingLog {
  private entries: { raw: Reading; clean: CleanReading | null; arrivedS: number }[] = [];
  private clockJumpsS: number[] = [];

  add(raw: Reading, clean: CleanReading | null, arrivedS: number): void {
    this.entries.push({ raw, clean, arrivedS });
  }

  addClockJump(timeS: number): void {
    this.clockJumpsS.push(timeS);
  }

  /** Keeps only the lead-in. It waits for some slack, so that most calls do nothing. */
  trim(nowS: number, slackS: number): void {
    const fromS = nowS - LEAD_IN_S;
    if (this.entries.length === 0 || this.entries[0].arrivedS >= fromS - slackS) return;
    this.entries = this.entries.filter((entry) => entry.arrivedS >= fromS);
    this.clockJumpsS = this.clockJumpsS.filter((timeS) => timeS >= fromS);
  }

  /** Forgets what came before `timeS`, so that no lead-in holds an earlier run. */
  forgetBefore(timeS: number): void {
    this.trim(timeS + LEAD_IN_S, 0);
  }

  raw(): Reading[] {
    return this.entries.map((entry) => entry.raw);
  }

  clean(): CleanReading[] {
    return this.entries.flatMap((entry) => entry.clean ?? []);
  }

  clockJumpedBetween(fromS: number, toS: number): boolean {
    return this.clockJumpsS.some((timeS) => timeS >= fromS && timeS <= toS);
  }
}
