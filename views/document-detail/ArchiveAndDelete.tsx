import type {FC} from 'react';
import {RowCard} from '../../components/Card';
import {DeleteButton} from '../../components/DeleteButton';
import {ButtonRow} from '../../components/Row';
import {Section} from '../../components/Section';
import {useLocale} from '../../helpers/locale';
import {useAppStore, useSelect, useStoreDispatch} from '../../helpers/store';
import {hasCurrentRenewal} from '../../logbook/documents/renewals';
import {fitsFreeTier, FREE_LIMITS} from '../../logbook/pro/limits';
import type {Document} from '../../logbook/records/document';
import {askToConfirm} from '../../store/dialogs/dialogs';
import {deleteDocument, setArchived} from '../../store/documents';
import {
  selectDocument,
  selectDocumentCount,
  selectDocuments,
} from '../../store/logbook';
import {selectIsPro} from '../../store/selectors';
import {messages} from './messages';

const ARCHIVE_FOR_GOOD = {
  title: messages.archiveTitle,
  message: messages.archiveMessage,
  values: FREE_LIMITS,
  confirm: messages.archive,
};

const BRING_OLD_BACK = {
  title: messages.bringOldBackTitle,
  message: messages.bringOldBackMessage,
  confirm: messages.bringOldBack,
  dismiss: messages.leaveArchived,
  destructive: false,
};

export const ArchiveAndDelete: FC<{document: Document}> = ({
  document: {id, archived, renewedId},
}) => {
  const {t} = useLocale();
  const dispatch = useStoreDispatch();
  const store = useAppStore();
  const renewed = useSelect(state => selectDocument(state, renewedId));
  const canBringBack = useSelect(
    state =>
      selectIsPro(state) ||
      fitsFreeTier('documents', selectDocumentCount(state) - 1),
  );

  const archive = async (): Promise<void> => {
    if (canBringBack || (await dispatch(askToConfirm(ARCHIVE_FOR_GOOD)))) {
      dispatch(setArchived(id, true));
    }
  };

  const remove = async (): Promise<void> => {
    dispatch(deleteDocument(id));
    if (
      !archived &&
      renewed?.archived &&
      !hasCurrentRenewal(selectDocuments(store.getState()), renewed.id) &&
      (await dispatch(askToConfirm(BRING_OLD_BACK)))
    ) {
      dispatch(setArchived(renewed.id, false));
    }
  };

  return (
    <Section>
      {!archived && (
        <RowCard>
          <ButtonRow
            icon="inbox"
            title={t(messages.archive)}
            detail={t(messages.archiveDetail)}
            navigates={false}
            onPress={archive}
          />
        </RowCard>
      )}
      <DeleteButton
        title={messages.deleteTitle}
        message={messages.deleteMessage}
        onDelete={remove}
      />
    </Section>
  );
};
