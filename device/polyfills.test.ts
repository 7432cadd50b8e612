import {languages} from '../i18n/languages';
import './polyfills';

it.each([
  ['en', 'other'],
  ['de', 'other'],
  ['nl', 'other'],
  ['fr', 'other'],
  ['es', 'other'],
  ['pl', 'few'],
  ['ru', 'few'],
])('has the plural rules of %s, where 22 is "%s"', (language, form) => {
  const rules = new Intl.PluralRules(languages[language].tag);

  expect([rules.resolvedOptions().locale, rules.select(22)]).toEqual([
    language,
    form,
  ]);
});
