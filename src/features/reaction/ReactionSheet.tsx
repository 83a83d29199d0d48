import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';

import { Sheet, Text, type TextTone } from '@/components/ui';

import { LightTree } from './LightTree';
import { useStartLights, type StartLights } from './useStartLights';

/** Long enough to be seen by a driver who has just left the line. */
const RED_LIGHT_SHOWN_MS = 1500;

function callFor({ phase, ambers, green, red }: StartLights): [string, string, TextTone] {
  if (red) return ['Red light', 'You moved before green.', 'bad'];
  if (green) return ['Go', 'Your reaction time goes on the slip.', 'good'];
  if (phase === 'waiting_for_gps')
    return ['Waiting for GPS', 'The lights start once a run is armed.', 'primary'];
  if (phase === 'idle') return ['Stand still', 'The lights start once a run is armed.', 'primary'];
  return [
    ambers > 0 ? 'Wait for green' : 'Get ready',
    'Green comes after a random delay.',
    'primary',
  ];
}

/** The start lights. They need no touch, and make way for the cockpit at the launch. */
export function ReactionSheet({ onClose }: { onClose: () => void }): ReactElement {
  const lights = useStartLights();
  const { phase, red } = lights;
  useEffect(() => {
    if (phase !== 'recording') return;
    const timer = setTimeout(onClose, red ? RED_LIGHT_SHOWN_MS : 0);
    return () => clearTimeout(timer);
  }, [onClose, phase, red]);

  const [call, hint, tone] = callFor(lights);
  return (
    <Sheet visible title="Reaction" onClose={onClose}>
      <LightTree {...lights} />
      <View>
        <Text variant="hero" tone={tone} centered aria-live="assertive" testID="reaction-call">
          {call}
        </Text>
        <Text variant="detail" tone="secondary" centered>
          {hint}
        </Text>
      </View>
    </Sheet>
  );
}
