import { runReplay } from './command';

// npm moves to the project's root, but a file is named from where the command was typed.
process.chdir(process.env.INIT_CWD ?? '.');

void runReplay(process.argv.slice(2), console).then((exitCode) => {
  process.exitCode = exitCode;
});
