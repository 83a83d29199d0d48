import type { ReactElement } from 'react';

import { Button, Notice, Row, RowGroup } from '@/components/ui';
import { useBluetoothScan } from '@/hooks/useBluetooth';
import { useChangeSettings, useSetting } from '@/hooks/useSettings';

export function BluetoothPicker(): ReactElement {
  const chosenId = useSetting('obdDeviceId');
  const changeSettings = useChangeSettings();
  const scan = useBluetoothScan();

  function choose(obdDeviceId: string): void {
    scan.stop();
    changeSettings({ obdDeviceId });
  }

  return (
    <>
      <Button
        label={chosenId ? 'Scan for another adapter' : 'Scan for adapters'}
        variant={chosenId ? 'tonal' : 'filled'}
        busy={scan.scanning}
        onPress={scan.start}
      />
      {scan.problem && <Notice status="bad" message={scan.problem} />}
      {scan.foundNothing && (
        <Notice message="Nothing was found. The adapter must be powered and use Bluetooth LE, not classic Bluetooth." />
      )}
      {scan.devices.length > 0 && (
        <RowGroup>
          {scan.devices.map(({ id, name }) => (
            <Row key={id} title={name} selected={id === chosenId} onPress={() => choose(id)} />
          ))}
        </RowGroup>
      )}
    </>
  );
}
