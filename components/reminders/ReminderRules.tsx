import {type FC, useState} from 'react';
import {useLocale} from '../../helpers/locale';
import {useWithinLimit} from '../../helpers/useWithinLimit';
import type {Limited} from '../../logbook/pro/limits';
import {inFiringOrder} from '../../logbook/reminders/rules';
import {RowCard} from '../Card';
import {IconButton} from '../IconButton';
import {ButtonRow, Row} from '../Row';
import {messages} from './messages';
import {NewRuleForm} from './NewRuleForm';

interface Props {
  daysBefore: number[];
  limit: Limited;
  detailOf?(days: number): string | undefined;
  onChange(daysBefore: number[]): void;
}

export const ReminderRules: FC<Props> = ({
  daysBefore,
  limit,
  detailOf,
  onChange,
}) => {
  const {t} = useLocale();
  const withinLimit = useWithinLimit(limit, daysBefore.length);
  const [adding, setAdding] = useState(false);

  const add = (days: number): void => {
    onChange(inFiringOrder([...daysBefore, days]));
    setAdding(false);
  };

  return (
    <RowCard>
      {daysBefore.map(days => {
        const rule = t(messages.daysBefore, {days});
        return (
          <Row key={days} icon="bell" title={rule} detail={detailOf?.(days)}>
            <IconButton
              icon="minus-circle"
              label={t(messages.remove, {rule})}
              onPress={() =>
                onChange(daysBefore.filter(other => other !== days))
              }
            />
          </Row>
        );
      })}
      {adding ? (
        <NewRuleForm
          taken={daysBefore}
          onAdd={add}
          onCancel={() => setAdding(false)}
        />
      ) : (
        <ButtonRow
          icon="plus"
          title={t(messages.addReminder)}
          leadsOn={false}
          onPress={() => withinLimit(() => setAdding(true))}
        />
      )}
    </RowCard>
  );
};
