// Records a drive into a real file, and is killed in the middle of its Nth change to the disk.
// Arguments: the database's path, a JSON file of `{ settings, readings }`, and N (0 for never).
// Prints what the user had been shown by then.

import fs from 'node:fs';

import type { Reading } from '@/engine/readings';
import type { RecorderSettings } from '@/services/recorder/types';

import { openNodeConnection } from './nodeConnection';
import { NodeServices } from './nodeServices';

const [databasePath, drivePath, killAt] = process.argv.slice(2);
const { settings, readings } = JSON.parse(fs.readFileSync(drivePath, 'utf8')) as {
  settings: Partial<RecorderSettings>;
  readings: Reading[];
};
const { writeSync } = fs;
const seen = { nowS: 0, diskChanges: 0, countedIds: [] as string[] };

function countChange(beforeDying: () => void): void {
  if (++seen.diskChanges !== Number(killAt)) return;
  beforeDying();
  writeSync(process.stdout.fd, JSON.stringify(seen));
  process.kill(process.pid, 'SIGKILL');
}

Object.assign(fs, {
  writeSync(fd: number, bytes: Uint8Array, offset: number, length: number, at: number): number {
    // SQLite relies on a sector being written whole, but on nothing larger.
    countChange(() => writeSync(fd, bytes, offset, length > 1024 ? 1024 : 0, at));
    return writeSync(fd, bytes, offset, length, at);
  },
  // A killed process loses nothing that the system already has, so flushing would only be slow.
  fsyncSync: () => countChange(() => {}),
});

function* watched(): Generator<Reading> {
  for (const reading of readings) {
    seen.nowS = Math.max(seen.nowS, reading.timeS);
    yield reading;
  }
}

async function main(): Promise<void> {
  const services = new NodeServices(openNodeConnection(databasePath), {
    policy: {
      mayTimeLaps: () => true,
      withholdsNextZeroToSixty: () => false,
      countZeroToSixty: (id) => seen.countedIds.push(id),
    },
  });
  await services.launch();
  await services.record(watched(), settings);
  writeSync(process.stdout.fd, JSON.stringify(seen));
}

void main();
