import {inReadingOrder} from './readingOrder';
import {suggestFields} from './suggestFields';

const at = (left, top, text) => ({
  text,
  frame: {left, top, width: 200, height: 20},
});

it('orders lines from top to bottom', () => {
  expect(inReadingOrder([at(0, 60, 'second'), at(0, 20, 'first')])).toEqual([
    'first',
    'second',
  ]);
});

it('joins the segments of a row from left to right', () => {
  expect(inReadingOrder([at(300, 18, '7302'), at(0, 20, 'No.')])).toEqual([
    'No.\t7302',
  ]);
});

it('keeps the rows of a skewed page together', () => {
  const lines = [
    at(0, 0, 'No.'),
    at(0, 40, 'Issued'),
    at(0, 80, 'Expires'),
    at(500, 22, '7302'),
    at(500, 62, '02.04.2025'),
    at(500, 102, '01.04.2030'),
  ];

  expect(inReadingOrder(lines)).toEqual([
    'No.\t7302',
    'Issued\t02.04.2025',
    'Expires\t01.04.2030',
  ]);
});

it('keeps a value in the column of its label', () => {
  const lines = [
    at(0, 0, 'Issued'),
    at(300, 0, 'Expires'),
    at(300, 30, '01.04.2030'),
  ];

  expect(inReadingOrder(lines)).toEqual(['Issued\tExpires', '\t01.04.2030']);
});

it('starts a line across the page in the first column', () => {
  const across = {
    text: 'Small print',
    frame: {left: 0, top: 60, width: 500, height: 20},
  };
  const lines = [
    at(0, 0, 'Issued'),
    at(300, 0, 'Expires'),
    at(300, 30, '01.04.2030'),
    across,
  ];

  expect(inReadingOrder(lines).at(-1)).toBe('Small print');
});

it('keeps lines without frames in the order given', () => {
  expect(inReadingOrder([{text: 'No.'}, {text: ' '}, {text: '7302'}])).toEqual([
    'No.',
    '7302',
  ]);
});

it('lets a page be read whose two columns are out of step', () => {
  const lines = [
    at(0, 0, 'Surname'),
    at(0, 45, 'MARLOWE'),
    at(0, 90, 'Given names'),
    at(0, 135, 'INES'),
    at(400, 0, 'Date of expiry'),
    at(400, 30, '01.04.2030'),
    at(400, 60, 'Place of birth'),
    at(400, 90, 'NEW ROSS'),
  ];

  expect(suggestFields(inReadingOrder(lines), '2027-01-07')).toEqual({
    holderName: 'MARLOWE INES',
    expiryDate: '2030-04-01',
  });
});
