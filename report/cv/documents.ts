import type {Locale} from '../../i18n/locale';
import {categoryNames, statusNames} from '../../i18n/messages';
import type {Day} from '../../logbook/days';
import {documentStatus} from '../../logbook/documents/status';
import type {Category, Document} from '../../logbook/records/document';
import {compareText} from '../../logbook/text';
import {keptWithFirst, row, table, withDetail} from './blocks';
import type {Career} from './career';
import {type Html, html} from './html';
import {messages} from './messages';

// Travel papers first, as on an agency's application form.
const CATEGORY_ORDER: Category[] = [
  'passport',
  'seamansBook',
  'visa',
  'medical',
  'stcw',
  'other',
];

const WIDTHS = [38, 18, 15, 15, 14];

export const inReportOrder = (documents: Document[]): Document[] =>
  [...documents].sort(
    (a, b) =>
      CATEGORY_ORDER.indexOf(a.category) - CATEGORY_ORDER.indexOf(b.category) ||
      compareText(a.title.toLowerCase(), b.title.toLowerCase()),
  );

const documentRow = (
  document: Document,
  today: Day,
  {t, date}: Locale,
): Html => {
  const status = documentStatus(document.expiryDate, today);
  return row(WIDTHS, [
    withDetail(html`<b>${document.title}</b>`, document.issuer),
    document.number,
    document.issueDate && date(document.issueDate),
    document.expiryDate && date(document.expiryDate),
    html`<span class="status ${status}">${t(statusNames[status])}</span>`,
  ]);
};

export const documentsTable = (
  {documents, today}: Career,
  locale: Locale,
): Html[] => {
  const {t} = locale;
  const ordered = inReportOrder(documents);
  return table(
    WIDTHS,
    [
      t(messages.document),
      t(messages.number),
      t(messages.issued),
      t(messages.expires),
      t(messages.status),
    ],
    CATEGORY_ORDER.flatMap(category =>
      keptWithFirst(
        html`<h3 class="category">${t(categoryNames[category])}</h3>`,
        ordered
          .filter(document => document.category === category)
          .map(document => documentRow(document, today, locale)),
      ),
    ),
  );
};
