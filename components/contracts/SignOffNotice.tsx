import type {FC} from 'react';
import {useLocale} from '../../helpers/locale';
import {useSelect} from '../../helpers/store';
import {useNavigation} from '../../helpers/useNavigation';
import {selectForgottenSignOff} from '../../store/seaTime';
import {selectToday} from '../../store/session';
import {Banner} from '../Banner';
import {messages} from './messages';

/** Goes wherever sea time or earnings are shown. */
export const SignOffNotice: FC = () => {
  const {t, date} = useLocale();
  const navigation = useNavigation();
  const today = useSelect(selectToday);
  const contract = useSelect(selectForgottenSignOff);

  if (!contract) {
    return null;
  }
  const {id, vesselName: vessel, plannedEnd} = contract;
  const question =
    plannedEnd && plannedEnd < today
      ? t(messages.overdue, {vessel, date: date(plannedEnd)})
      : t(messages.stillOpen, {vessel});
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
