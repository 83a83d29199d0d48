import { WEIGHT_UNITS, weightIn } from '@/helpers/formatUnits';

import { vehicleSchema } from '../vehicleSchema';

const parse = (values, distanceUnit = 'm') =>
  vehicleSchema(WEIGHT_UNITS[distanceUnit]).safeParse({
    name: 'Coupé',
    type: 'car',
    weightKg: '',
    ...values,
  });

test.each([
  ['', null],
  [' 1250 ', 1250],
  ['172,5', 172.5],
  ['172.25', 172.25],
])('the weight "%s" is %s kg', (text, weightKg) => {
  expect(parse({ weightKg: text }).data.weightKg).toBe(weightKg);
});

test.each(['1,250', '1.250,5', '-5', '0', '1e3', 'heavy', '999999'])(
  'the weight "%s" is refused',
  (weightKg) => expect(parse({ weightKg }).error.issues[0].path).toEqual(['weightKg']),
);

test('pounds are stored as kilograms, and read back as typed', () => {
  const { weightKg } = parse({ weightKg: '2345.5' }, 'ft').data;
  expect(weightKg).toBeCloseTo(1063.9, 1);
  expect(weightIn(weightKg, WEIGHT_UNITS.ft)).toBe(2345.5);
  expect(parse({ weightKg: '21' }, 'ft').error.issues[0].message).toMatch(/22 to 44092 lb/);
});

test('a name has 1 to 40 characters, and an emoji is one', () => {
  expect(parse({ name: '  ' }).success).toBe(false);
  expect(parse({ name: 'x'.repeat(41) }).success).toBe(false);
  expect(parse({ name: ` ${'🏁'.repeat(40)} ` }).data.name).toBe('🏁'.repeat(40));
});
