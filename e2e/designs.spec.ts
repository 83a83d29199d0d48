import { DESIGNS } from '../src/features/designs/designs';
import { COCKPIT_SCHEMES } from '../src/theme/cockpitSchemes';
import { chooseLook, installClock, playDemo, settle, startPausedDemo } from '../tools/web/demo';
import { expect, launch, test } from './support/app';
import { textFaults } from './support/textFaults';

const PHONE = { width: 390, height: 844 };
const SMALLEST = { width: 320, height: 568 };
const TABLET = { width: 820, height: 1180 };
const bothWays = (...sizes) =>
  sizes.flatMap((size) => [size, { width: size.height, height: size.width }]);

async function expectWhole(page, sizes, look) {
  const panel = page.getByTestId('cockpit-panel');
  for (const size of sizes) {
    await page.setViewportSize(size);
    const faults = async () => {
      await settle(page);
      return panel.evaluate(textFaults);
    };
    const message = `${look} at ${size.width}×${size.height}`;
    await expect.configure({ soft: true, timeout: 3000 }).poll(faults, { message }).toEqual([]);
    for (const name of ['state', 'gps', 'speed', 'first', 'second', 'third']) {
      await expect(page.getByTestId(`cockpit-${name}`), message).toBeVisible();
    }
  }
}

async function launchMidDemo(page, settings, atS) {
  await installClock(page);
  await launch(page, { pro: true, settings });
  await startPausedDemo(page);
  await playDemo(page, atS);
}

for (const scheme of COCKPIT_SCHEMES) {
  test(`all 16 designs in ${scheme.name} are whole and legible both ways up`, async ({ page }) => {
    await launchMidDemo(page, { mode: 'lap' }, 112);
    for (const design of DESIGNS) {
      await chooseLook(page, design.name, scheme.name);
      await expectWhole(page, bothWays(PHONE), design.name);
    }
  });
}

const FULLEST = [
  ['Bike with laps and engine gauges', { mode: 'bike', obdMode: 'demo' }, 118],
  ['Drag in km/h', { mode: 'drag', units: { speed: 'kmh', distance: 'm' } }, 12],
  ['Drift before calibration', { mode: 'drift', obdMode: 'demo' }, 0.5],
];

for (const [name, settings, atS] of FULLEST) {
  test(`all 16 designs fit the smallest phone and a tablet in ${name}`, async ({ page }) => {
    await launchMidDemo(page, settings, atS);
    for (const design of DESIGNS) {
      await chooseLook(page, design.name, COCKPIT_SCHEMES[0].name);
      await expectWhole(page, bothWays(SMALLEST, TABLET), design.name);
    }
  });
}
