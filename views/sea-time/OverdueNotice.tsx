import type {FC} from 'react';
import {Banner} from '../../components/Banner';
import {useLocale} from '../../helpers/locale';
import {useSelect} from '../../helpers/store';
import {useNavigation} from '../../helpers/useNavigation';
import {isOverdue} from '../../logbook/sea-time/contracts';
import {selectContracts} from '../../store/logbook';
import {selectToday} from '../../store/session';
import {messages} from './messages';

export const OverdueNotice: FC = () => {
  const {t, date} = useLocale();
  const navigation = useNavigation();
  const today = useSelect(selectToday);
  const contract = useSelect(selectContracts).find(each =>
    isOverdue(each, today),
  );

  if (!contract?.plannedEnd) {
    return null;
  }
  const open = (): Promise<void> =>
    navigation.present({screen: 'ContractForm', contractId: contract.id});
  return (
    <Banner
      kind="warning"
      text={t(messages.overdue, {
        vessel: contract.vesselName,
        date: date(contract.plannedEnd),
      })}
      actions={[{label: t(messages.enterSignOff), onPress: open}]}
    />
  );
};
