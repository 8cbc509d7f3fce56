import glyphs from '@react-native-vector-icons/ionicons/glyphmaps/Ionicons.json';
import { fonts, size } from '../../config/theme';

// A face is what a marker looks like, as data that both surfaces can draw:
// `paths` and `texts` around (0, 0), which is the place on the ground, inside `box`.
// `lift` is how far above that place its middle is.

const MAX_KEPT = 3000;
const LONGEST_CAPTION = 22;
const CHARACTER_WIDTH = 0.6;

export const centredBox = (width = size.target, height = width) => ({
  left: -width / 2,
  top: -height / 2,
  width,
  height,
});

/**
 * Turns `(theme, ...values) => face` into a function that gives the very same face
 * for the same values, which is how a surface knows to leave a marker alone.
 */
export const defineFace = draw => {
  const kept = new Map();
  return (theme, ...values) => {
    const key = `${theme.dark}|${values.join('|')}`;
    if (!kept.has(key)) {
      if (kept.size >= MAX_KEPT) kept.delete(kept.keys().next().value);
      const blank = { box: centredBox(), lift: 0, paths: [], texts: [] };
      kept.set(key, { ...blank, ...draw(theme, ...values) });
    }
    return kept.get(key);
  };
};

export const circle = (radius, x = 0, y = 0) =>
  `M${x - radius} ${y}a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0z`;

export const roundedBox = (width, height, corner, x = 0, y = 0) => {
  const across = width - 2 * corner;
  const down = height - 2 * corner;
  const bend = (right, lower) =>
    `a${corner} ${corner} 0 0 1 ${right * corner} ${lower * corner}`;
  return `M${x - across / 2} ${y - height / 2}h${across}${bend(1, 1)}v${down}${bend(-1, 1)}h${-across}${bend(-1, -1)}v${-down}${bend(1, -1)}z`;
};

/** Part of a circle, clockwise from the top, between two fractions of a turn. */
export const arc = (radius, from, to) => {
  if (to - from >= 1) return circle(radius);
  const at = turn => {
    const angle = 2 * Math.PI * turn;
    return `${(radius * Math.sin(angle)).toFixed(2)} ${(-radius * Math.cos(angle)).toFixed(2)}`;
  };
  return `M${at(from)}A${radius} ${radius} 0 ${to - from > 0.5 ? 1 : 0} 1 ${at(to)}`;
};

/** A filled shape with a rim and a soft edge, which part it from any ground. */
export const solid = ({ colors }, d, fill, rim = colors.onFill) => [
  { d, stroke: colors.header, width: 5, opacity: 0.16 },
  { d, fill, stroke: rim, width: 2 },
];

export const words = (text, color, fontSize, x = 0, y = 0) => ({
  text: String(text),
  color,
  size: fontSize,
  font: fonts.bold,
  x,
  y,
});

export const glyph = (icon, color, fontSize, x = 0, y = 0) => ({
  ...words(String.fromCodePoint(glyphs[icon]), color, fontSize, x, y),
  font: 'Ionicons',
});

export const shorten = text => {
  const characters = [...text];
  return characters.length > LONGEST_CAPTION
    ? `${characters.slice(0, LONGEST_CAPTION - 1).join('')}…`
    : text;
};

export const widthOf = (text, fontSize) =>
  Math.ceil(text.length * fontSize * CHARACTER_WIDTH);

/** Adds a line of text under a face. */
export const captioned = ({ colors }, face, caption, y) => {
  if (!caption) return face;
  const text = shorten(caption);
  const box = face.box ?? centredBox();
  const width = Math.max(box.width, widthOf(text, 11) + 12);
  return {
    ...face,
    box: { left: -width / 2, top: box.top, width, height: y + 11 - box.top },
    texts: [
      ...face.texts,
      { ...words(text, colors.text, 11, 0, y), halo: colors.card },
    ],
  };
};
