import type {Locale} from '../../i18n/locale';
import {terms} from '../../i18n/messages';
import type {Licence} from '../../logbook/records/preferences';
import {
  LICENCE_RULES,
  type LicenceRequirement,
} from '../../logbook/sea-time/licences';
import {deckService, engineService, messages} from './messages';

/** "12 months as an engineer officer at 750 kW or more" */
export const requirementText = (
  {months, as, leastSize}: LicenceRequirement,
  licence: Licence,
  {t}: Locale,
): string => {
  const isDeck = LICENCE_RULES[licence].department === 'deck';
  const service = t(isDeck ? deckService[as] : engineService[as], {
    length: t(terms.months, {months}),
  });
  return leastSize
    ? t(isDeck ? messages.leastTonnage : messages.leastPower, {
        service,
        size: leastSize,
      })
    : service;
};
