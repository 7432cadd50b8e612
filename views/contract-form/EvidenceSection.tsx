import {useFormikContext} from 'formik';
import type {FC} from 'react';
import {AttachmentsField} from '../../components/attachments/AttachmentsField';
import {Section} from '../../components/Section';
import {useLocale} from '../../helpers/locale';
import {useNavigation} from '../../helpers/useNavigation';
import type {DraftAttachment} from '../../logbook/attachments/edits';
import {messages} from './messages';
import type {ContractValues} from './values';

export const EvidenceSection: FC<{contractId?: string}> = ({contractId}) => {
  const {t} = useLocale();
  const navigation = useNavigation();
  const {values, setFieldValue} = useFormikContext<ContractValues>();

  const scan = (): Promise<void> =>
    navigation.present({
      screen: 'Scan',
      openFields: [],
      onScanned: scanned =>
        setFieldValue('drafts', (present: DraftAttachment[]) => [
          ...present,
          ...scanned.map(({draft}) => draft),
        ]),
    });

  return (
    <Section title={t(messages.evidence)} note={t(messages.evidenceNote)}>
      <AttachmentsField
        owner={{contractId}}
        title={values.vesselName || t(messages.evidence)}
        onScan={scan}
      />
    </Section>
  );
};
