import {aDocument, aLogbook, anAttachment, aRule} from '../../test/builders';
import {mergeLogbooks} from './merge';
import {duePurges} from './purge';

const deleted = aDocument({
  id: 'd',
  deleted: true,
  updatedAt: '2027-01-01T12:00:00.000Z',
});
const logbook = aLogbook({
  documents: [deleted, aDocument()],
  reminderRules: [aRule({documentId: 'd'})],
  attachments: [anAttachment({documentId: 'd'})],
});

it('keeps a deleted record for 29 days', () => {
  expect(duePurges(logbook, new Date('2027-01-30T12:00Z')).documents).toEqual(
    [],
  );
});

it('leaves only the id and the time of deletion after 30 days', () => {
  expect(duePurges(logbook, new Date('2027-01-31T12:00Z')).documents).toEqual([
    {
      id: 'd',
      updatedAt: '2027-01-01T12:00:00.000Z',
      deleted: true,
      purged: true,
    },
  ]);
});

it('purges a document’s rules and scans with it', () => {
  const purged = mergeLogbooks(
    logbook,
    duePurges(logbook, new Date('2027-01-31T12:00Z')),
  );

  expect(purged).toMatchObject({reminderRules: [], attachments: []});
});
