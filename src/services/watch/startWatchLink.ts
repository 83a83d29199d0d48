import type { Units } from '@/helpers/formatUnits';
import type { Recorder, Unsubscribe } from '@/services/recorder/types';

import { watchRequestSchema, type WatchAcknowledgement, type WatchCommand } from './protocol';
import { listenToWatch } from './session';
import { watchStatusOf } from './watchStatus';

/** A tap that was held up for longer, say while the app launched, is no longer what the driver wants. */
const COMMAND_LIFE_MS = 10_000;

/** Gives the reason when there is nothing to be done. */
function carryOut(type: WatchCommand['type'], recorder: Recorder): string {
  const { drive, source } = recorder.getStatus();
  if (type === 'stop') {
    if (drive) recorder.stopDrive();
    return '';
  }
  if (drive) return '';
  // Neither system lets a locked phone turn GPS on.
  if (source !== 'phone') return 'Open the cockpit on your phone first.';
  const frame = recorder.getFrame();
  if (!frame || frame.phase === 'waiting_for_gps') return 'The phone is waiting for GPS.';
  recorder.startDrive();
  return recorder.getStatus().drive ? '' : 'This run starts by itself when you move off.';
}

/** Answers the watch's questions, and carries each of its commands out once. */
export function startWatchLink(recorder: Recorder, getUnits: () => Units): Unsubscribe {
  const refusalsByCommandId = new Map<string, string>();

  function acknowledge({ type, commandId, tappedAt }: WatchCommand): WatchAcknowledgement {
    const expired = Date.now() - tappedAt > COMMAND_LIFE_MS;
    const refusal =
      refusalsByCommandId.get(commandId) ??
      (expired ? 'That came too late. Tap again.' : carryOut(type, recorder));
    refusalsByCommandId.set(commandId, refusal);
    return { commandId, refusal };
  }

  return listenToWatch((message) => {
    const request = watchRequestSchema.safeParse(message).data;
    if (!request) return null;
    const acknowledgement = request.type === 'status' ? null : acknowledge(request);
    const status = watchStatusOf(recorder.getFrame(), recorder.getStatus(), getUnits());
    return { ...status, ...acknowledgement };
  });
}
