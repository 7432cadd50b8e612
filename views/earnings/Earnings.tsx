import {type FC, useState} from 'react';
import {AppText} from '../../components/AppText';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Card, RowCard} from '../../components/Card';
import {ChipChoice} from '../../components/Chips';
import {SignOffNotice} from '../../components/contracts/SignOffNotice';
import {useSignOffCheck} from '../../components/contracts/useSignOffCheck';
import {LabelledValue} from '../../components/LabelledValue';
import {ScrollScreen} from '../../components/Screen';
import {Section} from '../../components/Section';
import {YearStartRow} from '../../components/YearStartRow';
import {useLocale} from '../../helpers/locale';
import {useSelect, useStoreDispatch} from '../../helpers/store';
import {useTopBar} from '../../helpers/useTopBar';
import {terms} from '../../i18n/messages';
import {statementFor} from '../../logbook/sea-time/statement';
import {
  yearName,
  yearOf,
  yearPeriod,
  yearsOf,
} from '../../logbook/sea-time/years';
import type {ScreenParams} from '../../services/navigator';
import {selectContracts, selectProfile} from '../../store/logbook';
import {selectToday} from '../../store/session';
import {shareStatement} from '../../store/statement';
import {messages} from './messages';

export const Earnings: FC<ScreenParams['Earnings']> = props => {
  const {t, dates, number, money} = useLocale();
  const dispatch = useStoreDispatch();
  const contracts = useSelect(selectContracts);
  const today = useSelect(selectToday);
  const {yearStart} = useSelect(selectProfile);
  const [chosenYear, setChosenYear] = useState(
    props.year ?? yearOf(today, yearStart),
  );
  const checkSignOff = useSignOffCheck();
  useTopBar({title: t(messages.title)});

  const years = yearsOf(contracts, yearStart, today);
  const year =
    years.find(each => each <= chosenYear) ?? years.at(-1) ?? chosenYear;
  const period = yearPeriod(year, yearStart);
  const {seaDays, totals: earnings} = statementFor(contracts, period, today);

  return (
    <ScrollScreen
      footer={
        <Button
          grow
          icon="share-alt"
          label={t(messages.share)}
          onPress={() => checkSignOff(() => dispatch(shareStatement(year)))}
        />
      }>
      <Section>
        <SignOffNotice />
        <RowCard>
          <YearStartRow />
        </RowCard>
        <ChipChoice
          scrolls
          label={t(messages.year)}
          values={years}
          labelOf={each => yearName(each, yearStart)}
          selected={year}
          onPick={setChosenYear}
        />
      </Section>
      <Section
        title={dates(period.from, period.to)}
        note={t(terms.earningsFormula)}>
        <Card>
          <LabelledValue label={t(messages.seaDays)} value={number(seaDays)} />
          <AppText size="caption" color="muted">
            {t(messages.notDaysAbroad)}
          </AppText>
        </Card>
        {earnings.map(({currency, earned, paid, unpaid}) => (
          <Card key={currency}>
            <LabelledValue
              label={t(terms.earned)}
              value={money(earned, currency)}
            />
            <LabelledValue
              label={t(terms.paid)}
              value={money(paid, currency)}
            />
            <LabelledValue
              label={t(terms.unpaid)}
              value={money(unpaid, currency)}
            />
          </Card>
        ))}
        {earnings.length === 0 && (
          <Banner kind="info" text={t(messages.noWages)} />
        )}
      </Section>
    </ScrollScreen>
  );
};
