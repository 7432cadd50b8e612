import type {FC} from 'react';
import {Banner} from '../../components/Banner';
import {useLocale} from '../../helpers/locale';
import {useSelect} from '../../helpers/store';
import {useNavigation} from '../../helpers/useNavigation';
import {forgottenSignOff} from '../../logbook/sea-time/contracts';
import {selectContracts} from '../../store/logbook';
import {selectToday} from '../../store/session';
import {messages} from './messages';

export const OverdueNotice: FC = () => {
  const {t, date} = useLocale();
  const navigation = useNavigation();
  const today = useSelect(selectToday);
  const contract = forgottenSignOff(useSelect(selectContracts), today);

  if (!contract) {
    return null;
  }
  const {id, vesselName: vessel, plannedEnd} = contract;
  const question =
    plannedEnd && plannedEnd < today
      ? t(messages.overdue, {vessel, date: date(plannedEnd)})
      : t(messages.overtaken, {vessel});
  const open = (): Promise<void> =>
    navigation.present({screen: 'ContractForm', contractId: id});
  return (
    <Banner
      kind="warning"
      text={question}
      actions={[{label: t(messages.enterSignOff), onPress: open}]}
    />
  );
};
