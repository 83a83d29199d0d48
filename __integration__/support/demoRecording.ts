import { formatRecording } from '@/engine/recording';
import { demoDrive } from '@/simulator';

/** A simulated drive as the CSV that the app exports, with its mode named. */
export const recordingOf = (mode, seed = 1) =>
  formatRecording([...demoDrive(mode, { seed })], { mode });
