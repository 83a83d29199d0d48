import { act, fireEvent, screen } from '@testing-library/react-native';
import { fakeRadio } from 'react-native-ble-plx';
import { createConnection } from 'react-native-tcp-socket';

import { demoDrive } from '@/simulator';

import { drive, goBack, launchApp, openSettings, press, restartApp, settle } from './support/app';
import { FakeAdapter, serveAdapter, USUAL_BLE_SERVICES } from './support/fakeAdapter';
import { fakePhone } from './support/fakePhone';

const ON_BLE = { pro: true, settings: { obdMode: 'ble', obdDeviceId: 'A' } };
const METRIC = { units: { speed: 'kmh', distance: 'm' } };

let adapter;

beforeEach(() => {
  // Replies take time on Jest's clock, so that nothing happens between a test's steps.
  adapter = new FakeAdapter({ deliver: (_command, reply, send) => setTimeout(send, 40, reply) });
  createConnection.mockClear();
  fakeRadio.reset();
  fakeRadio.devices = [
    { id: 'B', name: 'Headphones' },
    { id: 'C', name: null },
    { id: 'A', name: 'OBDII', services: USUAL_BLE_SERVICES, adapter },
  ];
});

async function openObd() {
  await openSettings();
  await press(/OBD2/);
}

async function waitForText(text) {
  for (let tries = 0; tries < 300 && !screen.queryByText(text); tries++) await settle(40);
  expect(screen.getByText(text)).toBeVisible();
}

/** A real drag run, with turns of the event loop between readings for the adapter's replies. */
function driveWithAdapter(at = {}) {
  const turn = () => jest.advanceTimersByTimeAsync(0);
  const turns = Array.from({ length: 600 }, (_, step) => [step / 20, turn]);
  return drive(demoDrive('drag'), { ...Object.fromEntries(turns), ...at });
}

async function samplesOfLastDrive({ data: { library } }) {
  const [{ id }] = await library.driveList(true);
  return (await library.trace(id, true)).samples;
}

it('acceptance 9: the OBD demo shows values and a fault code, and asks before clearing', async () => {
  const { data } = await launchApp();
  await openObd();
  await press('Demo', 'switch');
  await waitForText('P0420');

  expect(screen.getByTestId('obd-rpm')).toHaveTextContent(/\d{3} rpm/);
  expect(screen.getByTestId('obd-boostKpa')).toHaveTextContent(/\d\.\d psi/);
  expect(screen.getByTestId('obd-coolantC')).toHaveTextContent(/\d{3} °F/);
  expect(screen.getByTestId('obd-throttlePct')).toHaveTextContent(/\d %/);
  expect(screen.getAllByText(/^[PCBU]\d{4}$/)).toHaveLength(1);
  expect(await data.library.faultCodes()).toEqual([]);

  await press('Clear codes');
  expect(screen.getByText('Clear fault codes?')).toBeOnTheScreen();
  await press('Cancel');
  await press('Read codes');
  await settle(1000);
  expect(screen.getByText('P0420')).toBeVisible();

  await press('Clear codes');
  await press('Clear');
  await waitForText('No fault codes');
});

it('saves demo values with a demo drive, and never with a real one', async () => {
  const runtime = await launchApp({ settings: { obdMode: 'demo' } });
  await driveWithAdapter();
  const real = await samplesOfLastDrive(runtime);
  expect(real.length).toBeGreaterThan(100);
  expect(real.filter(({ rpm }) => rpm !== null)).toEqual([]);

  const restarted = await restartApp();
  await press('Run demo');
  await settle(40_000);
  const rpms = (await samplesOfLastDrive(restarted)).map(({ rpm }) => rpm);
  expect(Math.max(...rpms)).toBeGreaterThan(5000);
});

it.each(['Bluetooth, Pro', 'Wi-Fi, Pro'])('opens the paywall for %s', async (name) => {
  await launchApp();
  await openObd();
  await press(name, 'radio');
  expect(screen.getByTestId('paywall')).toBeVisible();
});

it('connects to no stored adapter without Pro', async () => {
  await launchApp({ ...ON_BLE, pro: false });
  await settle(2000);
  expect(adapter.commands).toEqual([]);
});

it('scans, connects, and keeps the fault codes for when the adapter is away', async () => {
  await launchApp({ pro: true, settings: METRIC });
  await openObd();
  await press('Bluetooth', 'radio');
  await press('Scan for adapters');
  const listed = screen.getAllByText(/OBDII|Headphones/).map(({ props }) => props.children);
  expect(listed).toEqual(['OBDII', 'Headphones']);

  await press('OBDII', 'radio');
  expect(fakeRadio.scanning).toBe(false);
  await waitForText('P0133');
  expect(screen.getByTestId('obd-boostKpa')).toHaveTextContent('Boost0.52 bar');
  expect(screen.getByTestId('obd-oilC')).toHaveTextContent('Oil100 °C');

  await press('Demo', 'switch');
  await waitForText('P0420');
  expect(screen.queryByText('P0133')).toBeNull();
  await press('Demo', 'switch');

  await restartApp();
  await openObd();
  expect(screen.getByText('P0133')).toBeVisible();
  expect(screen.queryByText('P0420')).toBeNull();
  expect(screen.queryByRole('button', { name: 'Clear codes' })).toBeNull();
});

it('keeps the codes when the vehicle refuses to clear them, and forgets them when it does', async () => {
  const { data } = await launchApp(ON_BLE);
  await openObd();
  await waitForText('P0133');

  adapter.engineRunning = true;
  await press('Clear codes');
  await press('Clear');
  await waitForText(/didn’t clear the codes/);
  expect(await data.library.faultCodes()).toMatchObject([{ code: 'P0133' }]);

  adapter.engineRunning = false;
  await press('Clear codes');
  await press('Clear');
  await waitForText('No fault codes');
  expect(await data.library.faultCodes()).toEqual([]);
});

it('disables Bluetooth while it is denied', async () => {
  fakeRadio.state = 'Unauthorized';
  await launchApp({ pro: true });
  await openObd();
  await press('Bluetooth', 'radio');
  expect(screen.getByRole('radio', { name: 'Bluetooth' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Open phone settings' })).toBeVisible();

  act(fakePhone.lock);
  fakeRadio.state = 'PoweredOn';
  act(fakePhone.unlock);
  await settle();
  expect(screen.getByRole('radio', { name: 'Bluetooth' })).toBeEnabled();
});

it('connects over Wi-Fi only to an address that the user has entered', async () => {
  const server = await serveAdapter(adapter);
  try {
    await launchApp({ pro: true });
    await openObd();
    await press('Wi-Fi', 'radio');
    fireEvent.changeText(screen.getByLabelText('Host'), '127.0.0');
    fireEvent.changeText(screen.getByLabelText('Port'), '70000');
    await press('Connect');
    expect(screen.getByText(/IP address or host name/)).toBeVisible();
    expect(screen.getByText(/from 1 to 65535/)).toBeVisible();
    expect(createConnection).not.toHaveBeenCalled();

    fireEvent.changeText(screen.getByLabelText('Host'), ' 127.0.0.1 ');
    fireEvent.changeText(screen.getByLabelText('Port'), String(server.port));
    await press('Connect');
    await waitForText('P0133');

    await press('None', 'radio');
  } finally {
    await server.close();
  }
});

it('goes on timing when the adapter is lost, and saves its values only until then', async () => {
  const runtime = await launchApp(ON_BLE);
  await waitForText('1726');
  const unplug = () => {
    fakeRadio.devices = [];
    fakeRadio.drop('A');
  };
  await driveWithAdapter({ 12: unplug });

  expect(screen.getByTestId('result-0–60 mph')).toBeVisible();
  const samples = await samplesOfLastDrive(runtime);
  expect(samples[40]).toMatchObject({ rpm: 1726, boostKpa: 52, coolantC: 83, throttlePct: 20 });
  expect(samples.at(-1).rpm).toBeNull();

  await goBack();
  await openObd();
  expect(screen.getByText('Adapter lost')).toBeVisible();
  expect(screen.getByTestId('obd-rpm')).toHaveTextContent(/1726/);
});

it('lets go of the adapter once a locked phone has stopped timing', async () => {
  const { data } = await launchApp(ON_BLE);
  await waitForText('1726');
  act(() => {
    data.recorder.stopDrive();
    fakePhone.lock();
  });
  await settle(100);
  expect(fakeRadio.connections.size).toBe(0);

  act(fakePhone.unlock);
  await waitForText('1726');
});
