import { describeEngineValues, type EngineReadout } from '@/helpers/engineReadouts';

import { useObdState } from './useObdState';
import { useSetting } from './useSettings';

interface EngineGauges {
  /** The adapter is lost, and these are the last values read. */
  stale: boolean;
  demo: boolean;
  readouts: EngineReadout[];
  /** The few that fit the cockpit's strip, each with its unit. */
  gauges: { label: string; text: string }[];
}

const IN_COCKPIT: EngineReadout['key'][] = ['rpm', 'boostKpa', 'coolantC', 'throttlePct'];

/** Null until an adapter has connected. Changes several times a second. */
export function useEngineGauges(): EngineGauges | null {
  const { status, demo, values } = useObdState();
  const units = useSetting('units');
  if (status === 'off' || status === 'connecting') return null;
  const readouts = describeEngineValues(values, units.speed === 'mph');
  const gauges = readouts
    .filter(({ key }) => IN_COCKPIT.includes(key))
    .map(({ key, shortLabel, text, unit }) => ({
      label: shortLabel,
      text: key === 'rpm' || values[key] === null ? text : `${text} ${unit}`,
    }));
  return { stale: status === 'lost', demo, readouts, gauges };
}
