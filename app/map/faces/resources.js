import {
  captioned,
  centredBox,
  circle,
  defineFace,
  glyph,
  roundedBox,
  solid,
  words,
} from './drawing';

const ARROW = 'M0 -20L7 -10H-7z';

const vehicleColor = ({ colors, tones }, stale) =>
  stale ? tones.neutral.fill : colors.logo;

/** `heading` is in degrees from north, or null. */
export const vehicleFace = defineFace((theme, stale, heading, ...captions) => {
  const color = vehicleColor(theme, stale);
  const arrow = heading === null ? [] : solid(theme, ARROW, color);
  const body = {
    box: centredBox(48),
    paths: [
      ...arrow.map(path => ({ ...path, turn: heading })),
      ...solid(theme, circle(11.5), color),
    ],
    texts: [glyph('bus', theme.colors.onFill, 13)],
  };
  return captions
    .filter(Boolean)
    .reduce(
      (face, caption, line) => captioned(theme, face, caption, 26 + 14 * line),
      body,
    );
});

const groupOf = (theme, icon, count, color, ink) => {
  const width = 34 + 7 * String(count).length;
  return {
    box: centredBox(width + 6, 44),
    paths: solid(theme, roundedBox(width, 24, 12), color, ink),
    texts: [glyph(icon, ink, 13, 14 - width / 2), words(count, ink, 12, 8)],
  };
};

export const fleetFace = defineFace((theme, count, stale, caption) => {
  const color = vehicleColor(theme, stale);
  const body = groupOf(theme, 'bus', count, color, theme.colors.onFill);
  return captioned(theme, body, caption, 22);
});

/** One worker in the tone of what they are doing, or a `count` of them. */
export const workerFace = defineFace((theme, tone, count, caption) => {
  const { card } = theme.colors;
  const color = theme.tones[tone].text;
  if (count > 1) return groupOf(theme, 'person', count, card, color);
  const body = {
    paths: solid(theme, circle(12), card, color),
    texts: [glyph('person', color, 14)],
  };
  return captioned(theme, body, caption, 23);
});

export const facilityFace = defineFace((theme, count, caption) => {
  const { tabBar, onFill } = theme.colors;
  if (count > 1) return groupOf(theme, 'business', count, tabBar, onFill);
  const body = {
    paths: solid(theme, roundedBox(26, 26, 8), tabBar),
    texts: [glyph('business', onFill, 14)],
  };
  return captioned(theme, body, caption, 24);
});
