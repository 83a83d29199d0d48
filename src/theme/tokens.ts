const NAVY = '#172033';
const WHITE = '#FFFFFF';

export const colors = {
  /** The one vivid colour. White text needs `accentStrong` behind it to reach 4.5:1. */
  accent: '#3F6FF3',
  accentStrong: '#2F59D6',
  accentPressed: '#2446AE',
  accentTint: '#E9EFFF',
  onAccent: WHITE,

  page: '#F5F7FB',
  card: WHITE,
  field: '#EDF1F7',
  hairline: '#DCE3EF',
  /** The edge of a control, at 3:1 or more on a card. */
  outline: '#7C8698',
  scrim: 'rgba(11, 18, 32, 0.6)',
  clear: 'transparent',

  text: NAVY,
  textSecondary: '#5E5E5E',

  panel: NAVY,
  panelTile: '#232F47',
  panelLine: '#2E3B57',
  panelText: WHITE,
  panelTextSecondary: '#8FA9F8',
} as const;

/** Status only, and always beside a word or sign. `text` goes on white or `tint`, `onPanel` on navy. */
export const statusColors = {
  neutral: {
    fill: colors.outline,
    tint: colors.field,
    text: colors.textSecondary,
    onPanel: colors.panelTextSecondary,
  },
  accent: {
    fill: colors.accent,
    tint: colors.accentTint,
    text: colors.accentStrong,
    onPanel: colors.panelTextSecondary,
  },
  good: { fill: '#10B981', tint: '#E7F8F1', text: '#06412E', onPanel: '#5EE0B0' },
  caution: { fill: '#E2902A', tint: '#FBEFD9', text: '#8A560F', onPanel: '#F5C26B' },
  bad: { fill: '#D9453F', tint: '#FCEAEA', text: '#8A211D', onPanel: '#FF9D97' },
} as const;

export type Status = keyof typeof statusColors;

export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  gutter: 20,
  xl: 24,
} as const;

export const radii = { control: 8, card: 12, sheet: 16, panel: 24, round: 999 } as const;

export const sizes = {
  hairline: 1,
  focusRing: 2,
  progressBar: 8,
  iconTiny: 12,
  iconSmall: 16,
  icon: 20,
  iconLarge: 24,
  iconHero: 32,
  iconTile: 36,
  target: 48,
  button: 52,
  row: 56,
  emblem: 64,
  tabBar: 64,
  dialogWidth: 340,
  /** Pages stop growing here on tablets, in landscape and in a desktop browser. */
  pageWidth: 640,
} as const;

export const opacities = { pressed: 0.7, disabled: 0.45 } as const;
