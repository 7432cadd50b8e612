import {itemOf} from './items';

it('leaves out an issue date that lies after another page’s expiry', () => {
  const readings = [{expiryDate: '2025-03-01'}, {issueDate: '2026-06-01'}].map(
    suggestions => ({suggestions, ambiguous: {}}),
  );
  const file = {name: 'Scan.pdf', hash: 'a', readings};

  const {fields} = itemOf(
    [
      {file, index: 0},
      {file, index: 1},
    ],
    {ownerName: '', translate: title => title},
  );

  expect([fields.issueDate, fields.expiryDate]).toEqual([
    undefined,
    '2025-03-01',
  ]);
});
