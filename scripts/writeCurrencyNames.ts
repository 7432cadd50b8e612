// Writes the currencies' names from the Unicode CLDR data in Node, which Hermes lacks.
import {writeFileSync} from 'node:fs';
import {languages} from '../i18n/languages';
import {type Language, LANGUAGES} from '../logbook/records/preferences';
import {CURRENCY_CODES} from '../logbook/sea-time/currencies';

const namesIn = (language: Language): Record<string, string | undefined> => {
  const names = new Intl.DisplayNames(languages[language].tag, {
    type: 'currency',
    fallback: 'none',
  });
  return Object.fromEntries(CURRENCY_CODES.map(code => [code, names.of(code)]));
};

const byLanguage = Object.fromEntries(
  LANGUAGES.map(language => [language, namesIn(language)]),
);

writeFileSync(
  'i18n/currencyNames.json',
  `${JSON.stringify(byLanguage, null, 2)}\n`,
);
