import {
  captioned,
  centredBox,
  circle,
  defineFace,
  glyph,
  roundedBox,
  shorten,
  solid,
  widthOf,
  words,
} from './drawing';

const PIN = 'M0 -2C-4 -9 -14 -15 -14 -26A14 14 0 1 1 14 -26C14 -15 4 -9 0 -2z';
const PIN_LIFT = 26;
const ZONE_NAME_SIZE = 13;

/** A pin that stands on its place, holding an icon or else a count. */
export const pinFace = defineFace((theme, tone, icon, count, caption) => {
  const { card } = theme.colors;
  const mark = count
    ? words(count, card, 11, 0, -PIN_LIFT)
    : glyph(icon, card, 15, 0, -PIN_LIFT);
  const pin = {
    box: { ...centredBox(), top: -44, height: 48 },
    lift: PIN_LIFT,
    paths: solid(theme, PIN, theme.tones[tone].text, card),
    texts: [mark],
  };
  return captioned(theme, pin, caption, 10);
});

/** A small disc, such as where a worker stood. */
export const dotFace = defineFace((theme, tone, caption) =>
  captioned(
    theme,
    { paths: solid(theme, circle(7), theme.tones[tone].fill), texts: [] },
    caption,
    18,
  ),
);

export const stopFace = defineFace((theme, order, done, rise = 0) => {
  const { card, success, accent } = theme.colors;
  return {
    box: centredBox(28 + 2 * rise),
    paths: solid(
      theme,
      circle(11, -rise, -rise),
      done ? success : accent,
      card,
    ),
    texts: [
      done
        ? glyph('checkmark', card, 15, -rise, -rise)
        : words(order, card, 11, -rise, -rise),
    ],
  };
});

export const depotFace = defineFace(theme => ({
  paths: solid(theme, roundedBox(26, 26, 8), theme.colors.tabBar),
  texts: [glyph('flag', theme.colors.onFill, 14)],
}));

export const zoneNameFace = defineFace(({ colors }, name) => {
  const text = shorten(name);
  return {
    box: centredBox(widthOf(text, ZONE_NAME_SIZE) + 12, 26),
    texts: [
      { ...words(text, colors.brand, ZONE_NAME_SIZE), halo: colors.card },
    ],
  };
});

/** The glow behind what is selected. */
export const haloFace = defineFace(({ tones }) => ({
  box: centredBox(64),
  paths: [
    { d: circle(28), fill: tones.brand.fill, opacity: 0.22 },
    { d: circle(28), stroke: tones.brand.fill, width: 2 },
  ],
}));
