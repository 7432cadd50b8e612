import {type ObjectShape, string} from 'yup';
import {
  amountRule,
  dayRule,
  optionalText,
  requiredText,
} from '../../components/forms/rules';
import type {Locale} from '../../i18n/locale';
import type {Day} from '../../logbook/days';
import {MAX_NOTES_LENGTH} from '../../logbook/records/document';
import {minorUnitDigits} from '../../logbook/sea-time/currencies';
import {bareImo, isSevenDigits} from '../../logbook/sea-time/imo';
import {messages} from './messages';
import {MEASURE_DECIMALS} from './values';

const MOST_YEARS_AHEAD = 5;

export const contractRules = (locale: Locale, today: Day): ObjectShape => {
  const money = amountRule(locale, ({currency}) => minorUnitDigits(currency));
  const measure = amountRule(locale, () => MEASURE_DECIMALS);
  const limits = {today, yearsAhead: MOST_YEARS_AHEAD};
  const afterSignOn = dayRule(locale, {
    ...limits,
    notBefore: {field: 'signOn', message: messages.beforeSignOn},
  });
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
    signOn: dayRule(locale, {...limits, required: true}),
    plannedEnd: afterSignOn,
    signOff: afterSignOn,
    pay: money,
    amountPaid: string()
      .when('paidStatus', {
        is: 'partial',
        then: () =>
          money.test(
            'aboveZero',
            locale.t(messages.amountNeeded),
            (typed = '') => /[1-9]/.test(typed),
          ),
      })
      .when('paidStatus', {is: 'paid', then: () => money}),
    company: optionalText(locale),
    grossTonnage: measure,
    deadweight: measure,
    engineType: optionalText(locale),
    enginePowerKw: measure,
    notes: optionalText(locale, MAX_NOTES_LENGTH),
  };
};
