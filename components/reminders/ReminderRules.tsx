import {type FC, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useLocale} from '../../helpers/locale';
import {useSelect, useStoreDispatch} from '../../helpers/store';
import {useWithinLimit} from '../../helpers/usePro';
import {fitsFreeTier, type Limited} from '../../logbook/pro/limits';
import {inFiringOrder} from '../../logbook/reminders/rules';
import {askToConfirm} from '../../store/dialogs/dialogs';
import {selectIsPro} from '../../store/selectors';
import {space} from '../../theme/sizes';
import {RowCard} from '../Card';
import {IconButton} from '../IconButton';
import {ButtonRow, Row} from '../Row';
import {messages} from './messages';
import {RuleForm} from './RuleForm';

const REMOVE_FOR_GOOD = {
  title: messages.removeTitle,
  message: messages.removeMessage,
  confirm: messages.removeConfirm,
};

interface Props {
  daysBefore: number[];
  limit: Limited;
  /** Those whose day has gone by, which fold into one line. */
  passed?: number[];
  detailOf?(days: number): string | undefined;
  onChange(daysBefore: number[]): void;
}

export const ReminderRules: FC<Props> = ({
  daysBefore,
  limit,
  passed = [],
  detailOf,
  onChange,
}) => {
  const {t} = useLocale();
  const dispatch = useStoreDispatch();
  const isPro = useSelect(selectIsPro);
  const withinLimit = useWithinLimit(limit, daysBefore.length);
  const [editing, setEditing] = useState<number | 'new'>();
  const [showsPassed, setShowsPassed] = useState(false);

  const without = (days: unknown): number[] =>
    daysBefore.filter(other => other !== days);

  const remove = async (days: number): Promise<void> => {
    const canUndo = isPro || fitsFreeTier(limit, daysBefore.length - 1);
    if (canUndo || (await dispatch(askToConfirm(REMOVE_FOR_GOOD)))) {
      onChange(without(days));
    }
  };

  const formProps = {
    taken: daysBefore,
    onCancel: () => setEditing(undefined),
    onSave: (days: number) => {
      onChange(inFiringOrder([...without(editing), days]));
      setEditing(undefined);
    },
  };

  return (
    <RowCard>
      {passed.length > 0 && !showsPassed && (
        <ButtonRow
          icon="history"
          title={t(messages.passed, {count: passed.length})}
          onPress={() => setShowsPassed(true)}
        />
      )}
      {daysBefore
        .filter(days => showsPassed || !passed.includes(days))
        .map(days => {
          const rule = t(messages.daysBefore, {days});
          return days === editing ? (
            <RuleForm key={days} days={days} {...formProps} />
          ) : (
            <Row key={days} icon="bell" title={rule} detail={detailOf?.(days)}>
              <View style={styles.buttons}>
                <IconButton
                  icon="edit"
                  label={t(messages.change, {rule})}
                  onPress={() => setEditing(days)}
                />
                <IconButton
                  icon="minus-circle"
                  label={t(messages.remove, {rule})}
                  onPress={() => remove(days)}
                />
              </View>
            </Row>
          );
        })}
      {editing === 'new' ? (
        <RuleForm {...formProps} />
      ) : (
        <ButtonRow
          icon="plus"
          title={t(messages.addReminder)}
          navigates={false}
          onPress={() => withinLimit(() => setEditing('new'))}
        />
      )}
    </RowCard>
  );
};

const styles = StyleSheet.create({
  buttons: {flexDirection: 'row', marginRight: -space.m},
});
