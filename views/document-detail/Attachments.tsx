import type {FC} from 'react';
import {Thumbnails} from '../../components/attachments/Thumbnails';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {fieldNames} from '../../components/documents/messages';
import {Section} from '../../components/Section';
import {useLocale} from '../../helpers/locale';
import {useServices} from '../../helpers/screen';
import {useSelect, useStoreDispatch} from '../../helpers/store';
import type {Document} from '../../logbook/records/document';
import {attachmentFileOf} from '../../store/attachments/attachmentFiles';
import {selectAttachmentsOf} from '../../store/logbook';
import {shareDocument} from '../../store/send/send';
import {messages} from './messages';

export const Attachments: FC<{document: Document}> = ({document}) => {
  const {t} = useLocale();
  const {files} = useServices();
  const dispatch = useStoreDispatch();
  const attachments = useSelect(state =>
    selectAttachmentsOf(state, {documentId: document.id}),
  );
  return attachments.length > 0 ? (
    <Section title={t(fieldNames.scans)}>
      <Card>
        <Thumbnails
          files={attachments.map(attachment =>
            attachmentFileOf(files, attachment),
          )}
          title={document.title}
        />
        <Button
          variant="secondary"
          icon="share-alt"
          label={t(messages.sharePdf)}
          onPress={() => dispatch(shareDocument(document))}
        />
      </Card>
    </Section>
  ) : null;
};
