// Digit zero in the Arabic-Indic, Persian, Devanagari, Bengali, Thai and full-width scripts.
const ZERO_CODE_POINTS = [0x0660, 0x06f0, 0x0966, 0x09e6, 0x0e50, 0xff10];
const DIRECTION_MARKS = /[\u061c\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g;
const DECIMAL_SEPARATORS = /[,\u00b7\u060c\u066b\uff0c\uff0e]/g;
const DECIMAL_NUMBER = /^(\d+(\.\d*)?|\.\d+)$/;

// The first matching pattern names the cause of a refusal.
const REFUSALS = [
  { pattern: /^\.$/, message: 'Add a digit to the decimal point.', isPartial: true },
  { pattern: /^[-\u2212\u2013]/, message: 'The number cannot be negative.' },
  { pattern: /[a-z\u00b5\u03bc]/i, message: 'Enter only the number, with no letters or units.' },
  { pattern: /^[\d.]+$/, message: 'Use only one decimal point.' },
  { pattern: /^[\d.\s]+$/, message: 'Remove the space inside the number.' },
  { pattern: /./s, message: 'Use only the digits 0–9 and a decimal point.' },
];

function convertDigitToAscii(character) {
  const codePoint = character.codePointAt(0);
  const zero = ZERO_CODE_POINTS.find((start) => codePoint >= start && codePoint <= start + 9);
  return zero === undefined ? character : String(codePoint - zero);
}

/**
 * Parses a typed, non-negative decimal number. Returns `{ value, error }`; both are null for blank
 * text. An error has `isPartial` when further typing can make the text valid.
 */
export function parseDecimal(typedText) {
  const text = typedText
    .replace(DIRECTION_MARKS, '')
    .replace(DECIMAL_SEPARATORS, '.')
    .replace(/[^ -~]/g, convertDigitToAscii)
    .trim();
  if (text === '') return { value: null, error: null };
  if (DECIMAL_NUMBER.test(text)) return { value: Number(text), error: null };
  const { pattern, ...error } = REFUSALS.find((refusal) => refusal.pattern.test(text));
  return { value: null, error };
}
