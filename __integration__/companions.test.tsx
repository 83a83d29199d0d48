import { act } from '@testing-library/react-native';
import { createLiveActivity, fakeActivities } from 'expo-widgets';
import { sendFromWatch } from 'react-native-watch-connectivity';

import { formatRunTime } from '@/helpers/formatTime';
import { cruise, demoDrive, simulate, wait } from '@/simulator';

import { drive, launchApp, settle } from './support/app';
import { fakePhone } from './support/fakePhone';

const standing = (seconds) => simulate({ seed: 1, script: [wait(seconds)] }).readings;
const cruising = (seconds) =>
  simulate({ seed: 1, phone: 'perfect', startSpeedMps: 20, script: [cruise(20, seconds)] })
    .readings;

const shownOnActivity = () => fakeActivities.log.filter(({ content }) => content);
const askStatus = () => sendFromWatch({ type: 'status' });

function tap(type, commandId, tappedAt = Date.now()) {
  let reply;
  act(() => void (reply = sendFromWatch({ type, commandId, tappedAt })));
  return reply;
}

/** Drives, and gives what the watch was told each second. */
async function driveWatched(readings, seconds) {
  const replies = [];
  const ask = () => void replies.push(askStatus());
  await drive(readings, Object.fromEntries(Array.from({ length: seconds }, (_, s) => [s, ask])));
  return [...replies, askStatus()];
}

beforeEach(() => {
  fakeActivities.log.length = 0;
  fakeActivities.mayStart = true;
});

describe('the live activity', () => {
  it('follows a run at most once a second, and ends with it', async () => {
    await launchApp();
    await drive(demoDrive('drag'));

    expect(fakeActivities.log.map(({ call }) => call).join()).toMatch(/^start(,update){8,},end$/);
    const shown = shownOnActivity();
    const gapsMs = shown.slice(1).map(({ at }, index) => at - shown[index].at);
    expect(Math.min(...gapsMs)).toBeGreaterThanOrEqual(1000);
    expect(shown[5].content).toEqual({
      state: 'Recording',
      speed: expect.stringMatching(/^[1-9]\d+$/),
      speedUnit: 'mph',
      figure: { label: 'Time', value: expect.stringMatching(/^[5-6]\.\d\d s$/) },
    });
  });

  it('shows the gap to the best lap', async () => {
    await launchApp({ pro: true, settings: { mode: 'lap' } });
    await drive(demoDrive('lap'));
    tap('stop', 'stop');
    expect(shownOnActivity().map(({ content }) => content.figure)).toContainEqual({
      label: 'Lap 3 gap',
      value: expect.stringMatching(/^[+−]\d\.\d\d$/),
    });
  });

  it('is started as the screen locks, since iOS starts none afterwards', async () => {
    await launchApp();
    const lock = () => {
      fakePhone.lock();
      fakeActivities.mayStart = false;
    };
    await drive(demoDrive('drag'), { 3.5: lock });

    const states = new Set(shownOnActivity().map(({ content }) => content.state));
    expect(states).toEqual(new Set(['Armed', 'Recording']));
    expect(fakeActivities.running.size).toBe(0);
  });

  it('doesn’t disturb timing when the user has turned it off', async () => {
    fakeActivities.mayStart = false;
    const { data } = await launchApp();
    await drive(demoDrive('drag'));
    expect(await data.library.driveList(false)).toHaveLength(1);
  });

  it('ends one that a killed app left behind', async () => {
    createLiveActivity().start({});
    await launchApp();
    expect(fakeActivities.running.size).toBe(0);
  });
});

describe('the watch', () => {
  it('gets speed, G and times during a run, and the results after it', async () => {
    const { data } = await launchApp();
    const replies = await driveWatched(demoDrive('drag'), 27);

    expect(replies.findLast(({ recording }) => recording)).toEqual({
      state: 'Recording',
      speed: expect.stringMatching(/^\d+ mph$/),
      gForces: expect.stringMatching(/^[↑↓] \d\.\d\d g +[←→] \d\.\d\d g$/),
      times: expect.arrayContaining([expect.stringMatching(/^0–60 mph: \d\.\d\d s$/)]),
      recording: true,
    });
    const [{ headline }] = await data.library.driveList(false);
    expect(replies.at(-1).times).toContain(`0–60 mph: ${formatRunTime(headline.timeMs)}`);
    // WatchConnectivity refuses a message that holds a null.
    expect(JSON.stringify(replies)).not.toContain('null');
  });

  it('starts and stops a drive, and a repeated command does nothing more', async () => {
    const { data } = await launchApp({ settings: { mode: 'free' } });
    await drive(standing(4));

    expect(tap('start', 'one')).toMatchObject({ commandId: 'one', refusal: '', recording: true });
    const { id } = data.recorder.getStatus().drive;
    expect(tap('start', 'one')).toMatchObject({ commandId: 'one', refusal: '' });
    await drive(cruising(15));
    expect(tap('stop', 'two')).toMatchObject({ commandId: 'two', refusal: '', recording: false });
    await settle();
    expect(await data.library.driveList(false)).toMatchObject([{ id }]);

    expect(tap('start', 'one').recording).toBe(false);
    expect(tap('start', 'three').recording).toBe(true);
    expect(tap('stop', 'two')).toMatchObject({ commandId: 'two', recording: true });
  });

  it('is told why a start does nothing', async () => {
    await launchApp();
    expect(tap('start', 'no fix').refusal).toMatch('waiting for GPS');
    await drive(standing(4));
    expect(tap('start', 'drag').refusal).toMatch('starts by itself');
    expect(tap('start', 'old', Date.now() - 11_000).refusal).toMatch('too late');

    await launchApp({ phone: { location: 'denied' } });
    expect(tap('start', 'denied')).toMatchObject({
      state: 'GPS is off',
      refusal: 'Open the cockpit on your phone first.',
      recording: false,
    });
  });

  it.each([{}, { type: 'erase' }, { type: 'start' }])(
    'gets an empty reply to %j',
    async (message) => {
      await launchApp();
      expect(sendFromWatch(message)).toEqual({});
    },
  );
});

it('gives a free user’s hidden time to neither the live activity nor the watch', async () => {
  const { data } = await launchApp({ runsUsed: 5 });
  const replies = await driveWatched(demoDrive('drag'), 27);

  const figures = new Set(shownOnActivity().map(({ content }) => content.figure.value));
  expect(figures).toEqual(new Set(['Hidden']));
  const duringRun = replies.filter(({ recording }) => recording).flatMap(({ times }) => times);
  expect(new Set(duringRun)).toEqual(new Set(['Time: Hidden']));
  expect(replies.at(-1).times).toContain('0–60 mph: Hidden');

  const [{ headline }] = await data.library.driveList(true);
  expect(JSON.stringify(replies)).not.toContain(formatRunTime(headline.timeMs));
});
