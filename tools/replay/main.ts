import { runReplay } from './command';

void runReplay(process.argv.slice(2), console).then((exitCode) => {
  process.exitCode = exitCode;
});
