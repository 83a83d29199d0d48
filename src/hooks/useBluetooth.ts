import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { messageOf } from '@/lib/errors';
import { checkBluetooth, requestBluetooth, scanBluetooth } from '@/services/obd/links/bluetooth';
import { BLUETOOTH_PROBLEMS, type BluetoothAccess, type NearbyDevice } from '@/services/obd/state';

import { useAppIsOpen } from './useAppIsOpen';

interface AccessControls {
  /** Why Bluetooth can't be chosen. */
  obstacle: string | null;
  denied: boolean;
  /** Resolves to whether it can be chosen. */
  request(): Promise<boolean>;
}

// Bluetooth that is only switched off is no obstacle: the scan and the retries say so.
const obstacleOf = (access: BluetoothAccess | null): string | null =>
  access === 'denied' || access === 'unsupported' ? BLUETOOTH_PROBLEMS[access] : null;

/** Looks only once Bluetooth is wanted, since looking raises the prompt on iOS. */
export function useBluetoothAccess(inUse: boolean): AccessControls {
  const [access, setAccess] = useState<BluetoothAccess | null>(null);
  const appIsOpen = useAppIsOpen();
  const watched = inUse || access !== null;

  // The user may come back from the phone's settings with another answer.
  useEffect(() => {
    if (watched && appIsOpen) void checkBluetooth().then(setAccess);
  }, [watched, appIsOpen]);

  async function request(): Promise<boolean> {
    const answer = await requestBluetooth();
    setAccess(answer);
    return obstacleOf(answer) === null;
  }
  return { obstacle: obstacleOf(access), denied: access === 'denied', request };
}

interface Scan {
  /** Those named like an adapter come first. */
  devices: NearbyDevice[];
  scanning: boolean;
  foundNothing: boolean;
  problem: string | null;
  start(): void;
  stop(): void;
}

const adapterRank = ({ name }: NearbyDevice): number => (/obd|elm|link/i.test(name) ? 0 : 1);

export function useBluetoothScan(): Scan {
  const [devices, setDevices] = useState<NearbyDevice[]>([]);
  const running = useRef<AbortController>(null);
  useEffect(() => () => running.current?.abort(), []);

  const add = (device: NearbyDevice): void =>
    setDevices((known) =>
      known.some(({ id }) => id === device.id)
        ? known
        : [...known, device].sort((a, b) => adapterRank(a) - adapterRank(b)),
    );

  const scan = useMutation({ mutationFn: (signal: AbortSignal) => scanBluetooth(add, signal) });

  return {
    devices,
    scanning: scan.isPending,
    foundNothing: scan.isSuccess && devices.length === 0,
    problem: scan.error && messageOf(scan.error, 'The scan failed. Try again.'),
    start: () => {
      setDevices([]);
      running.current = new AbortController();
      scan.mutate(running.current.signal);
    },
    stop: () => running.current?.abort(),
  };
}
