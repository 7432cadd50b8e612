import {type FC, useState} from 'react';
import {Banner} from '../../components/Banner';
import {Form} from '../../components/forms/Form';
import {FormScreen} from '../../components/forms/FormScreen';
import {useLocale} from '../../helpers/locale';
import {useSelect, useStoreDispatch} from '../../helpers/store';
import {useNavigation} from '../../helpers/useNavigation';
import type {ScreenParams} from '../../services/navigator';
import {addDocument, editDocument} from '../../store/documents';
import {selectDocument, selectProfile} from '../../store/logbook';
import {DocumentFieldCards} from './DocumentFieldCards';
import {messages} from './messages';
import {PagesField} from './PagesField';
import {
  documentRules,
  type DocumentValues,
  fieldsOf,
  renewalValues,
  valuesOf,
  withScan,
} from './values';

export const DocumentForm: FC<ScreenParams['DocumentForm']> = ({
  documentId,
  renewedId,
  scanned,
}) => {
  const {t} = useLocale();
  const dispatch = useStoreDispatch();
  const navigation = useNavigation();
  // As they were when the form opened, whatever sync does to them meanwhile.
  const [document] = useState(
    useSelect(state => selectDocument(state, documentId)),
  );
  const [renewed] = useState(
    useSelect(state => selectDocument(state, renewedId)),
  );
  const [holderName] = useState(useSelect(selectProfile).fullName);

  const known = renewed
    ? renewalValues(renewed)
    : valuesOf(document ?? {holderName});
  const newTitle = renewed ? messages.renewTitle : messages.addTitle;

  const save = async (values: DocumentValues): Promise<void> => {
    if (document) {
      await dispatch(
        editDocument(
          document,
          fieldsOf(values),
          values.drafts,
          values.removedAttachmentIds,
        ),
      );
      await navigation.close();
    } else {
      const id = await dispatch(
        addDocument(fieldsOf(values), values.drafts, renewedId),
      );
      await navigation.close();
      await navigation.revealDocument(id);
    }
  };

  return (
    <Form
      initialValues={scanned ? withScan(known, scanned) : known}
      rules={documentRules}
      onSubmit={save}>
      <FormScreen
        title={document ? messages.editTitle : newTitle}
        startsChanged={scanned !== undefined}>
        {renewed && <Banner kind="info" text={t(messages.renewing)} />}
        <PagesField documentId={documentId} />
        <DocumentFieldCards />
      </FormScreen>
    </Form>
  );
};
