import type { LiveFrame } from '@/engine/frames';
import { mean } from '@/engine/math/series';

import type { Truth } from '../truth/Truth';

/** Root mean square errors of the frames shown while moving. NaN where a value was never shown. */
interface LiveErrors {
  speedMps: number;
  longG: number;
  latG: number;
  leanDeg: number;
  /** The share of those frames that had G values. */
  gShare: number;
}

const MOVING_MPS = 2;

export function liveErrors(frames: readonly LiveFrame[], truth: Truth): LiveErrors {
  const pairs = frames
    .map((frame) => ({ frame, state: truth.stateAt(frame.timeS) }))
    .filter(({ state }) => state.speedMps > MOVING_MPS);
  const rms = (field: 'speedMps' | 'longG' | 'latG' | 'leanDeg'): number =>
    Math.sqrt(
      mean(
        pairs.flatMap(({ frame, state }) => {
          const shown = frame[field];
          return shown === null ? [] : (shown - state[field]) ** 2;
        }),
      ),
    );
  return {
    speedMps: rms('speedMps'),
    longG: rms('longG'),
    latG: rms('latG'),
    leanDeg: rms('leanDeg'),
    gShare: mean(pairs.map(({ frame }) => Number(frame.longG !== null))),
  };
}
