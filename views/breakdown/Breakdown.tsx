import type {FC} from 'react';
import {AfterFirstPaint} from '../../components/AfterFirstPaint';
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
import {seaTimeOf} from '../../logbook/sea-time/breakdown';
import {selectContracts} from '../../store/logbook';
import {changeProfile} from '../../store/profile';
import {selectCountingMethod} from '../../store/seaTime';
import {selectToday} from '../../store/session';
import {ExperienceFigures} from './ExperienceFigures';
import {Groupings} from './Groupings';
import {messages} from './messages';
import {NotCounted} from './NotCounted';
import {Revalidation} from './Revalidation';

const METHODS = {
  calendar: {name: messages.calendar, note: messages.calendarNote},
  thirtyDay: {name: messages.thirtyDay, note: messages.thirtyDayNote},
};

export const Breakdown: FC = () => {
  const {t, duration} = useLocale();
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
      <AfterFirstPaint>
        <ExperienceFigures />
        <Revalidation />
        <NotCounted />
        <Groupings />
      </AfterFirstPaint>
    </ScrollScreen>
  );
};
