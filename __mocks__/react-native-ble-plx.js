// A radio that tests set up through `fakeRadio`. Values are base64, 20 bytes at most at a time.
const { Buffer } = require('node:buffer');
const { setImmediate } = require('node:timers');

const PIECE_BYTES = 20;
const fullUuid = (short) => `0000${short}-0000-1000-8000-00805f9b34fb`;

const fakeRadio = {
  state: 'PoweredOn',
  scanning: false,
  /** Each is { id, name, services: [[{ id, notify?, write?, wired? }]], adapter }. */
  devices: [],
  /** The monitors of each connected device. */
  connections: new Map(),
  drop(id) {
    const monitors = this.connections.get(id);
    this.connections.delete(id);
    monitors?.forEach((listener) => listener(new Error('Device was disconnected'), null));
  },
  reset() {
    Object.assign(this, { state: 'PoweredOn', scanning: false, devices: [] });
    this.connections.clear();
  },
};

function connect({ id, services, adapter }) {
  const monitors = new Map();
  const wiredMonitors = new Set();
  fakeRadio.connections.set(id, monitors);

  const notify = (text) => {
    const bytes = Buffer.from(text, 'latin1');
    for (let at = 0; at < bytes.length; at += PIECE_BYTES) {
      const value = bytes.subarray(at, at + PIECE_BYTES).toString('base64');
      setImmediate(() => wiredMonitors.forEach((key) => monitors.get(key)?.(null, { value })));
    }
  };

  const characteristic = (spec) => {
    const write = (kind) => async (value) => {
      const bytes = Buffer.from(value, 'base64');
      const isConnected = fakeRadio.connections.get(id) === monitors;
      if (!isConnected || spec.write !== kind || bytes.length > PIECE_BYTES) {
        throw new Error('Write failed');
      }
      if (spec.wired) adapter.receive(bytes.toString('latin1'), notify);
    };
    return {
      uuid: fullUuid(spec.id),
      isNotifiable: !!spec.notify,
      isIndicatable: false,
      isWritableWithResponse: spec.write === 'withResponse',
      isWritableWithoutResponse: spec.write === 'withoutResponse',
      writeWithResponse: write('withResponse'),
      writeWithoutResponse: write('withoutResponse'),
      monitor(listener) {
        const key = {};
        monitors.set(key, listener);
        if (spec.wired) wiredMonitors.add(key);
        const cancelled = () => listener(new Error('Operation was cancelled'), null);
        return { remove: () => monitors.delete(key) && setImmediate(cancelled) };
      },
    };
  };

  return {
    discoverAllServicesAndCharacteristics: async () => {},
    services: async () =>
      services.map((specs) => ({ characteristics: async () => specs.map(characteristic) })),
    cancelConnection: async () => fakeRadio.drop(id),
  };
}

class BleManager {
  onStateChange(listener) {
    void Promise.resolve()
      .then(() => listener('Unknown'))
      .then(() => listener(fakeRadio.state));
    return { remove() {} };
  }

  async startDeviceScan(_services, _options, listener) {
    fakeRadio.scanning = true;
    // A device advertises again and again.
    [...fakeRadio.devices, ...fakeRadio.devices].forEach((device) => listener(null, device));
  }

  async stopDeviceScan() {
    fakeRadio.scanning = false;
  }

  async connectToDevice(id) {
    const device = fakeRadio.devices.find((candidate) => candidate.id === id);
    if (!device || fakeRadio.connections.has(id)) throw new Error('Connection failed');
    return connect(device);
  }
}

module.exports = { BleManager, fakeRadio };
