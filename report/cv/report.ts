import {type Locale, localeFor} from '../../i18n/locale';
import type {ReportSection} from '../../logbook/records/preferences';
import type {Profile} from '../../logbook/records/profile';
import {cell, heightOf, htmlOf, row} from './blocks';
import type {Career} from './career';
import {documentTables} from './documents';
import {earningsTable} from './earnings';
import {footer} from './footer';
import {heading} from './heading';
import {html} from './html';
import {messages} from './messages';
import {paginate, type Section} from './pages';
import {personalDetails} from './personal';
import {seaServiceTable} from './seaService';
import {seaTimeTotals} from './seaTimeTotals';
import {PAGE_HEIGHT, PAGE_WIDTH} from './sizes';
import {styleSheet} from './styles';
import {summary} from './summary';
import {timeline} from './timeline';
import {watermark} from './watermark';

const nothingYet = ({t}: Locale): Section => ({
  rows: row('spaced', [cell(PAGE_WIDTH, [['fact', t(messages.nothingYet)]])]),
});

/** What a crewing officer decides on comes first. */
const sectionsOf = (career: Career, locale: Locale): Section[] => {
  const {profile, documents, contracts} = career;
  const has = (section: ReportSection): boolean =>
    profile.reportSections.includes(section);
  const tables = has('documents') && documentTables(career, locale);
  return [
    heading(career, locale),
    documents.length + contracts.length === 0 && nothingYet(locale),
    tables && tables.key,
    has('summary') && summary(career, locale),
    has('seaService') && seaServiceTable(career, locale),
    has('summary') && seaTimeTotals(career, locale),
    has('timeline') && timeline(career, locale),
    tables && tables.courses,
    tables && tables.others,
    has('personal') && personalDetails(career, locale),
    has('earnings') && earningsTable(career, locale),
  ].filter(section => section !== false);
};

export const reportName = ({fullName, reportLanguage}: Profile): string =>
  [fullName, localeFor(reportLanguage).t(messages.title)]
    .filter(Boolean)
    .join(' - ');

/**
 * The phones' print engines repeat no headings and number no pages, so the
 * pages are laid out here, each as one element that fills a sheet.
 */
export const reportHtml = (career: Career): string => {
  const locale = localeFor(career.profile.reportLanguage);
  const height = PAGE_HEIGHT - heightOf(footer(career, locale, 1, 1));
  const mark = career.isPreview && watermark(locale.t(messages.preview));
  const pages = paginate(sectionsOf(career, locale), height, locale).map(
    (blocks, index, {length}) =>
      htmlOf([...blocks, ...footer(career, locale, index + 1, length)]),
  );

  return html`<!DOCTYPE html>
    <html lang="${locale.language}">
      <head>
        <meta charset="utf-8" />
        <title>${reportName(career.profile)}</title>
        ${styleSheet}
      </head>
      <body>
        ${pages.map(page => html`<div class="page">${page}${mark}</div>`)}
      </body>
    </html>`.markup;
};
