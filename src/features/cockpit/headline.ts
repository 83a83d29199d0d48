import type { LiveFrame } from '@/engine/frames';
import type { DriveMode } from '@/engine/options';
import type { InvalidReason } from '@/engine/results';
import type { Tone } from '@/theme/cockpitSchemes';

/** What the headline needs to know that a frame doesn't say. */
export interface CockpitFacts {
  mode: DriveMode;
  /** With its unit. */
  entrySpeed: string;
  locationBlocked: boolean;
  sourceError: string | null;
  saveError: string | null;
  openingFile: boolean;
  timesHidden: boolean;
}

interface Headline {
  title: string;
  /** What happens next, or what is wrong. All but an error fit one line of a small phone. */
  detail: string;
  tone: Tone;
}

export const LONGEST_TITLE = 'Opening recording';

const INACCURATE_BECAUSE: Record<InvalidReason, string> = {
  poor_accuracy: 'GPS accuracy is too poor',
  fix_gap: 'GPS dropped out',
  clock_jump: 'The phone’s clock jumped',
  no_gps_speed: 'GPS gives no speed',
  sensors_disagree: 'The sensors disagree',
  unclear_start: 'The start was unclear',
  unclear_stop: 'The stop was unclear',
};

function brakingAdvice({ run }: LiveFrame, entrySpeed: string): string {
  const stage = run?.kind === 'brake' ? run.stage : 'below_entry';
  if (stage === 'braking') return 'Brake to a full stop';
  return stage === 'above_entry' ? 'Brake when ready' : `Speed up past ${entrySpeed}, then brake`;
}

function recordingDetail(frame: LiveFrame, facts: CockpitFacts): string {
  if (facts.timesHidden) return 'Time hidden: no free runs left this month';
  if (facts.mode === 'drag') return 'The run ends when you slow down';
  if (facts.mode === 'brake') return brakingAdvice(frame, facts.entrySpeed);
  if (facts.mode !== 'lap') return 'Ends after a minute at a standstill';
  if (frame.lap === null) return 'Looking for the start line';
  return frame.lap.gapMs === null ? 'Setting the lap to beat' : 'Timing against your best lap';
}

function waitingDetail(frame: LiveFrame, { mode, entrySpeed }: CockpitFacts): string {
  if (frame.gpsQuality === 'poor') return 'GPS is too weak for accurate times';
  if (frame.calibration === 'calibrating') return 'Calibrating. Keep still';
  if (mode === 'brake') return brakingAdvice(frame, entrySpeed);
  if (mode !== 'drag') return 'Drive off to start recording';
  return frame.phase === 'armed' ? 'Launch when ready' : 'Stand still to arm a run';
}

function stateOf(frame: LiveFrame, facts: CockpitFacts): Headline {
  if (facts.openingFile) {
    return { title: LONGEST_TITLE, detail: 'Timing the drives in the file', tone: 'secondary' };
  }
  if (facts.locationBlocked) {
    return { title: 'Not timing', detail: 'A demo drive works without GPS', tone: 'warning' };
  }
  switch (frame.phase) {
    case 'waiting_for_gps':
      return {
        title: 'Waiting for GPS',
        detail: 'It needs a clear view of the sky',
        tone: 'warning',
      };
    case 'idle':
    case 'armed': {
      // A braking run needs no standstill first.
      if (frame.phase === 'idle' && facts.mode !== 'brake') {
        return { title: 'Idle', detail: waitingDetail(frame, facts), tone: 'secondary' };
      }
      const tone = frame.gpsQuality === 'poor' ? 'warning' : 'good';
      return { title: 'Armed', detail: waitingDetail(frame, facts), tone };
    }
    case 'recording':
      return frame.invalidReason === null
        ? { title: 'Recording', detail: recordingDetail(frame, facts), tone: 'bad' }
        : {
            title: 'Inaccurate',
            detail: `${INACCURATE_BECAUSE[frame.invalidReason]}. Still recording`,
            tone: 'warning',
          };
  }
}

/** The cockpit's state in words. What the driver most needs to know comes first. */
export function headlineFor(frame: LiveFrame, facts: CockpitFacts): Headline {
  if (facts.saveError !== null) {
    return { title: 'Not saving', detail: `${facts.saveError} Timing goes on.`, tone: 'bad' };
  }
  const state = stateOf(frame, facts);
  return { ...state, detail: facts.sourceError ?? state.detail };
}
