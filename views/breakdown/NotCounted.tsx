import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {ContractLine} from '../../components/contracts/ContractLine';
import {messages as contractMessages} from '../../components/contracts/messages';
import {Section} from '../../components/Section';
import {useLocale} from '../../helpers/locale';
import {useSelect} from '../../helpers/store';
import {recogniseRank} from '../../logbook/sea-time/ranks';
import {unrecognisedService} from '../../logbook/sea-time/revalidation';
import {selectContracts} from '../../store/logbook';
import {selectToday} from '../../store/session';
import {radius} from '../../theme/sizes';
import {messages} from './messages';

/** Service whose rank or ship type is not recognised, each a tap away from its form. */
export const NotCounted: FC = () => {
  const {t} = useLocale();
  const contracts = unrecognisedService(
    useSelect(selectContracts),
    useSelect(selectToday),
  );
  return contracts.length > 0 ? (
    <Section title={t(messages.notCounted)} note={t(messages.notCountedNote)}>
      <View style={styles.lines}>
        {contracts.map(contract => (
          <ContractLine
            key={contract.id}
            contract={contract}
            remarks={[
              t(
                recogniseRank(contract.rank)
                  ? contractMessages.unknownType
                  : contractMessages.unknownRank,
              ),
            ]}
          />
        ))}
      </View>
    </Section>
  ) : null;
};

const styles = StyleSheet.create({
  lines: {overflow: 'hidden', borderRadius: radius.card},
});
