import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { MAX_AMOUNT_CENTS } from './expense';
import { currencyMeantBy, moneyLabel, parseCents, plainAmount } from './money';

const anyAmount = fc.integer({ min: 1, max: MAX_AMOUNT_CENTS });

describe('parseCents', () => {
  it.each([
    ['48', 4800],
    ['48,70', 4870],
    ['48.7', 4870],
    ['.99', 99],
    ['2.310,40', 231040],
    ['$2,310.40', 231040],
    ['2 310,40 €', 231040],
    ['USD 61.40', 6140],
    ['1,000,000', 100000000],
    ['$1,234', 123400],
    ['61.4000', 6140],
    ['2.3104E+03', 231040],
  ])('reads %s as %i cents', (typed, cents) => {
    expect(parseCents(typed)).toBe(cents);
  });

  it.each(['1,234', '1.234', '$3.459'])('does not guess what the mark in %s means', (typed) => {
    expect(parseCents(typed)).toBeNull();
  });

  it.each(['', 'abc', '40 gal', '-5.00', '1,23,4', '61.4049', '1.2345E+01'])(
    'cannot read "%s"',
    (typed) => {
      expect(parseCents(typed)).toBeNull();
    },
  );

  it.each(['en-US', 'de-DE', 'fr-FR', 'de-CH'])('reads any amount as %s writes it', (locale) => {
    const written = (cents) => (cents / 100).toLocaleString(locale, { minimumFractionDigits: 2 });

    fc.assert(
      fc.property(anyAmount, (cents) => parseCents(written(cents)) === cents),
      { seed: 1 },
    );
  });
});

it('writes a plain amount that reads back as the same cents', () => {
  fc.assert(
    fc.property(anyAmount, (cents) => parseCents(plainAmount(cents)) === cents),
    { seed: 1 },
  );
});

it('labels an amount with its currency', () => {
  expect(moneyLabel(231040, 'USD')).toBe('$2,310.40');
});

it.each([
  ['$', 'CAD', 'CAD'],
  ['$', 'EUR', 'USD'],
  ['cad', 'USD', 'CAD'],
])('takes %s in a company that uses %s to mean %s', (mark, own, meant) => {
  expect(currencyMeantBy(mark, own)).toBe(meant);
});
