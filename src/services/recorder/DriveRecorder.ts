import type { LiveFrame } from '@/engine/frames';
import { DEFAULT_ENGINE_OPTIONS } from '@/engine/options';
import type { DriveOrigin } from '@/lib/model';
import { createDemoSource } from '@/services/sensors/demoSource';
import { checkRecording, createFileSource } from '@/services/sensors/fileSource';
import type { ChosenFile, Foreground, PhoneOptions, ReadingSource } from '@/services/sensors/types';
import { DEMO_LAUNCH_S, demoDrive } from '@/simulator/demo';

import { optionsOf } from './ending';
import { Listeners } from './Listeners';
import { Session, type FileNotes, type Pipeline } from './Session';
import { StandbyRule } from './StandbyRule';
import type { Recorder, RecorderSettings, RecorderStatus } from './types';

export interface Phone {
  createSource(options: PhoneOptions): ReadingSource;
  foreground: Foreground;
}

/** A source's hold on the pipeline. A file has no session until it has been checked. */
interface Turn {
  origin: DriveOrigin;
  abort: AbortController;
  session?: Session;
  source?: ReadingSource;
}

const IDLE: RecorderStatus = {
  source: null,
  demoMode: null,
  demoSpeed: 1,
  drive: null,
  lastFinished: null,
  saveError: null,
  sourceError: null,
  importProgress: null,
};

const changesNothing = <State extends object>(state: State, changes: Partial<State>): boolean =>
  (Object.keys(changes) as (keyof State)[]).every((field) => changes[field] === state[field]);

/** Gives the pipeline to one source at a time, and tells subscribers what it is doing. */
export class DriveRecorder implements Recorder {
  private readonly statusListeners = new Listeners();
  private readonly frameListeners = new Listeners<LiveFrame | null>();
  private readonly standby: StandbyRule;
  private status = IDLE;
  private frame: LiveFrame | null = null;
  private settings: RecorderSettings = { ...optionsOf(DEFAULT_ENGINE_OPTIONS), vehicleId: null };
  private turn: Turn | null = null;
  private phoneRequest: { motion: boolean; unsubscribe(): void } | null = null;

  constructor(
    private readonly pipeline: Pipeline,
    private readonly phone: Phone,
  ) {
    this.standby = new StandbyRule(phone.foreground);
    pipeline.writer.errors.subscribe((saveError) => this.setStatus({ saveError }));
  }

  readonly demoLaunchS = DEMO_LAUNCH_S;
  readonly getStatus = (): RecorderStatus => this.status;
  readonly subscribeStatus = this.statusListeners.subscribe;
  readonly getFrame = (): LiveFrame | null => this.frame;
  readonly subscribeFrames = this.frameListeners.subscribe;
  readonly nowS = (): number | null => this.turn?.source?.nowS() ?? null;

  readonly configure = (changes: Partial<RecorderSettings>): void => {
    if (changesNothing(this.settings, changes)) return;
    const previousMode = this.settings.mode;
    this.settings = { ...this.settings, ...changes };
    if (this.turn?.origin === 'phone') this.turn.session?.configure(this.settings);
    // A demo drives the way its mode needs, which is of no use to another.
    if (this.turn?.origin === 'demo' && this.settings.mode !== previousMode) this.stopDrive();
  };

  readonly startPhone = ({ motion }: { motion: boolean }): void => {
    if (this.phoneRequest?.motion === motion) return;
    this.stopPhone();
    const unsubscribe = this.phone.foreground.subscribe(() => this.syncPhone());
    this.phoneRequest = { motion, unsubscribe };
    this.syncPhone();
  };

  readonly stopPhone = (): void => {
    this.phoneRequest?.unsubscribe();
    this.phoneRequest = null;
    this.syncPhone();
  };

  readonly startDemo = (mode = this.settings.mode): void => {
    const { entrySpeedMps } = this.settings;
    const readings = demoDrive(mode, { entrySpeedMps, seed: Date.now() % 2 ** 31 });
    const turn = this.beginTurn('demo');
    this.setStatus({ demoMode: mode });
    const source = createDemoSource(readings, () => this.status.demoSpeed);
    void this.play(turn, source, { ...this.settings, mode }).then(() =>
      this.giveBack(turn, 'keep'),
    );
  };

  readonly setDemoSpeed = (demoSpeed: number): void => this.setStatus({ demoSpeed });

  readonly openRecording = async (file: ChosenFile): Promise<number> => {
    const { writer } = this.pipeline;
    const turn = this.beginTurn('file');
    const { signal } = turn.abort;
    const onProgress = (share: number): void => {
      if (!signal.aborted) this.setStatus({ importProgress: Math.floor(share * 100) / 100 });
    };
    try {
      onProgress(0);
      const { settings, cutOffLine } = await checkRecording(file, onProgress, signal);
      const { greenLightS = null, ...named } = settings;
      if (signal.aborted) return 0;
      const source = createFileSource(file, { onProgress, untilSaved: () => writer.save() });
      await this.play(turn, source, { ...this.settings, ...named }, { greenLightS, cutOffLine });
      this.giveBack(turn, 'keep');
      await writer.settled();
      return turn.session?.finishedCount ?? 0;
    } finally {
      this.giveBack(turn, 'discard');
    }
  };

  readonly startDrive = (): void => this.liveSession()?.startDrive();
  readonly calibrate = (): void => this.liveSession()?.calibrate();
  readonly setGreenLight = (timeS: number | null): void => this.liveSession()?.setGreenLight(timeS);

  readonly stopDrive = (): void => {
    const { turn } = this;
    if (turn?.origin === 'phone') {
      turn.session?.finishDrive();
      this.standby.noteStop();
      this.syncPhone();
    } else if (turn) {
      this.giveBack(turn, turn.origin === 'demo' ? 'keep' : 'discard');
    }
  };

  /** Throws away the drive in progress, and all memory of earlier ones. */
  discardDrives(): void {
    if (this.turn) this.giveBack(this.turn, 'discard');
    this.setStatus({ lastFinished: null });
  }

  private liveSession(): Session | undefined {
    return this.turn?.origin === 'file' ? undefined : this.turn?.session;
  }

  /** Starts or stops the phone, to match what is asked for and what the standby rule allows. */
  private syncPhone(): void {
    const { turn, phoneRequest } = this;
    const isAllowed = this.standby.allowsGps(Boolean(turn?.session?.drive));
    if (turn?.origin === 'phone' && !(phoneRequest && isAllowed)) this.endTurn('keep');
    if (turn || !phoneRequest || !this.phone.foreground.isActive()) return;
    const source = this.phone.createSource({
      motion: phoneRequest.motion,
      onProblem: (sourceError) => this.setStatus({ sourceError }),
    });
    void this.play(this.beginTurn('phone'), source, this.settings);
  }

  private beginTurn(origin: DriveOrigin): Turn {
    this.endTurn(this.turn?.origin === 'file' ? 'discard' : 'keep');
    const turn = { origin, abort: new AbortController() };
    this.turn = turn;
    this.setStatus({ source: origin });
    return turn;
  }

  private play(
    turn: Turn,
    source: ReadingSource,
    settings: RecorderSettings,
    fileNotes?: FileNotes,
  ): Promise<void> {
    const session: Session = new Session(turn.origin, settings, this.pipeline, () => {
      if (turn.origin !== 'file') this.publish(session);
      if (turn.origin === 'phone') this.syncPhone();
    });
    if (fileNotes) session.takeFileNotes(fileNotes);
    Object.assign(turn, { session, source });
    return source.run(session, turn.abort.signal);
  }

  private publish({ drive, lastFinished, frame }: Session): void {
    const { turn } = this;
    this.setStatus({ drive, lastFinished: lastFinished ?? this.status.lastFinished });
    // A status listener may have ended the turn.
    if (this.turn === turn) this.setFrame(frame);
  }

  /** Ends a turn, if it has not ended already, and lets the phone have the pipeline again. */
  private giveBack(turn: Turn, drive: 'keep' | 'discard'): void {
    if (this.turn !== turn) return;
    this.endTurn(drive);
    this.syncPhone();
  }

  private endTurn(drive: 'keep' | 'discard'): void {
    const { turn } = this;
    if (!turn) return;
    this.turn = null;
    turn.abort.abort();
    turn.session?.close(drive);
    const finished = drive === 'keep' ? turn.session?.lastFinished : null;
    this.setFrame(null);
    this.setStatus({
      ...IDLE,
      lastFinished: finished ?? this.status.lastFinished,
      saveError: this.status.saveError,
    });
  }

  private setFrame(frame: LiveFrame | null): void {
    if (frame === this.frame) return;
    this.frame = frame;
    this.frameListeners.notify(frame);
  }

  private setStatus(changes: Partial<RecorderStatus>): void {
    if (changesNothing(this.status, changes)) return;
    this.status = { ...this.status, ...changes };
    this.statusListeners.notify();
  }
}
