import {type ObjectShape, string, type StringSchema} from 'yup';
import {
  dayNotBefore,
  optionalText,
  requiredText,
} from '../../components/forms/rules';
import type {Locale, Message} from '../../i18n/locale';
import {MAX_NOTES_LENGTH} from '../../logbook/records/fields';
import {type AmountError, readAmount} from '../../logbook/sea-time/amounts';
import {minorUnitDigits} from '../../logbook/sea-time/currencies';
import {bareImo, isSevenDigits} from '../../logbook/sea-time/imo';
import {messages} from './messages';
import {type ContractValues, MEASURE_DECIMALS} from './values';

const AMOUNT_ERRORS: Record<AmountError, Message> = {
  notANumber: messages.notANumber,
  ambiguous: messages.ambiguous,
  tooManyDecimals: messages.tooManyDecimals,
  tooLarge: messages.tooLarge,
};

const amountRule = (
  {t}: Locale,
  digitsFor: (values: ContractValues) => number,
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

export const contractRules = (locale: Locale): ObjectShape => {
  const money = amountRule(locale, ({currency}) => minorUnitDigits(currency));
  const measure = amountRule(locale, () => MEASURE_DECIMALS);
  const afterSignOn = dayNotBefore(locale, 'signOn', messages.beforeSignOn);
  return {
    vesselName: requiredText(locale),
    imo: string()
      .transform(bareImo)
      .test(
        'digits',
        locale.t(messages.imoLength),
        imo => !imo || isSevenDigits(imo),
      ),
    vesselType: optionalText(locale),
    rank: optionalText(locale),
    signOn: requiredText(locale),
    plannedEnd: afterSignOn,
    signOff: afterSignOn,
    monthlyWage: money,
    amountPaid: string().when('paidStatus', {is: 'partial', then: () => money}),
    company: optionalText(locale),
    grossTonnage: measure,
    deadweight: measure,
    engineType: optionalText(locale),
    enginePowerKw: measure,
    notes: optionalText(locale, MAX_NOTES_LENGTH),
  };
};
