import { runReplay } from './command';

// npm moves to the project's root, but a file is named from where the command was typed.
process.chdir(process.env.INIT_CWD ?? '.');

// A reader such as `head` may close the pipe once it has seen enough.
process.stdout.on('error', (error: NodeJS.ErrnoException) => {
  if (error.code !== 'EPIPE') throw error;
  process.exit();
});

void runReplay(process.argv.slice(2), console).then((exitCode) => {
  process.exitCode = exitCode;
});
