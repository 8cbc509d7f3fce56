const ARABIC_DIGITS = /[\u0660-\u0669\u06f0-\u06f9]/g;
const MARKS = /[\u0300-\u036f]|[\u064b-\u065f]|\u0670|\u0640/g;
const LETTER_FORMS = { ى: 'ي', ی: 'ي', ة: 'ه', ٱ: 'ا' };

export const westernDigits = text =>
  text.replace(ARABIC_DIGITS, digit => String(digit.charCodeAt(0) % 16));

/** A number as people type it, in either script. NaN when it is none. */
export const parseTypedNumber = text => {
  const plain = westernDigits(text.trim()).replace('٫', '.');
  return /^[+-]?(\d+\.?\d*|\.\d+)$/.test(plain) ? Number(plain) : NaN;
};

/** The form in which search compares text. The database's `fold` is its twin. */
export const foldForSearch = text =>
  westernDigits(text.normalize('NFKD'))
    .replace(MARKS, '')
    .replace(/[ىیةٱ]/g, letter => LETTER_FORMS[letter])
    .toLowerCase();

export const characterCount = text => [...text.trim()].length;
