import {memo} from 'react';
import {RowCard} from '../../components/Card';
import {ButtonRow} from '../../components/Row';
import {useLocale} from '../../helpers/locale';
import {useSelect, useStoreDispatch} from '../../helpers/store';
import {useNavigation} from '../../helpers/useNavigation';
import {LICENCES} from '../../logbook/records/preferences';
import {askToConfirm} from '../../store/dialogs/dialogs';
import {selectGoalOutlook} from '../../store/seaTime';
import {shareSeaService} from '../../store/spreadsheets';
import {messages} from './messages';

const WAGES_QUESTION = {
  title: messages.wagesTitle,
  message: messages.wagesMessage,
  confirm: messages.withWages,
  dismiss: messages.withoutWages,
  destructive: false,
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
      <ButtonRow
        icon="bar-chart"
        title={t(messages.breakdown)}
        onPress={() => navigation.push({screen: 'Breakdown'})}
      />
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
