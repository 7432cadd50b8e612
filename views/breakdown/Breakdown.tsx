import type {FC} from 'react';
import {Card} from '../../components/Card';
import {ChipChoice} from '../../components/Chips';
import {SignOffNotice} from '../../components/contracts/SignOffNotice';
import {Figure} from '../../components/Figure';
import {NavyTheme} from '../../components/NavyTheme';
import {ScrollScreen} from '../../components/Screen';
import {Section} from '../../components/Section';
import {useLocale} from '../../helpers/locale';
import {useSelect, useStoreDispatch} from '../../helpers/store';
import {useTopBar} from '../../helpers/useTopBar';
import {terms} from '../../i18n/messages';
import {COUNTING_METHODS} from '../../logbook/records/preferences';
import {seaTimeBy, seaTimeOf} from '../../logbook/sea-time/breakdown';
import {rankName} from '../../logbook/sea-time/ranks';
import {vesselTypeName} from '../../logbook/sea-time/vesselTypes';
import {selectContracts} from '../../store/logbook';
import {changeProfile} from '../../store/profile';
import {selectCountingMethod} from '../../store/seaTime';
import {selectToday} from '../../store/session';
import {Bars} from './Bars';
import {ExperienceFigures} from './ExperienceFigures';
import {messages} from './messages';
import {NotCounted} from './NotCounted';
import {Revalidation} from './Revalidation';

const METHODS = {
  calendar: {name: messages.calendar, note: messages.calendarNote},
  thirtyDay: {name: messages.thirtyDay, note: messages.thirtyDayNote},
};

export const Breakdown: FC = () => {
  const {t, duration, country, language} = useLocale();
  const dispatch = useStoreDispatch();
  const contracts = useSelect(selectContracts);
  const today = useSelect(selectToday);
  const method = useSelect(selectCountingMethod);
  useTopBar({title: t(messages.title)});

  return (
    <ScrollScreen>
      <Section note={t(METHODS[method].note)}>
        <SignOffNotice />
        <NavyTheme>
          <Card>
            <Figure
              label={t(terms.totalSeaTime)}
              value={duration(seaTimeOf(contracts, method, today).length)}
            />
          </Card>
        </NavyTheme>
        <ChipChoice
          label={t(messages.method)}
          values={COUNTING_METHODS}
          labelOf={each => t(METHODS[each].name)}
          selected={method}
          onPick={countingMethod => dispatch(changeProfile({countingMethod}))}
        />
      </Section>
      <ExperienceFigures />
      <Revalidation />
      <NotCounted />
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
    </ScrollScreen>
  );
};
