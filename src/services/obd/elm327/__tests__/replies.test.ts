import fc from 'fast-check';

import {
  faultCodeLines,
  frameLines,
  interleave,
  PROTOCOLS,
} from '../../../../../__integration__/support/fakeAdapter';
import { CommandChannel } from '../CommandChannel';
import { faultCodesIn } from '../faultCodes';
import { busOf, readReply } from '../messages';
import { pidData } from '../pids';

const SEEDED = { seed: 327, numRuns: 1000 };

/** The lines that the channel makes of text that arrives in pieces of the given sizes. */
async function linesOf(text, pieceSizes = [20]) {
  const channel = await CommandChannel.open(async (listener) => ({
    write: async () => {
      const whole = `${text}\r\r>`;
      for (let at = 0, n = 0; at < whole.length; n++) {
        listener.onText(whole.slice(at, (at += pieceSizes[n % pieceSizes.length])));
      }
    },
    close() {},
  }));
  return channel.ask({ command: '03', timeoutMs: 60_000, read: (lines) => lines });
}

async function codesOf(text, bus, pieceSizes?) {
  return faultCodesIn(readReply(await linesOf(text, pieceSizes), bus), bus);
}

describe('fault codes from replies written by hand', () => {
  it.each([
    [
      'four codes across two CAN frames',
      'can',
      '7E8 10 0A 43 04 01 33 03 01\r7E8 21 04 20 C1 00 55 55 55',
      ['P0133', 'P0301', 'P0420', 'U0100'],
    ],
    ['a count byte, which is no part of a code', 'can', '7E8 04 43 01 01 33', ['P0133']],
    ['padding after a single frame', 'can', '7E8 02 43 00 AA AA AA AA AA', []],
    ['a 29-bit header', 'can', '18 DA F1 10 04 43 01 92 34', ['B1234']],
    ['ISO 9141, with no count', 'kline', '48 6B 10 43 01 33 00 00 00 00 3A', ['P0133']],
    ['a bus start-up remark', 'kline', 'BUS INIT: ...OK\r83 F1 11 43 40 35 3D', ['C0035']],
    ['no answer', 'can', 'NO DATA', []],
    ['a count that disagrees', 'can', '7E8 04 43 02 01 33', null],
    ['a frame out of order', 'can', '7E8 10 0A 43 04 01 33 03 01\r7E8 22 04 20 C1 00 0 0', null],
    ['a wrong checksum', 'kline', '48 6B 10 43 01 37 00 00 00 00 3A', null],
    ['a frame that the adapter marks as bad', 'can', '7E8 04 43 01 01 33 <DATA ERROR', null],
    ['an overflow', 'can', '7E8 04 43 01 01 33\rBUFFER FULL', null],
    ['no headers', 'can', '43 01 01 33', null],
    ['an unknown command', 'can', '?', null],
  ])('%s', async (_what, bus, text, codes) => {
    expect(await codesOf(text, bus)).toEqual(codes);
  });

  it('checks J1850 frames with the CRC whose published check value is 4B', () => {
    expect(readReply(['3132333435363738394B'], 'j1850').damaged).toBe(false);
    expect(readReply(['3132333435363738394C'], 'j1850').damaged).toBe(true);
  });

  it('knows no bus for a protocol outside OBD2', () => {
    expect(['0', 'A0', 'A', 'AA', 'B'].map(busOf)).toEqual([null, null, null, null, null]);
  });
});

describe('properties', () => {
  const code = fc
    .tuple(fc.constantFrom(...'PCBU'), fc.integer({ min: 1, max: 0x3fff }))
    .map(([system, number]) => system + number.toString(16).toUpperCase().padStart(4, '0'));
  const protocol = fc.constantFrom(...Object.keys(PROTOCOLS));
  const vehicleOn = (protocols) =>
    fc
      .tuple(
        protocols,
        fc.array(fc.uniqueArray(code, { maxLength: 12 }), { minLength: 1, maxLength: 2 }),
      )
      .map(([name, units]) => ({
        bus: busOf(PROTOCOLS[name]),
        lines: interleave(units.map((codes, unit) => faultCodeLines(name, unit, codes))),
        codes: [...new Set(units.flat())].sort(),
      }));
  const vehicle = vehicleOn(protocol);
  const check = (...args) => fc.assert(fc.asyncProperty(...args), SEEDED);
  const expectNoneInvented = (found, real) =>
    expect(real).toEqual(expect.arrayContaining(found ?? []));

  it('reads the same codes however the adapter spells and splits them', () =>
    check(
      vehicle,
      fc.subarray([
        (text) => `SEARCHING...\r${text}`,
        (text) => `03\r${text}`,
        (text) => text.replaceAll('\r', '\r\n'),
        (text) => text.replaceAll(' ', ''),
        (text) => text.replaceAll('4', '\x004'),
        (text) => text.toLowerCase(),
      ]),
      fc.array(fc.integer({ min: 1, max: 40 }), { minLength: 1 }),
      async ({ bus, lines, codes }, habits, pieceSizes) => {
        const text = habits.reduce((plain, habit) => habit(plain), lines.join('\r'));
        expect(await codesOf(text, bus, pieceSizes)).toEqual(codes);
      },
    ));

  it('invents no code when a reply is cut short anywhere', () =>
    check(vehicle, fc.nat(), async ({ bus, lines, codes }, at) => {
      const text = lines.join('\r');
      expectNoneInvented(await codesOf(text.slice(0, at % text.length), bus), codes);
    }));

  it('invents no code when lines are lost, doubled or shuffled', () =>
    check(vehicle, fc.array(fc.nat()), async ({ bus, lines, codes }, picks) => {
      const text = picks.map((pick) => lines[pick % lines.length]).join('\r');
      expectNoneInvented(await codesOf(text, bus), codes);
    }));

  it('invents no code when a digit changes on a bus with a check byte', () =>
    check(
      vehicleOn(fc.constantFrom('pwm', 'iso9141', 'kwp')),
      fc.nat(),
      fc.constantFrom(...'0123456789ABCDEF'),
      async ({ bus, lines, codes }, at, digit) => {
        const characters = [...lines.join('\r')];
        characters[at % characters.length] = digit;
        expectNoneInvented(await codesOf(characters.join(''), bus), codes);
      },
    ));

  it('finds no code and no value in noise', () =>
    check(
      fc.constantFrom('can', 'kline', 'j1850'),
      fc.oneof(
        fc.string({ unit: 'binary', size: 'medium' }),
        fc.string({ unit: fc.constantFrom('7E8', '43', '41', '0C', '10', '21', '4', ' ', '\r') }),
      ),
      async (bus, noise) => {
        const reply = readReply(await linesOf(noise), bus);
        expect(faultCodesIn(reply, bus) ?? []).toEqual([]);
        expect(pidData(reply, 0x0c, 2)).toEqual([]);
      },
    ));

  it('finds no code in any live value, and no value under another PID', () =>
    check(
      protocol,
      fc.integer({ min: 0, max: 254 }),
      fc.array(fc.constantFrom(0x43, 0x41, 0x01, 0xff), { minLength: 1, maxLength: 4 }),
      async (name, pid, data) => {
        const bus = busOf(PROTOCOLS[name]);
        const reply = readReply(await linesOf(frameLines(name, 0, [0x41, pid, ...data])[0]), bus);
        expect(faultCodesIn(reply, bus)).toBeNull();
        expect(pidData(reply, pid, data.length)).toEqual([data]);
        expect(pidData(reply, pid + 1, 1)).toEqual([]);
      },
    ));
});
