import type { ReactElement } from 'react';

import { Button, Card, Notice, Segmented } from '@/components/ui';
import { useBluetoothAccess } from '@/hooks/useBluetooth';
import { usePermissions } from '@/hooks/usePermissions';
import { useOpenPaywall, usePlan } from '@/hooks/usePlan';
import { useChangeSettings, useSetting } from '@/hooks/useSettings';
import type { ObdMode } from '@/lib/settings';

import { BluetoothPicker } from './BluetoothPicker';
import { WifiForm } from './WifiForm';

export function AdapterCard(): ReactElement {
  const mode = useSetting('obdMode');
  const changeSettings = useChangeSettings();
  const { allowsObdMode } = usePlan();
  const openPaywall = useOpenPaywall();
  const { openSettings } = usePermissions();
  const bluetooth = useBluetoothAccess(mode === 'ble');

  async function choose(obdMode: ObdMode): Promise<void> {
    if (!allowsObdMode(obdMode)) return openPaywall('adapter');
    if (obdMode !== 'ble' || (await bluetooth.request())) changeSettings({ obdMode });
  }

  return (
    <Card title="Adapter">
      <Segmented<ObdMode>
        label="Adapter connection"
        hideLabel
        hint="Plug an ELM327 adapter into the vehicle’s OBD2 port and turn the ignition on."
        value={mode === 'demo' ? 'off' : mode}
        onChange={(value) => void choose(value)}
        options={[
          { value: 'off', label: 'None' },
          {
            value: 'ble',
            label: 'Bluetooth',
            locked: !allowsObdMode('ble'),
            disabled: bluetooth.obstacle !== null,
          },
          { value: 'wifi', label: 'Wi-Fi', locked: !allowsObdMode('wifi') },
        ]}
      />
      {bluetooth.obstacle && mode !== 'wifi' && (
        <Notice status="caution" message={bluetooth.obstacle} />
      )}
      {bluetooth.denied && mode !== 'wifi' && (
        <Button label="Open phone settings" variant="tonal" onPress={openSettings} />
      )}
      {mode === 'ble' && !bluetooth.obstacle && <BluetoothPicker />}
      {mode === 'wifi' && <WifiForm />}
    </Card>
  );
}
