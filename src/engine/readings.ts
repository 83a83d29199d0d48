/** One GPS fix. Null means that the receiver did not say. */
export interface Fix {
  kind: 'fix';
  /** When the reading was taken, on the clock that the source's motion readings share. */
  timeS: number;
  lat: number;
  lon: number;
  altM: number | null;
  speedMps: number | null;
  /** Clockwise from north. */
  headingDeg: number | null;
  hAccM: number | null;
}

/** One motion reading in the phone's right-handed axes. */
export interface Motion {
  kind: 'motion';
  timeS: number;
  /** m/s², +9.81 upward at rest. */
  ax: number;
  ay: number;
  az: number;
  /** rad/s. Null on a phone without a gyroscope. */
  gx: number | null;
  gy: number | null;
  gz: number | null;
}

export type Reading = Fix | Motion;
