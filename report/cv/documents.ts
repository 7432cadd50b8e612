import type {Locale, Message} from '../../i18n/locale';
import type {Day} from '../../logbook/days';
import {documentStatus} from '../../logbook/documents/status';
import {groupBy} from '../../logbook/groupBy';
import type {Document} from '../../logbook/records/document';
import type {Career} from './career';
import {courseColumns, keyDocumentColumns} from './documentColumns';
import {messages} from './messages';
import {inReportOrder, kindOf} from './order';
import type {Section} from './pages';
import {type Column, table} from './table';

type TableName = 'key' | 'courses' | 'others';

/** More would push the latest ships off the first page. */
const MOST_KEY_VISAS = 5;

/** Expired visas are the first to give up their place. */
const surplusVisas = (documents: Document[], today: Day): Set<Document> => {
  const isExpired = ({expiryDate}: Document): boolean =>
    documentStatus(expiryDate, today) === 'expired';
  return new Set(
    documents
      .filter(({category}) => category === 'visa')
      .sort((a, b) => Number(isExpired(a)) - Number(isExpired(b)))
      .slice(MOST_KEY_VISAS),
  );
};

export const documentTables = (
  {documents, today}: Career,
  locale: Locale,
): Record<TableName, Section> => {
  const ordered = inReportOrder(documents, locale.language);
  const surplus = surplusVisas(ordered, today);
  const groups = groupBy(ordered, (document): TableName => {
    const kind = kindOf(document);
    if (kind === 'other' || surplus.has(document)) {
      return 'others';
    }
    return kind === 'stcw' ? 'courses' : 'key';
  });
  const tableOf = (
    name: TableName,
    title: Message,
    columns: Column<Document>[],
  ): Section => table(locale.t(title), columns, groups.get(name) ?? []);
  const columns = courseColumns(today, locale);
  return {
    key: tableOf(
      'key',
      messages.keyDocuments,
      keyDocumentColumns(today, locale),
    ),
    courses: tableOf('courses', messages.courses, columns),
    others: tableOf('others', messages.otherDocuments, columns),
  };
};
