import { useEffect, useLayoutEffect, useState } from 'react';

import type { Phase } from '@/engine/frames';
import { useFrameValue, useRecorder } from '@/hooks/useRecorder';

import { scheduleLights } from './lightSchedule';

export interface StartLights {
  phase: Phase;
  ambers: number;
  green: boolean;
  /** The vehicle moved off before green. */
  red: boolean;
}

const DARK = { ambers: 0, green: false };

/** Runs the lights whenever the run is armed, and tells the engine when green is. */
export function useStartLights(): StartLights {
  const recorder = useRecorder();
  const phase = useFrameValue((frame) => frame?.phase ?? 'waiting_for_gps');
  const [lit, setLit] = useState(DARK);
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    const armedAtS = recorder.nowS();
    if (phase !== 'armed' || armedAtS === null) return;
    const { ambersS, greenS, restartS } = scheduleLights(Math.random());
    recorder.setGreenLight(armedAtS + greenS);
    const after = (delayS: number, act: () => void): ReturnType<typeof setTimeout> =>
      setTimeout(act, delayS * 1000);
    const timers = [
      ...ambersS.map((delayS, amber) =>
        after(delayS, () => setLit({ ambers: amber + 1, green: false })),
      ),
      after(greenS, () => setLit({ ambers: 0, green: true })),
      after(restartS, () => setAttempt(attempt + 1)),
    ];
    return () => {
      timers.forEach(clearTimeout);
      if (recorder.getFrame()?.phase === 'recording') return;
      recorder.setGreenLight(null);
      setLit(DARK);
    };
  }, [attempt, phase, recorder]);

  // A timer can fire late, and the driver reacts to what is on the screen.
  useLayoutEffect(() => {
    if (lit.green) recorder.setGreenLight(recorder.nowS());
  }, [lit.green, recorder]);

  return { phase, ...lit, red: phase === 'recording' && !lit.green };
}
