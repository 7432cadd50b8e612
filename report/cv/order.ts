import {localeFor} from '../../i18n/locale';
import {titleIn} from '../../i18n/titles';
import {
  isCertificateOfCompetency,
  tradeNamesOf,
} from '../../logbook/documents/tradeNames';
import {memoised} from '../../logbook/memoised';
import type {Document} from '../../logbook/records/document';
import type {Language} from '../../logbook/records/preferences';

/** In the order in which a crewing officer asks for them. */
const KINDS = [
  'competency',
  'passport',
  'seamansBook',
  'fitness',
  'medical',
  'visa',
  'stcw',
  'other',
] as const;

type Kind = (typeof KINDS)[number];

/** The category, but for the licence and the certificate of medical fitness. */
export const kindOf = ({category, title}: Document): Kind => {
  if (category === 'stcw' || category === 'other') {
    return isCertificateOfCompetency(title) ? 'competency' : category;
  }
  return category === 'medical' &&
    tradeNamesOf(title).includes('medical fitness')
    ? 'fitness'
    : category;
};

const collatorFor = memoised((tag: string) => new Intl.Collator(tag));

/** By kind, and then by printed title in the language's alphabet. */
export const inReportOrder = (
  documents: Document[],
  language: Language,
): Document[] => {
  const locale = localeFor(language);
  const collator = collatorFor(locale.tag);
  return documents
    .map(document => ({
      document,
      place: KINDS.indexOf(kindOf(document)),
      title: titleIn(locale, document.title),
    }))
    .sort((a, b) => a.place - b.place || collator.compare(a.title, b.title))
    .map(({document}) => document);
};
