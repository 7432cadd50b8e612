import {createCloud} from '../../dev/stand-ins/cloud';
import {mapRecords, RECORD_KINDS} from '../../logbook/records/logbook';
import {syncToggled} from '../../store/device';
import {applyEdits} from '../../store/edits';
import {exportFrom, importFile} from '../backups';
import {aContract, aDocument, aLogbook, anAttachment, aRule} from '../builders';
import {storedLogbook} from '../fakes';
import {aPdf} from '../files';
import {DAY, openStore} from '../openStore';
import {openDevice, visit} from '../sync/devices';

const document = aDocument({
  belongsTo: 'someoneElse',
  hiddenFromCv: true,
  renewedId: 'older',
});
const contract = aContract({dayRate: 310.5, totalPay: 18_630});
const PDF_ID = '5d1f0c52-7a43-4b6e-9c10-000000000001';

/** One record of each kind. A new kind fails every test here until it has one. */
const SAMPLES = {
  documents: document,
  reminderRules: aRule({documentId: document.id}),
  contracts: contract,
  attachments: anAttachment({
    id: PDF_ID,
    contractId: contract.id,
    filePath: `scans/${PDF_ID}.pdf`,
    mime: 'application/pdf',
    pageCount: 2,
    source: {hash: 'c0ffee', pages: [3, 4]},
  }),
};

const PDF_PATH = `/app/${SAMPLES.attachments.filePath}`;
const DELETED_AT = '2027-01-07T12:00:00.000Z';

let cloud;
let phone;
let pdf;

beforeEach(async () => {
  cloud = createCloud();
  pdf = await aPdf(['Payslip', 'Discharge']);
  phone = await openStore({
    cloud,
    pro: 'active',
    logbook: aLogbook(mapRecords(kind => [SAMPLES[kind]])),
  });
  phone.files.contents.set(PDF_PATH, pdf);
});

const restoredElsewhere = async () => {
  const other = await openStore();
  await importFile(other, await exportFrom(phone), 'replace');
  return other;
};

const syncedElsewhere = async () => {
  await phone.run(syncToggled(true));
  const other = await openDevice(cloud, 'tablet');
  await visit(other);
  return other;
};

describe.each(RECORD_KINDS)('%s', kind => {
  const sample = SAMPLES[kind];
  const tombstone = {
    id: sample?.id,
    updatedAt: DELETED_AT,
    deleted: true,
    purged: true,
  };
  const deleteOnPhone = () =>
    phone.run(
      applyEdits({[kind]: [{...sample, deleted: true, updatedAt: DELETED_AT}]}),
    );

  it('are purged 30 days after their deletion', async () => {
    await deleteOnPhone();

    await phone.stayAway(30 * DAY);

    expect(storedLogbook(phone)[kind]).toEqual([tombstone]);
  });

  it('travel in a backup', async () => {
    expect(storedLogbook(await restoredElsewhere())[kind]).toEqual([sample]);
  });

  it('are deleted by merging a later backup', async () => {
    const other = await restoredElsewhere();
    await deleteOnPhone();

    await importFile(other, await exportFrom(phone), 'merge');

    expect(storedLogbook(other)[kind]).toEqual([tombstone]);
  });

  it('travel by sync', async () => {
    expect(storedLogbook(await syncedElsewhere())[kind]).toEqual([sample]);
  });

  it('are deleted by sync', async () => {
    const other = await syncedElsewhere();
    await deleteOnPhone();

    await visit(other);

    expect(storedLogbook(other)[kind]).toMatchObject([{deleted: true}]);
  });
});

it.each([
  ['a backup', restoredElsewhere],
  ['sync', syncedElsewhere],
])('carries a contract’s PDF byte for byte in %s', async (_way, elsewhere) => {
  expect((await elsewhere()).files.contents.get(PDF_PATH)).toBe(pdf);
});
