import {dotted} from '../../i18n/lists';
import type {Locale} from '../../i18n/locale';
import type {Scan} from '../../logbook/records/attachment';
import type {Document} from '../../logbook/records/document';
import type {ReportChoices} from '../../logbook/records/profile';
import type {Career} from './career';
import {inReportOrder} from './documents';
import {type Html, html} from './html';
import {messages} from './messages';

export const scansInReport = (
  scans: Scan[],
  documents: Document[],
  choices: ReportChoices,
): Scan[] => {
  if (!choices.sections.includes('scans')) {
    return [];
  }
  const chosenIds = new Set(
    documents
      .filter(({category}) => choices.scanCategories.includes(category))
      .map(({id}) => id),
  );
  return scans.filter(scan => chosenIds.has(scan.documentId));
};

export const scanCopies = ({documents, copies}: Career, {t}: Locale): Html[] =>
  inReportOrder(documents).flatMap(document => {
    const pages = copies.filter(copy => copy.documentId === document.id);
    return pages.map(({dataUri}, index) => {
      const position =
        pages.length > 1 &&
        t(messages.page, {page: index + 1, pages: pages.length});
      return html`<div class="copy whole">
        <p>
          <b>${document.title}</b>
          <span class="detail">${dotted(document.number, position)}</span>
        </p>
        <img src="${dataUri}" alt="" />
      </div>`;
    });
  });
