import { OBD_OFF, type EngineValues, type ObdState } from './state';

export const obd = {
  getState: (): ObdState => OBD_OFF,
  subscribe:
    (_listener: () => void): (() => void) =>
    () => {},
  valuesForSample: (_drive: { demo: boolean }): EngineValues | null => null,
};
