import {suggestFields} from './suggestFields';

const read = lines => suggestFields(lines, '2027-01-07').issuer;

it.each([
  ['after a label', ['Polar Shipping Ltd', 'Issued by: Harbour Academy']],
  ['in the letterhead', ['Harbour Academy, 4 Quay Street', 'Certificate']],
  ['in a sentence', ['On this day the Harbour Academy certifies that']],
  ['under its ministry', ['Ministry of Transport', 'Harbour Academy']],
  [
    'after its approver',
    ['a course approved by the', 'Maritime Agency', 'Harbour Academy'],
  ],
])('finds an organisation %s', (_, lines) => {
  expect(read(lines)).toBe('Harbour Academy');
});

it('joins a name that wraps', () => {
  expect(read(['MINISTRY OF', 'TRANSPORT'])).toBe('MINISTRY OF TRANSPORT');
});

it("finds a passport's authority in the row of its issue date", () => {
  expect(
    read(['PASSPORT', 'Date of issue Authority', '14 JUN 2021 BERGEN POLITI']),
  ).toBe('BERGEN POLITI');
});

it('takes the doctor on a medical that names no organisation', () => {
  expect(read(['Medical certificate', 'Name of doctor: Paul Renner'])).toBe(
    'Dr Paul Renner',
  );
});

it('takes a name alone over the heading', () => {
  expect(read(['Page 1 of 1', 'Nordkyst', 'Certificate of Completion'])).toBe(
    'Nordkyst',
  );
});

it.each([
  ['a caption', ['Certificate', 'Signature of Issuing Authority']],
  ['the title', ['Advanced Fire Fighting', 'Certificate']],
  ['the holder', ['Ines Marlowe', 'has completed the course']],
  ['an employer', ['Employer: Polar Shipping Ltd']],
  ['unreadable print', ['PASSPORT', 'Authority', 'Ee ~ =']],
])('does not take %s for the issuer', (_, lines) => {
  expect(read(lines)).toBeUndefined();
});
