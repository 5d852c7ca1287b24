/** Amounts go between text and cents without passing through a fraction. */

const CURRENCY = /^([A-Z]{0,2}[$€£¥₹]|[A-Z]{3})|([$€£¥₹]|[A-Z]{3})$/i;

/** Each gives the whole part, then the cents. "1,234" fits none: it could be 1234 or 1.234. */
const SPELLINGS = [
  /^(\d+)[.,]?$/,
  /^(\d*)[.,](\d{1,2})$/,
  /^(\d+)[.,](\d{2})0{2,}$/,
  /^(\d{1,3}(?:,\d{3})+)\.(\d{1,2})$/,
  /^(\d{1,3}(?:\.\d{3})+),(\d{1,2})$/,
  /^(\d{1,3}(?:[\s'’]\d{3})+)(?:[.,](\d{1,2}))?$/,
  /^(\d{1,3}(?:(?:,\d{3}){2,}|(?:\.\d{3}){2,}))$/,
];

/** Where these signs lead, a comma is never the decimal mark. */
const WHOLE_DOLLARS_OR_POUNDS = /^[$£] ?([1-9]\d{0,2}),(\d{3})$/;
/** "6.14E+01", as a spreadsheet saves a cell in its scientific format. */
const SCIENTIFIC = /^(\d(?:\.\d+)?)e([+-]\d{1,2})$/i;

function scientificCents(figures: string): number | null {
  const [match, digits, exponent] = SCIENTIFIC.exec(figures) ?? [];
  if (!match) return null;
  const cents = Number(`${digits}e${Number(exponent) + 2}`);
  return Number.isInteger(cents) ? cents : null;
}

/** Reads "48,70", "48.70", "2.310,40" or "$2,310.40" as cents. Null if unreadable or ambiguous. */
export function parseCents(typed: string): number | null {
  const figures = typed
    .trim()
    .replace(WHOLE_DOLLARS_OR_POUNDS, '$1$2')
    .replace(CURRENCY, '')
    .trim();
  for (const spelling of SPELLINGS) {
    const [match, whole = '', cents = ''] = spelling.exec(figures) ?? [];
    if (match) return Number(whole.replace(/\D/g, '') + cents.padEnd(2, '0'));
  }
  return scientificCents(figures);
}

/** "2310.40" */
export function plainAmount(cents: number): string {
  const digits = String(cents).padStart(3, '0');
  return `${digits.slice(0, -2)}.${digits.slice(-2)}`;
}

/** "$2,310.40" */
export function moneyLabel(cents: number, currency: string): string {
  return (cents / 100).toLocaleString('en-US', { style: 'currency', currency });
}
