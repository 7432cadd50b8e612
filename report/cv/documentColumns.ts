import type {Locale, Message} from '../../i18n/locale';
import {statusNames} from '../../i18n/messages';
import {titleIn} from '../../i18n/titles';
import type {Day} from '../../logbook/days';
import {
  documentStatus,
  type DocumentStatus,
  STATUSES,
} from '../../logbook/documents/status';
import {memoised} from '../../logbook/memoised';
import type {Document} from '../../logbook/records/document';
import {chip, chipWidthFor} from './blocks';
import {messages} from './messages';
import {TEXT_STYLES, type TextStyle} from './sizes';
import {type Column, dateColumnWidth, tableDate} from './table';

const NUMBER_WIDTH_IN_EMS = 12.6;

const numberAndValidity = (
  style: TextStyle,
  today: Day,
  locale: Locale,
): Column<Document>[] => {
  const {t} = locale;
  const chipFor = memoised((status: DocumentStatus) =>
    chip(status, t(statusNames[status])),
  );
  const dateWidth = dateColumnWidth(style, locale);
  const dates = (
    heading: Message,
    field: 'issueDate' | 'expiryDate',
  ): Column<Document> => ({
    headings: [t(heading)],
    width: dateWidth,
    partsOf: ({[field]: day}) => [[style, day && tableDate(day, locale)]],
  });
  return [
    {
      headings: [t(messages.number)],
      width: Math.round(NUMBER_WIDTH_IN_EMS * TEXT_STYLES[style].size),
      partsOf: ({number}) => [[style, number]],
    },
    dates(messages.issued, 'issueDate'),
    dates(messages.expires, 'expiryDate'),
    {
      headings: [t(messages.status)],
      width: chipWidthFor(STATUSES.map(status => t(statusNames[status]))),
      partsOf: ({expiryDate}) => [chipFor(documentStatus(expiryDate, today))],
    },
  ];
};

export const keyDocumentColumns = (
  today: Day,
  locale: Locale,
): Column<Document>[] => [
  {
    headings: [locale.t(messages.document)],
    width: 300,
    isFlexible: true,
    partsOf: ({title, issuer}) => [
      ['strong', titleIn(locale, title)],
      ['detail', issuer],
    ],
  },
  ...numberAndValidity('body', today, locale),
];

/** Courses are many, so each is given one line if it can be. */
export const courseColumns = (
  today: Day,
  locale: Locale,
): Column<Document>[] => [
  {
    headings: [locale.t(messages.document)],
    width: 220,
    isFlexible: true,
    partsOf: ({title}) => [['body', titleIn(locale, title)]],
  },
  {
    headings: [locale.t(messages.issuer)],
    width: 124,
    partsOf: ({issuer}) => [['label', issuer]],
  },
  ...numberAndValidity('small', today, locale),
];
