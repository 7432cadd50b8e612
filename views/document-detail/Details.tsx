import type {FC} from 'react';
import {Card} from '../../components/Card';
import {DocumentSummary} from '../../components/documents/DocumentSummary';
import {fieldNames} from '../../components/documents/messages';
import {statusLabelOf} from '../../components/documents/statusLabel';
import {LabelledValue} from '../../components/LabelledValue';
import {useLocale} from '../../helpers/locale';
import {useSelect} from '../../helpers/store';
import {categoryNames} from '../../i18n/messages';
import type {Document} from '../../logbook/records/document';
import {selectToday} from '../../store/session';

export const Details: FC<{document: Document}> = ({document}) => {
  const locale = useLocale();
  const {t, date} = locale;
  const status = statusLabelOf(document, useSelect(selectToday), locale);
  const {category, issueDate, expiryDate} = document;
  return (
    <Card>
      <DocumentSummary
        size="title"
        document={document}
        detail={t(categoryNames[category])}
        status={status}
      />
      <LabelledValue label={t(fieldNames.number)} value={document.number} />
      <LabelledValue
        label={t(fieldNames.issueDate)}
        value={issueDate && date(issueDate)}
      />
      <LabelledValue
        label={t(fieldNames.expiryDate)}
        value={expiryDate && date(expiryDate)}
      />
      <LabelledValue
        label={t(fieldNames.holderName)}
        value={document.holderName}
      />
      <LabelledValue label={t(fieldNames.issuer)} value={document.issuer} />
      <LabelledValue label={t(fieldNames.notes)} value={document.notes} />
    </Card>
  );
};
