/** Every text colour reaches 4.5:1 on both `panel` and `tile`. */
export interface CockpitScheme {
  name: string;
  statusBar: 'light' | 'dark';
  panel: string;
  tile: string;
  /** The unlit part of a bar or dial. */
  track: string;
  /** Rings and ticks. */
  scale: string;
  /** Whatever moves. Never text. */
  accent: string;
  text: string;
  secondary: string;
  good: string;
  warning: string;
  bad: string;
}

export type Tone = keyof Pick<CockpitScheme, 'text' | 'secondary' | 'good' | 'warning' | 'bad'>;

const NAVY: CockpitScheme = {
  name: 'Navy',
  statusBar: 'light',
  panel: '#172033',
  tile: '#232F47',
  track: '#2E3B57',
  scale: '#4A5B84',
  accent: '#3F6FF3',
  text: '#FFFFFF',
  secondary: '#8FA9F8',
  good: '#4ADEAB',
  warning: '#F5B862',
  bad: '#FF948F',
};

export const DAYLIGHT: CockpitScheme = {
  name: 'Daylight',
  statusBar: 'dark',
  panel: '#FFFFFF',
  tile: '#EDF1F7',
  track: '#DCE3EF',
  scale: '#A9B5CB',
  accent: '#3F6FF3',
  text: '#172033',
  secondary: '#4C5873',
  good: '#076B4A',
  warning: '#8A560F',
  bad: '#B3261E',
};

const EMBER: CockpitScheme = {
  name: 'Ember',
  statusBar: 'light',
  panel: '#0B0908',
  tile: '#211913',
  track: '#33261C',
  scale: '#66503C',
  accent: '#FF7A1A',
  text: '#FFF1E0',
  secondary: '#D6A677',
  good: '#6FDB96',
  warning: '#FFD24D',
  bad: '#FF8A80',
};

const RACING_GREEN: CockpitScheme = {
  name: 'Pine',
  statusBar: 'light',
  panel: '#0B2620',
  tile: '#14382F',
  track: '#1E4A3F',
  scale: '#3F7566',
  accent: '#C8F04B',
  text: '#F6FBF2',
  secondary: '#9CCBB8',
  good: '#63E6A4',
  warning: '#F8C66B',
  bad: '#FFA39C',
};

/** Settings store the index, so the order is fixed. */
export const COCKPIT_SCHEMES: readonly CockpitScheme[] = [NAVY, DAYLIGHT, EMBER, RACING_GREEN];

export const START_LIGHTS = {
  housing: NAVY.panel,
  amberOff: '#3A3836',
  greenOff: '#1B3D40',
  redOff: '#3D2838',
  amber: '#FFB020',
  green: '#19D98F',
  red: '#FF4D45',
} as const;
