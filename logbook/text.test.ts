import {fold, isSameName} from './text';

it('folds away case, accents and stray spaces', () => {
  expect(fold('  Żółciński   SØRVÅG ')).toBe('zolcinski sorvag');
});

it('knows a name in passport order and capitals', () => {
  expect(isSameName('ZOLCINSKI, PAWEL', 'Paweł Żółciński')).toBe(true);
});

it('tells a relative from the holder', () => {
  expect(isSameName('ZOLCINSKI, PIOTR', 'Paweł Żółciński')).toBe(false);
});
