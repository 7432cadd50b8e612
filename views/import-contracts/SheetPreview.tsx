import {type FC, type ReactNode, useMemo} from 'react';
import {StyleSheet} from 'react-native';
import {AppText} from '../../components/AppText';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {CountedSections} from '../../components/CountedSections';
import {Figure} from '../../components/Figure';
import {NavyTheme} from '../../components/NavyTheme';
import {Screen} from '../../components/Screen';
import {Section} from '../../components/Section';
import {SpaceBetween} from '../../components/SpaceBetween';
import {useLocale} from '../../helpers/locale';
import {useSelect, useStoreDispatch} from '../../helpers/store';
import {useNavigation} from '../../helpers/useNavigation';
import {useWithinLimit} from '../../helpers/usePro';
import type {Message} from '../../i18n/locale';
import {terms} from '../../i18n/messages';
import {seaTimeOf} from '../../logbook/sea-time/breakdown';
import type {ContractFields} from '../../logbook/sea-time/contracts';
import {newContracts} from '../../logbook/spreadsheet/newContracts';
import type {
  ReadOptions,
  SeaServiceSheet,
  SheetProblem,
} from '../../logbook/spreadsheet/types';
import {importContracts} from '../../store/contracts';
import {selectContracts} from '../../store/logbook';
import {selectCountingMethod} from '../../store/seaTime';
import {selectToday} from '../../store/session';
import {space} from '../../theme/sizes';
import {Columns} from './Columns';
import {messages} from './messages';
import {Questions} from './Questions';
import {ProblemRow, ReadContractRow} from './Rows';

export interface SheetProps {
  sheet: SeaServiceSheet;
  options: ReadOptions;
  onChange(changes: ReadOptions): unknown;
}

export const SheetPreview: FC<SheetProps & {onStartAgain(): void}> = ({
  onStartAgain,
  ...props
}) => {
  const {t, number, duration} = useLocale();
  const dispatch = useStoreDispatch();
  const navigation = useNavigation();
  const existing = useSelect(selectContracts);
  const today = useSelect(selectToday);
  const method = useSelect(selectCountingMethod);
  const {contracts, problems, needsDateOrder} = props.sheet;
  const added = useMemo(
    () => newContracts(contracts, existing),
    [contracts, existing],
  );
  const known = contracts.length - added.length;
  const withinLimit = useWithinLimit(
    'contracts',
    existing.length,
    added.length,
  );

  const save = async (): Promise<void> => {
    dispatch(importContracts(added));
    await navigation.close();
  };

  const footer = (): ReactNode => {
    if (needsDateOrder) {
      return (
        <AppText size="detail" color="muted" centred style={styles.note}>
          {t(messages.answerFirst)}
        </AppText>
      );
    }
    return added.length > 0 ? (
      <Button
        grow
        icon="import"
        label={t(messages.import, {count: added.length})}
        onPress={() => withinLimit(save)}
      />
    ) : (
      <Button
        grow
        variant="secondary"
        label={t(messages.another)}
        onPress={onStartAgain}
      />
    );
  };

  const sections: {
    heading: Message;
    data: (SheetProblem | ContractFields)[];
  }[] = [
    {heading: messages.problems, data: problems},
    {heading: messages.contracts, data: added},
  ];

  return (
    <Screen footer={footer()}>
      <CountedSections
        sections={needsDateOrder ? [] : sections}
        renderRow={row =>
          'reason' in row ? (
            <ProblemRow problem={row} />
          ) : (
            <ReadContractRow contract={row} />
          )
        }
        header={
          <Section>
            <Questions {...props} />
            {contracts.length === 0 && (
              <Banner announced kind="warning" text={t(messages.noneFound)} />
            )}
            {contracts.length > 0 && !needsDateOrder && (
              <NavyTheme>
                <Card>
                  <SpaceBetween>
                    <Figure
                      label={t(messages.newContracts)}
                      value={number(added.length)}
                    />
                    <Figure
                      label={t(terms.totalSeaTime)}
                      value={duration(seaTimeOf(added, method, today).length)}
                    />
                  </SpaceBetween>
                </Card>
              </NavyTheme>
            )}
            {known > 0 && !needsDateOrder && (
              <Banner
                announced
                kind="info"
                text={t(messages.known, {count: known})}
              />
            )}
            <Columns {...props} />
          </Section>
        }
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  note: {width: '100%', paddingVertical: space.s},
});
