import type {FC} from 'react';
import {type ObjectShape, string} from 'yup';
import {useLocale} from '../../helpers/locale';
import {MAX_DAYS_BEFORE} from '../../logbook/records/reminderRule';
import {isDaysBefore} from '../../logbook/reminders/rules';
import {Button} from '../Button';
import {Card} from '../Card';
import {Form} from '../forms/Form';
import {SubmitButton} from '../forms/SubmitButton';
import {TextField} from '../forms/TextField';
import {common} from '../messages';
import {SpaceBetween} from '../SpaceBetween';
import {messages} from './messages';

interface Props {
  /** Of the rule that is being changed. */
  days?: number;
  taken: number[];
  onSave(days: number): void;
  onCancel(): void;
}

export const RuleForm: FC<Props> = ({days, taken, onSave, onCancel}) => {
  const {t} = useLocale();

  const rules = (): ObjectShape => ({
    days: string()
      .test(
        'range',
        t(messages.outOfRange, {max: MAX_DAYS_BEFORE}),
        (typed = '') => isDaysBefore(typed),
      )
      .test(
        'new',
        t(messages.duplicate),
        typed => Number(typed) === days || !taken.includes(Number(typed)),
      ),
  });

  return (
    <Form
      initialValues={{days: String(days ?? '')}}
      rules={rules}
      onSubmit={values => onSave(Number(values.days))}>
      <Card>
        <TextField name="days" label={messages.days} kind="whole" autoFocus />
        <SpaceBetween>
          <Button
            grow
            variant="plain"
            label={t(common.cancel)}
            onPress={onCancel}
          />
          <SubmitButton
            label={t(days === undefined ? messages.add : common.save)}
          />
        </SpaceBetween>
      </Card>
    </Form>
  );
};
