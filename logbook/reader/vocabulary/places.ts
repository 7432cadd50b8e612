/** The American states, as an address has them. DE, ID and IN are more often countries. */
export const STATE_CODES = [
  'AL|AK|AZ|AR|CA|CO|CT|DC|FL|GA|HI|IL|IA|KS|KY|LA|ME|MD|MA|MI|MN|MS|MO',
  'MT|NE|NV|NH|NJ|NM|NY|NC|ND|OH|OK|OR|PA|RI|SC|SD|TN|TX|UT|VT|VA|WA|WV|WI|WY',
].join('|');

/** Those with ports. Georgia is left out, being a country too. */
export const STATE_NAMES = [
  'Alabama|Alaska|California|Connecticut|Delaware|Florida|Hawaii|Illinois|Louisiana|Maine',
  'Maryland|Massachusetts|Michigan|Minnesota|Mississippi|New Jersey|New York|North Carolina|Ohio',
  'Oregon|Pennsylvania|Rhode Island|South Carolina|Texas|Virginia|Washington|Wisconsin',
].join('|');

/** The starts of words that show a language or country in which the day comes first. */
export const DAY_FIRST_WORDS = [
  'wydan|ważn|datum|gültig|geldig|d[ée]livr[ée]|valable|fecha de|válido',
  'united kingdom|coastguard agency|government of india|directorate general of shipping|australian maritime',
].join('|');
