import {type FC, useMemo, useState} from 'react';
import {FlatList} from 'react-native';
import {Button} from '../../components/Button';
import {ChipChoice} from '../../components/Chips';
import {SignOffNotice} from '../../components/contracts/SignOffNotice';
import {EmptyState} from '../../components/EmptyState';
import {FreeLimitNote} from '../../components/FreeLimitNote';
import {common} from '../../components/messages';
import {listProps, Screen, ScrollScreen} from '../../components/Screen';
import {Section} from '../../components/Section';
import {SyncPending} from '../../components/SyncPending';
import {useLocale} from '../../helpers/locale';
import {useOnAction, useSelect} from '../../helpers/store';
import {useNavigation} from '../../helpers/useNavigation';
import {useWithinLimit} from '../../helpers/usePro';
import {useTopBar} from '../../helpers/useTopBar';
import {live} from '../../logbook/records/stamps';
import {contractsWithin} from '../../logbook/sea-time/contracts';
import {yearName, yearPeriod, yearsOf} from '../../logbook/sea-time/years';
import {recordsSaved} from '../../store/events';
import {selectContracts, selectProfile} from '../../store/logbook';
import {selectToday} from '../../store/session';
import {ContractRow} from './ContractRow';
import {Links} from './Links';
import {messages} from './messages';
import {NextLicenceCard} from './NextLicenceCard';
import {PresentContract} from './PresentContract';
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
  const period = useMemo(
    () => (year ? yearPeriod(year, yearStart) : undefined),
    [year, yearStart],
  );

  const add = (): unknown =>
    withinLimit(() => navigation.present({screen: 'ContractForm'}));
  const importSheet = (): Promise<void> =>
    navigation.present({screen: 'ImportContracts'});
  useTopBar({
    title: t(messages.title),
    right: {label: t(common.import), onPress: importSheet},
  });

  useOnAction(recordsSaved, ({payload}) => {
    const saved = live(payload.contracts ?? []);
    if (period && contractsWithin(saved, period, today).length < saved.length) {
      setChosenYear(undefined);
    }
  });

  if (contracts.length === 0) {
    return (
      <ScrollScreen>
        <EmptyState
          icon="compass"
          title={t(messages.emptyTitle)}
          text={t(messages.empty)}>
          <Button icon="plus" label={t(messages.logFirst)} onPress={add} />
          <Button
            variant="secondary"
            icon="table"
            label={t(messages.importSheet)}
            onPress={importSheet}
          />
        </EmptyState>
      </ScrollScreen>
    );
  }
  return (
    <Screen
      footer={
        <>
          <SyncPending />
          <FreeLimitNote what="contracts" count={contracts.length} />
          <Button grow icon="plus" label={t(messages.add)} onPress={add} />
        </>
      }>
      <FlatList
        {...listProps}
        // The cards above the rows fill most of the screen.
        initialNumToRender={3}
        data={period ? contractsWithin(contracts, period, today) : contracts}
        renderItem={({item}) => <ContractRow contract={item} within={period} />}
        ListHeaderComponent={
          <Section>
            <SignOffNotice />
            <PresentContract />
            <TotalsCard year={year} />
            <NextLicenceCard />
            <Links year={year} />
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
