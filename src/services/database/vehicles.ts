import type { DriveOrigin, Vehicle, VehicleInput } from '@/lib/model';

import {
  columns,
  exists,
  insert,
  remove,
  update,
  type SqlConnection,
  type WithFlags,
} from './connection';

const DEMO_VEHICLE_ID = '00000000-0000-4000-8000-000000000001';
const DEMO_VEHICLE: VehicleInput = { name: 'Demo vehicle', type: 'car', weightKg: null };

export async function listVehicles(sql: SqlConnection): Promise<Vehicle[]> {
  const rows = await sql.all<WithFlags<Vehicle>>(
    `SELECT ${columns('vehicles', ['id', 'name', 'type', 'weightKg', 'isDemo', 'createdAt'])}
     FROM vehicles ORDER BY is_demo, created_at, rowid`,
  );
  return rows.map((row) => ({ ...row, isDemo: row.isDemo === 1 }));
}

export async function addVehicle(
  sql: SqlConnection,
  id: string,
  { name, type, weightKg }: VehicleInput,
): Promise<Vehicle> {
  const isDemo = id === DEMO_VEHICLE_ID;
  const vehicle = { id, name, type, weightKg, isDemo, createdAt: Date.now() };
  await insert(sql, 'vehicles', [vehicle]);
  return vehicle;
}

export const editVehicle = (
  sql: SqlConnection,
  id: string,
  { name, type, weightKg }: VehicleInput,
): Promise<void> => update(sql, 'vehicles', id, { name, type, weightKg });

/** Its drives stay, with no vehicle. */
export const deleteVehicle = (sql: SqlConnection, id: string): Promise<void> =>
  remove(sql, 'vehicles', id);

/** The id if that vehicle is real and has not been deleted, else null. */
export async function realVehicleId(sql: SqlConnection, id: string | null): Promise<string | null> {
  return id !== null && id !== DEMO_VEHICLE_ID && (await exists(sql, 'vehicles', id)) ? id : null;
}

export async function vehicleIdForDrive(
  sql: SqlConnection,
  origin: DriveOrigin,
  chosenId: string | null,
): Promise<string | null> {
  if (origin !== 'demo') return realVehicleId(sql, chosenId);
  if (!(await exists(sql, 'vehicles', DEMO_VEHICLE_ID))) {
    await addVehicle(sql, DEMO_VEHICLE_ID, DEMO_VEHICLE);
  }
  return DEMO_VEHICLE_ID;
}
