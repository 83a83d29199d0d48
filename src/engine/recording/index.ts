export {
  MAX_RECORDING_BYTES,
  parseRecording,
  readRecording,
  type Recording,
  type RecordingBatch,
  type RecordingFile,
} from './reader';
export { RecordingError } from './RecordingError';
export type { RecordingSettings } from './settings';
export { formatReadings, formatRecording, formatRecordingHeader } from './writer';
