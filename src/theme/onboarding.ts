/** The first launch's drawings, in the units of their view box. */
export const DRAWING = {
  width: 320,
  height: 200,
  thinStroke: 2,
  routeStroke: 7,
  roadStroke: 24,
  dotRadius: 8,
  haloRadius: 22,
  haloOpacity: 0.3,
  /** In dp. */
  minHeight: 112,
  maxHeight: 520,
} as const;
