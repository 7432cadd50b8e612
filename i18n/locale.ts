import {createIntl, createIntlCache} from 'react-intl';
import {type Day, utcNoonOn} from '../logbook/days';
import type {Language} from '../logbook/records/profile';
import {minorUnitDigits} from '../logbook/sea-time/currencies';
import {countryName} from './countries';
import {languages} from './languages';

export interface Message {
  id: string;
  defaultMessage: string;
}

export type MessageValues = Record<string, string | number>;

/** How the app speaks, counts and writes dates in one language. */
export interface Locale {
  language: Language;
  tag: string;
  t(message: Message, values?: MessageValues): string;
  /** Day first and with the month's name: 3/12 means two things on one ship. */
  date(day: Day, parts?: Intl.DateTimeFormatOptions): string;
  number(value: number): string;
  money(minorUnits: number, currency: string): string;
  country(code: string): string;
}

const WHOLE_DATE: Intl.DateTimeFormatOptions = {
  day: 'numeric',
  month: 'short',
  year: 'numeric',
};

const createLocale = (language: Language): Locale => {
  const {tag, messages} = languages[language];
  const intl = createIntl(
    {locale: tag, defaultLocale: languages.en.tag, messages, timeZone: 'UTC'},
    createIntlCache(),
  );
  return {
    language,
    tag,
    t: (message, values) => intl.formatMessage(message, values),
    date: (day, parts = WHOLE_DATE) => intl.formatDate(utcNoonOn(day), parts),
    number: value => intl.formatNumber(value),
    money: (minorUnits, currency) => {
      const digits = minorUnitDigits(currency);
      return intl.formatNumber(minorUnits / 10 ** digits, {
        style: 'currency',
        currency,
        currencyDisplay: 'code',
        minimumFractionDigits: digits,
        maximumFractionDigits: digits,
      });
    },
    country: code => countryName(code, language),
  };
};

const locales: Partial<Record<Language, Locale>> = {};

export const localeFor = (language: Language): Locale =>
  (locales[language] ??= createLocale(language));
