import {useFormikContext} from 'formik';
import type {FC} from 'react';
import {Card} from '../../components/Card';
import {ChoiceField} from '../../components/forms/ChoiceField';
import {ListField} from '../../components/forms/ListField';
import {TextField} from '../../components/forms/TextField';
import {Section} from '../../components/Section';
import {useLocale} from '../../helpers/locale';
import {paidStatusNames} from '../../i18n/messages';
import {PAID_STATUSES} from '../../logbook/records/contract';
import {CURRENCIES} from '../../logbook/sea-time/currencies';
import type {PickerOption} from '../../services/navigator';
import {messages} from './messages';
import type {ContractValues} from './values';

const LISTED_FIRST = ['EUR', 'GBP', 'USD'];

const currencyOptions = (): PickerOption[] =>
  [
    ...CURRENCIES.filter(({code}) => LISTED_FIRST.includes(code)),
    ...CURRENCIES.filter(({code}) => !LISTED_FIRST.includes(code)),
  ].map(({code, name}) => ({value: code, label: code, detail: name}));

export const PaySection: FC = () => {
  const {t} = useLocale();
  const {paidStatus} = useFormikContext<ContractValues>().values;
  return (
    <Section title={t(messages.pay)}>
      <Card>
        <ListField
          name="currency"
          label={messages.currency}
          options={currencyOptions}
          required
        />
        <TextField
          name="monthlyWage"
          label={messages.monthlyWage}
          kind="decimal"
        />
        <ChoiceField
          name="paidStatus"
          label={messages.paidStatus}
          values={PAID_STATUSES}
          labelOf={status => t(paidStatusNames[status])}
        />
        {paidStatus === 'partial' && (
          <TextField
            name="amountPaid"
            label={messages.amountPaid}
            kind="decimal"
          />
        )}
      </Card>
    </Section>
  );
};
