// Android stops JavaScript's timers while the screen is locked. Fixes still arrive, so these timers
// also go off at the first fix that comes after their time.

interface Deadline {
  dueAt: number;
  fire(): void;
}

const pending = new Set<Deadline>();

/** Like `setTimeout`. Gives the function that cancels it. */
export function setDeadline(callback: () => void, delayMs: number): () => void {
  const cancel = (): void => {
    clearTimeout(timer);
    pending.delete(deadline);
  };
  const fire = (): void => {
    cancel();
    callback();
  };
  const deadline = { dueAt: Date.now() + delayMs, fire };
  const timer = setTimeout(fire, delayMs);
  pending.add(deadline);
  return cancel;
}

export function fireDueDeadlines(): void {
  const now = Date.now();
  for (const deadline of [...pending]) {
    if (deadline.dueAt <= now && pending.has(deadline)) deadline.fire();
  }
}
