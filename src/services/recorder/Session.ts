import { Engine } from '@/engine/Engine';
import type { EngineEvent } from '@/engine/events';
import type { LiveFrame } from '@/engine/frames';
import type { EngineOptions } from '@/engine/options';
import type { Reading } from '@/engine/readings';
import type { DriveResult, Sample } from '@/engine/results';
import { timesLaps, type DriveDetail, type DriveOrigin, type EngineValues } from '@/lib/model';
import type { Database } from '@/services/database/Database';
import type { DriveHeader } from '@/services/database/driveWrites';
import { roundReading } from '@/services/database/packedReadings';
import type { ReadingSink } from '@/services/sensors/types';

import { DriveDraft } from './DriveDraft';
import type { DriveWriter } from './DriveWriter';
import { concludeDrive, detailOf, isRun, optionsOf, type EngineHistory } from './ending';
import type { KnownCourses } from './KnownCourses';
import type { ActiveDrive, RecorderPolicy, RecorderSettings } from './types';
import { shownDrive, shownFrame, type LiveAccess } from './withholding';

/** Just under a second, so that every fix of a 1 Hz receiver is followed by a save. */
const SAVE_INTERVAL_S = 0.9;

/** What all sessions share. */
export interface Pipeline {
  database: Database;
  writer: DriveWriter;
  courses: KnownCourses;
  policy: RecorderPolicy;
  newId(): string;
  engineValues(drive: { demo: boolean }): EngineValues | null;
}

/** What a file says beside its settings and readings. */
export type FileNotes = Pick<DriveHeader, 'greenLightS' | 'cutOffLine'>;

interface Recording {
  shown: ActiveDrive;
  draft: DriveDraft;
  engineHistory: EngineHistory[number][];
}

/** One source's stay: an engine, and the drives that it finds on their way to storage. */
export class Session implements ReadingSink {
  /** These two are fit to be shown: what is withheld is already gone. */
  frame: LiveFrame | null = null;
  lastFinished: DriveDetail | null = null;
  finishedCount = 0;

  private readonly engine: Engine;
  private recording: Recording | null = null;
  /** That of the latest drive, whose values a frame can still hold after its end. */
  private access: LiveAccess = { dragRun: false, laps: false };
  private settings: RecorderSettings;
  private engineOptions: EngineOptions;
  private coursesRevision = 0;
  private hasNewSettings = false;
  private greenLightS: number | null = null;
  private cutOffLine: number | null = null;
  private lastSaveS = -Infinity;
  private isClosed = false;

  /** `onChange` is called outside the engine, so it may give commands. */
  constructor(
    readonly origin: DriveOrigin,
    settings: RecorderSettings,
    private readonly pipeline: Pipeline,
    private readonly onChange: () => void,
  ) {
    this.settings = settings;
    this.engineOptions = this.currentOptions();
    this.engine = new Engine(this.engineOptions, (event) => this.handle(event));
  }

  get drive(): ActiveDrive | null {
    return this.recording?.shown ?? null;
  }

  receive(readings: readonly Reading[]): void {
    if (this.isClosed || readings.length === 0) return;
    for (const raw of readings) {
      // The engine gets exactly what is stored, so that an export gives the same result.
      const reading = this.origin === 'file' ? raw : roundReading(raw);
      this.recording?.draft.addReading(reading);
      this.engine.push(reading);
      this.applyWaitingOptions();
    }
    this.saveIfDue(readings[readings.length - 1].timeS);
    this.onChange();
  }

  advanceTo(timeS: number): void {
    this.command(() => this.engine.advanceTo(timeS));
  }

  mayAdjustClock(): boolean {
    return this.isAtRest();
  }

  configure(settings: RecorderSettings): void {
    const wanted = JSON.stringify(optionsOf(settings));
    this.hasNewSettings = wanted !== JSON.stringify(optionsOf(this.engineOptions));
    this.settings = settings;
    this.command(() => {
      if (settings.mode !== this.engineOptions.mode) this.engine.finish();
    });
  }

  startDrive(): void {
    this.command(() => this.engine.startDrive());
  }

  finishDrive(): void {
    this.command(() => this.engine.finish());
  }

  calibrate(): void {
    this.command(() => this.engine.calibrate());
  }

  setGreenLight(timeS: number | null): void {
    this.greenLightS = timeS;
    // A jump start begins the run before the light's exact time is known.
    if (this.recording && timeS !== null) this.recording.draft.header.greenLightS = timeS;
    this.engine.setGreenLight(timeS);
  }

  takeFileNotes({ greenLightS, cutOffLine }: FileNotes): void {
    this.cutOffLine = cutOffLine;
    this.setGreenLight(greenLightS);
  }

  /** Ends the session. The drive in progress is finished and kept, or else thrown away. */
  close(drive: 'keep' | 'discard'): void {
    if (this.isClosed) return;
    this.isClosed = true;
    if (drive === 'keep') this.engine.finish();
    else this.dropDrive();
  }

  private command(action: () => void): void {
    if (this.isClosed) return;
    action();
    this.applyWaitingOptions();
    this.onChange();
  }

  private currentOptions(): EngineOptions {
    const { courses } = this.pipeline;
    this.coursesRevision = courses.revision;
    return { ...optionsOf(this.settings), knownCourses: courses.for(this.origin) };
  }

  /** Configuring the engine ends its drive, so it waits until there is none. */
  private applyWaitingOptions(): void {
    if (this.recording || !(this.hasNewSettings || this.canTakeNewCourses())) return;
    this.hasNewSettings = false;
    this.greenLightS = null;
    this.engineOptions = this.currentOptions();
    this.engine.configure(this.engineOptions);
  }

  /** Not on the move: a newly configured engine would start again straight after Stop. */
  private canTakeNewCourses(): boolean {
    return (
      this.coursesRevision !== this.pipeline.courses.revision &&
      timesLaps(this.engineOptions.mode) &&
      this.isAtRest()
    );
  }

  private isAtRest(): boolean {
    const phase = this.frame?.phase ?? 'waiting_for_gps';
    return !this.recording && (phase === 'armed' || phase === 'waiting_for_gps');
  }

  private saveIfDue(timeS: number): void {
    // A file's source asks for its own saves.
    if (!this.recording || this.origin === 'file') return;
    if (Math.abs(timeS - this.lastSaveS) < SAVE_INTERVAL_S) return;
    this.lastSaveS = timeS;
    this.pipeline.writer.saveRoutinely();
  }

  private handle(event: EngineEvent): void {
    switch (event.type) {
      case 'frame':
        this.frame = shownFrame(event.frame, this.access);
        return;
      case 'driveStarted':
        return this.beginDrive(event.startS, event.leadIn);
      case 'sample':
        return this.addSample(event.sample);
      case 'lapsChanged':
        return this.recording?.draft.setLapResults(event.results);
      case 'driveEnded':
        return this.endDrive(event.result);
      case 'driveDropped':
        return this.dropDrive();
    }
  }

  private beginDrive(startS: number, leadIn: readonly Reading[]): void {
    const { origin, greenLightS, cutOffLine } = this;
    const { policy, writer, newId } = this.pipeline;
    const options = optionsOf(this.engineOptions);
    const { mode } = options;
    const id = newId();
    const withheld = mode === 'drag' && origin !== 'demo' && policy.withholdsNextZeroToSixty();
    const draft = new DriveDraft({
      ...options,
      id,
      origin,
      vehicleId: this.settings.vehicleId,
      startedAt: Date.now(),
      startS,
      greenLightS,
      cutOffLine,
      withheld,
    });
    for (const reading of leadIn) draft.addReading(reading);
    writer.add(draft);
    this.access = { dragRun: !withheld, laps: origin === 'demo' || policy.mayTimeLaps() };
    this.recording = { shown: { id, mode, startS, withheld }, draft, engineHistory: [] };
  }

  private addSample(sample: Sample): void {
    if (!this.recording) return;
    const { draft, engineHistory } = this.recording;
    const values =
      this.origin === 'file' ? null : this.pipeline.engineValues({ demo: this.origin === 'demo' });
    draft.addSample(sample, values);
    if (isRun(draft.header)) engineHistory.push({ tMs: sample.tMs, values });
  }

  private endDrive(result: DriveResult): void {
    if (!this.recording) return;
    const { draft, engineHistory } = this.recording;
    const ending = concludeDrive(draft.header, result, engineHistory, this.pipeline);
    this.release(draft, ending);
    this.greenLightS = null;
    const drive = shownDrive(detailOf(draft.header, ending), false);
    this.lastFinished = this.access.laps ? { ...drive, laps: ending.laps } : drive;
    this.finishedCount++;
  }

  private dropDrive(): void {
    if (this.recording) this.release(this.recording.draft, 'dropped');
  }

  private release(draft: DriveDraft, ending: DriveDraft['ending']): void {
    draft.ending = ending;
    this.recording = null;
    void this.pipeline.writer.save();
  }
}
