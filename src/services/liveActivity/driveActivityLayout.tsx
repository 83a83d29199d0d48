/* istanbul ignore file -- coverage counters would end up in the layout’s text */
import { HStack, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import { font, monospacedDigit, padding } from '@expo/ui/swift-ui/modifiers';
import type { LiveActivityEnvironment, LiveActivityLayout } from 'expo-widgets';

import type { Glance } from '@/services/glance/glance';

/** Babel turns this into text that the widget extension runs, so it can use only `@expo/ui`. */
export function driveActivityLayout(
  glance: Glance,
  environment: LiveActivityEnvironment,
): LiveActivityLayout {
  'widget';
  const speed = environment.isStale ? '–' : glance.speed;
  const state = environment.isStale ? 'Not updating' : glance.state;
  const figure = environment.isStale ? null : glance.figure;
  const large = [font({ textStyle: 'largeTitle', weight: 'medium' }), monospacedDigit()];
  const small = [font({ textStyle: 'subheadline' })];

  const summary = (
    <HStack modifiers={[padding()]}>
      <VStack alignment="leading">
        <Text modifiers={small}>{state}</Text>
        <Text modifiers={large}>{speed + ' ' + glance.speedUnit}</Text>
      </VStack>
      <Spacer />
      <VStack alignment="trailing">
        <Text modifiers={small}>{figure ? figure.label : ''}</Text>
        <Text modifiers={large}>{figure ? figure.value : ''}</Text>
      </VStack>
    </HStack>
  );
  return {
    banner: summary,
    expandedBottom: summary,
    compactLeading: <Text modifiers={[monospacedDigit()]}>{speed}</Text>,
    compactTrailing: <Text modifiers={[monospacedDigit()]}>{figure ? figure.value : state}</Text>,
    minimal: <Text>{speed}</Text>,
  };
}
