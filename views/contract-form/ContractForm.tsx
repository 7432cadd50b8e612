import {type FC, useMemo, useState} from 'react';
import {Card} from '../../components/Card';
import {DeleteButton} from '../../components/DeleteButton';
import {Form} from '../../components/forms/Form';
import {FormScreen} from '../../components/forms/FormScreen';
import {TextField} from '../../components/forms/TextField';
import {useLocale} from '../../helpers/locale';
import {useSelect, useStoreDispatch} from '../../helpers/store';
import {useNavigation} from '../../helpers/useNavigation';
import type {ScreenParams} from '../../services/navigator';
import {
  addContract,
  changeContract,
  deleteContract,
} from '../../store/contracts';
import {selectContracts, selectProfile} from '../../store/logbook';
import {messages} from './messages';
import {MoreDetails} from './MoreDetails';
import {PaySection} from './PaySection';
import {contractRules} from './rules';
import {ServiceSection} from './ServiceSection';
import {type ContractValues, fieldsOf, valuesOf} from './values';
import {VesselSection} from './VesselSection';

export const ContractForm: FC<ScreenParams['ContractForm']> = ({
  contractId,
}) => {
  const {decimalMark} = useLocale();
  const dispatch = useStoreDispatch();
  const navigation = useNavigation();
  const profile = useSelect(selectProfile);
  // As they were when the form opened, whatever sync does to them meanwhile.
  const [contracts] = useState(useSelect(selectContracts));
  const contract = contracts.find(({id}) => id === contractId);
  const others = useMemo(
    () => contracts.filter(each => each !== contract),
    [contracts, contract],
  );
  const last = others.at(0);
  const known = contract ?? {
    rank: last?.rank || profile.rank,
    currency: last?.currency,
  };

  const save = async (values: ContractValues): Promise<void> => {
    const fields = fieldsOf(values);
    dispatch(contract ? changeContract(contract, fields) : addContract(fields));
    await navigation.close();
  };

  return (
    <Form
      initialValues={valuesOf(known, decimalMark)}
      rules={contractRules}
      onSubmit={save}>
      <FormScreen title={contract ? messages.editTitle : messages.addTitle}>
        <VesselSection others={others} />
        <ServiceSection others={others} />
        <PaySection />
        <MoreDetails />
        <Card>
          <TextField name="notes" label={messages.notes} kind="notes" />
        </Card>
        {contract && (
          <DeleteButton
            title={messages.deleteTitle}
            message={messages.deleteMessage}
            onDelete={() => dispatch(deleteContract(contract))}
          />
        )}
      </FormScreen>
    </Form>
  );
};
