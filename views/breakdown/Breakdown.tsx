import type {FC} from 'react';
import {Card} from '../../components/Card';
import {ChipChoice} from '../../components/Chips';
import {Figure} from '../../components/Figure';
import {NavyTheme} from '../../components/NavyTheme';
import {ScrollScreen} from '../../components/Screen';
import {Section} from '../../components/Section';
import {useLocale} from '../../helpers/locale';
import {useSelect, useStoreDispatch} from '../../helpers/store';
import {useTopBar} from '../../helpers/useTopBar';
import {terms} from '../../i18n/messages';
import {COUNTING_METHODS} from '../../logbook/records/profile';
import {seaTimeBy, seaTimeOf} from '../../logbook/sea-time/breakdown';
import {revalidationProgress} from '../../logbook/sea-time/revalidation';
import {selectContracts, selectProfile} from '../../store/logbook';
import {changeProfile} from '../../store/profile';
import {selectToday} from '../../store/session';
import {Bars} from './Bars';
import {messages} from './messages';
import {RevalidationRoute} from './RevalidationRoute';

const METHODS = {
  calendar: {name: messages.calendar, note: messages.calendarNote},
  thirtyDay: {name: messages.thirtyDay, note: messages.thirtyDayNote},
};

export const Breakdown: FC = () => {
  const {t, duration, country} = useLocale();
  const dispatch = useStoreDispatch();
  const contracts = useSelect(selectContracts);
  const today = useSelect(selectToday);
  const method = useSelect(selectProfile).countingMethod;
  useTopBar({title: t(messages.title)});

  return (
    <ScrollScreen>
      <Section note={t(METHODS[method].note)}>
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
      <Section
        title={t(messages.revalidation)}
        note={t(messages.revalidationNote)}>
        <Card>
          <RevalidationRoute
            name={t(messages.fiveYears)}
            progress={revalidationProgress(
              'fiveYears',
              contracts,
              method,
              today,
            )}
          />
          <RevalidationRoute
            name={t(messages.sixMonths)}
            progress={revalidationProgress(
              'sixMonths',
              contracts,
              method,
              today,
            )}
          />
        </Card>
      </Section>
      <Bars
        title={t(terms.byRank)}
        groups={seaTimeBy('rank', contracts, method, today)}
      />
      <Bars
        title={t(terms.byVesselType)}
        groups={seaTimeBy('vesselType', contracts, method, today)}
      />
      <Bars
        title={t(messages.byFlag)}
        groups={seaTimeBy('flag', contracts, method, today)}
        nameOf={country}
      />
    </ScrollScreen>
  );
};
