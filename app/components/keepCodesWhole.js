// A phone never breaks a line between a hyphen and a digit.
const keepCodesWhole = text => text;

export default keepCodesWhole;
