import type { VehicleState } from '../frames';

export interface Estimate extends VehicleState {
  /** Under 1 km/h. */
  still: boolean;
  /** When the vehicle last left a standstill. */
  movedOffS: number;
}
