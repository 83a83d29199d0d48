/** Slow to fast. Each stands out on white, on navy and on a map. */
export const SPEED_COLOURS = [
  '#2F62F5',
  '#1E94EE',
  '#10B9CE',
  '#1CC48A',
  '#7CC932',
  '#DDC11A',
  '#F79E1B',
  '#F46A25',
  '#E02D2D',
] as const;

export const MAP = {
  height: 240,
  /** On a short screen the map shrinks, so that the curve stays in sight below it. */
  heightOfWindow: 0.29,
  besideCurveBelowHeight: 500,
  heightBesideCurve: 0.44,
  minHeight: 120,
  padding: 20,
  routeWidth: 4,
  marker: 18,
  markerRing: 3,
  legendHeight: 6,
} as const;

export const CHART = {
  height: 150,
  /** Room for the numbers on the axes. */
  margin: { left: 32, right: 12, top: 8, bottom: 22 },
  tickGap: 6,
  /** Half the widest label, which keeps the last one inside the chart. */
  lastTickRoom: 24,
  xTickSpacing: 64,
  yTickSpacing: 34,
  lineWidth: 2,
  cursorWidth: 1.5,
  swatchHeight: 3,
  fillOpacity: 0.1,
  /** A finger that moves this far sideways is scrubbing, not scrolling. */
  dragSlop: 6,
} as const;

export const HEADLINE = {
  type: { fontSize: 52, lineHeight: 60, letterSpacing: -1 },
  maxFontScale: 1.2,
} as const;

export const SWIPE_ACTION_WIDTH = 96;

export const TRACK_OUTLINE = { side: 64, lineWidth: 2.5 } as const;

export const SHARE_CARD_MAX_WIDTH = 380;

/** In pixels of the exported clip. */
export const CLIP = {
  side: 540,
  margin: 32,
  captionSize: 11,
  flagsY: 30,
  route: { top: 48, height: 244, width: 5 },
  markerRadius: 10,
  values: { labelY: 334, y: 372, size: 24, columnsX: [32, 240, 400] },
  curve: { top: 400, height: 80, width: 2.5, dotRadius: 5 },
  noteY: 515,
} as const;
