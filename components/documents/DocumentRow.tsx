import {memo} from 'react';
import {useLocale} from '../../helpers/locale';
import {useServices} from '../../helpers/screen';
import {useSelect} from '../../helpers/store';
import {useNavigation} from '../../helpers/useNavigation';
import type {Document} from '../../logbook/records/document';
import {attachmentFileOf} from '../../store/attachments/attachmentFiles';
import {selectAttachmentsOf} from '../../store/logbook';
import {selectToday} from '../../store/session';
import {ListItem} from '../ListItem';
import {DocumentLines, spokenDocument} from './DocumentLines';
import {type StatusLabel, statusLabelOf} from './statusLabel';

interface Props {
  document: Document;
  /** In place of its status today. */
  status?: StatusLabel;
}

export const DocumentRow = memo<Props>(({document, status}) => {
  const locale = useLocale();
  const {files} = useServices();
  const navigation = useNavigation();
  const today = useSelect(selectToday);
  const documentId = document.id;
  const attachment = useSelect(state =>
    selectAttachmentsOf(state, {documentId}).at(0),
  );
  const lines = {
    fields: document,
    status: status ?? statusLabelOf(document, today, locale),
    page: attachment && {file: attachmentFileOf(files, attachment), index: 0},
  };
  return (
    <ListItem
      label={spokenDocument(lines, locale)}
      onPress={() => navigation.push({screen: 'DocumentDetail', documentId})}>
      <DocumentLines {...lines} />
    </ListItem>
  );
});
