import { createServer } from 'node:net';

// An ELM327 on a vehicle, which shares no code with the app's client or its demo unit.

export const PROTOCOLS = { pwm: '1', iso9141: '3', kwp: '5', can11: '6', can29: '7' };

const hex = (bytes) => bytes.map((byte) => byte.toString(16).toUpperCase().padStart(2, '0'));

const chunks = (items, size) =>
  Array.from({ length: Math.ceil(items.length / size) }, (_, n) =>
    items.slice(n * size, (n + 1) * size),
  );

const padded = (bytes, length, filler) => [...bytes, ...Array(length - bytes.length).fill(filler)];

function crc8(bytes) {
  let register = 0xff;
  for (const byte of bytes) {
    for (let mask = 0x80; mask; mask >>= 1) {
      const feedback = !!(register & 0x80) !== !!(byte & mask);
      register = ((register << 1) & 0xff) ^ (feedback ? 0x1d : 0);
    }
  }
  return ~register & 0xff;
}

/** The lines in which the unit with this index sends one message. */
export function frameLines(protocol, unit, bytes) {
  const address = 0x10 + 8 * unit;
  if (protocol.startsWith('can')) {
    const header = protocol === 'can11' ? [`7E${8 + unit}`] : hex([0x18, 0xda, 0xf1, address]);
    const frames =
      bytes.length <= 7
        ? [[bytes.length, ...bytes]]
        : [
            [0x10 + (bytes.length >> 8), bytes.length & 0xff, ...bytes.slice(0, 6)],
            ...chunks(bytes.slice(6), 7).map((rest, n) =>
              padded([0x20 + ((n + 1) % 16), ...rest], 8, 0xaa),
            ),
          ];
    return frames.map((frame) => [...header, ...hex(frame)].join(' '));
  }
  const start = { pwm: [0x41, 0x6b], iso9141: [0x48, 0x6b], kwp: [0x80 + bytes.length, 0xf1] };
  const frame = [...start[protocol], address, ...bytes];
  const check = protocol === 'pwm' ? crc8(frame) : frame.reduce((a, b) => a + b) % 256;
  return [hex([...frame, check]).join(' ')];
}

export function faultCodeLines(protocol, unit, codes) {
  const pairs = codes.flatMap((code) => {
    const word = ('PCBU'.indexOf(code[0]) << 14) | parseInt(code.slice(1), 16);
    return [word >> 8, word & 0xff];
  });
  if (protocol.startsWith('can')) return frameLines(protocol, unit, [0x43, codes.length, ...pairs]);
  const groups = pairs.length ? chunks(pairs, 6) : [[]];
  return groups.flatMap((group) => frameLines(protocol, unit, [0x43, ...padded(group, 6, 0)]));
}

/** One line from each list in turn, as when units answer at once. */
export const interleave = (lists) =>
  lists
    .flatMap((lines) => lines.map((line, turn) => ({ line, turn })))
    .sort((a, b) => a.turn - b.turn)
    .map(({ line }) => line);

export const ENGINE_VALUES = {
  rpm: 1726,
  boostKpa: 52,
  coolantC: 83,
  intakeC: 30,
  oilC: 100,
  throttlePct: 20,
};

export class FakeAdapter {
  protocol = 'can11';
  units = [
    {
      pids: {
        0x0c: [0x1a, 0xf8],
        0x0b: [150],
        0x33: [98],
        0x05: [123],
        0x0f: [70],
        0x5c: [140],
        0x11: [51],
      },
      codes: ['P0133'],
    },
  ];
  ignitionOn = true;
  engineRunning = false;
  commands = [];
  /** Takes each reply on its way out. A test swaps it to delay, drop or spoil replies. */
  deliver = (_command, reply, send) => send(reply);

  private settings = { E: true, L: true, H: false };
  private searched = false;
  private typed = '';

  constructor(changes = {}) {
    Object.assign(this, changes);
  }

  receive(text, send) {
    const commands = (this.typed + text).split('\r');
    this.typed = commands.pop();
    for (const command of commands) {
      this.commands.push(command);
      const lines = [...(this.settings.E ? [command] : []), ...this.answer(command), '', '>'];
      this.deliver(command, lines.join(this.settings.L ? '\r\n' : '\r'), send);
    }
  }

  private answer(command) {
    const setting = /^AT([ELH])([01])$/.exec(command);
    if (setting) this.settings[setting[1]] = setting[2] === '1';
    if (setting || command === 'ATSP0') return ['OK'];
    if (command === 'ATDPN') return [`A${this.searched ? PROTOCOLS[this.protocol] : 0}`];
    if (command === 'ATZ') {
      this.settings = { E: true, L: true, H: false };
      this.searched = false;
      return ['\0', 'ELM327 v2.1'];
    }
    if (!/^(01[0-9A-F]{2}|03|04)$/.test(command) || !this.settings.H) return ['?'];
    if (!this.ignitionOn)
      return this.searched ? ['NO DATA'] : ['SEARCHING...', 'UNABLE TO CONNECT'];

    const remarks = this.searched ? [] : ['SEARCHING...'];
    this.searched = true;
    // The last unit is the quickest, so that no test leans on the engine answering first.
    const lines = interleave(this.units.map((_, n) => this.unitAnswer(n, command)).reverse());
    return [...remarks, ...(lines.length ? lines : ['NO DATA'])];
  }

  private unitAnswer(index, command) {
    const unit = this.units[index];
    const say = (...bytes) => frameLines(this.protocol, index, bytes);
    if (command === '03') return unit.codes ? faultCodeLines(this.protocol, index, unit.codes) : [];
    if (command === '04') {
      if (this.engineRunning) return say(0x7f, 0x04, 0x22);
      unit.codes = [];
      return [...say(0x7f, 0x04, 0x78), ...say(0x44)];
    }
    const pid = parseInt(command.slice(2), 16);
    if (pid % 0x20 !== 0) return unit.pids[pid] ? say(0x41, pid, ...unit.pids[pid]) : [];

    const later = Object.keys(unit.pids).filter((id) => Number(id) > pid);
    const offsets = new Set(later.map((id) => Math.min(Number(id) - pid, 0x20)));
    const bits = [...offsets].reduce((sum, offset) => sum + 2 ** (32 - offset), 0);
    return bits ? say(0x41, pid, ...[24, 16, 8, 0].map((shift) => (bits >>> shift) & 0xff)) : [];
  }
}

/** Serves the adapter over real TCP, on a free loopback port. */
export async function serveAdapter(adapter) {
  const sockets = new Set<import('node:net').Socket>();
  const server = createServer({ noDelay: true }, (socket) => {
    sockets.add(socket);
    socket.on('close', () => sockets.delete(socket));
    socket.on('error', () => {});
    socket.on('data', (data) =>
      adapter.receive(data.toString('latin1'), (text) => socket.write(text, 'latin1')),
    );
  });
  await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));
  const drop = () => sockets.forEach((socket) => socket.destroy());
  return {
    port: (server.address() as import('node:net').AddressInfo).port,
    connectionCount: () => sockets.size,
    drop,
    close: () => new Promise((resolve) => (drop(), server.close(resolve))),
  };
}

/** The most common layout of a Bluetooth LE adapter's characteristics. */
export const USUAL_BLE_SERVICES = [
  [
    { id: 'fff1', notify: true, wired: true },
    { id: 'fff2', write: 'withoutResponse', wired: true },
  ],
];
