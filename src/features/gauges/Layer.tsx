import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg from 'react-native-svg';

import type { Size } from '@/helpers/geometry';

/** A phone repaints a whole SVG when any part changes, so what moves gets a layer of its own. */
export function Layer({ size, children }: { size: Size; children: ReactNode }): ReactElement {
  return (
    <Svg aria-hidden width={size.width} height={size.height} style={StyleSheet.absoluteFill}>
      {children}
    </Svg>
  );
}
