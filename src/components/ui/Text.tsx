import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';

import { colors, fonts, statusColors, tabularFigures, typography, type TextVariant } from '@/theme';

const TONES = {
  primary: colors.text,
  secondary: colors.textSecondary,
  accent: colors.accentStrong,
  good: statusColors.good.text,
  caution: statusColors.caution.text,
  bad: statusColors.bad.text,
  onPanel: colors.panelText,
  onPanelSecondary: colors.panelTextSecondary,
};

export type TextTone = keyof typeof TONES;

interface Props extends TextProps {
  variant?: TextVariant;
  tone?: TextTone;
  medium?: boolean;
  tabular?: boolean;
  centered?: boolean;
}

export function Text({
  variant = 'body',
  tone = 'primary',
  medium,
  tabular,
  centered,
  style,
  ...rest
}: Props): ReactElement {
  return (
    <NativeText
      {...rest}
      style={[
        typography[variant],
        { color: TONES[tone] },
        medium && { fontFamily: fonts.medium },
        tabular && tabularFigures,
        centered && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
