import {memo} from 'react';
import {RowCard} from '../../components/Card';
import {NavyTheme} from '../../components/NavyTheme';
import {ButtonRow} from '../../components/Row';
import {useLocale} from '../../helpers/locale';
import {useSelect} from '../../helpers/store';
import {useNavigation} from '../../helpers/useNavigation';
import {outlookFor} from '../../logbook/joining/voyages';
import {selectContracts, selectCurrentDocuments} from '../../store/logbook';
import {selectToday} from '../../store/session';
import {messages} from './messages';

export const JoiningCard = memo(() => {
  const {t, date} = useLocale();
  const navigation = useNavigation();
  const outlook = outlookFor(
    useSelect(selectCurrentDocuments),
    useSelect(selectContracts),
    useSelect(selectToday),
  );
  const open = (): Promise<void> =>
    navigation.push({
      screen: 'JoiningCheck',
      contractId: outlook?.voyage.contractId,
    });

  if (!outlook) {
    return (
      <RowCard>
        <ButtonRow
          icon="carry-out"
          title={t(messages.checkOffer)}
          onPress={open}
        />
      </RowCard>
    );
  }
  const {voyage, shortfalls: count} = outlook;
  return (
    <NavyTheme>
      <RowCard>
        <ButtonRow
          icon={count > 0 ? 'warning' : 'check-circle'}
          title={
            count > 0 ? t(messages.someLapse, {count}) : t(messages.allLast)
          }
          detail={t(messages.until, {
            vessel: voyage.vesselName,
            date: date(voyage.to),
          })}
          onPress={open}
        />
      </RowCard>
    </NavyTheme>
  );
});
