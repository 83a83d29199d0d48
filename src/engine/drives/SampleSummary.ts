import { PeakTracker } from '../fusion/PeakTracker';
import type { DriveSummary, Sample } from '../results';

/** Sums up a drive as its samples go by. */
export class SampleSummary {
  private readonly peakTracker = new PeakTracker();
  private last: Sample | null = null;
  private distanceM = 0;
  private topSpeedMps = 0;

  add(sample: Sample): void {
    const { last } = this;
    if (last)
      this.distanceM += ((last.speedMps + sample.speedMps) * (sample.tMs - last.tMs)) / 2000;
    this.topSpeedMps = Math.max(this.topSpeedMps, sample.speedMps);
    this.peakTracker.add(sample);
    this.last = sample;
  }

  get summary(): DriveSummary {
    const { distanceM, topSpeedMps } = this;
    return {
      durationMs: this.last?.tMs ?? 0,
      distanceM,
      topSpeedMps,
      peaks: this.peakTracker.peaks,
    };
  }
}

export function summarise(samples: Iterable<Sample>): DriveSummary {
  const totals = new SampleSummary();
  for (const sample of samples) totals.add(sample);
  return totals.summary;
}
