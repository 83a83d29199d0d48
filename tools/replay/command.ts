import { RecordingError } from '@/engine/recording';

import { USAGE, parseArguments, type ReplayArguments } from './arguments';
import { fileJson, frameJson } from './json';
import { replayFile } from './replayFile';
import { fileSlips } from './slip';

type Output = Pick<Console, 'log' | 'error'>;

const EXIT_BAD_FILE = 1;
const EXIT_BAD_USAGE = 2;

const FILE_PROBLEMS: Record<string, string> = {
  ENOENT: 'There is no such file.',
  EISDIR: 'This is a folder, not a file.',
  EACCES: 'There is no permission to read it.',
};

/** Anything but a fault of the file is a fault of ours, and keeps its stack trace. */
function describeProblem(error: unknown): string {
  if (error instanceof RecordingError) return error.message;
  const { syscall, code = '', message } = error as NodeJS.ErrnoException;
  if (syscall === undefined) throw error;
  return FILE_PROBLEMS[code] ?? message;
}

async function printFile(path: string, given: ReplayArguments, output: Output): Promise<void> {
  const frames: string[] | null = given.live ? [] : null;
  const replayed = await replayFile(path, given.settings, (frame) =>
    frames?.push(frameJson(frame)),
  );
  const { drives, cutOffLine } = replayed;
  if (cutOffLine !== null) output.error(`${path}: Line ${cutOffLine} is cut off and was left out.`);
  output.log(given.json ? fileJson(drives, frames) : fileSlips(path, replayed, given.units));
}

/** Returns the exit code. A bad file doesn't stop the files after it. */
export async function runReplay(args: string[], output: Output): Promise<number> {
  let given: ReplayArguments;
  try {
    given = parseArguments(args);
  } catch (error) {
    output.error(`${(error as Error).message}\n\n${USAGE}`);
    return EXIT_BAD_USAGE;
  }
  if (given.help) {
    output.log(USAGE);
    return 0;
  }

  let exitCode = 0;
  for (const path of given.files) {
    try {
      await printFile(path, given, output);
    } catch (error) {
      const problem = describeProblem(error);
      output.error(`${path}: ${problem}`);
      if (given.json) output.log(JSON.stringify({ error: problem }));
      exitCode = EXIT_BAD_FILE;
    }
  }
  return exitCode;
}
