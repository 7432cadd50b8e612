import {plainWords} from '../text';
import {isAboutApproval} from './approvals';
import {MONTHS, NUMBER_WORDS, VALID, YEARS} from './vocabulary/periods';

// "5 years" or "zwolf monate".
const PERIOD = `(\\d\\d?|${Object.values(NUMBER_WORDS)
  .join(' ')
  .replaceAll(' ', '|')}) (?:(${YEARS})|${MONTHS})(?= |$)`;
const STATEMENTS = [
  // "valid for a period of five 5 years"
  new RegExp(`(?:^| )(?:${VALID})\\S*(?: \\S+){0,7}? ${PERIOD}`),
  // "funf jahre gultig"
  new RegExp(`(?:^| )${PERIOD}(?: \\S+){0,4}? (?:${VALID})`),
];

const numberFrom = (word: string): number =>
  Number(
    Object.entries(NUMBER_WORDS).find(([, words]) =>
      words.split(' ').includes(word),
    )?.[0] ?? word,
  );

/** For how many months the page says that its document is valid. */
export const readValidMonths = (lines: string[]): number | undefined => {
  const page = plainWords(
    lines.filter(line => !isAboutApproval(line)).join(' '),
  );
  const [, count, years] =
    STATEMENTS.map(statement => page.match(statement)).find(Boolean) ?? [];
  return count ? numberFrom(count) * (years ? 12 : 1) : undefined;
};
