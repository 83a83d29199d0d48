import type { LiveFrame } from '@/engine/frames';
import type { DriveMode } from '@/engine/options';
import type { DriveDetail, DriveOptions, DriveOrigin } from '@/lib/model';
import type { ChosenFile } from '@/services/sensors/types';

/** The free and Pro rules. Each drive asks once, as it starts, so an expiry never interrupts it. */
export interface RecorderPolicy {
  /** Whether a real drive's live laps are shown. They are stored either way. */
  mayTimeLaps(): boolean;
  /** Whether the next valid 0-60 is past the free allowance. Never asked for a demo drive. */
  withholdsNextZeroToSixty(): boolean;
  /** A valid, real 0-60 was shown. Recovery can report a drive again, which must count once. */
  countZeroToSixty(driveId: string, startedAt: number): void;
}

export interface RecorderSettings extends DriveOptions {
  vehicleId: string | null;
}

export interface ActiveDrive {
  id: string;
  mode: DriveMode;
  /** On the frames' clock. */
  startS: number;
  /** The run is past the free allowance, so its frames carry no `run`. */
  withheld: boolean;
}

export interface RecorderStatus {
  /** Where readings come from now. Null when nothing runs. */
  source: DriveOrigin | null;
  /** The mode of the demo that is playing, which need not be the cockpit's. */
  demoMode: DriveMode | null;
  /** How many times faster than life a demo plays. */
  demoSpeed: number;
  drive: ActiveDrive | null;
  /** New each time a drive ends, or a file's last drive has. Its vehicle and track are unnamed. */
  lastFinished: DriveDetail | null;
  /** Why drives are not reaching storage. Timing goes on, and the write is tried again. */
  saveError: string | null;
  /** Why the phone gives no fixes. It is tried again. */
  sourceError: string | null;
  /** 0 to 1 while a recording is being opened. */
  importProgress: number | null;
}

export type Unsubscribe = () => void;

/** Every method is bound, so it can be passed on as a callback. */
export interface Recorder {
  /** The same object until something in it changes. */
  getStatus(): RecorderStatus;
  subscribeStatus(listener: () => void): Unsubscribe;
  /** Null when no source runs. */
  getFrame(): LiveFrame | null;
  /** About 20 times a second, and null once when the source stops. A file gives no frames. */
  subscribeFrames(listener: (frame: LiveFrame | null) => void): Unsubscribe;

  /** A new mode ends the drive in progress. Other changes wait for its end. */
  configure(settings: Partial<RecorderSettings>): void;
  /** Safe to repeat. A demo or a file borrows the pipeline, and the phone comes back after it. */
  startPhone(options: { motion: boolean }): void;
  /** Ends and saves the phone's drive, and turns GPS and motion off. */
  stopPhone(): void;
  /** Plays a mode's demo drive, by default the current mode's. */
  startDemo(mode?: DriveMode): void;
  /** When a demo vehicle moves off, on the readings' clock. */
  readonly demoLaunchS: number;
  setDemoSpeed(speed: number): void;
  /** Resolves to the number of drives saved. Rejects with a plain message. */
  openRecording(file: ChosenFile): Promise<number>;
  /** Starts a lap, bike, drift or free drive by hand. */
  startDrive(): void;
  /** The Stop button: ends and saves the drive, and ends a demo or the opening of a file. */
  stopDrive(): void;
  calibrate(): void;
  /** The present on the readings' clock. Null before the first reading. */
  nowS(): number | null;
  setGreenLight(timeS: number | null): void;
}
