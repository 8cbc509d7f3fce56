import { CONDITION_LOOK } from '../conditions';
import {
  arc,
  captioned,
  centredBox,
  circle,
  defineFace,
  glyph,
  roundedBox,
  solid,
  words,
} from './drawing';

const DIAMOND =
  'M-3.5 -17.5Q0 -21 3.5 -17.5L17.5 -3.5Q21 0 17.5 3.5L3.5 17.5Q0 21 -3.5 17.5L-17.5 3.5Q-21 0 -17.5 -3.5z';
const TRIANGLE = 'M-3 -16Q0 -21 3 -16L17 9Q19 13 14 13H-14Q-19 13 -17 9z';
const RING_TONES = ['danger', 'warning', 'success', 'neutral'];
const RING_STEPS = 48;

// Each condition has a shape of its own, so none rests on colour alone.
const bodyOf = ({ colors, tones }, condition) =>
  ({
    high: [DIAMOND, colors.badge, colors.onFill],
    medium: [roundedBox(27, 27, 7), tones.warning.fill, colors.header],
    low: [circle(13), tones.success.fill, colors.header],
    offline: [circle(13), tones.neutral.fill, colors.onFill],
    damaged: [TRIANGLE, colors.text, colors.card, colors.card],
    unknown: [circle(12), colors.card, colors.muted, tones.neutral.fill],
  })[condition];

/** A container with its fill, and a tag in the corner when it has an open task. */
export const containerFace = defineFace(
  (theme, condition, fillPct, hasTask, caption) => {
    const { card, accent } = theme.colors;
    const [shape, fill, ink, rim] = bodyOf(theme, condition);
    const { icon } = CONDITION_LOOK[condition];
    const face = { paths: solid(theme, shape, fill, rim), texts: [] };
    if (icon) face.texts.push(glyph(icon, ink, 14, 0, 1));
    else if (fillPct !== null) face.texts.push(words(fillPct, ink, 12));
    if (hasTask) {
      const tag = circle(7, 13, -13);
      face.paths.push({ d: tag, fill: accent, stroke: card, width: 1.5 });
      face.texts.push(glyph('clipboard', card, 8, 13, -13));
    }
    return captioned(theme, face, caption, 27);
  },
);

const ringFace = defineFace((theme, count, ...steps) => {
  const radius = 14 + 2 * String(count).length;
  const total = steps.reduce((sum, step) => sum + step);
  let turned = 0;
  const ring = RING_TONES.map((tone, index) => {
    const from = turned / total;
    turned += steps[index];
    const d = steps[index] > 0 && arc(radius - 3, from, turned / total);
    return { d, stroke: theme.tones[tone].fill, width: 5 };
  }).filter(({ d }) => d);
  const { card, text } = theme.colors;
  return {
    box: centredBox(2 * radius + 6),
    paths: [...solid(theme, circle(radius), card, card), ...ring],
    texts: [words(count, text, 12)],
  };
});

/** A count inside a ring of red, amber, green and grey. No share is too small to see. */
export const clusterFace = (theme, count, { high, medium, low }) =>
  ringFace(
    theme,
    count,
    ...[high, medium, low, count - high - medium - low].map(part =>
      Math.ceil((RING_STEPS * part) / count),
    ),
  );
