import { format } from 'date-fns/format';

const MINUTE_MS = 60_000;

const twoDigits = (value: number): string => String(value).padStart(2, '0');

/** Rounds in whole steps, since `toFixed` takes 1.005 down and 1.015 up. */
const roundedSeconds = (ms: number, decimals: number): number =>
  Math.round(ms / 10 ** (3 - decimals)) / 10 ** decimals;

/** Seconds without the unit: "5.42". */
export const formatSeconds = (ms: number, decimals = 2): string =>
  roundedSeconds(ms, decimals).toFixed(decimals);

/** "5.42 s" */
export const formatRunTime = (ms: number): string => `${formatSeconds(ms)} s`;

/** "±0.05 s", rounded up so that the band never looks tighter than it is. */
export const formatTimeBand = (bandMs: number): string =>
  `±${formatRunTime(Math.ceil(bandMs / 10) * 10)}`;

/** "0.31 s", or "Red light" for a start before green. */
export const formatReaction = (ms: number): string => (ms < 0 ? 'Red light' : formatRunTime(ms));

/** "1:23.46", or "58.31" under a minute. */
export function formatLapTime(ms: number, decimals = 2): string {
  const totalS = roundedSeconds(ms, decimals);
  const minutes = Math.floor(totalS / 60);
  const seconds = totalS - minutes * 60;
  if (minutes === 0) return seconds.toFixed(decimals);
  return `${minutes}:${seconds < 10 ? '0' : ''}${seconds.toFixed(decimals)}`;
}

/** "+0.42" when slower, "−0.42" when faster, and "0.00" when it rounds to nothing. */
export function formatGap(ms: number, decimals = 2): string {
  const size = formatSeconds(Math.abs(ms), decimals);
  if (Number(size) === 0) return size;
  return `${ms < 0 ? '−' : '+'}${size}`;
}

/** "0:14", "12:05", "1:02:05". */
export function formatDuration(ms: number): string {
  const totalS = Math.round(ms / 1000);
  const hours = Math.floor(totalS / 3600);
  const minutes = Math.floor(totalS / 60) % 60;
  const seconds = twoDigits(totalS % 60);
  return hours > 0 ? `${hours}:${twoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}

/** "13.25 s" under a minute, and "2:33" from there on. */
export const formatSpan = (ms: number, decimals = 2): string =>
  ms < MINUTE_MS ? `${formatSeconds(ms, decimals)} s` : formatDuration(ms);

/** "6 Jan 2027", in local time. */
export const formatDay = (when: Date | number | string): string => format(when, 'd MMM yyyy');

/** "6 Jan 2027, 14:05", in local time. */
export const formatDayAndTime = (when: Date | number | string): string =>
  format(when, 'd MMM yyyy, HH:mm');
