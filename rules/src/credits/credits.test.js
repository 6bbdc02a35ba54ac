import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {parsePrice, priceToDecimal, typedPricesSchema} from './index.js';

test('any price survives being shown and typed back', () => {
  fc.assert(
    fc.property(
      fc.nat(2_000_000_000),
      fc.constantFrom('GBP', 'ISK', 'KWD'),
      (priceMinor, currency) =>
        parsePrice(priceToDecimal(priceMinor, currency), currency) ===
        priceMinor,
    ),
    {seed: 2027},
  );
});

test('typed prices take a decimal comma, and a blank is not on sale', () => {
  assert.deepEqual(
    typedPricesSchema.parse({currency: 'eur', prices: ['45,5', ' ', '160']}),
    {
      currency: 'EUR',
      packs: [
        {credits: 5, priceMinor: 4550},
        {credits: 20, priceMinor: 16000},
      ],
    },
  );
});

test('a price that could be misread is refused at its field', () => {
  for (const [currency, typed] of [
    ['GBP', '1,200'],
    ['GBP', '-5'],
    ['GBP', '0'],
    ['GBP', '1e3'],
    ['JPY', '4.5'],
  ]) {
    const {error} = typedPricesSchema.safeParse({
      currency,
      prices: ['', typed, ''],
    });
    assert.deepEqual(error.issues[0].path, ['prices', 1]);
  }
});
