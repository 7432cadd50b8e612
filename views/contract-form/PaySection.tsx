import {useFormikContext} from 'formik';
import {type FC, useEffect} from 'react';
import {Card} from '../../components/Card';
import {currencyOptions} from '../../components/contracts/currencyOptions';
import {ChoiceField, useIsChosen} from '../../components/forms/ChoiceField';
import {ListField} from '../../components/forms/ListField';
import {TextField} from '../../components/forms/TextField';
import {Section} from '../../components/Section';
import {useLocale} from '../../helpers/locale';
import {useSelect} from '../../helpers/store';
import {paidStatusNames} from '../../i18n/messages';
import {isDay} from '../../logbook/days';
import {
  type Contract,
  PAID_STATUSES,
  PAY_BASES,
} from '../../logbook/records/contract';
import {selectToday} from '../../store/session';
import {basisNames, messages, payNames} from './messages';
import type {ContractValues} from './values';

export const PaySection: FC<{others: Contract[]; isNew: boolean}> = ({
  others,
  isNew,
}) => {
  const {t, language} = useLocale();
  const today = useSelect(selectToday);
  const {values, setFieldValue} = useFormikContext<ContractValues>();
  const {paidStatus, payBasis, signOff} = values;
  const hasChosenStatus = useIsChosen('paidStatus');

  // A new contract that has already ended starts as paid, until the user chooses.
  const usualStatus = isDay(signOff) && signOff <= today ? 'paid' : 'unpaid';
  const followsSignOff =
    isNew && !hasChosenStatus && paidStatus !== usualStatus;
  useEffect(() => {
    if (followsSignOff) {
      setFieldValue('paidStatus', usualStatus);
    }
  }, [followsSignOff, usualStatus, setFieldValue]);

  return (
    <Section title={t(messages.pay)}>
      <Card>
        <ListField
          name="currency"
          label={messages.currency}
          options={() => currencyOptions(others, language)}
          required
        />
        <ChoiceField
          name="payBasis"
          label={messages.payBasis}
          values={PAY_BASES}
          labelOf={basis => t(basisNames[basis])}
        />
        <TextField
          name="pay"
          label={payNames[payBasis]}
          kind="decimal"
          hint={payBasis === 'totalPay' ? t(messages.totalHint) : undefined}
        />
        <ChoiceField
          name="paidStatus"
          label={messages.paidStatus}
          values={PAID_STATUSES}
          labelOf={status => t(paidStatusNames[status])}
        />
        {paidStatus !== 'unpaid' && (
          <TextField
            name="amountPaid"
            label={messages.amountPaid}
            kind="decimal"
            required={paidStatus === 'partial'}
          />
        )}
      </Card>
    </Section>
  );
};
