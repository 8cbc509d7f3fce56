const HALF = 22;

// Names and plates are users' text, and must stay text.
const escaped = text => text.replace(/&/g, '&amp;').replace(/</g, '&lt;');

const pathMarkup = ({ d, fill = 'none', stroke, width, opacity, turn }) =>
  [
    `<path d="${d}" fill="${fill}"`,
    stroke && `stroke="${stroke}" stroke-width="${width}"`,
    opacity && `opacity="${opacity}"`,
    turn && `transform="rotate(${turn})"`,
    '/>',
  ]
    .filter(Boolean)
    .join(' ');

const textMarkup = ({ text, x, y, size, font, color, halo }) =>
  `<text x="${x}" y="${y}" fill="${color}" stroke="${halo ?? 'none'}" font-size="${size}" font-family="${font}">${escaped(text)}</text>`;

const written = new WeakMap();

/** A face as SVG, around the middle of a 44-point target. `surface.css` holds what all share. */
export const faceMarkup = face => {
  if (!written.has(face)) {
    const box = `${-HALF} ${-HALF - face.lift} ${2 * HALF} ${2 * HALF}`;
    const parts = [
      ...face.paths.map(pathMarkup),
      ...face.texts.map(textMarkup),
    ];
    written.set(
      face,
      `<svg aria-hidden="true" viewBox="${box}">${parts.join('')}</svg>`,
    );
  }
  return written.get(face);
};
