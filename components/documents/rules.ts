import type {ObjectShape} from 'yup';
import type {Locale} from '../../i18n/locale';
import type {Day} from '../../logbook/days';
import {
  MAX_NOTES_LENGTH,
  MAX_NUMBER_LENGTH,
  MAX_TITLE_LENGTH,
} from '../../logbook/records/document';
import {dayRule, optionalText, requiredText} from '../forms/rules';
import {messages} from './messages';

// A visa may be valid from a day that is still ahead.
const YEARS_AHEAD = {issueDate: 1, expiryDate: 100};

/** For the fields that a scan's review and the form have in common. */
export const scannedFieldRules = (locale: Locale, today: Day): ObjectShape => ({
  number: optionalText(locale, MAX_NUMBER_LENGTH),
  holderName: optionalText(locale),
  issuer: optionalText(locale),
  issueDate: dayRule(locale, {today, yearsAhead: YEARS_AHEAD.issueDate}),
  expiryDate: dayRule(locale, {
    today,
    yearsAhead: YEARS_AHEAD.expiryDate,
    notBefore: {field: 'issueDate', message: messages.expiryBeforeIssue},
  }),
});

export const documentRules = (locale: Locale, today: Day): ObjectShape => ({
  ...scannedFieldRules(locale, today),
  title: requiredText(locale, MAX_TITLE_LENGTH),
  notes: optionalText(locale, MAX_NOTES_LENGTH),
});
