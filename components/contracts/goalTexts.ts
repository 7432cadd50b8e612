import type {Locale} from '../../i18n/locale';
import type {Licence} from '../../logbook/records/preferences';
import {LICENCE_RULES} from '../../logbook/sea-time/licences';
import type {GoalOutlook} from '../../store/seaTime';
import {licenceNames, messages} from './messages';

export const licenceTitle = (licence: Licence, {t}: Locale): string =>
  `${t(licenceNames[licence])} (${LICENCE_RULES[licence].regulation})`;

export const forecastOf = (
  {progress, reachedOn}: GoalOutlook,
  {t, date}: Locale,
): string | undefined => {
  if (progress.isMet) {
    return undefined;
  }
  return reachedOn
    ? t(messages.reachedOn, {date: date(reachedOn)})
    : t(messages.notReached);
};
