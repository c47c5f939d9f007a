import { MAX_AMOUNT_MINOR } from '../../http/schemas.ts';
import { getDecimalCount } from '../../money.ts';

export type LineKind =
  'finalTotal' | 'total' | 'subtotal' | 'card' | 'cash' | 'change' | 'rounding' | 'detail';

export interface ReceiptLine {
  kind: LineKind | undefined;
  /** The last amount on the line. */
  amountMinor: number | undefined;
}

/** The first match decides. Labels are matched without spaces, which OCR often drops. */
const LABEL_PATTERNS: [LineKind, RegExp][] = [
  ['subtotal', /sub[t]?(otal|tl)|zwischensumme|soustotal|excl|before|totalht|netto/],
  ['change', /(?<!ex)change|ruckgeld|zuruck|wechselgeld|rendu|resto$|cambio/],
  [
    'detail',
    /qty|quantity|items?(count|sold)|totalitem|discount|saving|saved|rabatt|points|gratuity|tips?$|^tip|tiptotal/,
  ],
  ['detail', /includedin|^total(sales)?(tax|gst|vat|iva|tva)|^(gst|tax|vat|mwst)/],
  [
    'finalTotal',
    /grandtotal|net+total|totalafter|rounded|roundtotal|payable|(total|amount|amt|balance)due|topay|zuzahlen|apayer|apagar|totalttc|tebetalen/,
  ],
  ['rounding', /round|rnd/],
  ['cash', /cash(?!ier)|tender|paid|received|gegeben|^bar(geld)?(eur)?$|especes|efectivo|contant/],
  [
    'total',
    /t[o0][tl]a[li]|otal|ttl|summe|gesamt|betrag|totaal|importe|montant|^amount|celkem|suma|合计|合計|总计|总额|实付/,
  ],
  ['card', /visa|master|amex|debit|credit|card|karte|payment|carte|tarjeta|^ec/],
  ['detail', /tax|gst|vat|mwst|service/],
];

const TAX_SUMMARY_PATTERN = /(gst|tax|vat)\s*(summary|analysis)/i;
const SUGGESTED_TIP_PATTERN = /^\W*\d\d(\.\d+)?\s*%/;
const INTEGER_PATTERN = /(?<![\d.,:/-])(\d{1,3}(?:[., ]\d{3})+|\d{1,8})(?![\d%:/]|[.,-]\d)/g;

function classifyLine(text: string): LineKind | undefined {
  if (SUGGESTED_TIP_PATTERN.test(text)) return 'detail';
  const label = text
    .normalize('NFD')
    .toLowerCase()
    .replaceAll(/(?<=[a-z])0(?=[a-z])/g, 'o')
    .replaceAll(/(?<=tota)[17]/g, 'l')
    .replaceAll(/\P{L}/gu, '');
  return LABEL_PATTERNS.find(([, pattern]) => pattern.test(label))?.[0];
}

function findLastAmount(text: string, pattern: RegExp, multiplier: number): number | undefined {
  const digits = text.match(pattern)?.at(-1)?.replaceAll(/\D/g, '');
  const amountMinor = Number(digits) * multiplier;
  return amountMinor <= MAX_AMOUNT_MINOR ? amountMinor : undefined;
}

/** Reads whole numbers only if the receipt has no decimal amounts, as in yen, rupiah or forint. */
function listAmounts(texts: string[], currency: string): (number | undefined)[] {
  const decimalCount = getDecimalCount(currency);
  const decimalPattern = new RegExp(
    String.raw`(?<!\d)(\d{1,3}([.,']\d{3})+|\d{1,7})[.,] ?\d{${decimalCount}}(?!\d| ?%|[.,]\d)`,
    'g',
  );
  const hasDecimals = decimalCount > 0 && texts.some((text) => text.match(decimalPattern));
  return texts.map((text) =>
    hasDecimals
      ? findLastAmount(text, decimalPattern, 1)
      : findLastAmount(text, INTEGER_PATTERN, 10 ** decimalCount),
  );
}

/** Classifies the lines up to the tax summary, whose own "Total" is not the receipt's. */
export function parseReceiptLines(allTexts: string[], currency: string): ReceiptLine[] {
  const summaryIndex = allTexts.findIndex((text) => TAX_SUMMARY_PATTERN.test(text));
  const totalIndex = allTexts.findIndex((text) => /total/i.test(text) && /\d[.,]\d\d/.test(text));
  const texts =
    totalIndex !== -1 && summaryIndex > totalIndex ? allTexts.slice(0, summaryIndex) : allTexts;

  const amounts = listAmounts(texts, currency);
  return texts.map((text, index) => ({ kind: classifyLine(text), amountMinor: amounts[index] }));
}
