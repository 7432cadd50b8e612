import {string, type StringSchema} from 'yup';
import type {Locale, Message} from '../../i18n/locale';
import {inOrder} from '../../logbook/days';
import {MAX_LINE_LENGTH} from '../../logbook/records/fields';
import {messages} from './messages';

/** Too much text is refused, not cut, so that nothing pasted is silently lost. */
export const optionalText = (
  {t}: Locale,
  max: number = MAX_LINE_LENGTH,
): StringSchema => string().trim().max(max, t(messages.tooLong, {max}));

export const requiredText = (locale: Locale, max?: number): StringSchema =>
  optionalText(locale, max).required(locale.t(messages.required));

export const dayNotBefore = (
  {t}: Locale,
  earlierField: string,
  message: Message,
): StringSchema =>
  string().test('order', t(message), (day, {parent}) =>
    inOrder(parent[earlierField], day),
  );
