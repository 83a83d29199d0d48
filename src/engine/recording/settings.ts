import { DRIVE_MODES, SENSITIVITIES, type EngineOptions } from '../options';
import { RecordingError, quote } from './RecordingError';

/** What a recording's `#` lines say. A setting that the file doesn't name is absent. */
export interface RecordingSettings extends Partial<Omit<EngineOptions, 'knownCourses'>> {
  /** On the readings' clock. */
  greenLightS?: number;
}

interface SettingLine<Value> {
  name: string;
  expected: string;
  parse: (text: string) => Value | undefined;
}

const oneOf = <Word extends string>(name: string, words: readonly Word[]): SettingLine<Word> => ({
  name,
  expected: `one of ${words.join(', ')}`,
  parse: (text) => words.find((word) => word === text),
});

const numberAbove = (name: string, floor: number, expected: string): SettingLine<number> => ({
  name,
  expected,
  parse: (text) => {
    const value = Number(text.replace(',', '.'));
    return text !== '' && Number.isFinite(value) && value > floor ? value : undefined;
  },
});

const SETTING_LINES: {
  [Key in keyof RecordingSettings]-?: SettingLine<RecordingSettings[Key]>;
} = {
  mode: oneOf('mode', DRIVE_MODES),
  rollout: {
    name: 'rollout',
    expected: 'true or false',
    parse: (text) => (text === 'true' || text === 'false' ? text === 'true' : undefined),
  },
  entrySpeedMps: numberAbove('entry_speed_mps', 0, 'a number above 0'),
  sensitivity: oneOf('sensitivity', SENSITIVITIES),
  greenLightS: numberAbove('green_light_s', -Infinity, 'a number'),
};

const KEYS = Object.keys(SETTING_LINES) as (keyof RecordingSettings)[];

/** A spreadsheet may have quoted the line and padded it with empty cells. */
const SETTING_PATTERN = /^"?#\s*(\w+)\s*[:=]([^"]*)/;

export function formatSettings(settings: RecordingSettings): string {
  return KEYS.filter((key) => settings[key] !== undefined)
    .map((key) => `# ${SETTING_LINES[key].name}: ${settings[key]}\n`)
    .join('');
}

/** Empty for a comment, a title or a setting that this release doesn't know. */
export function parseSettingLine(text: string, line: number): RecordingSettings {
  const [, name, padded] = SETTING_PATTERN.exec(text.trim().toLowerCase()) ?? [];
  const key = KEYS.find((candidate) => SETTING_LINES[candidate].name === name);
  if (key === undefined) return {};
  const written = padded
    .split(/[\s,;|]+/)
    .filter(Boolean)
    .join(',');
  const value = SETTING_LINES[key].parse(written);
  if (value === undefined) {
    const { expected } = SETTING_LINES[key];
    throw new RecordingError(`${name} is ${quote(written)}, but must be ${expected}.`, line);
  }
  return { [key]: value };
}
