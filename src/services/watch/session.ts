import type { WatchResponder } from './protocol';

/** Only an iPhone has a watch to listen to. */
export const listenToWatch =
  (_respond: WatchResponder): (() => void) =>
  () =>
    undefined;
