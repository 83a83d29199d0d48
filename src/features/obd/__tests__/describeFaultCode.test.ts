import { describeFaultCode } from '../describeFaultCode';

it.each([
  ['P0301', 'Ignition or misfire'],
  ['P0A80', 'Engine or transmission'],
  ['P1301', 'Engine or transmission, maker’s own code'],
  ['U0100', 'Network between control units'],
])('describes %s', (code, words) => {
  expect(describeFaultCode(code)).toBe(words);
});
