import { setTimeout as realSleep } from 'node:timers/promises';

const STEP_MS = 50;

/** Sockets stay real while the app's timers are fake. */
export const fakeOnlyTimers = () =>
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });

/** Runs the fake clock, letting I/O through at each step, and gives the milliseconds it took. */
export async function until(condition, limitMs = 60_000) {
  for (let elapsedMs = 0; elapsedMs <= limitMs; elapsedMs += STEP_MS) {
    if (condition()) return elapsedMs;
    jest.advanceTimersByTime(STEP_MS);
    await realSleep(1);
  }
  throw new Error(`Still false after ${limitMs} ms: ${condition}`);
}

export async function runFor(durationMs) {
  const endAt = Date.now() + durationMs;
  await until(() => Date.now() >= endAt);
}

export async function settle(promise) {
  let settled = false;
  promise.catch(() => {}).then(() => (settled = true));
  await until(() => settled);
  return promise;
}
