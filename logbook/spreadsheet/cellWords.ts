import {memoised} from '../memoised';
import {PAID_STATUSES, type PaidStatus} from '../records/contract';
import {LONGEST_VALUE} from './cells';
import {wordsIn} from './headingWords';

/** Words that stand for one thing in a cell. */
interface CellWords {
  /** What export writes, in the order of LANGUAGES, with commas between. */
  names: string;
  others: string;
}

// prettier-ignore
export const ON_BOARD: CellWords = {
  names: 'On board, Na burcie, An Bord, Aan boord, À bord, A bordo, На борту',
  others: `present, at present, presently, present day, now, today, date, current, currently, ongoing, in progress, continuing, active, onboard, aboard, serving, at sea,
    obecnie, nadal, teraz, dziś, aktualnie, w trakcie, trwa, chwili obecnej, na statku, w rejsie, heute, jetzt, dato, laufend, aktuell, derzeit, andauernd, auf See,
    heden, nu, huidig, lopend, op zee, en mer, embarqué, en cours, aujourd'hui, ce jour, actuel, actuellement, actualidad, la actualidad, actual, actualmente, presente, hoy, la fecha, en curso, embarcado,
    настоящее время, наст время, наст вр, н в, нв, сейчас, сегодня, сей день, в рейсе, в море, на судне`,
};

// prettier-ignore
export const PAID_STATUS_WORDS: Record<PaidStatus, CellWords> = {
  paid: {
    names: 'Paid, Wypłacone, Bezahlt, Betaald, Payé, Pagado, Выплачено',
    others: 'yes, y, true, ok, paid in full, fully paid, settled, received, tak, zapłacone, opłacone, wypłacono, ja, oui, réglé, sí, cobrado, да, оплачено, оплачен',
  },
  partial: {
    names: 'Partly paid, Częściowo wypłacone, Teilweise bezahlt, Deels betaald, Payé en partie, Pagado en parte, Выплачено частично',
    others: 'partial, partly, part, part paid, partially, partially paid, częściowo, teilweise, deels, gedeeltelijk, partiel, partiellement, parcial, parcialmente, частично',
  },
  unpaid: {
    names: 'Unpaid, Niewypłacone, Unbezahlt, Onbetaald, Impayé, Sin pagar, Не выплачено',
    others: 'no, n, false, not paid, owed, due, pending, outstanding, nie, niezapłacone, nein, offen, nicht bezahlt, nee, niet betaald, non, non payé, pendiente, no pagado, нет, не оплачено',
  },
};

// "till date", "bis heute", "still on board"
const BEFORE_ON_BOARD =
  /^(?:up|to|till|til|until|still|now|currently|presently|do|nadal|obecnie|bis|noch|derzeit|tot|nog|steeds|jusqu|a|au|encore|toujours|hasta|al|en|sigue|aun|todavia|actualmente|по|до|еще) /;

const DITTO =
  /^[\s–—-]*(?:["“”„″〃»«]{1,2}|['’]{1,2}|,,|\/\/|\|\||ditto|do|dto|dito|idem|ídem|same(?: as above| vessel| ship)?|as above|j\.? ?w|s\. ?o|то ?же|тот же)[\s.–—-]*$/i;

const NO_VALUE =
  /^(?:[\s.…_–—-]+|n[/.][ad]\.?|none|nil|null|tb[acd]|brak|b\/d|k\. ?a\.|n\.?v\.?t\.?|néant|н\/д)$/i;

const TOTALS =
  'total, totals, subtotal, sum, razem, suma, łącznie, ogółem, summe, gesamt, insgesamt, zwischensumme, totaal, subtotaal, totale, totaux, итого, всего';

/** Time ashore between contracts, and the foot of a form. */
const LABELS = `${TOTALS}, grand, sea, time, service, days, leave, vacation, holiday, home, ashore, on, at, urlop, urlaub, verlof, congé, congés, vacaciones, отпуск,
  date, place, and, of, birth, signature, signed, updated, printed, available, from, data, podpis, datum, ort, unterschrift, handtekening, fecha, firma, дата, подпись`;

const keyOf = (text: string): string => wordsIn(text).join(' ');

const setOf = memoised((list: string) => new Set(list.split(',').map(keyOf)));

const isAmong = (key: string, {names, others}: CellWords): boolean =>
  setOf(names).has(key) || setOf(others).has(key);

const isOnBoardKey = (key: string): boolean =>
  isAmong(key, ON_BOARD) ||
  (BEFORE_ON_BOARD.test(key) && isOnBoardKey(key.replace(BEFORE_ON_BOARD, '')));

/** "Present", "on board" and the like, in place of a sign-off. */
export const saysOnBoard = (text: string): boolean =>
  text.length <= LONGEST_VALUE && !/\d/.test(text) && isOnBoardKey(keyOf(text));

export const readPaidStatus = (text: string): PaidStatus | undefined => {
  const key = keyOf(text.replace(/[✓✔✅]/, 'yes'));
  return /\d/.test(text)
    ? undefined
    : PAID_STATUSES.find(status => isAmong(key, PAID_STATUS_WORDS[status]));
};

export const isDitto = (text: string): boolean => DITTO.test(text);

/** A dash or "n/a", which says as much as an empty cell. */
export const saysNothing = (text: string): boolean => NO_VALUE.test(text);

export const mentionsTotal = (text: string): boolean =>
  wordsIn(text).some(word => setOf(TOTALS).has(word));

/** Whether text in the vessel's column is "Total", "Leave", "Date" or the like. */
export const isLabel = (text: string): boolean => {
  const words = wordsIn(text);
  return words.length > 0 && words.every(word => setOf(LABELS).has(word));
};
