import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { boxAround, type Point } from '@/helpers/geometry';
import { GAUGE } from '@/theme/cockpitSizes';

import { GaugeText } from './GaugeText';
import { lineHeightOf, textWidthEm } from './textFit';

interface Props {
  text: string;
  centre: Point;
  size: number;
  color: string;
  /** Breaks the line that the label sits on. */
  backgroundColor?: string;
}

/** A number on a scale. It lies over the drawing, since text inside an SVG can lose its font. */
export function ScaleLabel({ text, centre, size, color, backgroundColor }: Props): ReactElement {
  const box = boxAround(centre, Math.ceil(textWidthEm(`${text} `) * size), lineHeightOf(size));
  return (
    <GaugeText
      aria-hidden
      size={size}
      color={color}
      style={[styles.label, box, { backgroundColor }]}
    >
      {text}
    </GaugeText>
  );
}

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    textAlign: 'center',
    borderRadius: GAUGE.radius,
    overflow: 'hidden',
  },
});
