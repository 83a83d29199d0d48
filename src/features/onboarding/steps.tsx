import type { ReactElement } from 'react';

import { Button, Screen } from '@/components/ui';
import { VehicleForm } from '@/features/garage/VehicleForm';
import { usePermissions } from '@/hooks/usePermissions';
import { useRequestLiveActivity } from '@/hooks/useRequestLiveActivity';
import { useChangeSettings } from '@/hooks/useSettings';

import { CircuitDrawing, GForceDrawing } from './drawings';
import { PermissionPage } from './PermissionPage';
import { SafetyGuidance } from './SafetyGuidance';
import { UnitsChoice } from './UnitsChoice';
import { Welcome } from './Welcome';

interface StepProps {
  /** "Step 1 of 4" */
  progress: string;
  onDone: () => void;
}

function SafetyStep({ progress, onDone }: StepProps): ReactElement {
  const changeSettings = useChangeSettings();
  const accept = (): void => {
    changeSettings({ safetyAcceptedAt: Date.now() });
    onDone();
  };
  return (
    <Screen
      title="Before you drive"
      subtitle={progress}
      footer={<Button label="I’ll measure only on closed grounds" onPress={accept} />}
    >
      <Welcome />
      <SafetyGuidance />
    </Screen>
  );
}

function LocationStep({ progress, onDone }: StepProps): ReactElement {
  const { requestLocation } = usePermissions();
  const requestLiveActivity = useRequestLiveActivity();
  return (
    <PermissionPage
      title="Location"
      progress={progress}
      drawing={<CircuitDrawing />}
      headline="GPS gives your speed, distance and route"
      reason="Nothing can be timed without your precise location. During a drive it stays on with the screen locked, and live values show on the lock screen."
      allowLabel="Allow location"
      declineLabel="Not now"
      ask={() => requestLocation().then(requestLiveActivity)}
      onDone={onDone}
    />
  );
}

function MotionStep({ progress, onDone }: StepProps): ReactElement {
  const { requestMotion } = usePermissions();
  const changeSettings = useChangeSettings();
  return (
    <PermissionPage
      title="Motion"
      progress={progress}
      drawing={<GForceDrawing />}
      headline="Motion sensors catch the moment you launch"
      reason="They also give G-forces and lean angle. Without them, times come from GPS alone and are rougher."
      allowLabel="Allow motion"
      declineLabel="Use GPS only"
      ask={requestMotion}
      onDone={(allowed) => {
        changeSettings({ motionAllowed: allowed });
        onDone();
      }}
    />
  );
}

function VehicleStep({ progress, onDone }: StepProps): ReactElement {
  const changeSettings = useChangeSettings();
  return (
    <Screen title="Add your vehicle" subtitle={progress}>
      <UnitsChoice />
      <VehicleForm
        submitLabel="Add vehicle"
        onSaved={({ id }) => {
          changeSettings({ vehicleId: id });
          onDone();
        }}
      />
      <Button variant="plain" label="Skip for now" onPress={onDone} />
    </Screen>
  );
}

export const FIRST_LAUNCH_STEPS = [SafetyStep, LocationStep, MotionStep, VehicleStep];
