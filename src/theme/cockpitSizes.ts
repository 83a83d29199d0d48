/** Gauges fill whatever box the design gives them, so most of their sizes are shares of it. */
export const GAUGE = {
  gap: 8,
  radius: 12,
  padding: { min: 6, max: 16, ofHeight: 0.14 },
  caption: { min: 12, max: 22, ofSide: 0.045, lineHeight: 1.3 },
  /** A unit beside its number. */
  unitOfValue: 0.42,
  hairline: 1,
  stroke: 2,
  bar: { min: 10, max: 56, radius: 4, segment: 14, segmentGap: 3, mark: 3 },
  dial: { bandOfRadius: 0.12, numbersFromRadius: 70, segments: 32 },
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

export const COCKPIT = {
  /** A panel with less height than this gets the smaller headline and tighter padding. */
  compactBelowHeight: 460,
  /** A panel with less width than this does too. */
  compactBelowWidth: 340,
  regular: { padding: 20, gap: 12, headline: 34, detail: 14, badge: 14, strip: 40 },
  compact: { padding: 12, gap: 6, headline: 22, detail: 12, badge: 12, strip: 32 },
  /** The panel's own text grows with the system's up to this, and the gauges keep the rest. */
  maxFontScale: 1.5,
  cornerRadius: 24,
  stateDot: 12,
  signalBar: { width: 4, step: 4, gap: 2, radius: 1 },
  progressHeight: 4,
  deck: { sideWidth: 200, maxWidth: 640, maxFontScale: 1.25, icon: 22 },
  light: { max: 64, ofHeight: 0.11 },
  preview: { width: 350, height: 440, minCardWidth: 140 },
} as const;
