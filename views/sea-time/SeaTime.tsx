import {type FC, useMemo, useState} from 'react';
import {FlatList} from 'react-native';
import {Button} from '../../components/Button';
import {ChipChoice} from '../../components/Chips';
import {EmptyState} from '../../components/EmptyState';
import {listProps, Screen, ScrollScreen} from '../../components/Screen';
import {Section} from '../../components/Section';
import {SyncPending} from '../../components/SyncPending';
import {useLocale} from '../../helpers/locale';
import {useSelect} from '../../helpers/store';
import {useNavigation} from '../../helpers/useNavigation';
import {useTopBar} from '../../helpers/useTopBar';
import {useWithinLimit} from '../../helpers/useWithinLimit';
import {contractsWithin} from '../../logbook/sea-time/contracts';
import {yearName, yearPeriod, yearsOf} from '../../logbook/sea-time/years';
import {selectContracts, selectProfile} from '../../store/logbook';
import {selectToday} from '../../store/session';
import {ContractRow} from './ContractRow';
import {messages} from './messages';
import {OverdueNotice} from './OverdueNotice';
import {TotalsCard} from './TotalsCard';

export const SeaTime: FC = () => {
  const {t} = useLocale();
  const navigation = useNavigation();
  const contracts = useSelect(selectContracts);
  const today = useSelect(selectToday);
  const yearStart = useSelect(state => selectProfile(state).yearStart);
  const withinLimit = useWithinLimit('contracts', contracts.length);
  const [chosenYear, setChosenYear] = useState<number>();
  const years = useMemo(
    () => yearsOf(contracts, yearStart, today),
    [contracts, yearStart, today],
  );
  const year = years.find(each => each === chosenYear);
  useTopBar({title: t(messages.title)});

  const add = (): unknown =>
    withinLimit(() => navigation.present({screen: 'ContractForm'}));

  if (contracts.length === 0) {
    return (
      <ScrollScreen>
        <EmptyState
          icon="compass"
          title={t(messages.emptyTitle)}
          text={t(messages.empty)}>
          <Button icon="plus" label={t(messages.logFirst)} onPress={add} />
        </EmptyState>
      </ScrollScreen>
    );
  }
  return (
    <Screen
      footer={
        <>
          <SyncPending />
          <Button grow icon="plus" label={t(messages.add)} onPress={add} />
        </>
      }>
      <FlatList
        {...listProps}
        data={
          year
            ? contractsWithin(contracts, yearPeriod(year, yearStart), today)
            : contracts
        }
        renderItem={({item}) => <ContractRow contract={item} />}
        ListHeaderComponent={
          <Section>
            <OverdueNotice />
            <TotalsCard year={year} />
            <ChipChoice
              scrolls
              label={t(messages.year)}
              values={[undefined, ...years]}
              labelOf={each =>
                each ? yearName(each, yearStart) : t(messages.allYears)
              }
              selected={year}
              onPick={setChosenYear}
            />
          </Section>
        }
      />
    </Screen>
  );
};
