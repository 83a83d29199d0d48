import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button, Sheet, Text, type TextTone } from '@/components/ui';
import { useFrameValue, useRecorder, useRecorderStatus } from '@/hooks/useRecorder';

import { LightTree } from './LightTree';
import { useStartLights, type StartLights } from './useStartLights';

/** Fast enough to be a launch and not a jolt, after which the lights simply start again. */
const UNDER_WAY_MPS = 4;

interface Call {
  words: string;
  hint: string;
  tone?: TextTone;
}

function callFor({ phase, ambers, green, red }: StartLights): Call {
  if (red) return { words: 'Red light', hint: 'You moved before green.', tone: 'bad' };
  if (green) return { words: 'Go', hint: 'Your reaction time goes on the slip.', tone: 'good' };
  if (phase === 'armed') {
    const words = ambers > 0 ? 'Wait for green' : 'Get ready';
    return { words, hint: 'Green comes after a random delay.' };
  }
  const words = phase === 'idle' ? 'Stand still' : 'Waiting for GPS';
  return { words, hint: 'The lights start once a run is armed.' };
}

/** The start lights. They need no touch, and make way for the cockpit after the launch. */
export function ReactionSheet({ onClose }: { onClose: () => void }): ReactElement {
  const recorder = useRecorder();
  const isDemo = useRecorderStatus(({ source }) => source === 'demo');
  const lights = useStartLights();
  const isUnderWay = useFrameValue(
    (frame) => frame?.phase === 'recording' && (frame.speedMps ?? 0) > UNDER_WAY_MPS,
  );
  useEffect(() => {
    if (isUnderWay) onClose();
  }, [isUnderWay, onClose]);

  const { words, hint, tone } = callFor(lights);
  return (
    <Sheet visible title={isDemo ? 'Reaction (demo drive)' : 'Reaction'} onClose={onClose}>
      <LightTree {...lights} />
      <View>
        <Text variant="hero" tone={tone} centered aria-live="assertive" testID="reaction-call">
          {words}
        </Text>
        <Text variant="detail" tone="secondary" centered>
          {hint}
        </Text>
      </View>
      <Button
        label="Watch a demo start"
        variant="plain"
        disabled={isDemo}
        onPress={() => recorder.startDemo()}
      />
    </Sheet>
  );
}
