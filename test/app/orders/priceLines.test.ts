import { listPriceLines } from '@/features/orders/priceLines';

import { buildOrder } from '../support/orders';

const translateToKey = (key) => key;

test('a charge that does not apply has no line', () => {
  const labels = listPriceLines(buildOrder(), translateToKey).map((line) => line.label);

  expect(labels).toEqual(['price.baseFare', 'price.distance', 'price.vat']);
});

test('the lines add up to the total with the minimum fare and loaders', () => {
  const price = {
    baseFareHalalas: 5_000,
    distanceFareHalalas: 500,
    minimumFareSupplementHalalas: 500,
    loaderFeeHalalas: 8_000,
    vatHalalas: 2_100,
    totalHalalas: 16_100,
  };

  const lines = listPriceLines(buildOrder({ price, loaderCount: 2 }), translateToKey);

  expect(lines.reduce((sum, line) => sum + line.halalas, 0)).toBe(price.totalHalalas);
});
