/** Amounts go between text and cents without passing through a fraction. */

/** ISO 4217. Hermes has no `Intl.supportedValuesOf` to list them. */
const CURRENCY_CODES = new Set(
  `AED AFN ALL AMD ANG AOA ARS AUD AWG AZN BAM BBD BDT BGN BHD BIF BMD BND BOB BRL BSD BTN BWP
  BYN BZD CAD CDF CHF CLP CNY COP CRC CUC CUP CVE CZK DJF DKK DOP DZD EGP ERN ETB EUR FJD FKP
  GBP GEL GHS GIP GMD GNF GTQ GYD HKD HNL HRK HTG HUF IDR ILS INR IQD IRR ISK JMD JOD JPY KES
  KGS KHR KMF KPW KRW KWD KYD KZT LAK LBP LKR LRD LSL LYD MAD MDL MGA MKD MMK MNT MOP MRU MUR
  MVR MWK MXN MYR MZN NAD NGN NIO NOK NPR NZD OMR PAB PEN PGK PHP PKR PLN PYG QAR RON RSD RUB
  RWF SAR SBD SCR SDG SEK SGD SHP SLE SLL SOS SRD SSP STN SVC SYP SZL THB TJS TMT TND TOP TRY
  TTD TWD TZS UAH UGX USD UYU UZS VES VND VUV WST XAF XCD XCG XDR XOF XPF XSU YER ZAR ZMW ZWG
  ZWL`.split(/\s+/),
);

/** The currencies that write each sign, the likeliest first. */
const CURRENCIES_BY_SIGN = new Map([
  ['$', ['USD', 'CAD', 'AUD', 'NZD', 'SGD', 'HKD', 'TWD', 'JMD', 'MXN', 'ARS', 'CLP', 'COP']],
  ['US$', ['USD']],
  ['C$', ['CAD']],
  ['CA$', ['CAD']],
  ['A$', ['AUD']],
  ['AU$', ['AUD']],
  ['NZ$', ['NZD']],
  ['S$', ['SGD']],
  ['HK$', ['HKD']],
  ['MX$', ['MXN']],
  ['R$', ['BRL']],
  ['€', ['EUR']],
  ['£', ['GBP']],
  ['¥', ['JPY', 'CNY']],
  ['₹', ['INR']],
]);

const BESIDE_THE_FIGURES = /^[A-Z$€£¥₹]{1,3}|[A-Z$€£¥₹]{1,3}$/i;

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

/** True for a currency's sign or code, in any letter case. */
export function isCurrencyMark(text: string): boolean {
  const mark = text.toUpperCase();
  return CURRENCY_CODES.has(mark) || CURRENCIES_BY_SIGN.has(mark);
}

/** The "€" of "61,40 €". Empty if the amount names no currency. */
export function currencyMarkIn(amount: string): string {
  const [mark = ''] = BESIDE_THE_FIGURES.exec(amount) ?? [];
  return isCurrencyMark(mark) ? mark : '';
}

/** The code that a sign or code means to a company: "$" is CAD in Canada. No mark means its own. */
export function currencyMeantBy(mark: string, ownCurrency: string): string {
  if (!mark) return ownCurrency;
  const codes = CURRENCIES_BY_SIGN.get(mark.toUpperCase()) ?? [];
  return codes.includes(ownCurrency) ? ownCurrency : (codes[0] ?? mark.toUpperCase());
}

/** Reads "48,70", "48.70", "2.310,40" or "$2,310.40" as cents. Null if unreadable or ambiguous. */
export function parseCents(typed: string): number | null {
  const amount = typed.trim().replace(WHOLE_DOLLARS_OR_POUNDS, '$1$2');
  const figures = amount.replace(currencyMarkIn(amount), '').trim();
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
