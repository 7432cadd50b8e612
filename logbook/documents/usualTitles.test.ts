import {CATEGORIES, MAX_TITLE_LENGTH} from '../records/document';
import {usualTitles} from './usualTitles';

it('starts with the certificate that every seafarer holds', () => {
  expect(usualTitles('stcw')[0]).toBe('Basic Safety Training VI/1');
});

it('keeps to the category', () => {
  expect(usualTitles('passport')).toEqual(['Passport']);
});

it.each(CATEGORIES)('has titles for %s', category => {
  expect(usualTitles(category)).not.toEqual([]);
});

it('offers no title that is too long to save', () => {
  const titles = CATEGORIES.flatMap(usualTitles);

  expect(titles.filter(title => title.length > MAX_TITLE_LENGTH)).toEqual([]);
});
