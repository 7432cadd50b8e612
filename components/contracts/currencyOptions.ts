import {currencyName} from '../../i18n/currencies';
import type {Contract} from '../../logbook/records/contract';
import type {Language} from '../../logbook/records/preferences';
import {CURRENCY_CODES} from '../../logbook/sea-time/currencies';
import {mostUsedFirst} from '../../logbook/text';
import type {PickerOption} from '../../services/navigator';

const COMMON = ['USD', 'EUR', 'GBP'];

/** The user's own currencies come first, then the common ones. */
export const currencyOptions = (
  contracts: Contract[],
  language: Language,
): PickerOption[] =>
  [
    ...new Set([
      ...mostUsedFirst(contracts.map(({currency}) => currency)),
      ...COMMON,
      ...CURRENCY_CODES,
    ]),
  ].map(code => ({
    value: code,
    label: code,
    detail: currencyName(code, language),
    aliases: [currencyName(code, 'en') ?? ''],
  }));
