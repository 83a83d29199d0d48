import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { colors, radii } from '@/theme';
import { DRAWING } from '@/theme/onboarding';

const DRIVEN_PATH = 'M150 164H66C28 164 24 118 54 104S92 84 90 62 122 24 146 46 186 96 214 66';
const CIRCUIT_PATH = `${DRIVEN_PATH}S284 24 288 76 276 164 236 164Z`;
const G_RING_RADII = [28, 56, 84];

function Panel({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={styles.panel} aria-hidden>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${DRAWING.width} ${DRAWING.height}`}
        style={StyleSheet.absoluteFill}
      >
        {children}
      </Svg>
    </View>
  );
}

/** The way so far, and the dot at its end. */
function Trail({ path, x, y }: { path: string; x: number; y: number }): ReactElement {
  return (
    <>
      <Path
        d={path}
        fill="none"
        stroke={colors.accent}
        strokeWidth={DRAWING.routeStroke}
        strokeLinecap="round"
      />
      <Circle
        cx={x}
        cy={y}
        r={DRAWING.haloRadius}
        fill={colors.accent}
        opacity={DRAWING.haloOpacity}
      />
      <Circle cx={x} cy={y} r={DRAWING.dotRadius} fill={colors.panelText} />
    </>
  );
}

export function CircuitDrawing(): ReactElement {
  return (
    <Panel>
      <Path
        d={CIRCUIT_PATH}
        fill="none"
        stroke={colors.panelLine}
        strokeWidth={DRAWING.roadStroke}
      />
      <Trail path={DRIVEN_PATH} x={214} y={66} />
      <Path d="M152 150V178" stroke={colors.panelText} strokeWidth={DRAWING.thinStroke * 2} />
    </Panel>
  );
}

export function GForceDrawing(): ReactElement {
  return (
    <Panel>
      <G fill="none" stroke={colors.panelLine} strokeWidth={DRAWING.thinStroke}>
        {G_RING_RADII.map((radius) => (
          <Circle key={radius} cx={DRAWING.width / 2} cy={DRAWING.height / 2} r={radius} />
        ))}
        <Path d="M160 16V184M76 100H244" />
      </G>
      <Trail path="M160 100C156 140 128 150 116 118S140 40 196 56" x={196} y={56} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexGrow: 1,
    minHeight: DRAWING.minHeight,
    maxHeight: DRAWING.maxHeight,
    backgroundColor: colors.panel,
    borderRadius: radii.sheet,
  },
});
