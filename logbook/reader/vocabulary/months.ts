/** Each month's names in the seven languages, Portuguese and Italian. */
export const MONTH_NAMES = [
  'january jan stycznia styczeń sty januar jänner januari janvier janv enero ene janeiro gennaio gen января январь янв',
  'february feb febr lutego luty lut februar februari février févr fév febrero fevereiro febbraio февраля февраль фев',
  'march mar marca marzec märz maerz mrz maart maa mrt mars marzo março марта март мар',
  'april apr kwietnia kwiecień kwi avril avr abril abr aprile апреля апрель апр',
  'may maja maj mai mei mayo maio maggio mag мая май',
  'june jun czerwca czerwiec cze juni juin junio junho giugno giu июня июнь июн',
  'july jul lipca lipiec lip juli juillet juil julio julho luglio lug июля июль июл',
  'august aug sierpnia sierpień sie augustus août aoû agosto ago августа август авг',
  'september sep sept września wrzesień wrz septembre septiembre setiembre set setembro settembre сентября сентябрь сен',
  'october oct października październik paź oktober okt octobre octubre outubro out ottobre ott октября октябрь окт',
  'november nov listopada listopad lis novembre noviembre novembro ноября ноябрь ноя',
  'december dec grudnia grudzień gru dezember dez décembre diciembre dic dezembro dicembre декабря декабрь дек',
];

export const ROMAN_MONTHS = 'I II III IV V VI VII VIII IX X XI XII'.split(' ');

/** The phone reads no Cyrillic, and gives "марта" as its Latin shapes: "MapTa". */
export const RUSSIAN_MONTH_SHAPES = [
  /^.hbap/i, // AHBapA
  /ebpa/i, // @eBpanA
  /^mapt/i, // MapTa
  /^anpe/i, // anpenA
  /^ma[aqg]$/i, // MaA
  /^[unh].?[o0]h.$/i, // uIOHA
  /^[unh].?[o0](?:n|ji).$/i, // uIOnA
  /^abry/i, // aBrycTa
  /^ceht/i, // ceHTA6pA
  /^okt.6/i, // oKTA6pA
  /^ho.6/i, // HoA6pA
  /eka6/i, // AeKa6pA
];
