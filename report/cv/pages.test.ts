import {localeFor} from '../../i18n/locale';
import {html} from './html';
import {paginate} from './pages';

const block = (name, height) => ({html: html`${name}`, height});

const filler = height => ({rows: [block('filler', height)]});

const table = (names, rowHeight) => ({
  title: 'Ships',
  head: [block('columns', 20)],
  rows: [...names].map(name => block(name, rowHeight)),
});

const pagesOf = (...sections) =>
  paginate(sections, 1000, localeFor('en')).map(page =>
    page.map(each => each.html.markup.replace(/<[^>]*>/g, '')).join(' '),
  );

it('repeats the title and the columns where a table runs on', () => {
  expect(pagesOf(filler(600), table('abcde', 100))).toEqual([
    'filler Ships columns a b c',
    'Ships (continued) columns d e',
  ]);
});

it('takes a heading to the next page unless two rows fit under it', () => {
  expect(pagesOf(filler(800), table('abc', 100))).toEqual([
    'filler',
    'Ships columns a b c',
  ]);
});

it('does not leave the last row alone on a page', () => {
  expect(pagesOf(filler(500), table('abcde', 100))[1]).toBe(
    'Ships (continued) columns d e',
  );
});

it('keeps a short section whole', () => {
  expect(pagesOf(filler(850), table('abcdef', 20))).toEqual([
    'filler',
    'Ships columns a b c d e f',
  ]);
});

it('prints no heading for a section without rows', () => {
  expect(pagesOf(filler(100), table('', 20))).toEqual(['filler']);
});
