import type {FC} from 'react';
import {Banner} from '../../components/Banner';
import {DocumentFieldCards} from '../../components/documents/DocumentFieldCards';
import {documentRules} from '../../components/documents/rules';
import {documentFieldsOf} from '../../components/documents/values';
import {Form} from '../../components/forms/Form';
import {FormScreen} from '../../components/forms/FormScreen';
import {useLocale} from '../../helpers/locale';
import {useSnapshot, useStoreDispatch} from '../../helpers/store';
import {useNavigation} from '../../helpers/useNavigation';
import type {DraftAttachment} from '../../logbook/attachments/edits';
import type {DocumentFields} from '../../logbook/documents/edits';
import {renewalDoubt} from '../../logbook/documents/renewals';
import {changedFields} from '../../logbook/records/content';
import type {ScreenParams} from '../../services/navigator';
import {askToConfirm} from '../../store/dialogs/dialogs';
import {addDocument, editDocument} from '../../store/documents';
import {selectDocument, selectProfile} from '../../store/logbook';
import {messages} from './messages';
import {ScansField} from './ScansField';
import {type DocumentValues, valuesOf, withScanned} from './values';

const RENEWAL_DOUBTS = {
  noExpiry: messages.renewalHasNoExpiry,
  notLater: messages.renewalIsNotLater,
};

const REMOVE_EXPIRY = {
  title: messages.removeExpiryTitle,
  message: messages.removeExpiry,
  confirm: messages.renewAnyway,
};

export const DocumentForm: FC<ScreenParams['DocumentForm']> = ({
  documentId,
  renewedId,
  scanned = [],
  onAdded,
}) => {
  const {t} = useLocale();
  const dispatch = useStoreDispatch();
  const navigation = useNavigation();
  const document = useSnapshot(state => selectDocument(state, documentId));
  const renewed = useSnapshot(state => selectDocument(state, renewedId));
  const holderName = useSnapshot(state => selectProfile(state).fullName);

  const knownValues = (): DocumentValues => {
    if (renewed) {
      return valuesOf({
        ...renewed,
        number: '',
        issueDate: undefined,
        expiryDate: undefined,
      });
    }
    return document
      ? valuesOf(document)
      : valuesOf({}, {category: 'stcw', holderName});
  };

  const add = async (
    fields: DocumentFields,
    drafts: DraftAttachment[],
  ): Promise<void> => {
    const doubt = renewed && renewalDoubt(renewed, fields.expiryDate);
    const question = doubt && {
      title: messages.renewAnywayTitle,
      message: RENEWAL_DOUBTS[doubt],
      confirm: messages.renewAnyway,
    };
    if (question && !(await dispatch(askToConfirm(question)))) {
      return;
    }
    const id = await dispatch(addDocument(fields, drafts, renewedId));
    onAdded?.(id);
    await navigation.close();
    if (!onAdded) {
      await navigation.revealDocument({
        documentId: id,
        wasJustScanned: scanned.length > 0,
      });
    }
  };

  const save = async (values: DocumentValues): Promise<void> => {
    const fields = documentFieldsOf(values);
    if (!document) {
      return add(fields, values.drafts);
    }
    const losesExpiry = document.expiryDate && !fields.expiryDate;
    if (losesExpiry && !(await dispatch(askToConfirm(REMOVE_EXPIRY)))) {
      return;
    }
    await dispatch(
      editDocument(
        document,
        changedFields<DocumentFields>(document, fields),
        values,
      ),
    );
    await navigation.close();
  };

  const newTitle = renewed ? messages.renewTitle : messages.addTitle;
  return (
    <Form
      initialValues={scanned.reduce(withScanned, knownValues())}
      rules={documentRules}
      onSubmit={save}>
      <FormScreen
        title={document ? messages.editTitle : newTitle}
        startsChanged={scanned.length > 0}>
        {renewed && <Banner kind="info" text={t(messages.renewing)} />}
        <ScansField documentId={documentId} />
        <DocumentFieldCards />
      </FormScreen>
    </Form>
  );
};
