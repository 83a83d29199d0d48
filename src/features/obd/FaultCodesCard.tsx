import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button, Card, ConfirmDialog, Notice, Text } from '@/components/ui';
import { useVehicle } from '@/features/garage/useVehicle';
import { formatDayAndTime } from '@/helpers/formatTime';
import { useObdValue } from '@/hooks/useObdState';
import { useSetting } from '@/hooks/useSettings';
import { useVehicleFaults } from '@/hooks/useVehicleFaults';

import { describeFaultCode } from './describeFaultCode';

export function FaultCodesCard(): ReactElement {
  const demo = useObdValue((state) => state.demo);
  const vehicleId = useSetting('vehicleId');
  // The key keeps one source's codes from showing under another's name.
  return <FaultCodes key={demo ? 'demo' : vehicleId} demo={demo} vehicleId={vehicleId} />;
}

interface Props {
  demo: boolean;
  vehicleId: string | null;
}

function FaultCodes({ demo, vehicleId }: Props): ReactElement | null {
  const connected = useObdValue((state) => state.status === 'connected');
  const { reading, busy, problem, read, clear } = useVehicleFaults({ demo, connected, vehicleId });
  const vehicleName = useVehicle(vehicleId)?.name;
  const [confirming, setConfirming] = useState(false);
  if (!connected && !reading) return null;

  const source = demo ? 'the demo engine unit' : (vehicleName ?? 'the vehicle');
  return (
    <Card title="Fault codes">
      {reading?.codes.length === 0 && <Text>No fault codes</Text>}
      {reading?.codes.map((code) => (
        <View key={code} accessible>
          <Text medium>{code}</Text>
          <Text variant="detail" tone="secondary">
            {describeFaultCode(code)}
          </Text>
        </View>
      ))}
      {reading && (
        <Text variant="small" tone="secondary">
          {`Read from ${source} on ${formatDayAndTime(reading.readAt)}`}
        </Text>
      )}
      {problem && <Notice status="bad" message={problem} />}
      {connected && (
        <Button
          label="Read codes"
          variant="tonal"
          busy={busy === 'read'}
          disabled={busy === 'clear'}
          onPress={read}
        />
      )}
      {connected && !!reading?.codes.length && (
        <Button
          label="Clear codes"
          variant="danger"
          busy={busy === 'clear'}
          disabled={busy === 'read'}
          onPress={() => setConfirming(true)}
        />
      )}
      <ConfirmDialog
        visible={confirming}
        title="Clear fault codes?"
        message="This turns the warning light off and resets the emission checks, but repairs nothing. Stop the engine and leave the ignition on."
        confirmLabel="Clear"
        onCancel={() => setConfirming(false)}
        onConfirm={() => {
          setConfirming(false);
          clear();
        }}
      />
    </Card>
  );
}
