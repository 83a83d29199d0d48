import type { ReactElement } from 'react';

import { useChosenVehicle } from '@/features/garage/useVehicle';
import { VEHICLE_ICONS } from '@/features/garage/vehicleTypes';
import { formatSpeed } from '@/helpers/formatUnits';
import { useFrameValue, useRecorder, useRecorderStatus } from '@/hooks/useRecorder';
import { useSetting } from '@/hooks/useSettings';

import { Tool } from './Tool';

export type SheetName = 'vehicle' | 'entrySpeed' | 'reaction' | 'more';

const DEMO_SPEEDS = [1, 4, 16];

export function SetupTools({ onOpen }: { onOpen: (sheet: SheetName) => void }): ReactElement {
  const recorder = useRecorder();
  const mode = useSetting('mode');
  const entrySpeed = formatSpeed(useSetting('entrySpeedMps'), useSetting('units').speed);
  const vehicle = useChosenVehicle();
  const canCalibrate = useFrameValue((frame) => !!frame && frame.calibration !== 'unavailable');
  return (
    <>
      <Tool
        icon={VEHICLE_ICONS[vehicle?.type ?? 'car']}
        label={vehicle?.name ?? 'Vehicle'}
        spoken={`Choose vehicle, now ${vehicle?.name ?? 'none'}`}
        onPress={() => onOpen('vehicle')}
      />
      {mode === 'drag' && (
        <Tool icon="flash-outline" label="Reaction" onPress={() => onOpen('reaction')} />
      )}
      {mode === 'brake' && (
        <Tool
          icon="speedometer-outline"
          label={entrySpeed}
          spoken={`Choose entry speed, now ${entrySpeed}`}
          onPress={() => onOpen('entrySpeed')}
        />
      )}
      <Tool
        icon="locate-outline"
        label="Calibrate"
        disabled={!canCalibrate}
        onPress={recorder.calibrate}
      />
      <Tool icon="play" label="Run demo" look="tonal" onPress={() => recorder.startDemo()} />
    </>
  );
}

export function DemoTools({ wide }: { wide: boolean }): ReactElement {
  const recorder = useRecorder();
  const speed = useRecorderStatus(({ demoSpeed }) => demoSpeed);
  const nextSpeed = DEMO_SPEEDS.find((faster) => faster > speed) ?? DEMO_SPEEDS[0];
  return (
    <>
      <StopTool label="End demo" wide={wide} />
      <Tool
        icon="play-forward-outline"
        label={speed === 1 ? 'Speed up' : `${speed}× speed`}
        spoken={nextSpeed > speed ? 'Speed up demo' : 'Slow down demo'}
        onPress={() => recorder.setDemoSpeed(nextSpeed)}
      />
    </>
  );
}

interface StopProps {
  label: string;
  wide: boolean;
  onStop?: () => void;
}

export function StopTool({ label, wide, onStop }: StopProps): ReactElement {
  const recorder = useRecorder();
  const stop = (): void => {
    onStop?.();
    recorder.stopDrive();
  };
  return <Tool icon="stop" label={label} look="filled" wide={wide} onPress={stop} />;
}
