// All in folded form: no capitals or accents.

/** The starts of the words for "valid" and "expires". */
export const VALID =
  'valid|valable|expir|wazn|gultig|gilt|geldig|vigencia|caduca|деиств';

export const YEARS =
  'years?|yrs?|lata?|roku?|jahre?n?|jaar|jaren|ans?|annees?|anos?|года?|лет';
export const MONTHS =
  'months?|miesi[a-z]+|monate?n?|maand|maanden|mois|mes|meses|месяц[а-я]*';

export const NUMBER_WORDS: Record<number, string> = {
  1: 'one a jeden jednego ein einem eines een un une один одного',
  2: 'two dwa dwoch zwei twee deux dos два двух',
  3: 'three trzy trzech drei drie trois tres три трех',
  4: 'four cztery czterech vier quatre cuatro четыре четырех',
  5: 'five piec pieciu funf fuenf vijf cinq cinco пять пяти',
  6: 'six szesc szesciu sechs zes seis шесть шести',
  10: 'ten dziesiec dziesieciu zehn tien dix diez десять десяти',
  12: 'twelve dwanascie dwunastu zwolf twaalf douze doce двенадцать двенадцати',
};
