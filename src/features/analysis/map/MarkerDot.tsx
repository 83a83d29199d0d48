import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radii } from '@/theme';
import { MAP } from '@/theme/results';

interface Props {
  /** Centres the dot on this point of its parent. */
  at?: { x: number; y: number };
  testID?: string;
}

export function MarkerDot({ at, testID }: Props): ReactElement {
  const placed: StyleProp<ViewStyle> = at && [
    styles.placed,
    { transform: [{ translateX: at.x }, { translateY: at.y }] },
  ];
  return <View style={[styles.dot, placed]} testID={testID} />;
}

const styles = StyleSheet.create({
  dot: {
    width: MAP.marker,
    height: MAP.marker,
    borderRadius: radii.round,
    borderWidth: MAP.markerRing,
    borderColor: colors.card,
    backgroundColor: colors.text,
  },
  placed: {
    position: 'absolute',
    left: -MAP.marker / 2,
    top: -MAP.marker / 2,
    pointerEvents: 'none',
    // Gives the dot its own layer in a browser, so that moving it doesn't repaint the curve below.
    backfaceVisibility: 'hidden',
  },
});
