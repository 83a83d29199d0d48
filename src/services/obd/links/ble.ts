import type { Characteristic, Device } from 'react-native-ble-plx';

import { CommandChannel } from '../elm327/CommandChannel';
import { notAnAdapterError, resetAdapter } from '../elm327/setUp';
import { readyBleManager } from './bluetooth';
import { CONNECT_TIMEOUT_MS, type OpenLink } from './link';

/** The short ids of the notifying and writable characteristics that most adapters use. */
const USUAL_PAIRS = ['fff1 fff2', 'ffe1 ffe1', '2af0 2af1'];

interface SerialPair {
  incoming: Characteristic;
  outgoing: Characteristic;
}

const shortId = ({ uuid }: Characteristic): string => uuid.slice(4, 8).toLowerCase();

const isUsual = ({ incoming, outgoing }: SerialPair): boolean =>
  USUAL_PAIRS.includes(`${shortId(incoming)} ${shortId(outgoing)}`);

async function serialPairs(device: Device): Promise<SerialPair[]> {
  await device.discoverAllServicesAndCharacteristics();
  const services = await device.services();
  const groups = await Promise.all(services.map((service) => service.characteristics()));
  return groups.flatMap((group) => {
    const writable = group.filter((c) => c.isWritableWithResponse || c.isWritableWithoutResponse);
    return group
      .filter((c) => c.isNotifiable || c.isIndicatable)
      .flatMap((incoming) => writable.map((outgoing) => ({ incoming, outgoing })));
  });
}

function pairLink({ incoming, outgoing }: SerialPair): OpenLink {
  return async (listener) => {
    // A disconnection ends the subscription with an error.
    const subscription = incoming.monitor((error, update) => {
      if (error) listener.onClosed();
      else if (update?.value) listener.onText(atob(update.value));
    });
    return {
      // Every command fits one 20-byte write.
      write: async (text) => {
        await (outgoing.isWritableWithResponse
          ? outgoing.writeWithResponse(btoa(text))
          : outgoing.writeWithoutResponse(btoa(text)));
      },
      close: () => subscription.remove(),
    };
  };
}

async function findAdapterPair(device: Device): Promise<SerialPair> {
  const pairs = await serialPairs(device);
  const usual = pairs.find(isUsual);
  if (usual) return usual;
  for (const pair of pairs) {
    const channel = await CommandChannel.open(pairLink(pair));
    const answers = await resetAdapter(channel).catch(() => false);
    channel.close();
    if (answers) return pair;
  }
  throw notAnAdapterError();
}

export function bleLink(deviceId: string): OpenLink {
  return async (listener) => {
    const manager = await readyBleManager();
    const device = await manager.connectToDevice(deviceId, { timeout: CONNECT_TIMEOUT_MS });
    let connected = true;
    const disconnect = (): void => {
      // It rejects when the adapter has already gone, which is the aim.
      if (connected) device.cancelConnection().catch(() => undefined);
      connected = false;
    };
    try {
      const link = await pairLink(await findAdapterPair(device))(listener);
      return {
        write: link.write,
        close: () => {
          link.close();
          disconnect();
        },
      };
    } catch (error) {
      disconnect();
      throw error;
    }
  };
}
