import {memo} from 'react';
import {useLocale} from '../../helpers/locale';
import {useSelect} from '../../helpers/store';
import {useNavigation} from '../../helpers/useNavigation';
import {dotted, spoken} from '../../i18n/lists';
import {categoryNames} from '../../i18n/messages';
import type {Document} from '../../logbook/records/document';
import {selectToday} from '../../store/session';
import {ListItem} from '../ListItem';
import {DocumentSummary} from './DocumentSummary';
import {type StatusLabel, statusLabelOf} from './statusLabel';

interface Props {
  document: Document;
  /** In place of how the document stands today. */
  status?: StatusLabel;
}

export const DocumentRow = memo<Props>(({document, status}) => {
  const locale = useLocale();
  const navigation = useNavigation();
  const today = useSelect(selectToday);
  const shown = status ?? statusLabelOf(document, today, locale);
  const category = locale.t(categoryNames[document.category]);
  return (
    <ListItem
      label={spoken(
        document.title,
        shown.label,
        shown.remark,
        category,
        document.number,
      )}
      onPress={() =>
        navigation.push({screen: 'DocumentDetail', documentId: document.id})
      }>
      <DocumentSummary
        document={document}
        detail={dotted(category, document.number)}
        status={shown}
      />
    </ListItem>
  );
});
