import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { fonts, tabularFigures } from '@/theme';

import { lineHeightOf } from './textFit';

interface Props extends TextProps {
  /** With the system's text size already in it, as far as the gauge has room. */
  size: number;
  color: string;
  lineHeight?: number;
}

export function GaugeText({
  size,
  color,
  lineHeight = lineHeightOf(size),
  style,
  ...rest
}: Props): ReactElement {
  return (
    <Text
      numberOfLines={1}
      allowFontScaling={false}
      {...rest}
      style={[
        tabularFigures,
        {
          color,
          includeFontPadding: false,
          fontFamily: fonts.medium,
          fontSize: size,
          lineHeight,
        },
        style,
      ]}
    />
  );
}
