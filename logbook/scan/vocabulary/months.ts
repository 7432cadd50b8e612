/** Each month's names and short forms in the seven languages, January first. */
export const MONTH_NAMES = [
  'january jan stycznia styczeń sty januar jänner januari janvier janv enero ene января январь янв',
  'february feb febr lutego luty lut februar februari février févr fév febrero февраля февраль фев',
  'march mar marca marzec märz maerz mrz maart maa mrt mars marzo марта март мар',
  'april apr kwietnia kwiecień kwi avril avr abril abr апреля апрель апр',
  'may maja maj mai mei mayo мая май',
  'june jun czerwca czerwiec cze juni juin junio июня июнь июн',
  'july jul lipca lipiec lip juli juillet juil julio июля июль июл',
  'august aug sierpnia sierpień sie augustus août aoû agosto ago августа август авг',
  'september sep sept września wrzesień wrz septembre septiembre setiembre set сентября сентябрь сен',
  'october oct października październik paź oktober okt octobre octubre октября октябрь окт',
  'november nov listopada listopad lis novembre noviembre ноября ноябрь ноя',
  'december dec grudnia grudzień gru dezember dez décembre diciembre dic декабря декабрь дек',
];

export const ROMAN_MONTHS = 'I II III IV V VI VII VIII IX X XI XII'.split(' ');
