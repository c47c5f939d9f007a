const DECIMAL_PATTERN = /^(\d*|[1-9]\d{0,2}([.,])(?:\d{2,3}\2)*\d{3})(?:[.,](\d+))?$/;
const THOUSANDS_PATTERN = /^[1-9]\d{0,2}([.,])\d{3}$/;

/**
 * Reads a number as a spreadsheet of any locale writes it, in units of 10^-`scale`. Returns
 * undefined if it is no number or has more than `scale` significant decimals. A blank cell is 0.
 * "6.375" is a fraction and not thousands if the latter would exceed `maxExpectedValue`.
 */
export function parseDecimal(
  cell: string,
  scale: number,
  maxExpectedValue = Infinity,
): number | undefined {
  const signedText = cell.replaceAll(/[\s'’\p{Sc}]/gu, '').replace(/^\((.*)\)$/, '-$1');
  const text = signedText.replace(/^[-−+]/, '');
  const ungroupedText = text.replace(/\D/, '');
  // "1,500" cannot be a fraction unless the currency has three decimals.
  const isThousands =
    scale < 3 &&
    THOUSANDS_PATTERN.test(text) &&
    Number(ungroupedText) * 10 ** scale <= maxExpectedValue;
  const match = DECIMAL_PATTERN.exec(isThousands ? ungroupedText : text);
  if (!match) return undefined;

  const [, integerText = '', , fractionText = ''] = match;
  if (/[1-9]/.test(fractionText.slice(scale))) return undefined;
  const value = Number(
    integerText.replaceAll(/\D/g, '') + fractionText.padEnd(scale, '0').slice(0, scale),
  );
  return /^[-−]/.test(signedText) ? 0 - value : value;
}
