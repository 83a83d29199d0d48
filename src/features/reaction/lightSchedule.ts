export const AMBER_LIGHTS = 3;

/** Time to put both hands back on the wheel. */
const LEAD_IN_S = 1.5;
/** All ambers are lit before the earliest green, so that counting them tells nothing. */
const AMBER_STEP_S = 0.4;
const SHORTEST_DELAY_S = 1.5;
const LONGEST_DELAY_S = 3.5;
/** With no launch for this long after green, the lights go out and start again. */
const GREEN_HOLD_S = 5;
const DEMO_REACTION_S = 0.3;

/** In seconds from now. */
interface LightSchedule {
  ambersS: number[];
  greenS: number;
  restartS: number;
}

/** `chance`, from 0 to 1, sets the delay from the first amber to green. */
export function scheduleLights(chance: number, leadInS = LEAD_IN_S): LightSchedule {
  const greenS = leadInS + SHORTEST_DELAY_S + chance * (LONGEST_DELAY_S - SHORTEST_DELAY_S);
  return {
    ambersS: Array.from({ length: AMBER_LIGHTS }, (_, amber) => leadInS + amber * AMBER_STEP_S),
    greenS,
    restartS: greenS + GREEN_HOLD_S,
  };
}

/** The demo's driver can't see the lights, so they are timed to suit its launch. */
export const scheduleLightsBefore = (launchInS: number): LightSchedule =>
  scheduleLights(0, launchInS - DEMO_REACTION_S - SHORTEST_DELAY_S);
