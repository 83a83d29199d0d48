import { parseArgs } from 'node:util';

import { DRIVE_MODES, SENSITIVITIES } from '@/engine/options';
import type { RecordingSettings } from '@/engine/recording';
import { MPS_PER_MPH } from '@/engine/units';
import type { Units } from '@/helpers/formatUnits';

export const USAGE = `Usage: npm run --silent replay -- [options] FILE...

  --mode MODE          ${DRIVE_MODES.join(', ')}
  --rollout            start the clock 1 ft on (--no-rollout: don't)
  --entry-mph N        the speed that braking is measured from (default 60)
  --sensitivity LEVEL  ${SENSITIVITIES.join(', ')}
  --metric             print the slip in km/h and metres
  --json               one line of JSON for each file
  --live               add the cockpit's 20 Hz frames to the JSON
  --help

Options win over the settings in a file's # lines.`;

export interface ReplayArguments {
  files: string[];
  /** Only those given on the command line. */
  settings: RecordingSettings;
  json: boolean;
  live: boolean;
  units: Units;
  help: boolean;
}

function choice<Word extends string>(flag: string, given: string, words: readonly Word[]): Word {
  const word = words.find((candidate) => candidate === given);
  if (word) return word;
  throw new Error(`--${flag} is "${given}", but must be one of ${words.join(', ')}.`);
}

function entrySpeedMps(givenMph: string): number {
  const mph = Number(givenMph);
  if (Number.isFinite(mph) && mph > 0) return mph * MPS_PER_MPH;
  throw new Error(`--entry-mph is "${givenMph}", but must be a number above 0.`);
}

/** Throws an error whose message is written for the user. */
export function parseArguments(args: string[]): ReplayArguments {
  const { values, positionals: files } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      mode: { type: 'string' },
      rollout: { type: 'boolean' },
      'no-rollout': { type: 'boolean' },
      'entry-mph': { type: 'string' },
      sensitivity: { type: 'string' },
      metric: { type: 'boolean' },
      json: { type: 'boolean' },
      live: { type: 'boolean' },
      help: { type: 'boolean', short: 'h' },
    },
  });
  const { json = false, live = false, metric = false, help = false } = values;
  if (files.length === 0 && !help) throw new Error('Name at least one recording.');
  if (live && !json) throw new Error('--live needs --json.');
  if (values.rollout && values['no-rollout']) throw new Error('Give --rollout or --no-rollout.');

  const settings: RecordingSettings = {};
  if (values.mode !== undefined) settings.mode = choice('mode', values.mode, DRIVE_MODES);
  if (values.rollout || values['no-rollout']) settings.rollout = values.rollout === true;
  if (values['entry-mph'] !== undefined)
    settings.entrySpeedMps = entrySpeedMps(values['entry-mph']);
  if (values.sensitivity !== undefined) {
    settings.sensitivity = choice('sensitivity', values.sensitivity, SENSITIVITIES);
  }
  const units: Units = metric ? { speed: 'kmh', distance: 'm' } : { speed: 'mph', distance: 'ft' };
  return { files, settings, json, live, units, help };
}
