import { watchEvents } from 'react-native-watch-connectivity';

import type { WatchResponder } from './protocol';

export const listenToWatch = (respond: WatchResponder): (() => void) =>
  watchEvents.addListener('message', (message, reply) => reply?.(respond(message) ?? {}));
