import {usualTitles} from '../documents/usualTitles';
import {CATEGORIES} from '../records/document';
import {documentKind} from './documentKind';
import {readPage} from './page';

const read = lines => documentKind(readPage(lines, '2027-01-07'));

const PASSPORT_ZONE = [
  'P<NORMARLOWE<<INES<<<<<<',
  'HB73021652NOR9106042F3106132<<<<<<<<<<<<<<00',
];

it.each(
  CATEGORIES.flatMap(category =>
    usualTitles(category).map(title => ({category, title})),
  ),
)('knows $title', kind => {
  expect(read([kind.title.toUpperCase()])).toEqual(kind);
});

it('gives the English title for a heading in another language', () => {
  expect(read(['KSIĄŻECZKA ŻEGLARSKA']).title).toBe("Seaman's Book");
});

it('tells basic tanker training from basic safety training', () => {
  expect(
    read(['Basic training for oil and chemical tanker cargo operations']).title,
  ).toBe('Basic Oil and Chemical Tanker Training V/1-1');
});

it('gives no title to a course that is not a usual one', () => {
  expect(read(['Welding course under STCW III/1'])).toEqual({
    category: 'stcw',
  });
});

it('takes a medical that cites the convention for a medical', () => {
  expect(read(['STCW Regulation I/9', 'Medical certificate']).category).toBe(
    'medical',
  );
});

it('does not take a page that quotes a passport for one', () => {
  expect(read(['Welding certificate', 'Passport No. HB7302165'])).toEqual({});
});

it('passes over a paper that the small print asks for', () => {
  expect(
    read([
      'STCW 1978',
      'Norway certifies that',
      'Valid only with a medical certificate',
    ]),
  ).toEqual({category: 'stcw'});
});

it("knows a seaman's book that has the zone of a passport", () => {
  expect(read(["SEAMAN'S BOOK", ...PASSPORT_ZONE]).category).toBe(
    'seamansBook',
  );
});

it('knows a passport by its zone alone', () => {
  expect(read(PASSPORT_ZONE)).toEqual({
    category: 'passport',
    title: 'Passport',
  });
});

it('finds a title that wraps onto the next line', () => {
  expect(read(['PROFICIENCY IN FAST', 'RESCUE BOATS']).title).toBe(
    'Fast Rescue Boats VI/2',
  );
});

it('passes over a certificate that the holder had already', () => {
  expect(
    read(['Holder of Certificate of Competency 7302', 'Medical care']).title,
  ).toBe('Medical Care VI/4');
});
