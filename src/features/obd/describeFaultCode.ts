const SYSTEMS: Record<string, string> = {
  P: 'Engine or transmission',
  C: 'Chassis',
  B: 'Body',
  U: 'Network between control units',
};

/** By the third character of a standard P0 code. */
const POWERTRAIN_AREAS = [
  'Fuel, air or emissions',
  'Fuel and air metering',
  'Fuel and air metering',
  'Ignition or misfire',
  'Emission controls',
  'Speed and idle control',
  'Control unit and its outputs',
  'Transmission',
  'Transmission',
  'Transmission',
];

/** The area that the code's structure names. Its exact meaning is in the vehicle's manual. */
export function describeFaultCode(code: string): string {
  const area = code.startsWith('P0') ? POWERTRAIN_AREAS[Number(code[2])] : undefined;
  return area ?? SYSTEMS[code[0]] + (code[1] === '1' ? ', maker’s own code' : '');
}
