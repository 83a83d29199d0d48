import { UserFacingError } from '@/lib/errors';

import type { CommandChannel } from './CommandChannel';
import { busOf, type Bus } from './messages';

const RESET_TIMEOUT_MS = 3000;
const SETTING_TIMEOUT_MS = 1500;
/** The adapter tries each protocol in turn, and the old ones take seconds each. */
const SEARCH_TIMEOUT_MS = 20_000;
/** No echo, no line feeds, headers on to tell the units apart, and any protocol. */
const SETTINGS = ['ATE0', 'ATL0', 'ATH1', 'ATSP0'];

export const notAnAdapterError = (): Error =>
  new UserFacingError('The device doesn’t answer like an ELM327 adapter.');

export const vehicleSilentError = (): Error =>
  new UserFacingError('The vehicle doesn’t answer. Turn the ignition on.');

async function expectLine(
  channel: CommandChannel,
  command: string,
  pattern: RegExp,
  timeoutMs: number,
): Promise<string | null> {
  const read = (lines: string[]): string | null => lines.find((line) => pattern.test(line)) ?? null;
  const request = { command, timeoutMs, read };
  // A busy or sleeping adapter takes the first command only as a signal to listen.
  return (await channel.ask(request)) ?? channel.ask(request);
}

/** Whether an adapter is at the other end. */
export async function resetAdapter(channel: CommandChannel): Promise<boolean> {
  return (await expectLine(channel, 'ATZ', /ELM|OBD|STN/, RESET_TIMEOUT_MS)) !== null;
}

export async function setUpAdapter(channel: CommandChannel): Promise<Bus> {
  if (!(await resetAdapter(channel))) throw notAnAdapterError();
  for (const setting of SETTINGS) {
    if (!(await expectLine(channel, setting, /OK$/, SETTING_TIMEOUT_MS))) throw notAnAdapterError();
  }

  const outcome = /4100|UNABLE|NODATA|ERROR|STOPPED/;
  const found = await expectLine(channel, '0100', outcome, SEARCH_TIMEOUT_MS);
  if (!found?.includes('4100')) throw vehicleSilentError();

  const bus = busOf((await expectLine(channel, 'ATDPN', /^A?[0-9A-C]$/, SETTING_TIMEOUT_MS)) ?? '');
  if (!bus) throw new UserFacingError('The vehicle doesn’t use one of the OBD2 protocols.');
  return bus;
}
