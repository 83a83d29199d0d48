export interface GeoLine {
  lat1: number;
  lon1: number;
  lat2: number;
  lon2: number;
}

/** A closed course in one direction. Plain JSON, so that it can be stored and handed back. */
export interface Course {
  /** The stored track's id. Null for a course first found on this drive. */
  id: string | null;
  sfLine: GeoLine;
  /** The two lines that split the lap into thirds. */
  sectors: GeoLine[];
  lengthM: number;
  /** The lap's shape from the start line on, which tells layouts and directions apart. */
  outline: [lat: number, lon: number][];
}

export type LapFlaw = 'pit_stop' | 'short_cut' | 'bad_gps';

export interface Lap {
  /** The lap that finds the line is lap 1, so a new course's list starts at 2. */
  index: number;
  startS: number;
  timeMs: number;
  sectorMs: number[];
  isBest: boolean;
  valid: boolean;
  flaw: LapFlaw | null;
}

export interface LiveLap {
  index: number;
  elapsedMs: number;
  /** Positive when slower than the best lap. Null until a valid lap exists. */
  gapMs: number | null;
  predictedMs: number | null;
  /** The latest time through each of the three sectors. */
  lastSectorMs: (number | null)[];
}

export interface LapResults {
  course: Course | null;
  laps: Lap[];
}
