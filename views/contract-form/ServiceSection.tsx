import {useFormikContext} from 'formik';
import {type FC, useMemo} from 'react';
import {Banner} from '../../components/Banner';
import {Card} from '../../components/Card';
import {DateField} from '../../components/forms/DateField';
import {TextField} from '../../components/forms/TextField';
import {Section} from '../../components/Section';
import {useLocale} from '../../helpers/locale';
import {useSelect} from '../../helpers/store';
import {terms} from '../../i18n/messages';
import {asDay} from '../../logbook/days';
import type {Contract} from '../../logbook/records/contract';
import {
  bookedPeriod,
  contractsWithin,
  isOverdue,
} from '../../logbook/sea-time/contracts';
import {usualRanks} from '../../logbook/sea-time/ranks';
import {selectToday} from '../../store/session';
import {messages} from './messages';
import type {ContractValues} from './values';

export const ServiceSection: FC<{others: Contract[]}> = ({others}) => {
  const {t, language} = useLocale();
  const today = useSelect(selectToday);
  const {values} = useFormikContext<ContractValues>();
  const [signOn, signOff, plannedEnd] = [
    values.signOn,
    values.signOff,
    values.plannedEnd,
  ].map(asDay);
  const overlapping = useMemo(
    () =>
      signOn
        ? contractsWithin(
            others,
            bookedPeriod({signOn, signOff, plannedEnd}, today),
            today,
          ).at(-1)
        : undefined,
    [others, signOn, signOff, plannedEnd, today],
  );

  return (
    <Section title={t(messages.service)}>
      <Card>
        <TextField
          name="rank"
          label={terms.rank}
          suggestions={usualRanks(language)}
        />
        <DateField name="signOn" label={messages.signOn} required />
        <DateField
          name="plannedEnd"
          label={messages.plannedEnd}
          near={signOn}
        />
        <DateField
          name="signOff"
          label={messages.signOff}
          near={plannedEnd ?? signOn}
          hint={t(messages.signOffHint)}
          warning={
            isOverdue({signOff, plannedEnd}, today)
              ? t(messages.overdue)
              : undefined
          }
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
