import { useEffect, useMemo } from 'react';

import { obd } from '@/services/obd';
import { adapterFor } from '@/services/obd/adapterFor';

import { useAppIsOpen } from './useAppIsOpen';
import { useRecorder, useRecorderStatus } from './useRecorder';
import { useSetting } from './useSettings';

/** Keeps the chosen adapter connected while its values can be seen or saved. Called once. */
export function useObdLink(): void {
  const { getFrame } = useRecorder();
  const obdMode = useSetting('obdMode');
  const obdDeviceId = useSetting('obdDeviceId');
  const wifiHost = useSetting('wifiHost');
  const wifiPort = useSetting('wifiPort');
  const appIsOpen = useAppIsOpen();
  const timing = useRecorderStatus((status) => status.source !== null);
  const wanted = appIsOpen || timing;

  const adapter = useMemo(
    () => adapterFor({ obdMode, obdDeviceId, wifiHost, wifiPort }, getFrame),
    [obdMode, obdDeviceId, wifiHost, wifiPort, getFrame],
  );

  useEffect(() => {
    if (!adapter || !wanted) return;
    obd.connect(adapter);
    return () => obd.disconnect();
  }, [adapter, wanted]);
}
