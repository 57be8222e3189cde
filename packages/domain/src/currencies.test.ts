import { listCurrencies } from './currencies';

test('a preferred currency comes first, and only once', () => {
  const codes = listCurrencies(['GBP', 'GBP']).map(({ code }) => code);
  expect([codes.indexOf('GBP'), codes.lastIndexOf('GBP')]).toEqual([0, 0]);
});

test('a preferred currency without a name is offered by its code', () => {
  expect(listCurrencies(['KES'])[0]).toEqual({ code: 'KES', label: 'KES' });
});
