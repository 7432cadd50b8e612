import type {Category} from '../records/document';
import {type Cell, cellBeside, cellUnder, hasOnlyLabels} from './cells';
import {IDENTITY_PAPERS, kindsIn} from './documentKind';
import {isHeadingLine, namesDocument} from './heading';
import {organisationKind, organisationsIn} from './organisations';
import type {Page} from './page';
import {phraseFinder} from './phrases';
import {isLegible, properNames} from './properNames';
import {readName} from './readName';
import {printShowsName} from './showsName';
import {DOCTOR_LABELS, ISSUER_LABELS} from './vocabulary/organisations';
import type {Span} from './words';

/** What has been read from the page already. */
interface Known {
  category?: Category;
  title?: string;
  holder?: string;
}

/** A letterhead's lines, and the heading under it, are within so many rows. */
const LETTERHEAD_ROWS = 4;
const LONGEST_MISREAD_LOGO = 2;

// The word before the label in "Maritime Authority" or "under the authority".
const WORD_BEFORE = /[^\s\d/!.:] $/;
// The word after the label in "Authority to Operate".
const WORD_AFTER = /^ [a-z]/;
// What follows the label in "Authority/ Viranomainen" or "Issued by (stamp): the".
const REST_OF_LABEL = /^ ?(?:[/(][^:]*)?[:\s]*(?:the )?/;
// "Dr P. Renner" or "Dr. med. Paul Renner".
const DOCTOR = /\bD[Rr]\.? (?:med\. )?(.+)/;
// "ORIGINAL" or "Page 1 of 2", at the top of a page.
const PAGE_NOTE =
  /\b(?:original|copy|duplicate|specimen|confidential|page|form|scanned|congratulations)\b/i;

// As in "Harbour Marine Training", which names no document.
const TRAINING = /training|formation/i;

const findIssuerLabels = phraseFinder({issuer: ISSUER_LABELS});
const findDoctorLabels = phraseFinder({doctor: DOCTOR_LABELS});

const nameAtStart = (text: string): string | undefined => {
  const [name] = properNames(text);
  return name?.start === 0 && isLegible(name.text) ? name.text : undefined;
};

/** A passport prints its authority in one row with a date. */
const valueIn = (cell?: Cell): string | undefined => {
  if (
    !cell ||
    hasOnlyLabels(cell) ||
    cell.text.includes(':') ||
    cell.text.includes('<')
  ) {
    return undefined;
  }
  const date = cell.segments.filter(({day}) => day).at(-1);
  return nameAtStart(
    date
      ? cell.text
          .slice(cell.text.lastIndexOf(date.text) + date.text.length)
          .trim()
      : cell.text,
  );
};

/** A label of one word may be part of a name or a sentence instead. */
const standsAlone = (text: string, {start, end}: Span): boolean =>
  text.slice(start, end).includes(' ') ||
  !(
    WORD_BEFORE.test(text.slice(Math.max(0, start - 2), start)) ||
    WORD_AFTER.test(text.slice(end, end + 2))
  );

const labelledIssuer = (cell: Cell): string | undefined => {
  const isRowOfLabels = hasOnlyLabels(cell);
  const label = findIssuerLabels(cell.words)
    .filter(span => isRowOfLabels || standsAlone(cell.text, span))
    .at(-1);
  if (!label) {
    return undefined;
  }
  const rest = cell.text.slice(label.end).replace(REST_OF_LABEL, '');
  return rest && !isRowOfLabels
    ? nameAtStart(rest)
    : valueIn(cellBeside(cell)) ?? valueIn(cellUnder(cell));
};

/** The first organisation on the page, or the body under it if that is a ministry. */
const firstOrganisation = (
  cells: Cell[],
  title?: string,
): string | undefined => {
  const [first, ...others] = cells
    .flatMap(organisationsIn)
    .filter(({name}) => !title?.includes(name));
  const under =
    first?.kind === 'ministry' &&
    others.find(
      ({kind, row}) => kind === 'body' && row - first.row <= LETTERHEAD_ROWS,
    );
  return (under || first)?.name;
};

const doctorIn = ({text, words, right}: Cell): string | undefined => {
  const label = findDoctorLabels(words).at(-1);
  const printed =
    text.match(DOCTOR)?.[1] ??
    (label &&
      (text.slice(label.end).replace(REST_OF_LABEL, '') || right?.text));
  const name = printed && readName(printed.replace(', ', ' '));
  return name ? `Dr ${name}` : undefined;
};

/** A first line over the heading is the issuer's name, whatever its words. */
const letterhead = (
  cells: Cell[],
  {title, holder}: Known,
): string | undefined => {
  const [first, ...next] = cells
    .filter(
      ({text}) => text.length > LONGEST_MISREAD_LOGO && !PAGE_NOTE.test(text),
    )
    .slice(0, LETTERHEAD_ROWS);
  const isLetterhead =
    first &&
    isHeadingLine(first.text) &&
    first.segments[0]?.kind === 'text' &&
    kindsIn(first.text).length === 0 &&
    !namesDocument(first.text.replace(TRAINING, '')) &&
    !title?.includes(first.text) &&
    !(holder && printShowsName([first.text], holder)) &&
    next.some(
      ({text, segments}) =>
        namesDocument(text) || segments.some(({kind}) => kind === 'certifies'),
    );
  return isLetterhead ? first.text : undefined;
};

/** Who issued the document: by a label, else the first organisation, the doctor or the letterhead. */
export const issuer = (
  {cells, zone}: Page,
  known: Known,
): string | undefined => {
  const labelled = cells.flatMap(cell => labelledIssuer(cell) ?? []);
  const organisation =
    labelled.find(name => organisationKind(name)) ??
    firstOrganisation(cells, known.title);
  if (zone.code || IDENTITY_PAPERS.includes(known.category)) {
    return labelled[0] ?? organisation;
  }
  // On an endorsement, "issued by" names the state behind the other certificate.
  return (
    organisation ??
    labelled[0] ??
    (known.category === 'medical'
      ? cells.map(doctorIn).find(Boolean)
      : undefined) ??
    letterhead(cells, known)
  );
};
