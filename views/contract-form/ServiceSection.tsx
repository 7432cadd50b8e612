import {useFormikContext} from 'formik';
import type {FC} from 'react';
import {Banner} from '../../components/Banner';
import {Card} from '../../components/Card';
import {DateField} from '../../components/forms/DateField';
import {TextField} from '../../components/forms/TextField';
import {Section} from '../../components/Section';
import {useLocale} from '../../helpers/locale';
import {useSelect} from '../../helpers/store';
import {terms} from '../../i18n/messages';
import type {Contract} from '../../logbook/records/contract';
import {
  bookedPeriod,
  contractsWithin,
  isOverdue,
} from '../../logbook/sea-time/contracts';
import {USUAL_RANKS} from '../../logbook/sea-time/usualValues';
import {selectToday} from '../../store/session';
import {messages} from './messages';
import {type ContractValues, fieldsOf} from './values';

export const ServiceSection: FC<{others: Contract[]}> = ({others}) => {
  const {t} = useLocale();
  const today = useSelect(selectToday);
  const fields = fieldsOf(useFormikContext<ContractValues>().values);
  const overlapping = fields.signOn
    ? contractsWithin(others, bookedPeriod(fields, today), today).at(-1)
    : undefined;

  return (
    <Section title={t(messages.service)}>
      <Card>
        <TextField name="rank" label={terms.rank} suggestions={USUAL_RANKS} />
        <DateField name="signOn" label={messages.signOn} required />
        <DateField
          name="plannedEnd"
          label={messages.plannedEnd}
          near={fields.signOn}
        />
        <DateField
          name="signOff"
          label={messages.signOff}
          near={fields.plannedEnd ?? fields.signOn}
          hint={t(messages.signOffHint)}
          warning={isOverdue(fields, today) ? t(messages.overdue) : undefined}
        />
        {overlapping && (
          <Banner
            announced
            kind="warning"
            text={t(messages.overlap, {vessel: overlapping.vesselName})}
          />
        )}
      </Card>
    </Section>
  );
};
