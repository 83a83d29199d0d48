// `npm start`: serves the app on localhost and opens it in a browser.
import { fork } from 'node:child_process';
import { createRequire } from 'node:module';

import getPort, { portNumbers } from 'get-port';
import open from 'open';
import waitPort from 'wait-port';

const port = await getPort({ port: portNumbers(8081, 8099) });

fork(
  createRequire(import.meta.url).resolve('expo/bin/cli'),
  ['start', '--web', '--localhost', '--port', String(port)],
  {
    env: {
      ...process.env,
      // Otherwise the Expo CLI calls its own servers and announces itself on the local network.
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      // It also quits when it finds no browser to open, as over SSH.
      BROWSER: 'none',
    },
  },
).on('exit', (code) => process.exit(code ?? 1));

await waitPort({ port, output: 'silent' });
const url = `http://localhost:${port}`;
console.log(`The app is at ${url}. The first load takes a minute.`);
await open(url).catch(() => console.log('Open that address in a browser.'));
