import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { brake, launch, simulate, wait } from '@/simulator';

import { drive, launchApp, press, settle } from './support/app';
import { fakeStorage } from './support/fakeStorage';

const call = () => screen.getByTestId('reaction-call');
const reactionsMs = async () =>
  (
    await fakeStorage.sql.all(
      "SELECT time_ms AS timeMs FROM measurements WHERE kind = 'reaction'",
      [],
    )
  ).map(({ timeMs }) => timeMs);

/** The lights are opened at 5 s, and green comes 1.5 s + 2.5 s later. */
async function launchAt(launchS, checks) {
  await launchApp();
  const run = simulate({
    seed: 3,
    script: [wait(launchS), launch({ toMps: 30 }), brake(), wait(4)],
  });
  await drive(run.readings, {
    5: () => {
      const random = jest.spyOn(Math, 'random').mockReturnValue(0.5);
      fireEvent.press(screen.getByRole('button', { name: 'Reaction' }));
      return jest.advanceTimersByTimeAsync(0).then(() => random.mockRestore());
    },
    ...checks,
  });
}

test('reaction is the time from green to first movement', async () => {
  await launchAt(9.4, {
    8.5: () => expect(call()).toHaveTextContent('Wait for green'),
    9.01: () =>
      waitFor(() => expect(call()).toHaveTextContent('Go'), { interval: 2, timeout: 100 }),
    13: () => expect(screen.queryByTestId('reaction-call')).toBeNull(),
  });
  const [reactionMs] = await reactionsMs();
  expect(Math.abs(reactionMs - 400)).toBeLessThan(80);
});

test('a start before green is a red light', async () => {
  await launchAt(7.5, { 8.2: () => expect(call()).toHaveTextContent('Red light') });
  expect((await reactionsMs())[0]).toBeLessThan(-1000);
  expect(screen.getByText('Red light')).toBeOnTheScreen();
});

test('closing the lights leaves the next run without a reaction time', async () => {
  await launchAt(10, { 7: () => fireEvent.press(screen.getByRole('button', { name: 'Close' })) });
  expect(screen.getByTestId('slip')).toBeOnTheScreen();
  expect(await reactionsMs()).toEqual([]);
});

test('the demo start has a reaction time', async () => {
  await launchApp();
  await press('Reaction');
  await press('Watch a demo start');
  for (let step = 0; step < 60; step++) await settle(100);
  await settle(30_000);
  const [reactionMs] = await reactionsMs();
  expect(reactionMs).toBeGreaterThan(100);
  expect(reactionMs).toBeLessThan(500);
});
