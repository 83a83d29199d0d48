import type { FaultCode } from '@/lib/model';

import { columns, insert, type SqlConnection } from './connection';
import { realVehicleId } from './vehicles';

export const listFaultCodes = (sql: SqlConnection): Promise<FaultCode[]> =>
  sql.all(
    `SELECT ${columns('fault_codes', ['code', 'readAt', 'vehicleId'])}
     FROM fault_codes ORDER BY rowid`,
  );

export async function replaceFaultCodes(
  sql: SqlConnection,
  chosenVehicleId: string | null,
  codes: readonly string[],
): Promise<void> {
  const vehicleId = await realVehicleId(sql, chosenVehicleId);
  const readAt = Date.now();
  await sql.run('DELETE FROM fault_codes WHERE vehicle_id IS ?', [vehicleId]);
  await insert(
    sql,
    'fault_codes',
    codes.map((code) => ({ code, readAt, vehicleId })),
  );
}
