import { runInNewContext } from 'node:vm';

import { driveActivityLayout } from '../driveActivityLayout';

const GLANCE = {
  state: 'Recording',
  speed: '62',
  speedUnit: 'mph',
  figure: { label: 'Lap 3 gap', value: '+0.42' },
};

/** As in the widget extension, the layout is text, and only the library's names are in scope. */
function textsOf(part, glance, environment = {}) {
  const views = { HStack: 'HStack', VStack: 'VStack', Spacer: 'Spacer', Text: 'Text' };
  const modifiers = { font() {}, monospacedDigit() {}, padding() {} };
  const element = (_type, { children = [] }) => [children].flat(Infinity);
  const runtime = { _jsx: element, _jsxs: element, _jsxDEV: element };
  const layout = runInNewContext(`(${driveActivityLayout})`, {
    ...views,
    ...modifiers,
    ...runtime,
  });
  return layout(glance, environment)[part].filter(Boolean).join(' | ');
}

it('runs by itself, outside the app’s bundle', () => {
  expect(typeof driveActivityLayout).toBe('string');
  expect(textsOf('banner', GLANCE)).toBe('Recording | 62 mph | Lap 3 gap | +0.42');
  expect(textsOf('compactTrailing', { ...GLANCE, state: 'Armed', figure: null })).toBe('Armed');
});

it('shows no old values as live ones', () => {
  expect(textsOf('banner', GLANCE, { isStale: true })).toBe('Not updating | – mph');
});
