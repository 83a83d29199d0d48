const FIX_COLUMNS = ['lat', 'lon', 'alt_m', 'speed_mps', 'heading_deg', 'hacc_m'] as const;
export const ACCELEROMETER_COLUMNS = ['ax', 'ay', 'az'] as const;
export const GYROSCOPE_COLUMNS = ['gx', 'gy', 'gz'] as const;

/** In the order that they are written. */
export const COLUMNS = [
  'time_s',
  ...FIX_COLUMNS,
  ...ACCELEROMETER_COLUMNS,
  ...GYROSCOPE_COLUMNS,
] as const;

export type Column = (typeof COLUMNS)[number];
