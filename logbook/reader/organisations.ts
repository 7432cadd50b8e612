import type {Cell} from './cells';
import {phraseFinder} from './phrases';
import {isLegible, properNames} from './properNames';
import {ORGANISATIONS} from './vocabulary/organisations';
import {keyWordsOf, type Word} from './words';

type OrganisationKind = keyof typeof ORGANISATIONS;

export interface Organisation {
  name: string;
  kind: OrganisationKind;
  row: number;
}

// "Seefahrtschule", "Trainingscentrum" or "Søfartsstyrelsen".
const COMPOUND =
  /[a-z](?:schule|school|skole|zentrum|centrum|senter|akademie|styrelsen|direktoratet)\b/i;
// "Nordkyst Safety AS" or "Formación Naval S.L."
const COMPANY_SUFFIX =
  /[a-z] (?:AS|AB|Oy|Limited|Company)\b| (?:A\/S|S\.[AL]\.|LIMITED$|COMPANY$)/;
// "a course approved by the" or "on behalf of the".
const LEADS_TO_THIRD_PARTY =
  /(?:(?:approved|accredited|recogni[sz]ed|authori[sz]ed|certified|licensed) by|(?:(?<!and on )behalf|authority|approval|requirements) of|(?:agréé|homologado|aprobado) p[ao]r|employer:|company:)(?: the)? ?$/i;
// "MINISTRY OF", with "FOREIGN AFFAIRS" on the next line.
const UNFINISHED = / (?:of|and|for|&|de|für)$/i;
// "THE GOVERNMENT" in "THE GOVERNMENT CERTIFIES THAT".
const STATEMENT = / (?:hereby )?certif(?:y|ies) .*/i;
// "MCA Approved Training Centre", "Signature of Authority" or "Deck Department".
const DESCRIPTION =
  /\b(?:approved|accredited|certified|signature|stamp|seal|name|date|issuing|number|no\b|certificate|deck|engine|catering|officer|course)\b|^(?:the )?(?:training|medical) cent(?:re|er)$/i;
// The full stop of "Harbour Academy.", but not of "Ltd." or "B.V."
const FULL_STOP = /(?<=[^\s.]{5})\.$/;

const findOrganisations = phraseFinder(ORGANISATIONS);

/** What sort of organisation the text names, if any. */
export const organisationKind = (
  text: string,
  words: Word[] = keyWordsOf(text),
): OrganisationKind | undefined => {
  const kinds = findOrganisations(words).map(({kind}) => kind);
  if (kinds.includes('body') || COMPOUND.test(text)) {
    return 'body';
  }
  return kinds[0] ?? (COMPANY_SUFFIX.test(text) ? 'company' : undefined);
};

/** The organisations that a cell names, other than those that only approve the issuer. */
export const organisationsIn = ({
  text,
  words,
  row,
  above,
  below,
}: Cell): Organisation[] => {
  if (!organisationKind(text, words)) {
    return [];
  }
  const whole = UNFINISHED.test(text) && below ? `${text} ${below.text}` : text;
  return properNames(whole).flatMap(({text: printed, start}) => {
    const name = printed.replace(STATEMENT, '').replace(FULL_STOP, '');
    const kind = organisationKind(name);
    const before = `${above?.text ?? ''} ${text.slice(0, start)}`.slice(-40);
    const isNamed =
      (name.includes(' ') || COMPOUND.test(name)) &&
      isLegible(name) &&
      !DESCRIPTION.test(name);
    return kind && isNamed && !LEADS_TO_THIRD_PARTY.test(before)
      ? {name, kind, row}
      : [];
  });
};
