import type {FC} from 'react';
import {useLocale} from '../../helpers/locale';
import {useSelect} from '../../helpers/store';
import {terms} from '../../i18n/messages';
import {seaTimeBy} from '../../logbook/sea-time/breakdown';
import {rankName} from '../../logbook/sea-time/ranks';
import {vesselTypeName} from '../../logbook/sea-time/vesselTypes';
import {selectContracts} from '../../store/logbook';
import {selectCountingMethod} from '../../store/seaTime';
import {selectToday} from '../../store/session';
import {Bars} from './Bars';
import {messages} from './messages';

export const Groupings: FC = () => {
  const {t, country, language} = useLocale();
  const contracts = useSelect(selectContracts);
  const method = useSelect(selectCountingMethod);
  const today = useSelect(selectToday);
  return (
    <>
      <Bars
        title={t(terms.byRank)}
        groups={seaTimeBy('rank', contracts, method, today)}
        nameOf={rank => rankName(rank, language)}
      />
      <Bars
        title={t(terms.byVesselType)}
        groups={seaTimeBy('vesselType', contracts, method, today)}
        nameOf={type => vesselTypeName(type, language)}
      />
      <Bars
        title={t(messages.byCompany)}
        groups={seaTimeBy('company', contracts, method, today)}
      />
      <Bars
        title={t(messages.byFlag)}
        groups={seaTimeBy('flag', contracts, method, today)}
        nameOf={country}
      />
    </>
  );
};
