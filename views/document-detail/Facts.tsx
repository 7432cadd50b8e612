import type {FC} from 'react';
import {Card} from '../../components/Card';
import {DocumentSummary} from '../../components/documents/DocumentSummary';
import {fieldNames} from '../../components/documents/messages';
import {standingOf} from '../../components/documents/standing';
import {Fact} from '../../components/Fact';
import {useLocale} from '../../helpers/locale';
import {useSelect} from '../../helpers/store';
import {categoryNames} from '../../i18n/messages';
import type {Document} from '../../logbook/records/document';
import {selectToday} from '../../store/session';

export const Facts: FC<{document: Document}> = ({document}) => {
  const locale = useLocale();
  const {t, date} = locale;
  const standing = standingOf(document, useSelect(selectToday), locale);
  const {category, issueDate, expiryDate} = document;
  return (
    <Card>
      <DocumentSummary
        size="title"
        document={document}
        detail={t(categoryNames[category])}
        standing={standing}
      />
      <Fact label={t(fieldNames.number)} value={document.number} />
      <Fact
        label={t(fieldNames.issueDate)}
        value={issueDate && date(issueDate)}
      />
      <Fact
        label={t(fieldNames.expiryDate)}
        value={expiryDate && date(expiryDate)}
      />
      <Fact label={t(fieldNames.holderName)} value={document.holderName} />
      <Fact label={t(fieldNames.issuer)} value={document.issuer} />
      <Fact label={t(fieldNames.notes)} value={document.notes} />
    </Card>
  );
};
