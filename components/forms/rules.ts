import {string, type StringSchema} from 'yup';
import type {Locale, Message} from '../../i18n/locale';
import {asDay, type Day, inOrder, isDay, plusMonths} from '../../logbook/days';
import {MAX_LINE_LENGTH} from '../../logbook/records/fields';
import {type AmountError, readAmount} from '../../logbook/sea-time/amounts';
import {messages} from './messages';

const EARLIEST_DAY = '1920-01-01';

/**
 * Too much text is refused, not cut, so that nothing pasted is silently lost.
 * What came longer from a backup may stay as it is.
 */
export const optionalText = (
  {t}: Locale,
  max: number = MAX_LINE_LENGTH,
): StringSchema =>
  string()
    .trim()
    .test(
      'length',
      t(messages.tooLong, {max}),
      (text = '', {options, path}) =>
        text.length <= max || text === options.context?.initialValues[path],
    );

export const requiredText = (locale: Locale, max?: number): StringSchema =>
  optionalText(locale, max).required(locale.t(messages.required));

interface DayLimits {
  today: Day;
  /** How far ahead such a day can really lie. */
  yearsAhead: number;
  required?: boolean;
  notBefore?: {field: string; message: Message};
}

export const dayRule = (
  {t, date}: Locale,
  {today, yearsAhead, required, notBefore}: DayLimits,
): StringSchema => {
  const latest = plusMonths(today, 12 * yearsAhead);
  const errorOf = (
    text: string | undefined,
    values: Record<string, string>,
  ): string | undefined => {
    if (!text) {
      return required ? t(messages.required) : undefined;
    }
    if (!isDay(text)) {
      return t(messages.notADate);
    }
    if (text < EARLIEST_DAY || text > latest) {
      return t(messages.impossibleDate, {
        earliest: date(EARLIEST_DAY),
        latest: date(latest),
      });
    }
    return notBefore && !inOrder(asDay(values[notBefore.field]), text)
      ? t(notBefore.message)
      : undefined;
  };
  return string().test('day', (text, {parent, createError}) => {
    const message = errorOf(text, parent);
    return message ? createError({message}) : true;
  });
};

const AMOUNT_ERRORS: Record<AmountError, Message> = {
  notANumber: messages.notANumber,
  ambiguous: messages.ambiguous,
  tooManyDecimals: messages.tooManyDecimals,
  tooLarge: messages.tooLarge,
};

export const amountRule = (
  {t}: Locale,
  digitsFor: (values: Record<string, string>) => number,
): StringSchema =>
  string()
    .trim()
    .test('amount', (typed, {parent, createError}) => {
      const digits = digitsFor(parent);
      const error = typed && readAmount(typed, digits).error;
      return error
        ? createError({message: t(AMOUNT_ERRORS[error], {digits})})
        : true;
    });
