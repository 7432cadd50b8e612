import type {ObjectShape} from 'yup';
import type {Locale} from '../../i18n/locale';
import {MAX_NUMBER_LENGTH} from '../../logbook/records/document';
import {dayNotBefore, optionalText} from '../forms/rules';
import {messages} from './messages';

/** For the four fields that the scan's review and the form have in common. */
export const scannedFieldRules = (locale: Locale): ObjectShape => ({
  number: optionalText(locale, MAX_NUMBER_LENGTH),
  holderName: optionalText(locale),
  expiryDate: dayNotBefore(locale, 'issueDate', messages.expiryBeforeIssue),
});
