import { SampleSummary } from '@/engine/drives/SampleSummary';
import type { LapResults } from '@/engine/laps/types';
import type { Reading } from '@/engine/readings';
import type { MotionUse, Sample } from '@/engine/results';
import type { EngineValues } from '@/lib/model';
import type { DriveChanges, DriveEnding, DriveHeader } from '@/services/database/driveWrites';
import { packReading } from '@/services/database/packedReadings';
import { packSample } from '@/services/database/packedSamples';
import { RowPacker } from '@/services/database/packing';

/** Motion readings further apart than this had stopped. */
const MOTION_GAP_S = 1.5;

/** What one drive has gathered that storage does not hold yet. */
export class DriveDraft {
  ending: DriveEnding | 'dropped' | null = null;
  private readonly readingPacker = new RowPacker();
  private readonly samplePacker = new RowPacker();
  private readings = '';
  private samples = '';
  private lapResults: LapResults | null = null;

  private readonly totals = new SampleSummary();
  private motionUse: MotionUse = 'none';
  private lastMotionS = -Infinity;

  constructor(readonly header: DriveHeader) {}

  addReading(reading: Reading): void {
    packReading(this.readingPacker, reading);
    // The engine uses motion only with a gyroscope.
    if (reading.kind === 'motion' && reading.gx !== null) {
      this.lastMotionS = reading.timeS;
      if (this.motionUse === 'none') {
        this.motionUse = reading.timeS < this.header.startS + MOTION_GAP_S ? 'full' : 'partial';
      }
    } else if (this.motionUse === 'full' && reading.timeS - this.lastMotionS > MOTION_GAP_S) {
      this.motionUse = 'partial';
    }
  }

  addSample(sample: Sample, engineValues: EngineValues | null): void {
    packSample(this.samplePacker, sample, engineValues);
    this.totals.add(sample);
  }

  setLapResults(results: LapResults): void {
    this.lapResults = results;
  }

  /** Everything unsaved. It stays in the draft until `markSaved`, so a failed write loses nothing. */
  changes(): DriveChanges {
    this.readings += this.readingPacker.take();
    this.samples += this.samplePacker.take();
    const { header, readings, samples, lapResults, ending } = this;
    const progress = { ...this.totals.summary, motionUse: this.motionUse };
    return { header, readings, samples, lapResults, ending, progress };
  }

  markSaved(changes: DriveChanges): void {
    this.readings = this.readings.slice(changes.readings.length);
    this.samples = this.samples.slice(changes.samples.length);
    if (this.lapResults === changes.lapResults) this.lapResults = null;
  }
}
