import { setTimeout as realSleep } from 'node:timers/promises';

import { fakeRadio } from 'react-native-ble-plx';

import { registerLocationTask } from '@/services/sensors/locationTask';

import {
  ENGINE_VALUES,
  FakeAdapter,
  frameLines,
  PROTOCOLS,
  serveAdapter,
  USUAL_BLE_SERVICES,
} from '../../../../__integration__/support/fakeAdapter';
import { fakePhone } from '../../../../__integration__/support/fakePhone';
import { bleLink } from '../links/ble';
import { wifiLink } from '../links/wifi';
import { ObdConnection } from '../ObdConnection';
import { fakeOnlyTimers, runFor, settle, until } from './clock';

let adapter;
let connection;

const state = () => connection.getState();
const untilStatus = (status) => until(() => state().status === status);
const isRequest = (command) => !command.startsWith('AT');

beforeEach(() => {
  fakeOnlyTimers();
  fakeRadio.reset();
  adapter = new FakeAdapter();
  connection = new ObdConnection();
});

afterEach(() => {
  connection.disconnect();
  jest.useRealTimers();
});

async function overTcp() {
  const server = await serveAdapter(adapter);
  return { ...server, openLink: wifiLink('127.0.0.1', server.port) };
}

async function overBle(services = USUAL_BLE_SERVICES) {
  fakeRadio.devices = [{ id: 'A', name: 'OBDII', services, adapter }];
  return {
    openLink: bleLink('A'),
    connectionCount: () => fakeRadio.connections.size,
    drop: () => fakeRadio.drop('A'),
    close: async () => {},
  };
}

describe.each([
  ['TCP', overTcp],
  ['Bluetooth LE', overBle],
])('an adapter over %s', (_name, plugIn) => {
  let link;
  const start = () => connection.connect({ demo: false, openLink: link.openLink });
  const connect = () => (start(), untilStatus('connected'));

  beforeEach(async () => {
    link = await plugIn();
  });
  afterEach(() => link.close());

  it.each(Object.keys(PROTOCOLS))('reads two control units on %s', async (protocol) => {
    adapter.protocol = protocol;
    adapter.units[0].codes = ['P0133', 'P0301', 'P0420', 'P1A2F'];
    adapter.units.push({ pids: { 0x05: [60] }, codes: ['U0100', 'P0700', 'C0035', 'P0133'] });
    await connect();

    expect(adapter.commands.slice(0, 7).join()).toBe('ATZ,ATE0,ATL0,ATH1,ATSP0,0100,ATDPN');
    expect(state().values).toEqual(ENGINE_VALUES);
    expect((await settle(connection.readFaultCodes())).join()).toBe(
      'C0035,P0133,P0301,P0420,P0700,P1A2F,U0100',
    );
    await settle(connection.clearFaultCodes());
    expect(await settle(connection.readFaultCodes())).toEqual([]);
  });

  it('reads an answer so long that its frame counter wraps', async () => {
    const codes = Array.from({ length: 70 }, (_, n) => `P0${101 + n}`);
    adapter.units[0].codes = codes;
    await connect();
    expect(await settle(connection.readFaultCodes())).toEqual(codes);
  });

  it('asks only for supported values, and assumes sea level without a barometer', async () => {
    adapter.units[0].pids = { 0x0c: [0x0c, 0x80], 0x0b: [150] };
    await connect();
    expect(state().values).toMatchObject({ rpm: 800, oilC: null, coolantC: null });
    expect(state().values.boostKpa).toBeCloseTo(48.7);
    expect(adapter.commands).not.toContain('0105');
  });

  it('waits out a long protocol search', async () => {
    adapter.deliver = (_command, reply, send) =>
      reply.includes('SEARCHING') ? setTimeout(send, 18_000, reply) : send(reply);
    await connect();
    expect(adapter.commands.filter((command) => command === 'ATZ')).toHaveLength(1);
  });

  it('never takes a late reply for the next request’s', async () => {
    await connect();
    const seen = [];
    connection.subscribe(() => seen.push(state()));
    let held = '';
    let delays = 3;
    adapter.deliver = (command, reply, send) => {
      const late = command === '0105' && delays-- === 3;
      if (!late) send(held + reply);
      held = late ? reply : '';
    };
    await until(() => delays < 0);

    expect(seen.length).toBeGreaterThan(4);
    for (const { status, values } of seen) {
      expect({ status, values }).toEqual({ status: 'connected', values: ENGINE_VALUES });
    }
  });

  it('takes no live value in a fault code reply for a code', async () => {
    await connect();
    const [late] = frameLines('can11', 0, [0x41, 0x0c, 0x43, 0x01]);
    adapter.deliver = (command, reply, send) =>
      send(command === '03' ? `${late}\r${reply}` : reply);
    expect(await settle(connection.readFaultCodes())).toEqual(['P0133']);
  });

  it('drops a fault code that a spoiled digit made', async () => {
    await connect();
    let reads = 0;
    adapter.deliver = (command, reply, send) =>
      send(command === '03' && reads++ === 0 ? reply.replace('33', '37') : reply);
    expect(await settle(connection.readFaultCodes())).toEqual(['P0133']);
  });

  it.each([
    ['garbage', '\xff\x03 43 01 x\r43 01 01 33\r>'],
    ['an interruption', 'STOPPED\r>'],
    ['half a long answer', '7E8 10 0A 43 04 01 33 03 01\r>'],
    ['a refusal', '7E8 03 7F 03 21\r>'],
    ['silence', ''],
  ])('gives an error and no codes for %s', async (_what, spoiled) => {
    await connect();
    adapter.deliver = (command, reply, send) => send(command === '03' ? spoiled : reply);
    await expect(settle(connection.readFaultCodes())).rejects.toThrow('didn’t come through');
  });

  it('reads no answer as no codes only while the vehicle is awake', async () => {
    adapter.units[0].codes = null;
    await connect();
    expect(await settle(connection.readFaultCodes())).toEqual([]);
    adapter.ignitionOn = false;
    await expect(settle(connection.readFaultCodes())).rejects.toThrow();
  });

  it('says so when the vehicle refuses to clear, and asks only once', async () => {
    adapter.engineRunning = true;
    await connect();
    await expect(settle(connection.clearFaultCodes())).rejects.toThrow('Stop the engine');
    expect(adapter.commands.filter((command) => command === '04')).toHaveLength(1);
  });

  it('blanks one value that stops coming, and keeps the others', async () => {
    await connect();
    delete adapter.units[0].pids[0x5c];
    await until(() => state().values.oilC === null);
    expect(state()).toMatchObject({ status: 'connected', values: { rpm: 1726 } });
  });

  it('keeps the last values when lost, saves none, and is back after 5 s', async () => {
    await connect();
    expect(connection.valuesForSample({ demo: false })).toEqual(ENGINE_VALUES);
    expect(connection.valuesForSample({ demo: true })).toBeNull();

    link.drop();
    await untilStatus('lost');
    expect(state().values).toEqual(ENGINE_VALUES);
    expect(connection.valuesForSample({ demo: false })).toBeNull();
    await expect(connection.readFaultCodes()).rejects.toThrow('isn’t connected');

    const resets = () => adapter.commands.filter((command) => command === 'ATZ').length;
    await runFor(4800);
    expect(resets()).toBe(1);
    expect(await until(() => resets() === 2)).toBeLessThan(1000);
    await untilStatus('connected');
    expect(state().problem).toBeNull();
  });

  it.each([
    ['silence', () => {}],
    ['garbage', (_command, _reply, send) => send('\x01\xfe?!\r>')],
    ['a stream with no prompt', (_command, _reply, send) => send('41 0C '.repeat(4000))],
  ])('is lost in %s, and recovers when it ends', async (_what, spoil) => {
    await connect();
    const sound = adapter.deliver;
    adapter.deliver = spoil;
    await untilStatus('lost');
    adapter.deliver = sound;
    await untilStatus('connected');
    expect(state().values).toEqual(ENGINE_VALUES);
  });

  it('saves no stale values while timers are stopped', async () => {
    await connect();
    adapter.deliver = () => {};
    jest.setSystemTime(Date.now() + 2500);
    expect(state().status).toBe('connected');
    expect(connection.valuesForSample({ demo: false })).toBeNull();
  });

  it('is found to be lost, and is back, on a locked phone whose timers have stopped', async () => {
    async function secondsOfFixesUntil(status) {
      let seconds = 0;
      for (; state().status !== status && seconds < 30; seconds++) {
        jest.setSystemTime(Date.now() + 1000);
        await fakePhone.task({ data: { locations: [] } });
        for (let turn = 0; turn < 100 && state().status !== status; turn++) await realSleep(1);
      }
      return seconds;
    }
    registerLocationTask();
    await connect();
    const sound = adapter.deliver;
    adapter.deliver = () => {};
    expect(await secondsOfFixesUntil('lost')).toBeLessThan(10);
    adapter.deliver = sound;
    expect(await secondsOfFixesUntil('connected')).toBeLessThan(10);
  });

  it('asks for the ignition, and connects once it is on', async () => {
    adapter.ignitionOn = false;
    start();
    await until(() => state().problem);
    expect(state()).toMatchObject({
      status: 'connecting',
      problem: expect.stringMatching('ignition on'),
    });
    adapter.ignitionOn = true;
    await untilStatus('connected');
  });

  it('sends no vehicle request to a device that isn’t an adapter', async () => {
    adapter.deliver = (_command, _reply, send) => send('login>');
    start();
    await until(() => state().problem);
    expect(state().problem).toMatch('ELM327');
    expect(adapter.commands.filter(isRequest)).toEqual([]);
  });

  it('holds one connection after a quick off and on, and none once off', async () => {
    start();
    await Promise.resolve();
    await connect();
    await until(() => link.connectionCount() === 1);

    connection.disconnect();
    await until(() => link.connectionCount() === 0);
    const sent = adapter.commands.length;
    await runFor(6000);
    expect(adapter.commands).toHaveLength(sent);
    expect(state().status).toBe('off');
  });
});

describe('finding the adapter', () => {
  it('names the address that doesn’t answer', async () => {
    const { openLink, port, close } = await overTcp();
    await close();
    connection.connect({ demo: false, openLink });
    await until(() => state().problem);
    expect(state().problem).toMatch(`Nothing answers at 127.0.0.1:${port}.`);
  });

  it.each([
    ['one characteristic', [[{ id: 'ffe1', notify: true, write: 'withResponse', wired: true }]]],
    [
      'an unusual pair behind another service',
      [
        [{ id: 'fe59', notify: true, write: 'withResponse' }],
        [
          { id: 'abc1', notify: true, wired: true },
          { id: 'abc2', write: 'withResponse', wired: true },
        ],
      ],
    ],
  ])('talks through %s', async (_layout, services) => {
    connection.connect({ demo: false, ...(await overBle(services)) });
    await untilStatus('connected');
    expect(state().values).toEqual(ENGINE_VALUES);
  });

  it('lets go of a Bluetooth device with no serial pair', async () => {
    connection.connect({ demo: false, ...(await overBle([[{ id: '2a19', notify: true }]])) });
    await until(() => state().problem);
    expect(state().problem).toMatch('ELM327');
    expect(fakeRadio.connections.size).toBe(0);
  });

  it('says that Bluetooth is off, and connects once it is on', async () => {
    fakeRadio.state = 'PoweredOff';
    connection.connect({ demo: false, ...(await overBle()) });
    await until(() => state().problem);
    expect(state().problem).toMatch('Bluetooth is off');
    fakeRadio.state = 'PoweredOn';
    await untilStatus('connected');
  });
});
