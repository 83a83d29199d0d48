import {
  formatDuration,
  formatGap,
  formatLapTime,
  formatReaction,
  formatRunTime,
  formatTimeBand,
} from '../formatTime';
import { formatDistance, formatDistanceBand, formatLength, formatSpeed } from '../formatUnits';

test.each([
  [formatRunTime(1005), '1.01 s'],
  [formatTimeBand(41), '±0.05 s'],
  [formatReaction(-20), 'Red light'],
  [formatLapTime(58_314), '58.31'],
  [formatLapTime(59_996), '1:00.00'],
  [formatLapTime(65_040), '1:05.04'],
  [formatLapTime(83_456, 1), '1:23.5'],
  [formatGap(420), '+0.42'],
  [formatGap(-420), '−0.42'],
  [formatGap(-4), '0.00'],
  [formatDuration(59_600), '1:00'],
  [formatDuration(3_725_000), '1:02:05'],
  [formatSpeed(26.8224, 'mph'), '60 mph'],
  [formatSpeed(26.8224, 'kmh', 1), '96.6 km/h'],
  [formatDistance(30.48, 'ft'), '100.0 ft'],
  [formatDistanceBand(0.31, 'm'), '±0.4 m'],
  [formatLength(402.336, 'ft'), '1320 ft'],
  [formatLength(3218.688, 'ft'), '2.00 mi'],
  [formatLength(12_400, 'm'), '12.40 km'],
])('%s reads %s', (text, expected) => expect(text).toBe(expected));
