import { UserFacingError } from '@/lib/errors';

import { CONNECT_TIMEOUT_MS, type OpenLink } from './link';

export function wifiLink(host: string, port: number): OpenLink {
  return (listener) =>
    new Promise((resolve, reject) => {
      // Loaded on first use, because importing it throws in a build without its native half.
      // eslint-disable-next-line @typescript-eslint/no-require-imports
      const sockets: typeof import('react-native-tcp-socket').default = require('react-native-tcp-socket');

      // No `interface: 'wifi'`: on Android it ties the whole app to that network for good, and
      // with Wi-Fi off the library then destroys a socket that it never made, which crashes.
      const options = { host, port, connectTimeout: CONNECT_TIMEOUT_MS };
      const socket = sockets.createConnection(options, () =>
        resolve({
          write: async (text) => void socket.write(text),
          close: () => void socket.destroy(),
        }),
      );
      const onEnded = (): void => {
        reject(
          new UserFacingError(
            `Nothing answers at ${host}:${port}. Join the adapter’s Wi-Fi network, and on Android turn mobile data off.`,
          ),
        );
        listener.onClosed();
      };
      socket.on('data', (data) => listener.onText(data.toString('latin1')));
      socket.on('error', onEnded);
      socket.on('close', onEnded);
    });
}
