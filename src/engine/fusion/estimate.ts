import type { VehicleState } from '../frames';

export interface Estimate extends VehicleState {
  /** Under 1 km/h. */
  still: boolean;
  /** When the standstill began, if the motion readings tell. */
  stoodSinceS: number | null;
  /** When the vehicle last left a standstill. */
  movedOffS: number;
}
