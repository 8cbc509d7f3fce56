const CODE = /\b([A-Z]{1,5}(?:-\d{1,6}){1,2})\b/;
const WHOLE = { whiteSpace: 'nowrap' };

/** A browser would break a line inside a code such as RY-1121, which Arabic then reads apart. */
const keepCodesWhole = text =>
  typeof text === 'string' && text.includes(' ') && CODE.test(text)
    ? text.split(CODE).map((part, at) =>
        at % 2 === 0 ? (
          part
        ) : (
          <span key={at} style={WHOLE}>
            {part}
          </span>
        ),
      )
    : text;

export default keepCodesWhole;
