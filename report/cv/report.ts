import {type Locale, localeFor} from '../../i18n/locale';
import {sectionNames} from '../../i18n/messages';
import {
  type Profile,
  REPORT_SECTIONS,
  type ReportSection,
} from '../../logbook/records/profile';
import {keptWithFirst} from './blocks';
import type {Career} from './career';
import {documentsTable} from './documents';
import {earningsTable} from './earnings';
import {heading} from './heading';
import {type Html, html} from './html';
import {messages} from './messages';
import {scanCopies} from './scans';
import {seaServiceTable} from './seaService';
import {styleSheet, watermark} from './styles';
import {summary} from './summary';
import {timeline} from './timeline';

/** Each gives its blocks, and none when it has nothing to show. */
const sections: Record<
  ReportSection,
  (career: Career, locale: Locale) => Html[]
> = {
  summary,
  documents: documentsTable,
  timeline,
  seaService: seaServiceTable,
  earnings: earningsTable,
  scans: scanCopies,
};

export const reportName = ({fullName, report}: Profile): string =>
  [fullName, localeFor(report.language).t(messages.title)]
    .filter(Boolean)
    .join(' - ');

export const reportHtml = (career: Career): string => {
  const choices = career.profile.report;
  const locale = localeFor(choices.language);
  const {t} = locale;
  const blocks = REPORT_SECTIONS.filter(section =>
    choices.sections.includes(section),
  ).flatMap(section =>
    keptWithFirst(
      html`<h2>${t(sectionNames[section])}</h2>`,
      sections[section](career, locale),
    ),
  );
  const isEmpty = career.documents.length + career.contracts.length === 0;

  return html`<!DOCTYPE html>
    <html lang="${choices.language}">
      <head>
        <meta charset="utf-8" />
        <title>${reportName(career.profile)}</title>
        ${styleSheet}
      </head>
      <body>
        ${heading(career, locale)} ${blocks}
        ${isEmpty && html`<p class="nothing">${t(messages.nothingYet)}</p>`}
        ${career.isPreview && watermark(t(messages.preview))}
      </body>
    </html>`.markup;
};
