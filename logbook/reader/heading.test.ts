import {heading} from './heading';
import {readPage} from './page';

const read = lines => heading(readPage(lines, '2027-01-07'), 'Ines Marlowe');

it.each([
  ['after a label', ['Certificate', 'Course title: Ice Navigation']],
  ['in a sentence', ['has completed a course in "Ice Navigation".']],
  [
    'under a sentence',
    ['has completed the Coast Guard approved course', 'Ice Navigation'],
  ],
  [
    'under a general heading',
    ['Polar Training', 'Certificate of Completion', 'Ice Navigation'],
  ],
  [
    'over the statement',
    ['Harbour Academy', 'Ice Navigation', 'This is to certify that'],
  ],
])('finds a course %s', (_, lines) => {
  expect(read(lines)).toBe('Ice Navigation');
});

it('takes a heading without its number', () => {
  expect(read(['Welding Certificate No. 7302'])).toBe('Welding Certificate');
});

it('joins a heading that wraps', () => {
  expect(read(['Certificate of Training in', 'Rigging'])).toBe(
    'Certificate of Training in Rigging',
  );
});

it.each([
  ['the holder', ['Certificate', 'Ines Marlowe']],
  ['the school', ['Harbour Training Centre']],
  ['whoever signs', ['has passed the course', 'Paul Renner', 'Instructor']],
])('does not take %s for a title', (_, lines) => {
  expect(read(lines)).toBeUndefined();
});

it("names a card by its zone's code", () => {
  expect(
    read(['IRNORHB73021652<<<<<<<<<<<<<<<', '9106042F3106132NOR<<<<<<<<<<<0']),
  ).toBe('Residence Permit');
});
