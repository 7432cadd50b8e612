import {createIntl, createIntlCache} from 'react-intl';
import {type Day, utcNoonOn} from '../logbook/days';
import {memoised} from '../logbook/memoised';
import type {Language} from '../logbook/records/preferences';
import {minorUnitDigits, toMajorUnits} from '../logbook/sea-time/currencies';
import type {MonthsAndDays} from '../logbook/sea-time/monthsAndDays';
import {countryName} from './countries';
import {languages} from './languages';
import {terms} from './messages';

export interface Message {
  id: string;
  defaultMessage: string;
}

export type MessageValues = Record<string, string | number>;

/** How the app speaks, counts and writes dates in one language. */
export interface Locale {
  language: Language;
  tag: string;
  decimalMark: string;
  t(message: Message, values?: MessageValues): string;
  /** Day first and with the month's name: 3/12 means two things on one ship. */
  date(day: Day, parts?: Intl.DateTimeFormatOptions): string;
  /** A span of days, which may be open at its end. */
  dates(from: Day, to?: Day): string;
  number(value: number): string;
  money(minorUnits: number, currency: string): string;
  duration(length: MonthsAndDays): string;
  /** Always with one decimal, as employers' tables have it. */
  years(years: number): string;
  country(code: string): string;
}

const WHOLE_DATE: Intl.DateTimeFormatOptions = {
  day: 'numeric',
  month: 'short',
  year: 'numeric',
  timeZone: 'UTC',
};

const createLocale = (language: Language): Locale => {
  const {tag, messages} = languages[language];
  const intl = createIntl(
    {locale: tag, defaultLocale: languages.en.tag, messages},
    createIntlCache(),
  );
  const plainText = memoised((message: Message) => intl.formatMessage(message));
  const t: Locale['t'] = (message, values) =>
    values ? intl.formatMessage(message, values) : plainText(message);
  // Lists show many whole dates, and this is much quicker than formatDate.
  const wholeDate = new Intl.DateTimeFormat(tag, WHOLE_DATE);
  const date: Locale['date'] = (day, parts) =>
    parts
      ? intl.formatDate(utcNoonOn(day), {...parts, timeZone: 'UTC'})
      : wholeDate.format(utcNoonOn(day));
  return {
    language,
    tag,
    decimalMark: intl.formatNumber(0.5).charAt(1),
    t,
    date,
    dates: (from, to) => `${date(from)} – ${to ? date(to) : '…'}`,
    number: value => intl.formatNumber(value),
    money: (minorUnits, currency) => {
      const digits = minorUnitDigits(currency);
      return intl.formatNumber(toMajorUnits(minorUnits, currency), {
        style: 'currency',
        currency,
        currencyDisplay: 'code',
        minimumFractionDigits: digits,
        maximumFractionDigits: digits,
      });
    },
    duration: ({months, days}) => {
      const parts = months > 0 ? [t(terms.months, {months})] : [];
      if (days > 0 || months === 0) {
        parts.push(t(terms.days, {days}));
      }
      return parts.join(' ');
    },
    years: years =>
      t(terms.years, {
        years: intl.formatNumber(years, {
          minimumFractionDigits: 1,
          maximumFractionDigits: 1,
        }),
      }),
    country: code => countryName(code, language),
  };
};

export const localeFor = memoised(createLocale);
