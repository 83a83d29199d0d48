import { act, screen } from '@testing-library/react-native';
import { files } from 'expo-file-system';

import { SCHEMA_VERSION } from '@/services/database/schema';
import { demoDrive } from '@/simulator';

import { drive, launchApp, openTab, restartApp, settle } from './support/app';
import { fakePhone } from './support/fakePhone';
import { fakeStorage } from './support/fakeStorage';

test('a full disk is shown, the slip still opens, and the run is saved later', async () => {
  const { data } = await launchApp();
  fakeStorage.writeError = new Error('database or disk is full');

  await drive(demoDrive('drag'), {
    12: () => expect(screen.getByText(/Storage is full/)).toBeOnTheScreen(),
  });
  expect(screen.getByRole('button', { name: 'Analyse' })).toBeOnTheScreen();

  fakeStorage.writeError = null;
  await settle(5000);
  expect(data.recorder.getStatus().saveError).toBeNull();
  expect(await data.library.driveList(false)).toHaveLength(1);
});

test('History says so when the drives are from a newer version', async () => {
  await launchApp();
  await fakeStorage.sql.exec(`PRAGMA user_version = ${SCHEMA_VERSION + 1}`);
  await restartApp();
  await openTab('History');

  expect(screen.getByText(/saved by a newer version/)).toBeOnTheScreen();
});

test('files that a closed app left in the cache are gone after the next launch', async () => {
  await launchApp();
  fakePhone.choose('time_s');
  files.set('file:///cache/exports/drag.csv', Buffer.from('time_s'));
  await restartApp();

  expect([...files.keys()]).toEqual([]);
});

test('approximate location records nothing, until precise location is allowed', async () => {
  await launchApp({ phone: { location: 'approximate' } });
  expect(fakePhone.isGpsRunning).toBe(false);

  act(fakePhone.lock);
  fakePhone.location = 'granted';
  act(fakePhone.unlock);
  await settle();
  expect(fakePhone.isGpsRunning).toBe(true);
});

test('motion denied means GPS only', async () => {
  await launchApp({ phone: { motion: 'denied' } });

  expect(fakePhone.isGpsRunning).toBe(true);
  expect(fakePhone.accelerometer.size).toBe(0);
});
