import {fold} from './text';

it('folds away case, accents and stray spaces', () => {
  expect(fold('  Żółciński   SØRVÅG ')).toBe('zolcinski sorvag');
});
