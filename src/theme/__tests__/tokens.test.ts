import { hex as contrast } from 'wcag-contrast';

import { colors, statusColors } from '../tokens';

const pairs = (texts: string[], grounds: string[]) =>
  texts.flatMap((text) => grounds.map((ground) => [text, ground]));

it.each([
  ...pairs(
    [colors.text, colors.textSecondary, colors.accentStrong],
    [colors.page, colors.card, colors.field, colors.accentTint],
  ),
  ...pairs([colors.onAccent], [colors.accentStrong, colors.accentPressed]),
  ...pairs([colors.panelText, colors.panelTextSecondary], [colors.panel, colors.panelTile]),
  ...Object.values(statusColors).flatMap(({ text, tint, onPanel }) => [
    ...pairs([text], [tint, colors.page]),
    ...pairs([onPanel], [colors.panelTile]),
  ]),
])('%s on %s has a contrast of 4.5 or more', (text, ground) => {
  expect(contrast(text, ground)).toBeGreaterThanOrEqual(4.5);
});
