import type {FC} from 'react';
import {AfterFirstPaint} from '../../components/AfterFirstPaint';
import {Card} from '../../components/Card';
import {DeleteButton} from '../../components/DeleteButton';
import {Form} from '../../components/forms/Form';
import {FormScreen} from '../../components/forms/FormScreen';
import {TextField} from '../../components/forms/TextField';
import {ValidatingButton} from '../../components/forms/ValidatingButton';
import {Section} from '../../components/Section';
import {useLocale} from '../../helpers/locale';
import {useSnapshot, useStoreDispatch} from '../../helpers/store';
import {useNavigation} from '../../helpers/useNavigation';
import {useWithinLimit} from '../../helpers/usePro';
import type {ScreenParams} from '../../services/navigator';
import {addContract, deleteContract, editContract} from '../../store/contracts';
import {
  selectContract,
  selectContracts,
  selectProfile,
} from '../../store/logbook';
import {EvidenceSection} from './EvidenceSection';
import {messages} from './messages';
import {PaySection} from './PaySection';
import {contractRules} from './rules';
import {ServiceSection} from './ServiceSection';
import {ShipDetails} from './ShipDetails';
import {
  changesOf,
  type ContractValues,
  fieldsOf,
  repeatOf,
  valuesOf,
} from './values';
import {VesselSection} from './VesselSection';

type Props = ScreenParams['ContractForm'];

const OneContractForm: FC<Props> = ({contractId, repeatedId}) => {
  const {t, decimalMark} = useLocale();
  const dispatch = useStoreDispatch();
  const navigation = useNavigation();
  const contract = useSnapshot(state => selectContract(state, contractId));
  const others = useSnapshot(state =>
    selectContracts(state).filter(({id}) => id !== contractId),
  );
  const withinLimit = useWithinLimit('contracts', others.length + 1);
  const initialValues = useSnapshot(state => {
    const repeated = selectContract(state, repeatedId);
    const usual = {
      rank: others.at(0)?.rank || selectProfile(state).rank,
      currency: others.at(0)?.currency,
    };
    return valuesOf(
      contract ?? (repeated ? repeatOf(repeated) : usual),
      decimalMark,
    );
  });

  const store = (values: ContractValues): Promise<void> =>
    dispatch(
      contract
        ? editContract(contract, changesOf(initialValues, values), values)
        : addContract(fieldsOf(values), values.drafts),
    );

  const save = async (values: ContractValues): Promise<void> => {
    await store(values);
    await navigation.close();
  };

  const repeat = (values: ContractValues): unknown =>
    withinLimit(async () => {
      await store(values);
      await navigation.replace({
        screen: 'ContractForm',
        repeatedId: contractId,
      });
    });

  return (
    <Form initialValues={initialValues} rules={contractRules} onSubmit={save}>
      <FormScreen title={contract ? messages.editTitle : messages.addTitle}>
        <VesselSection others={others} />
        <ServiceSection others={others} />
        <AfterFirstPaint>
          <PaySection others={others} isNew={!contract} />
          <ShipDetails others={others} />
          <Card>
            <TextField name="notes" label={messages.notes} kind="notes" />
          </Card>
          <EvidenceSection contractId={contractId} />
          {contract && (
            <Section>
              <ValidatingButton
                icon="retweet"
                label={t(messages.repeat)}
                onPress={repeat}
              />
              <DeleteButton
                title={messages.deleteTitle}
                message={messages.deleteMessage}
                onDelete={() => dispatch(deleteContract(contract))}
              />
            </Section>
          )}
        </AfterFirstPaint>
      </FormScreen>
    </Form>
  );
};

// "Repeat this contract" starts a fresh form in the same place.
export const ContractForm: FC<Props> = props => (
  <OneContractForm key={props.repeatedId} {...props} />
);
