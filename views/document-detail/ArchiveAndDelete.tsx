import type {FC} from 'react';
import {RowCard} from '../../components/Card';
import {DeleteButton} from '../../components/DeleteButton';
import {ButtonRow} from '../../components/Row';
import {Section} from '../../components/Section';
import {useLocale} from '../../helpers/locale';
import {useStoreDispatch} from '../../helpers/store';
import type {Document} from '../../logbook/records/document';
import {deleteDocument, setArchived} from '../../store/documents';
import {messages} from './messages';

export const ArchiveAndDelete: FC<{document: Document}> = ({
  document: {id, archived},
}) => {
  const {t} = useLocale();
  const dispatch = useStoreDispatch();
  return (
    <Section>
      {!archived && (
        <RowCard>
          <ButtonRow
            icon="inbox"
            title={t(messages.archive)}
            detail={t(messages.archiveDetail)}
            leadsOn={false}
            onPress={() => dispatch(setArchived(id, true))}
          />
        </RowCard>
      )}
      <DeleteButton
        title={messages.deleteTitle}
        message={messages.deleteMessage}
        onDelete={() => dispatch(deleteDocument(id))}
      />
    </Section>
  );
};
