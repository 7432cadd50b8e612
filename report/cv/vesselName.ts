import type {Locale} from '../../i18n/locale';
import type {Contract} from '../../logbook/records/contract';
import {vesselNames} from '../../logbook/sea-time/vessels';
import type {Part} from './blocks';
import {messages} from './messages';

/** The latest name in one ship's contracts, and under it any earlier ones. */
export const vesselName = (contracts: Contract[], {t}: Locale): Part[] => {
  const [name, ...earlier] = vesselNames(contracts);
  return [
    ['strong', name],
    earlier.length > 0 && [
      'detail',
      t(messages.formerly, {names: earlier.join(', ')}),
    ],
  ];
};
