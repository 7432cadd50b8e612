import {tokensOf} from './words';

export const CARD_WIDTH = 30;
export const PASSPORT_WIDTH = 44;

// The brackets in "INES(<‹<".
const LIKE_FILLER = /[‹([{]/g;
// The spaces and marks in "| HB73021652 NOR".
const NOT_IN_A_ZONE = /[^A-Z\d<]/g;
// The "i " or "( " that the page's edge leaves in "i P<NORMARLOWE<<INES".
const STRAY_START = /^(?:(?:[^A-Z\d\s]{1,2}|\S{1,2}(?= P<)) )+/;
// The end of "P<NORMARLOWE<<INES<<<", also when read as "INESCCLLLL".
export const FILLERS = /[<«]|[CKL]{4}/i;

const asZoneText = (text: string): string =>
  text
    .replace(STRAY_START, '')
    .toUpperCase()
    .replaceAll('«', '<<')
    .replaceAll('$', 'S')
    .replaceAll('@', 'Q')
    .replace(LIKE_FILLER, '<')
    .replace(NOT_IN_A_ZONE, '');

/** Other print may share a row with the zone, and a space may fall inside it. */
export const zoneTextIn = (line = ''): string => {
  const whole = asZoneText(line);
  const column = line
    .split('\t')
    .map(asZoneText)
    .find(text => text.length >= CARD_WIDTH && text.includes('<'));
  const word = tokensOf(line)
    .filter(({length}) => length === CARD_WIDTH || length >= PASSPORT_WIDTH)
    .map(asZoneText)
    .find(text => whole.indexOf('<') > whole.indexOf(text));
  return (whole.length !== PASSPORT_WIDTH && word) || column || whole;
};

/** The lines that look like part of a zone, even of one that fails its checks. */
export const zoneLines = (lines: string[]): string[] =>
  lines.filter(line => FILLERS.test(line)).map(zoneTextIn);
