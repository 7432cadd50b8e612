import {type FC, memo, useDeferredValue} from 'react';
import {RowCard} from '../../components/Card';
import {ButtonRow} from '../../components/Row';
import {useLocale} from '../../helpers/locale';
import {useSelect, useStoreDispatch} from '../../helpers/store';
import {useNavigation} from '../../helpers/useNavigation';
import type {Contract} from '../../logbook/records/contract';
import {LICENCES} from '../../logbook/records/preferences';
import {seaTimeOf} from '../../logbook/sea-time/breakdown';
import {askToConfirm} from '../../store/dialogs/dialogs';
import {selectContracts} from '../../store/logbook';
import {selectCountingMethod, selectGoalOutlook} from '../../store/seaTime';
import {selectToday} from '../../store/session';
import {shareSeaService} from '../../store/spreadsheets';
import {messages} from './messages';

const WAGES_QUESTION = {
  title: messages.wagesTitle,
  message: messages.wagesMessage,
  confirm: messages.withWages,
  dismiss: messages.withoutWages,
  destructive: false,
};

const BreakdownLink: FC = () => {
  const {t, duration} = useLocale();
  const navigation = useNavigation();
  const method = useSelect(selectCountingMethod);
  const today = useSelect(selectToday);
  // Counting calendar months is slow the first time, so it follows the first paint.
  const contracts = useDeferredValue<Contract[] | null>(
    useSelect(selectContracts),
    null,
  );
  return (
    <ButtonRow
      icon="bar-chart"
      title={t(messages.breakdown)}
      detail={
        contracts ? duration(seaTimeOf(contracts, method, today).length) : '…'
      }
      onPress={() => navigation.push({screen: 'Breakdown'})}
    />
  );
};

export const Links = memo<{year?: number}>(({year}) => {
  const {t} = useLocale();
  const dispatch = useStoreDispatch();
  const navigation = useNavigation();
  const hasGoal = useSelect(state => selectGoalOutlook(state) !== undefined);

  const shareSheet = async (): Promise<void> =>
    dispatch(shareSeaService(await dispatch(askToConfirm(WAGES_QUESTION))));

  return (
    <RowCard>
      {!hasGoal && (
        <ButtonRow
          icon="flag"
          title={t(messages.chooseGoal)}
          onPress={() =>
            navigation.present({
              screen: 'GoalForm',
              goal: {licence: LICENCES[0]},
            })
          }
        />
      )}
      <BreakdownLink />
      <ButtonRow
        icon="bank"
        title={t(messages.earningsForTax)}
        onPress={() => navigation.push({screen: 'Earnings', year})}
      />
      <ButtonRow
        icon="share-alt"
        title={t(messages.shareSheet)}
        navigates={false}
        onPress={shareSheet}
      />
    </RowCard>
  );
});
