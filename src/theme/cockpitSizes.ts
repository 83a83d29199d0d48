/** Gauges fill whatever box the design gives them, so most of their sizes are shares of it. */
export const GAUGE = {
  gap: 8,
  radius: 12,
  padding: { min: 6, max: 16, ofHeight: 0.13 },
  caption: { min: 12, max: 22, ofSide: 0.045, lineHeight: 1.3 },
  /** A unit beside its number. */
  unitOfValue: 0.42,
  hairline: 1,
  stroke: 2,
  bar: { min: 10, max: 56, radius: 4, segment: 14, segmentGap: 3, mark: 3, insetBelow: 200 },
  dial: { bandOfRadius: 0.12, numbersFromRadius: 96, segments: 32 },
  tape: { spacingOfLabel: 3.6, windowOfHeight: 0.42 },
  meter: {
    dot: { min: 14, max: 36, ofRadius: 0.16 },
    /** Below this side, the peaks on the rim lose their words. */
    wordsFromSide: 210,
    /** Below this side, there is no room for numbers in the corners. */
    cornersFromSide: 130,
    plotMaxSide: 420,
    cloudDot: 3,
  },
  opacity: { area: 0.16, outline: 0.7, cloud: 0.6, trail: [0.95, 0.65, 0.4, 0.2] },
} as const;

/** By look, the width and height below which a gauge's text would be cut or too small to read. */
export const LEAST_GAUGE_SIZES = {
  plain: [80, 40],
  tile: [86, 48],
  row: [156, 30],
  chip: [88, 30],
  line: [140, 22],
  needle: [130, 130],
  arc: [124, 108],
  sweep: [130, 76],
  lean: [110, 62],
  level: [150, 40],
  headed: [100, 62],
  upright: [80, 120],
  tape: [100, 130],
  trace: [260, 44],
  rings: [112, 96],
  radar: [112, 96],
} as const;

export interface PanelMetrics {
  padding: number;
  /** The least room above the header, where there is no status bar. */
  top: number;
  gap: number;
  headline: number;
  detail: number;
  strip: number;
}

export const COCKPIT = {
  /** A window with less height than this gets the smaller headline and tighter padding. */
  compactBelowHeight: 700,
  regular: { padding: 20, top: 16, gap: 12, headline: 34, detail: 14, strip: 36 },
  compact: { padding: 12, top: 8, gap: 6, headline: 22, detail: 12, strip: 32 },
  twoLineHeaderFromWidth: 440,
  /** The panel's own text grows with the system's up to this, and the gauges keep the rest. */
  maxFontScale: 1.5,
  dotOfHeadline: 0.45,
  signalBar: { width: 4, step: 4, gap: 2, radius: 1 },
  deck: { sideWidth: 204, slimWidth: 88, toolWidth: 56, maxFontScale: 1.25, icon: 22 },
  light: { max: 64, ofWindow: 0.085 },
  preview: { width: 340, height: 400, padding: 16, minCardWidth: 132, maxColumns: 4 },
} as const;
