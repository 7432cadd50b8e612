import type {FC} from 'react';
import {Button} from '../../components/Button';
import {RowCard} from '../../components/Card';
import {DeleteButton} from '../../components/DeleteButton';
import {ButtonRow} from '../../components/Row';
import {Section} from '../../components/Section';
import {useLocale} from '../../helpers/locale';
import {useSelect, useStoreDispatch} from '../../helpers/store';
import {useNavigation} from '../../helpers/useNavigation';
import {useWithinLimit} from '../../helpers/useWithinLimit';
import type {Document} from '../../logbook/records/document';
import {deleteDocument, setArchived} from '../../store/documents';
import {selectCurrentDocuments} from '../../store/logbook';
import {messages} from './messages';

export const Actions: FC<{document: Document}> = ({
  document: {id, archived},
}) => {
  const {t} = useLocale();
  const dispatch = useStoreDispatch();
  const navigation = useNavigation();
  const withinLimit = useWithinLimit(
    'documents',
    useSelect(selectCurrentDocuments).length,
  );

  const renew = (): Promise<void> =>
    navigation.present({screen: 'DocumentForm', renewedId: id});
  const archive = (): void => dispatch(setArchived(id, true));
  const bringBack = (): unknown =>
    withinLimit(() => dispatch(setArchived(id, false)));

  return (
    <Section>
      {archived ? (
        <Button
          icon="rollback"
          label={t(messages.bringBack)}
          onPress={bringBack}
        />
      ) : (
        <>
          <Button icon="sync" label={t(messages.renew)} onPress={renew} />
          <RowCard>
            <ButtonRow
              icon="inbox"
              title={t(messages.archive)}
              detail={t(messages.archiveDetail)}
              leadsOn={false}
              onPress={archive}
            />
          </RowCard>
        </>
      )}
      <DeleteButton
        title={messages.deleteTitle}
        message={messages.deleteMessage}
        onDelete={() => dispatch(deleteDocument(id))}
      />
    </Section>
  );
};
