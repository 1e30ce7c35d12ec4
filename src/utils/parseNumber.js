const DECIMAL_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)$/;
const DIGIT_GROUP_PATTERN = /^([1-9])[, ](\d{3})$/;

const normalizeText = (text, decimals) => {
  const trimmedText = text
    .normalize('NFKC')
    .replace(/[\u200b-\u200f]/g, '')
    .replace(/[−–]/g, '-')
    .trim();
  // "2,100" is a digit grouping unless the field takes three decimals.
  const ungroupedText =
    decimals < 3
      ? trimmedText.replace(DIGIT_GROUP_PATTERN, '$1$2')
      : trimmedText;
  // A space between digits stays, because "12 4" could be 124 or 12.4.
  return ungroupedText.replace(/\s*[,.]\s*/g, '.').replace(/^([+-])\s+/, '$1');
};

/**
 * Parses a typed number against an entry of RANGES.
 *
 * @returns {{value: number} | {error: {code: string}}} `error.code` is a key of
 *   `errors` in en.json; the other properties of `error` are its parameters.
 */
export const parseNumber = (text, {min, max, decimals}) => {
  const normalizedText = normalizeText(text, decimals);
  if (normalizedText === '') {
    return {error: {code: 'numberRequired'}};
  }
  if (!DECIMAL_PATTERN.test(normalizedText)) {
    return {error: {code: decimals === 0 ? 'notAnInteger' : 'notANumber'}};
  }

  // Adding 0 turns -0 into 0.
  const value = Number(normalizedText) + 0;
  const [, fractionDigits = ''] = normalizedText.split('.');
  if (value < 0 && min >= 0) {
    return {error: {code: 'negative'}};
  }
  if (fractionDigits.replace(/0+$/, '').length > decimals) {
    return {
      error: {
        code: decimals === 0 ? 'notAnInteger' : 'tooManyDecimals',
        decimals,
      },
    };
  }
  if (value < min || value > max) {
    return {error: {code: 'outOfRange', min, max}};
  }
  return {value};
};
