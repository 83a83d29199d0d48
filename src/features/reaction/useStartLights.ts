import { useEffect, useLayoutEffect, useState } from 'react';

import type { Phase } from '@/engine/frames';
import { useFrameValue, useRecorder } from '@/hooks/useRecorder';

import { scheduleLights, scheduleLightsBefore } from './lightSchedule';

export interface StartLights {
  phase: Phase;
  ambers: number;
  green: boolean;
  /** The vehicle moved off before green. */
  red: boolean;
}

const DARK = { ambers: 0, green: false };

/** The engine sees first movement a little before it calls that a launch. */
const MOVING_OFF_MS = 2000;

/** The engine's phase, except that the idle moment between armed and recording counts as armed. */
function useStagedPhase(): Phase {
  const phase = useFrameValue((frame) => frame?.phase ?? 'waiting_for_gps');
  const [staged, setStaged] = useState(phase);
  if (phase !== staged && !(phase === 'idle' && staged === 'armed')) setStaged(phase);
  useEffect(() => {
    if (phase !== 'idle') return;
    const timer = setTimeout(() => setStaged(phase), MOVING_OFF_MS);
    return () => clearTimeout(timer);
  }, [phase]);
  return staged;
}

/** Runs the lights whenever the run is armed, and tells the engine when green is. */
export function useStartLights(): StartLights {
  const recorder = useRecorder();
  const phase = useStagedPhase();
  const [lit, setLit] = useState(DARK);
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    const timers: ReturnType<typeof setTimeout>[] = [];
    const after = (delayS: number, act: () => void): void => {
      timers.push(setTimeout(act, delayS * 1000));
    };
    const nowS = recorder.nowS();
    if (phase === 'armed' && nowS !== null) {
      const { ambersS, greenS, restartS } =
        recorder.getStatus().source === 'demo'
          ? scheduleLightsBefore(recorder.demoLaunchS - nowS)
          : scheduleLights(Math.random());
      recorder.setGreenLight(nowS + greenS);
      ambersS.forEach((delayS, amber) =>
        after(delayS, () => setLit({ ...DARK, ambers: amber + 1 })),
      );
      after(greenS, () => setLit({ ...DARK, green: true }));
      after(restartS, () => setAttempt(attempt + 1));
    }
    return () => {
      timers.forEach(clearTimeout);
      // Only a launch keeps its green light. A later run must not be timed against it.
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
