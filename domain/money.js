import { westernDigits } from './text.js';

const GROUPED = /^-?\d{1,3}(,\d{3})+(\.\d*)?$/;
const PLAIN = /^-?(\d+\.?\d*|\.\d+)$/;

/** Riyals as typed, in either script, as halalas; NaN when they are no amount. */
export const halalasOf = typed => {
  const text = westernDigits(typed.trim()).replace('٫', '.').replace(/٬/g, ',');
  if (!GROUPED.test(text) && !PLAIN.test(text)) return NaN;
  // Moving the point in the text is exact, where multiplying by 100 is not.
  return Number(`${text.replace(/,/g, '')}e2`);
};

/** Halalas as riyals for a text field. */
export const riyalsText = halalas =>
  String(halalas)
    .padStart(3, '0')
    .replace(/\d\d$/, cents => (cents === '00' ? '' : `.${cents}`));
