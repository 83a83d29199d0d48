import { UserFacingError } from '@/lib/errors';

import type { Elm327Client } from './elm327/Elm327Client';
import { PIDS, type PidName } from './elm327/pids';
import type { EngineValues } from './state';

const FAST_PIDS: PidName[] = ['rpm', 'throttlePct', 'manifoldKpa'];
const SLOW_PIDS: PidName[] = ['airKpa', 'coolantC', 'intakeC', 'oilC'];
const SEA_LEVEL_AIR_KPA = 101.3;
/** Of one PID in a row, before its gauge is blanked. */
const MISSES_UNTIL_BLANK = 2;
/** Of any PIDs in a row, before the vehicle counts as lost. */
const MISSES_UNTIL_LOST = 4;

type Readings = Partial<Record<PidName, number>>;

function toValues(readings: Readings): EngineValues {
  const { manifoldKpa, airKpa = SEA_LEVEL_AIR_KPA } = readings;
  return {
    rpm: readings.rpm ?? null,
    boostKpa: manifoldKpa === undefined ? null : manifoldKpa - airKpa,
    coolantC: readings.coolantC ?? null,
    intakeC: readings.intakeC ?? null,
    oilC: readings.oilC ?? null,
    throttlePct: readings.throttlePct ?? null,
  };
}

/**
 * Reads in rounds until the vehicle is lost: every fast value, and the slow ones in turn.
 * The replies set the pace, since Android stops timers while the screen is locked.
 */
export async function pollEngine(
  client: Elm327Client,
  onValues: (values: EngineValues) => void,
): Promise<never> {
  const supported = (name: PidName): boolean => client.supports(PIDS[name]);
  const fast = FAST_PIDS.filter(supported);
  const slow = SLOW_PIDS.filter(supported);
  if (fast.length + slow.length === 0) {
    throw new UserFacingError('The vehicle reports no engine values.');
  }

  const readings: Readings = {};
  const misses: Partial<Record<PidName, number>> = {};
  let missesInARow = 0;

  for (let round = 0; ; round++) {
    const turn = round % slow.length;
    const names = [...(round === 0 ? slow : slow.slice(turn, turn + 1)), ...fast];
    let answered = false;
    for (const name of names) {
      const value = await client.read(PIDS[name]);
      misses[name] = value === null ? (misses[name] ?? 0) + 1 : 0;
      missesInARow = value === null ? missesInARow + 1 : 0;
      if (value !== null) readings[name] = value;
      else if (misses[name] >= MISSES_UNTIL_BLANK) delete readings[name];
      if (missesInARow >= Math.max(MISSES_UNTIL_LOST, names.length)) {
        throw new UserFacingError('The vehicle stopped answering. Check the adapter and ignition.');
      }
      answered ||= value !== null;
    }
    if (answered) onValues(toValues(readings));
  }
}
