import {aContract} from '../../test/builders';
import {currencyOptions} from './currencyOptions';

const nameOf = (code, language) =>
  currencyOptions([], language).find(({value}) => value === code).detail;

it('names currencies in the app’s language', () => {
  expect([nameOf('USD', 'ru'), nameOf('GBP', 'de')]).toEqual([
    'доллар США',
    'Britisches Pfund',
  ]);
});

it('puts the user’s own currency first', () => {
  expect(currencyOptions([aContract({currency: 'NOK'})], 'en')[0].value).toBe(
    'NOK',
  );
});
