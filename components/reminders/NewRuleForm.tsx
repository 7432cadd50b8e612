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
  taken: number[];
  onAdd(days: number): void;
  onCancel(): void;
}

export const NewRuleForm: FC<Props> = ({taken, onAdd, onCancel}) => {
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
        typed => !taken.includes(Number(typed)),
      ),
  });

  return (
    <Form
      initialValues={{days: ''}}
      rules={rules}
      onSubmit={({days}) => onAdd(Number(days))}>
      <Card>
        <TextField name="days" label={messages.days} kind="whole" autoFocus />
        <SpaceBetween>
          <Button
            grow
            variant="plain"
            label={t(common.cancel)}
            onPress={onCancel}
          />
          <SubmitButton label={t(messages.add)} />
        </SpaceBetween>
      </Card>
    </Form>
  );
};
